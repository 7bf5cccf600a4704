import { sessionsByClassAndPeriod, sessionsStartedSince } from '@rehal/functions/domain/attendance/queries';
import { MIN_OPEN_DURATION_MS } from '@rehal/functions/domain/attendance/session';
import { addMonths, getDay, getDayStart, getMonth } from '@rehal/functions/domain/time';
import { useMemo } from 'react';
import { useIsOnline } from '../context/deviceStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { summarizeClasses } from '../utils/attendance/classSummaries';
import { applySessionItems } from '../utils/attendance/localSessions';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';
import { useClasses } from './useClasses';
import { useCurrentMinute, useToday } from './useClock';
import { useLiveDocuments, useLiveQuery, useLiveStaffQuery } from './useLiveData';
import { useOutboxItems } from './useOutbox';

const SESSION_CHECK_TIMEOUT_MS = 2500;

// A session that started late yesterday may still be open.
const getEarliestOpenStart = (today, timezone) => getDayStart(today, timezone) - MIN_OPEN_DURATION_MS;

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
    const fromTime = getEarliestOpenStart(today, timezone);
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

/**
 * Returns refreshSummary(summary), which reads the class's sessions again: just after the app opens, its
 * listener has not yet reported a co-teacher's. It waits only briefly, because Start must work with no signal.
 */
export function useRefreshSummary() {
    const { backend } = useServices();
    const { institutionId, timezone } = useViewer();
    const isOnline = useIsOnline();
    const outboxItems = useOutboxItems('endSession');

    return async (summary) => {
        if (!isOnline) return summary;
        const now = Date.now();
        const today = getDay(now, timezone);
        const request = backend.fetch({
            institutionId,
            definition: sessionsStartedSince.forClasses,
            parameters: { classIds: [summary.id], from: new Date(getEarliestOpenStart(today, timezone)) },
        });
        const storedSessions = await rejectAfterTimeout(request, SESSION_CHECK_TIMEOUT_MS).catch(() => []);
        const sessions = applySessionItems(storedSessions, outboxItems, timezone);
        const [storedSummary] = summarizeClasses({ classes: [summary.schoolClass], sessions, today, now });
        return { ...storedSummary, closedSession: storedSummary.closedSession ?? summary.closedSession };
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
