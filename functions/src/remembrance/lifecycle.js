// The remembrance hooks described in ../subjects.js.
import { runEach } from '../core/runEach.js';
import { listUnique, splitIntoChunks } from '../domain/arrays.js';
import { buildProgressDelta } from '../domain/progress/counters.js';
import { buildCompletedCounts, getCountsId, listCompletedItemIds } from '../domain/remembrance/counts.js';
import { countsPageByStudent, pointsEventsByReason } from '../domain/remembrance/queries.js';
import { getDailyEventId, POINTS_REASON, setDailyEvent } from './dailyEvent.js';

const DAYS_PER_TRANSACTION = 100;

function listDailyEvents(reader, studentId) {
    return reader.query(pointsEventsByReason, { studentId, reason: POINTS_REASON });
}

/** Reads the events and not the counts, because counts that arrived too late were never credited. */
export async function listProgressDeltas(reader, studentId) {
    const events = await listDailyEvents(reader, studentId);
    return events.map(({ day, amount }) => buildProgressDelta(day, { remembrances: amount }));
}

export async function eraseStudent(store, { studentId }) {
    let deletedCount;
    do {
        deletedCount = await store.runTransaction(async (transaction) => {
            const records = await transaction.query(countsPageByStudent, { studentId });
            records.forEach(({ id }) => transaction.delete('remembranceCounts', id));
            return records.length;
        });
    } while (deletedCount === countsPageByStudent.limit);
}

/** An item that both students completed is credited once, and no uncredited item gains a point. */
async function mergeDay(transaction, { sourceId, targetId, day, now }) {
    const studentIds = [sourceId, targetId];
    const [[sourceEvent, targetEvent], records] = await Promise.all([
        transaction.getMany(
            'pointsEvents',
            studentIds.map((studentId) => getDailyEventId(studentId, day)),
        ),
        transaction.getMany(
            'remembranceCounts',
            studentIds.map((studentId) => getCountsId(studentId, day)),
        ),
    ]);
    if (!sourceEvent) return;

    const itemIds = listUnique(records.flatMap((record) => listCompletedItemIds(record?.counts)));
    const targetAmount = targetEvent?.amount ?? 0;
    const combinedAmount = Math.min(itemIds.length, sourceEvent.amount + targetAmount);
    const amount = Math.max(combinedAmount, sourceEvent.amount, targetAmount);
    setDailyEvent(transaction, { studentId: targetId, day, amount, now });
    transaction.merge('remembranceCounts', getCountsId(targetId, day), {
        studentId: targetId,
        date: day,
        counts: buildCompletedCounts(itemIds),
    });
    transaction.delete('pointsEvents', sourceEvent.id);
}

export async function mergeStudent(store, { sourceId, targetId, now }) {
    const days = (await listDailyEvents(store, sourceId)).map(({ day }) => day);
    await runEach(splitIntoChunks(days, DAYS_PER_TRANSACTION), (chunk) =>
        store.runTransaction((transaction) =>
            Promise.all(chunk.map((day) => mergeDay(transaction, { sourceId, targetId, day, now }))),
        ),
    );
    await eraseStudent(store, { studentId: sourceId });
}
