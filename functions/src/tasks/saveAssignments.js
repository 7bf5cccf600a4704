import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../domain/arrays.js';
import { sumCounters } from '../domain/progress/counters.js';
import { addClassMonthCounters, addProgress, getPointsEventId, setPointsEvent } from '../progress/ledger.js';

const isApproved = (assignment) => assignment?.status === 'approved';
const earnsPoints = (assignment) => isApproved(assignment) && assignment.points > 0;
const getEventKey = ({ studentId, taskId }) => ({ studentId, reason: 'task', refId: taskId });

/** What one assignment adds to the totals of its `day`. A `sign` of -1 subtracts it. */
export function getTaskCounters(assignment, sign = 1) {
    return isApproved(assignment) ? { tasksAssigned: sign, tasksApproved: sign } : { tasksAssigned: sign };
}

function writePointsEvent(transaction, { before, after }) {
    if (earnsPoints(after)) {
        const { points: amount, approvedDay: day, updatedAt: now, title } = after;
        setPointsEvent(transaction, { ...getEventKey(after), amount, day, detail: { title }, now });
    } else if (earnsPoints(before)) {
        transaction.delete('pointsEvents', getPointsEventId(getEventKey(before)));
    }
}

function writeProgress(transaction, versions) {
    const deltas = versions.flatMap(({ assignment, sign }) => {
        const { studentId, day, approvedDay, points } = assignment;
        const taskDelta = { studentId, day, counters: getTaskCounters(assignment, sign) };
        const pointsDelta = { studentId, day: approvedDay, counters: { points: sign * points } };
        return earnsPoints(assignment) ? [taskDelta, pointsDelta] : [taskDelta];
    });
    for (const group of groupBy(deltas, ({ studentId, day }) => `${studentId}_${day}`).values()) {
        addProgress(transaction, {
            ...group[0],
            counters: sumCounters(group.map(({ counters }) => counters)),
        });
    }
}

function writeClassMonths(transaction, versions) {
    for (const group of groupBy(
        versions,
        ({ assignment }) => `${assignment.classId}_${assignment.day}`,
    ).values()) {
        const { classId, day } = group[0].assignment;
        const countersByStudent = sumCounters(
            group.map(({ assignment, sign }) => ({
                [assignment.studentId]: getTaskCounters(assignment, sign),
            })),
        );
        addClassMonthCounters(transaction, { classId, day, countersByStudent });
    }
}

/**
 * The server's only writer of assignments. `changes` holds { before, after } pairs, with null for a missing
 * side. Points events and running totals follow from the difference between the two.
 */
export function saveAssignments(transaction, changes) {
    const versions = [];
    for (const { before, after } of changes) {
        if (isDeepStrictEqual(before, after)) continue;
        if (after) transaction.set('assignments', after.id, after);
        else transaction.delete('assignments', before.id);
        writePointsEvent(transaction, { before, after });
        if (before) versions.push({ assignment: before, sign: -1 });
        if (after) versions.push({ assignment: after, sign: 1 });
    }
    writeProgress(transaction, versions);
    writeClassMonths(transaction, versions);
}
