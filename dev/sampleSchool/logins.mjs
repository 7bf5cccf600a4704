const defineLogin = (label, userId) => ({ label, userId, email: `${userId}@example.com` });

export const SAMPLE_LOGINS = {
    admin: defineLogin('Administrator', 'sample-admin'),
    teacher: defineLogin('Teacher', 'sample-teacher'),
    student: defineLogin('Student', 'sample-student'),
    parent: defineLogin('Parent', 'sample-parent'),
};
