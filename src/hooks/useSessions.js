import { sessionsByClassAndPeriod, sessionsStartedSince } from '@rehal/functions/domain/attendance/queries';
import { MIN_OPEN_DURATION_MS } from '@rehal/functions/domain/attendance/session';
import { addMonths, getDayStart, getMonth } from '@rehal/functions/domain/time';
import { useMemo } from 'react';
import { useViewer } from '../context/ViewerContext';
import { summarizeClasses } from '../utils/attendance/classSummaries';
import { applySessionItems } from '../utils/attendance/localSessions';
import { useClasses } from './useClasses';
import { useCurrentMinute, useToday } from './useClock';
import { useLiveDocuments, useLiveQuery, useLiveStaffQuery } from './useLiveData';
import { useOutboxItems } from './useOutbox';

/** `storedSessions` is undefined while unknown: a teacher with no signal still sees their own sessions. */
function useWithLocalSessions(storedSessions) {
    const { timezone } = useViewer();
    const outboxItems = useOutboxItems('startSession', 'endSession');
    return useMemo(
        () => applySessionItems(storedSessions ?? [], outboxItems, timezone),
        [storedSessions, outboxItems, timezone],
    );
}

export function useSession(sessionId) {
    const result = useLiveDocuments('sessions', [sessionId]);
    const session = useWithLocalSessions(result.data).find(({ id }) => id === sessionId);
    return { ...result, data: session ?? (result.data && null) };
}

/** The viewer's classes with today's sessions, as summarizeClasses returns them. */
export function useClassSummaries(options) {
    const { timezone } = useViewer();
    const today = useToday();
    const now = useCurrentMinute();
    const classes = useClasses(options);
    // A session that started late yesterday may still be open.
    const fromTime = getDayStart(today, timezone) - MIN_OPEN_DURATION_MS;
    const storedSessions = useLiveStaffQuery(sessionsStartedSince, { from: new Date(fromTime) });
    const sessions = useWithLocalSessions(storedSessions.data).filter(
        (session) => session.startedAt >= fromTime,
    );
    return {
        ...classes,
        data: classes.data && summarizeClasses({ classes: classes.data, sessions, today, now }),
        error: classes.error ?? storedSessions.error,
        isStale: classes.isStale || storedSessions.isStale,
    };
}

/** `sessions` is always a list. It holds only this device's sessions while `data` is undefined. */
export function useMonthSessions(classId, month) {
    const { timezone } = useViewer();
    const getMonthStart = (someMonth) => new Date(getDayStart(`${someMonth}-01`, timezone));
    const result = useLiveQuery(sessionsByClassAndPeriod, {
        classId,
        from: getMonthStart(month),
        to: getMonthStart(addMonths(month, 1)),
    });
    const sessions = useWithLocalSessions(result.data).filter(
        (session) => session.classId === classId && getMonth(session.day) === month,
    );
    return { ...result, sessions };
}
