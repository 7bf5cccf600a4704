import { groupBy } from '@rehal/functions/domain/arrays';
import { acceptsScans, listDuplicateSessions } from '@rehal/functions/domain/attendance/session';
import { getWeekday } from '@rehal/functions/domain/time';

/** Each class with the state of its register today. Today's classes come first, by meeting time. */
export function summarizeClasses({ classes, sessions, today, now }) {
    const sessionsByClass = groupBy(sessions, (session) => session.classId);
    const summaries = classes.map((schoolClass) => {
        const classSessions = sessionsByClass.get(schoolClass.id) ?? [];
        const openSession = classSessions.find((session) => acceptsScans(session, now));
        const closedSession = classSessions.findLast(
            (session) => session.state === 'closed' && session.day === today,
        );
        return {
            id: schoolClass.id,
            schoolClass,
            openSession,
            closedSession,
            hasDuplicates: listDuplicateSessions(classSessions).length > 0,
            isToday:
                Boolean(openSession ?? closedSession) || schoolClass.meetingDays.includes(getWeekday(today)),
        };
    });
    const getTime = (summary) => summary.schoolClass.meetingTime ?? '24:00';
    const todaySummaries = summaries
        .filter((summary) => summary.isToday)
        .sort((first, second) => getTime(first).localeCompare(getTime(second)));
    return [...todaySummaries, ...summaries.filter((summary) => !summary.isToday)];
}
