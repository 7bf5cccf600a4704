import { addCounters, buildProgressDelta, getClassMonthId } from '../domain/progress/counters.js';
import { getRetainedDays } from '../domain/progress/days.js';
import { classMonthsByClass, pointsEventsByStudent } from '../domain/progress/queries.js';
import { getMonth } from '../domain/time.js';
import { collectFromSubjects } from '../subjects.js';

/** Recomputes a progress document's counters from the records. Its other fields are kept. */
export function rebuildProgress(store, studentId) {
    return store.runTransaction(async (transaction) => {
        const storedProgress = await transaction.get('progress', studentId);
        const events = await transaction.query(pointsEventsByStudent, { studentId });
        const deltas = [
            ...events.map((event) => buildProgressDelta(event.day, { points: event.amount })),
            ...(await collectFromSubjects('listProgressDeltas', transaction, studentId)),
        ];
        const counters = deltas.reduce(addCounters, { points: 0, totals: {}, days: {} });
        const progress = { ...storedProgress, studentId, ...counters };
        transaction.set('progress', studentId, { ...progress, days: getRetainedDays(progress) });
    });
}

/** Recomputes every classMonths document of a class from the records. */
export function rebuildClassMonths(store, classId) {
    return store.runTransaction(async (transaction) => {
        const storedMonths = await transaction.query(classMonthsByClass, { classId });
        const fieldsByMonth = new Map(storedMonths.map(({ month }) => [month, {}]));
        for (const { day, fields } of await collectFromSubjects(
            'listClassMonthDeltas',
            transaction,
            classId,
        )) {
            const month = getMonth(day);
            fieldsByMonth.set(month, addCounters(fieldsByMonth.get(month), fields));
        }
        for (const [month, fields] of fieldsByMonth) {
            transaction.set('classMonths', getClassMonthId(classId, month), { classId, month, ...fields });
        }
    });
}
