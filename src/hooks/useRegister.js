import { attendanceBySession } from '@rehal/functions/domain/attendance/queries';
import { countStatuses } from '@rehal/functions/domain/attendance/statuses';
import { useMemo } from 'react';
import { useViewer } from '../context/ViewerContext';
import { buildRegisterRows, listLocalMarks } from '../utils/attendance/registerRows';
import { useClass } from './useClasses';
import { combineResults, useLiveQuery } from './useLiveData';
import { useOutboxItems } from './useOutbox';
import { useSession } from './useSessions';

const NO_SCANS = [];

/** `data` is { schoolClass, session, rows, counts, isPending }, with this device's changes applied. */
export function useRegister({ classId, sessionId }, localScans = NO_SCANS) {
    const { userId } = useViewer();
    const classResult = useClass(classId);
    const sessionResult = useSession(sessionId);
    const recordsResult = useLiveQuery(attendanceBySession, { classId, sessionId });
    const markItems = useOutboxItems('saveMarks');
    const schoolClass = classResult.data;
    const session = sessionResult.data;
    const records = recordsResult.data;

    const data = useMemo(() => {
        if (schoolClass === undefined || session === undefined) return undefined;
        if (!schoolClass || session?.classId !== schoolClass.id) return null;
        // Marking needs no stored records, but a closed register without them would show everyone absent.
        if (!records && session.state !== 'open' && !session.isLocal) return undefined;

        const localChanges = [...listLocalMarks(markItems, { sessionId: session.id, userId }), ...localScans];
        const rows = buildRegisterRows({
            roster: schoolClass.roster,
            session,
            records: records ?? [],
            localChanges,
        });
        const isPending = Boolean(session.isPending) || rows.some((row) => row.isPending);
        return {
            schoolClass,
            session,
            rows,
            counts: countStatuses(rows.map((row) => row.status)),
            isPending,
        };
    }, [schoolClass, session, records, markItems, localScans, userId]);

    return { ...combineResults({ classResult, sessionResult, recordsResult }), data };
}
