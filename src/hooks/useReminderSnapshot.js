import { getDay } from '@rehal/functions/domain/time';
import { useEffect } from 'react';
import { getSnapshot, updateSnapshot } from '../context/notificationStore';
import { listRemindableAssignments } from '../utils/notifications/remindableAssignments';
import {
    listAssignmentSources,
    listPrayerSources,
    listStudentSources,
} from '../utils/notifications/reminderSources';
import { useCurrentMinute } from './useClock';
import { selectRecords, useLiveSources } from './useLiveData';
import { useOutboxState } from './useOutbox';
import { useInstitution } from './useViewers';

/** Undefined until the server confirms it, since the background task may have stored newer data than the cache's. */
function useConfirmedRecords(sources) {
    const { data, isStale } = useLiveSources(sources, selectRecords, { retention: 'permanent' });
    return isStale ? undefined : data;
}

function useSnapshotField(membership, fieldName, value) {
    useEffect(() => {
        if (value) updateSnapshot(membership, { [fieldName]: value });
    }, [membership, fieldName, value]);
}

/** Keeps the parts of the membership's snapshot that reminders are planned from current. */
export function useReminderSnapshot(membership, preferences) {
    const { institutionId } = membership;
    const now = useCurrentMinute();
    const institution = useInstitution(institutionId).data;
    useSnapshotField(membership, 'institution', institution);

    const students = useConfirmedRecords(listStudentSources(membership));
    useSnapshotField(membership, 'students', students);

    const today = institution && getDay(now, institution.timezone);
    const prayerMonths = useConfirmedRecords(today ? listPrayerSources(membership, preferences, today) : []);
    useSnapshotField(membership, 'prayerMonths', today && prayerMonths);

    const assignments = useConfirmedRecords(listAssignmentSources(membership, preferences));
    const outboxItems = useOutboxState((state) => [...state.sentItems, ...state.pendingItems]);
    useEffect(() => {
        const latestAssignments = assignments ?? getSnapshot(membership.institutionId)?.assignments ?? [];
        updateSnapshot(membership, {
            assignments: listRemindableAssignments(latestAssignments, outboxItems),
        });
    }, [membership, assignments, outboxItems]);
}
