import { buildCompletedCounts, getCountsId } from '../../functions/src/domain/remembrance/counts.js';
import { TARGETS_BY_ITEM_ID } from '../../functions/src/domain/remembrance/targets.generated.js';

export function listItemIds(category) {
    return Object.keys(TARGETS_BY_ITEM_ID).filter((itemId) => itemId.startsWith(`${category}-`));
}

/** Merges `fields` as the app does, without running the trigger. Resolves to the trigger's { before, after }. */
export async function writeCounts(school, { studentId, day, ...fields }) {
    const id = getCountsId(studentId, day);
    const before = await school.store.runTransaction((transaction) => {
        transaction.merge('remembranceCounts', id, { studentId, date: day, ...fields });
        return transaction.get('remembranceCounts', id);
    });
    return { before, after: await school.store.get('remembranceCounts', id) };
}

export async function syncCounts(school, entry) {
    await school.runTrigger('onRemembranceCountsWritten', await writeCounts(school, entry));
}

export function completeItems(school, { studentId, day, itemIds = ['morning-al-ikhlas'] }) {
    return syncCounts(school, { studentId, day, counts: buildCompletedCounts(itemIds) });
}
