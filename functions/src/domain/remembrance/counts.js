// A remembranceCounts document is { studentId, date, counts?, partialCounts? }. Both maps are keyed by item id.
// The app merges only completed items into `counts`, so one device cannot lower what another completed.
import { countDaysBetween } from '../time.js';
import { TARGETS_BY_ITEM_ID } from './targets.generated.js';

export const MAX_SYNC_DELAY_DAYS = 7;

export function getCountsId(studentId, day) {
    return `${studentId}_${day}`;
}

/** Rules cannot check the type of a map's values, so anything but a positive integer reads as 0. */
export function readCount(counts, itemId) {
    const count = counts?.[itemId];
    return Number.isInteger(count) && count > 0 ? count : 0;
}

export function listCompletedItemIds(counts) {
    return Object.keys(TARGETS_BY_ITEM_ID).filter(
        (itemId) => readCount(counts, itemId) >= TARGETS_BY_ITEM_ID[itemId],
    );
}

/** The `counts` map of the completed `itemIds`. An id that this release no longer bundles is omitted. */
export function buildCompletedCounts(itemIds) {
    return Object.fromEntries(
        Object.entries(TARGETS_BY_ITEM_ID).filter(([itemId]) => itemIds.includes(itemId)),
    );
}

export function isCreditableDay(day, today) {
    const delayDays = countDaysBetween(day, today);
    return delayDays >= 0 && delayDays <= MAX_SYNC_DELAY_DAYS;
}
