const DEFAULT_LATE_AFTER_MIN = 10;

export function buildMembership({ institutionId, userId, email, displayName, role, now }) {
    return { id: userId, institutionId, userId, email, displayName, role, status: 'active', joinedAt: now };
}

export function buildClass({ id, name, now }) {
    return {
        id,
        name,
        teacherIds: [],
        studentIds: [],
        roster: {},
        meetingDays: [],
        meetingTime: null,
        lateAfterMin: DEFAULT_LATE_AFTER_MIN,
        isArchived: false,
        createdAt: now,
    };
}

export function addTeacher(schoolClass, userId) {
    return { ...schoolClass, teacherIds: [...new Set([...schoolClass.teacherIds, userId])] };
}

export function buildStudent({ id, name, holderId = null, guardianName = '', guardianPhone = '', now }) {
    return {
        id,
        name,
        holderId,
        guardianName,
        guardianPhone,
        status: 'active',
        enrolments: [],
        createdAt: now,
    };
}

export function listCurrentClassIds(student) {
    return student.enrolments
        .filter((enrolment) => enrolment.leftAt === null)
        .map((enrolment) => enrolment.classId);
}

/** Returns the student enrolled in exactly `classIds`. Ended enrolments are kept as history. */
export function setStudentClasses(student, classIds, now) {
    const currentClassIds = listCurrentClassIds(student);
    const existingEnrolments = student.enrolments.map((enrolment) =>
        enrolment.leftAt === null && !classIds.includes(enrolment.classId)
            ? { ...enrolment, leftAt: now }
            : enrolment,
    );
    const newEnrolments = [...new Set(classIds)]
        .filter((classId) => !currentClassIds.includes(classId))
        .map((classId) => ({ classId, joinedAt: now, leftAt: null }));
    return { ...student, enrolments: [...existingEnrolments, ...newEnrolments] };
}

/** Returns the class with its roster entries and `studentIds` updated from the students' enrolments. */
export function updateRoster(schoolClass, students) {
    const roster = { ...schoolClass.roster };
    for (const student of students) {
        const periods = student.enrolments
            .filter((enrolment) => enrolment.classId === schoolClass.id)
            .map(({ joinedAt, leftAt }) => ({ joinedAt, leftAt }));
        if (periods.length > 0) roster[student.id] = { name: student.name, periods };
        else delete roster[student.id];
    }
    const studentIds = Object.keys(roster)
        .filter((studentId) => roster[studentId].periods.some((period) => period.leftAt === null))
        .sort();
    return { ...schoolClass, roster, studentIds };
}
