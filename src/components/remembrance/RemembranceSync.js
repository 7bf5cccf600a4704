import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsForeground } from '../../context/deviceStore';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { useEnqueue } from '../../hooks/useOutbox';
import {
    buildStoredCounts,
    getCountsRecordName,
    getSyncDelay,
    markDaySynced,
} from '../../utils/remembrance/localCounts';

/**
 * Moves unsynced counts to the outbox. It is mounted beside the tabs, so it also sends what a killed app left.
 * While a screen covers the tabs the student may still be counting, so it waits for a pause.
 */
export default function RemembranceSync() {
    const { studentId } = useViewer();
    const enqueue = useEnqueue();
    const today = useToday();
    const areTabsFocused = useIsFocused();
    const isForeground = useIsForeground();
    const [localDays = {}, setLocalDays] = useDeviceRecord(getCountsRecordName(studentId));
    const [day, localDay] = Object.entries(localDays).find(([, { isSynced }]) => !isSynced) ?? [];
    const isCounting = isForeground && !areTabsFocused && day === today;

    const syncDay = useEffectEvent(async () => {
        const payload = { studentId, date: day, ...buildStoredCounts(localDay) };
        if (await enqueue('saveRemembranceCounts', payload)) {
            setLocalDays((latestDays) => latestDays && markDaySynced(latestDays, day, localDay));
        }
    });

    useEffect(() => {
        if (localDay && !isCounting) syncDay();
    }, [localDay, isCounting]);

    useEffect(() => {
        if (!localDay || !isCounting) return undefined;
        const timer = setTimeout(() => syncDay(), getSyncDelay(localDay));
        return () => clearTimeout(timer);
    }, [localDay, isCounting]);

    return null;
}
