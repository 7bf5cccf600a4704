import { getDay, getDayEnd, HOUR_MS, MINUTE_MS } from '../time.js';

/** A session stays open at least this long, so that a class may run past midnight. */
export const MIN_OPEN_DURATION_MS = 3 * HOUR_MS;

export function getLateThreshold(session) {
    return session.startedAt + session.lateAfterMin * MINUTE_MS;
}

export function getScanStatus(session, now) {
    return now > getLateThreshold(session) ? 'late' : 'present';
}

/** The session's `day`, and `maxEndedAt`, the latest time at which it can have ended. */
export function getSessionBounds(startedAt, timezone) {
    const day = getDay(startedAt, timezone);
    return { day, maxEndedAt: Math.max(getDayEnd(day, timezone), startedAt + MIN_OPEN_DURATION_MS) };
}

export function acceptsScans(session, now) {
    return session.state === 'open' && now <= session.maxEndedAt;
}

export function clampEndTime(session, endedAt) {
    return Math.max(session.startedAt, Math.min(endedAt, session.maxEndedAt));
}

export function listEnrolledStudentIds(roster, fromTime, toTime) {
    const overlaps = ({ joinedAt, leftAt }) => joinedAt <= toTime && (leftAt === null || leftAt > fromTime);
    return Object.keys(roster).filter((studentId) => roster[studentId].periods.some(overlaps));
}

/** The register: those enrolled at some time during the session. */
export function listExpectedStudentIds(roster, session) {
    return listEnrolledStudentIds(roster, session.startedAt, session.endedAt ?? session.maxEndedAt);
}

/** Those whose marks count. It ignores `endedAt`, so that a mark and the end may arrive in either order. */
export function listMarkableStudentIds(roster, session) {
    return listEnrolledStudentIds(roster, session.startedAt, session.maxEndedAt);
}

/** Sessions of one class that start this close together are one lesson, even if the first has ended. */
const SAME_LESSON_WINDOW_MS = 30 * MINUTE_MS;

/** The sessions that cover the same lesson as another, as when two teachers each start one offline. */
export function listDuplicateSessions(sessions) {
    const getEnd = (session) =>
        Math.max(session.endedAt ?? session.maxEndedAt, session.startedAt + SAME_LESSON_WINDOW_MS);
    const overlaps = (first, second) =>
        first.id !== second.id &&
        first.classId === second.classId &&
        first.startedAt < getEnd(second) &&
        second.startedAt < getEnd(first);
    const countedSessions = sessions.filter((session) => session.state !== 'void');
    return countedSessions.filter((session) => countedSessions.some((other) => overlaps(session, other)));
}

export function getAttendanceId(sessionId, studentId) {
    return `${sessionId}_${studentId}`;
}
