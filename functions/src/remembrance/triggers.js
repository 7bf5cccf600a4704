import { defineWriteTrigger } from '../core/defineFunction.js';
import { isCreditableDay, listCompletedItemIds } from '../domain/remembrance/counts.js';
import { daySchema } from '../domain/schemas.js';
import { getDay } from '../domain/time.js';
import { addProgress } from '../progress/ledger.js';
import { getDailyEventId, setDailyEvent } from './dailyEvent.js';

const countCompletedItems = (record) => listCompletedItemIds(record?.counts).length;

/** Raises the day's points to the number of items completed. It never lowers them. */
async function creditCounts(transaction, countsId, now) {
    const [record, institution] = await Promise.all([
        transaction.get('remembranceCounts', countsId),
        transaction.getInstitution(),
    ]);
    // Date.parse reads '02-30' as a day in March, which would then be credited twice.
    if (!record || !institution || !daySchema.safeParse(record.date).success) return;
    const { studentId, date: day } = record;
    if (!isCreditableDay(day, getDay(now, institution.timezone))) return;

    const storedEvent = await transaction.get('pointsEvents', getDailyEventId(studentId, day));
    const amount = countCompletedItems(record);
    const increase = amount - (storedEvent?.amount ?? 0);
    if (increase <= 0) return;
    setDailyEvent(transaction, { studentId, day, amount, now });
    addProgress(transaction, { studentId, day, counters: { points: increase, remembrances: increase } });
}

export const onRemembranceCountsWritten = defineWriteTrigger(
    'remembranceCounts',
    async ({ id, before, after, store, now }) => {
        if (countCompletedItems(after) <= countCompletedItems(before)) return;
        await store.runTransaction((transaction) => creditCounts(transaction, id, now));
    },
);
