import { getCountsId } from '@rehal/functions/domain/remembrance/counts';
import { MINUTE_MS } from '@rehal/functions/domain/time';
import { useViewer } from '../context/ViewerContext';
import { getCountsRecordName, getItemState, setItemCount } from '../utils/remembrance/localCounts';
import { useToday } from './useClock';
import { useDeviceRecord } from './useDeviceRecord';
import { useFetchedData } from './useFetchedData';

const STORED_COUNTS_STALE_TIME_MS = 15 * MINUTE_MS;

/** Today's counts: this device's, over those that other devices have synced. They never wait for the network. */
export function useRemembranceCounts() {
    const { studentId } = useViewer();
    const day = useToday();
    const [localDays, setLocalDays] = useDeviceRecord(getCountsRecordName(studentId));
    const countsId = getCountsId(studentId, day);
    // A listener would pay again for each of this device's own syncs.
    const { data: storedDay } = useFetchedData(
        ['remembranceCounts', countsId],
        (reader) => reader.get('remembranceCounts', countsId),
        { staleTimeMs: STORED_COUNTS_STALE_TIME_MS },
    );

    const getState = (item) => getItemState(item, localDays?.[day], storedDay);

    // Reads the latest value, so that two taps before the next render both count.
    function updateCount(item, getNextCount) {
        setLocalDays((latestDays = {}) => {
            const { count } = getItemState(item, latestDays[day], storedDay);
            return setItemCount(latestDays, { day, item, count: Math.min(item.target, getNextCount(count)) });
        });
    }

    return {
        getState,
        isBelowTarget: (item) => getState(item).count < item.target,
        countCompleted: (items) => items.filter((item) => getState(item).isCompleted).length,
        incrementCount: (item) => updateCount(item, (count) => count + 1),
        setCount: (item, count) => updateCount(item, () => count),
    };
}
