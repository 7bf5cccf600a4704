// One student's counts on this device: a map from a day to its "local day".
//   counts        the number on each item's counter, which a reset lowers
//   completedIds  the items that have reached their target, which a reset keeps
//   syncedIds     the completedIds that are already in the outbox
//   isSynced      whether every change is in the outbox
import { listUnique } from '@rehal/functions/domain/arrays';
import {
    buildCompletedCounts,
    MAX_SYNC_DELAY_DAYS,
    readCount,
} from '@rehal/functions/domain/remembrance/counts';
import { addDays, MINUTE_MS, SECOND_MS } from '@rehal/functions/domain/time';
import { CATEGORIES, listItems } from './catalogue';

export const SHORT_SYNC_DELAY_MS = 2 * SECOND_MS;
export const LONG_SYNC_DELAY_MS = 3 * MINUTE_MS;

const EMPTY_LOCAL_DAY = { counts: {}, completedIds: [], syncedIds: [], isSynced: true };

export function getCountsRecordName(studentId) {
    return `remembranceCounts/${studentId}`;
}

/** { count, isCompleted }. `storedDay` is the server's document, which holds other devices' counts. */
export function getItemState(item, localDay = EMPTY_LOCAL_DAY, storedDay = null) {
    const completedCount = readCount(storedDay?.counts, item.id);
    const storedCount = completedCount || readCount(storedDay?.partialCounts, item.id);
    return {
        count: Math.min(item.target, localDay.counts[item.id] ?? storedCount),
        isCompleted: localDay.completedIds.includes(item.id) || completedCount >= item.target,
    };
}

/** Returns `localDays` with the new count, and without the days that are too old to be credited. */
export function setItemCount(localDays, { day, item, count }) {
    const localDay = localDays[day] ?? EMPTY_LOCAL_DAY;
    const completedIds =
        count >= item.target ? listUnique([...localDay.completedIds, item.id]) : localDay.completedIds;
    const oldestDay = addDays(day, -MAX_SYNC_DELAY_DAYS);
    return {
        ...Object.fromEntries(Object.entries(localDays).filter(([otherDay]) => otherDay >= oldestDay)),
        [day]: {
            ...localDay,
            counts: { ...localDay.counts, [item.id]: count },
            completedIds,
            isSynced: false,
        },
    };
}

/** Taps made while `sentDay` was being queued leave the day unsynced. */
export function markDaySynced(localDays, day, sentDay) {
    const localDay = localDays[day];
    if (!localDay) return localDays;
    return {
        ...localDays,
        [day]: { ...localDay, syncedIds: sentDay.completedIds, isSynced: localDay === sentDay },
    };
}

/** The maps to merge into the server's document. Merging an empty map would erase the stored one. */
export function buildStoredCounts({ counts, completedIds }) {
    const partialEntries = Object.entries(counts).filter(([itemId]) => !completedIds.includes(itemId));
    return {
        ...(completedIds.length > 0 && { counts: buildCompletedCounts(completedIds) }),
        ...(partialEntries.length > 0 && { partialCounts: Object.fromEntries(partialEntries) }),
    };
}

/**
 * How long a pause in counting must last before a sync. Reading an item is also a pause, and a sync costs
 * three writes, so only a category's first and last completions take the short delay.
 */
export function getSyncDelay({ completedIds, syncedIds }) {
    const hasStartedOrFinished = (category) => {
        const items = listItems(category);
        const completedCount = items.filter(({ id }) => completedIds.includes(id)).length;
        const syncedCount = items.filter(({ id }) => syncedIds.includes(id)).length;
        return completedCount > syncedCount && (syncedCount === 0 || completedCount === items.length);
    };
    return CATEGORIES.some(hasStartedOrFinished) ? SHORT_SYNC_DELAY_MS : LONG_SYNC_DELAY_MS;
}
