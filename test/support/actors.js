// The callers of the two access tables. Every row is about student-a, who is in class-a.
const defineMember = (role, lists = {}) => ({
    role,
    status: 'active',
    studentIds: [],
    classIds: [],
    pupilIds: [],
    audiences: ['all'],
    ...lists,
});

const CLASS_A_PUPIL_IDS = ['student-a', 'student-b', 'student-c'];

/** Each actor's membership of the institution under test, or null. An actor's name is also its userId. */
export const MEMBERSHIPS_BY_ACTOR = {
    signedOut: null,
    noMembership: null,
    holder: defineMember('student', {
        studentIds: ['student-a'],
        audiences: ['all', 'c:class-a', 's:student-a'],
    }),
    classmate: defineMember('student', {
        studentIds: ['student-b'],
        audiences: ['all', 'c:class-a', 's:student-b'],
    }),
    teacher: defineMember('teacher', {
        classIds: ['class-a'],
        pupilIds: CLASS_A_PUPIL_IDS,
        audiences: ['all', 'c:class-a'],
    }),
    otherTeacher: defineMember('teacher', {
        classIds: ['class-b'],
        pupilIds: ['student-d'],
        audiences: ['all', 'c:class-b'],
    }),
    // Teaches class-b, and has a child in class-a.
    teacherParent: defineMember('teacher', {
        classIds: ['class-b'],
        pupilIds: ['student-d'],
        studentIds: ['student-c'],
        audiences: ['all', 'c:class-a', 'c:class-b', 's:student-c'],
    }),
    admin: defineMember('admin'),
    // Administers another institution.
    otherAdmin: null,
    // The lists are left full, so that only the status can be what denies this actor.
    removed: defineMember('admin', {
        status: 'removed',
        studentIds: ['student-a'],
        classIds: ['class-a'],
        pupilIds: CLASS_A_PUPIL_IDS,
        audiences: ['all', 'c:class-a', 's:student-a'],
    }),
};

export const ACTORS = Object.keys(MEMBERSHIPS_BY_ACTOR);
export const SIGNED_IN = ACTORS.filter((actor) => actor !== 'signedOut');
export const STAFF = ['teacher', 'otherTeacher', 'teacherParent', 'admin'];
export const MEMBERS = ['holder', 'classmate', ...STAFF];
export const CLASS_STAFF = ['teacher', 'admin'];
export const STUDENT_READERS = ['holder', 'teacher', 'admin'];
