import { runEach } from '../core/runEach.js';
import { listUnique } from '../domain/arrays.js';
import { sumCounters, buildProgressDelta, getClassMonthId } from '../domain/progress/counters.js';
import { getRetainedDays } from '../domain/progress/days.js';
import { classMonthsByClass, pointsEventsByStudent } from '../domain/progress/queries.js';
import { listRangeMonths } from '../domain/reports/ranges.js';
import { getDay, listMonthDays } from '../domain/time.js';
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
        const counters = sumCounters([{ points: 0, totals: {}, days: {} }, ...deltas]);
        const progress = { ...storedProgress, studentId, ...counters };
        transaction.set('progress', studentId, { ...progress, days: getRetainedDays(progress) });
    });
}

/** One month is one transaction, which bounds the memory and the locks however old the class is. */
export function rebuildClassMonth(store, { classId, month }) {
    const id = getClassMonthId(classId, month);
    const monthDays = listMonthDays(month);
    const parameters = { classId, fromDay: monthDays[0], toDay: monthDays.at(-1) };
    return store.runTransaction(async (transaction) => {
        const storedMonth = await transaction.get('classMonths', id);
        const deltas = await collectFromSubjects('listClassMonthDeltas', transaction, parameters);
        if (storedMonth || deltas.length > 0)
            transaction.set('classMonths', id, { classId, month, ...sumCounters(deltas) });
    });
}

export async function listStoredMonths(store, classId) {
    return (await store.queryFields(classMonthsByClass, { classId }, ['month'])).map(({ month }) => month);
}

/** Recomputes each stored classMonths document of a class, and any missing one since its creation. */
export async function rebuildClassMonths(store, classId, now) {
    const { timezone } = await store.getInstitution();
    const { createdAt } = await store.get('classes', classId);
    const months = listUnique([
        ...(await listStoredMonths(store, classId)),
        ...listRangeMonths({ fromDay: getDay(createdAt, timezone), toDay: getDay(now, timezone) }),
    ]);
    await runEach(months, (month) => rebuildClassMonth(store, { classId, month }));
}
