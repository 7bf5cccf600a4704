// The running totals. Every write here is an increment, so no caller reads or locks a shared counter.
import { FieldValue } from 'firebase-admin/firestore';
import {
    buildProgressDelta,
    dropZeroCounters,
    getClassMonthId,
    isCounterGroup,
} from '../domain/progress/counters.js';
import { getMonth } from '../domain/time.js';

function toIncrements(delta) {
    const entries = Object.entries(delta).map(([key, value]) => [
        key,
        isCounterGroup(value) ? toIncrements(value) : FieldValue.increment(value),
    ]);
    return Object.fromEntries(entries);
}

export function getPointsEventId({ studentId, reason, refId }) {
    return `${studentId}_${reason}_${refId}`;
}

/**
 * Writes the one event for { studentId, reason, refId }. Pass the change in `amount` to addProgress as
 * `points`, with the same `day`. `detail` holds what the app needs to explain the event.
 */
export function setPointsEvent(transaction, { studentId, reason, refId, amount, day, detail = {}, now }) {
    const event = { studentId, reason, refId, amount, day, detail, createdAt: now };
    transaction.set('pointsEvents', getPointsEventId(event), event);
}

/** Adds `counters` to the student's totals and to `day`, and merges `fields`, in one write. */
export function addProgress(transaction, { studentId, day, counters, fields = {} }) {
    const changes = { ...toIncrements(buildProgressDelta(day, counters)), ...fields };
    if (Object.keys(changes).length > 0) transaction.merge('progress', studentId, { studentId, ...changes });
}

/** Adds each student's counters to classMonths.students[studentId][day], in one write. */
export function addClassMonthCounters(transaction, { classId, day, countersByStudent }) {
    const entries = Object.entries(countersByStudent).map(([studentId, counters]) => [
        studentId,
        { [day]: counters },
    ]);
    const students = dropZeroCounters(Object.fromEntries(entries));
    if (Object.keys(students).length === 0) return;
    mergeClassMonth(transaction, { classId, day, fields: { students: toIncrements(students) } });
}

export function mergeClassMonth(transaction, { classId, day, fields }) {
    const month = getMonth(day);
    transaction.merge('classMonths', getClassMonthId(classId, month), { classId, month, ...fields });
}
