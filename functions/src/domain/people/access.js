// The same decisions as the helper functions in firestore.rules.
export const ROLES = ['student', 'teacher', 'admin'];
export const STAFF_ROLES = ['teacher', 'admin'];
export const ADMIN_ROLES = ['admin'];

export const EVERYONE_AUDIENCE = 'all';

export function getClassAudience(classId) {
    return `c:${classId}`;
}

export function getStudentAudience(studentId) {
    return `s:${studentId}`;
}

export function canManageClass(membership, classId) {
    return membership.role === 'admin' || membership.classIds.includes(classId);
}

export function canManageStudent(membership, studentId) {
    return membership.role === 'admin' || membership.pupilIds.includes(studentId);
}

export function holdsStudent(membership, studentId) {
    return membership.studentIds.includes(studentId);
}

export function getHigherRole(firstRole, secondRole) {
    return ROLES[Math.max(ROLES.indexOf(firstRole), ROLES.indexOf(secondRole))];
}
