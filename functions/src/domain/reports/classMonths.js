// Reads the two maps of a classMonths document:
//   sessions[sessionId] = { day, statuses: { [studentId]: status } }, for closed sessions only
//   students[studentId][day] = { tasksAssigned, tasksApproved, versesVerified }

const compareSessions = (first, second) => (`${first.day}${first.id}` < `${second.day}${second.id}` ? -1 : 1);

/** Each closed session as { id, classId, day, statuses }, oldest first. */
export function listClosedSessions(classMonths) {
    return classMonths
        .flatMap(({ classId, sessions = {} }) =>
            Object.entries(sessions).map(([id, { day, statuses = {} }]) => ({ id, classId, day, statuses })),
        )
        .sort(compareSessions);
}

/** Each student's task and verse counters for one day, as { classId, studentId, day, counters }. */
export function listDailyCounters({ classId, students = {} }) {
    return Object.entries(students).flatMap(([studentId, countersByDay]) =>
        Object.entries(countersByDay).map(([day, counters]) => ({ classId, studentId, day, counters })),
    );
}

/** The same documents, with only one student's entries. */
export function filterByStudent(classMonths, studentId) {
    return classMonths.map(({ sessions = {}, students = {}, ...fields }) => {
        const sessionEntries = Object.entries(sessions)
            .filter(([, session]) => session.statuses?.[studentId])
            .map(([id, { day, statuses }]) => [id, { day, statuses: { [studentId]: statuses[studentId] } }]);
        return {
            ...fields,
            sessions: Object.fromEntries(sessionEntries),
            students: { [studentId]: students[studentId] ?? {} },
        };
    });
}

/** One { classId, studentId, day, status } for each student in each session. */
export function listAttendanceRecords(sessions) {
    return sessions.flatMap(({ classId, day, statuses }) =>
        Object.entries(statuses).map(([studentId, status]) => ({ classId, studentId, day, status })),
    );
}
