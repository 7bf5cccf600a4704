import { groupBy, indexById } from '../arrays.js';
import { listEnrolledStudentIds } from '../attendance/session.js';
import { sumCounters } from '../progress/counters.js';
import { compareByName } from '../text.js';
import { getDayEnd, getDayStart, getMonth } from '../time.js';
import { listClosedSessions, listDailyCounters } from './classMonths.js';
import { isDayInRange } from './ranges.js';

const ZERO_COUNTERS = {
    present: 0,
    late: 0,
    absent: 0,
    excused: 0,
    tasksAssigned: 0,
    tasksApproved: 0,
    versesVerified: 0,
};

/** A fraction from 0 to 1, or null if nothing was assigned. */
export function getCompletionRate({ tasksAssigned, tasksApproved }) {
    return tasksAssigned === 0 ? null : tasksApproved / tasksAssigned;
}

function sumRowCounters(rows) {
    return sumCounters([ZERO_COUNTERS, ...rows.map((row) => row.counters)]);
}

function incrementCounter(countersByKey, key, counterName, amount) {
    if (!countersByKey.has(key)) countersByKey.set(key, { ...ZERO_COUNTERS });
    countersByKey.get(key)[counterName] += amount;
}

/** Counts in place, because a large school's year has over half a million statuses. */
function countEntries({ classes, classMonths, sessions, range }) {
    const countersByDay = new Map();
    const studentCountersByClass = new Map(classes.map(({ id }) => [id, new Map()]));

    function addCount({ classId, day }, studentId, counterName, amount) {
        // A deleted task leaves a zero behind, which must not create a row.
        if (amount === 0) return;
        incrementCounter(countersByDay, day, counterName, amount);
        incrementCounter(studentCountersByClass.get(classId), studentId, counterName, amount);
    }

    for (const session of sessions) {
        for (const [studentId, status] of Object.entries(session.statuses))
            addCount(session, studentId, status, 1);
    }
    for (const classMonth of classMonths) {
        for (const entry of listDailyCounters(classMonth).filter(({ day }) => isDayInRange(day, range))) {
            for (const [name, amount] of Object.entries(entry.counters))
                addCount(entry, entry.studentId, name, amount);
        }
    }
    return { countersByDay, studentCountersByClass };
}

/** A row for everyone who was enrolled in the class between the two times, or has a record in it. */
function listEnrolmentRows(schoolClass, countersByStudent, { fromTime, toTime }) {
    const enrolledIds = listEnrolledStudentIds(schoolClass.roster, fromTime, toTime);
    return [...new Set([...enrolledIds, ...countersByStudent.keys()])]
        .map((studentId) => ({
            studentId,
            classId: schoolClass.id,
            // A merged duplicate leaves the roster shortly before its totals are rebuilt.
            name: schoolClass.roster[studentId]?.name ?? '',
            className: schoolClass.name,
            hasLeft: !schoolClass.studentIds.includes(studentId),
            counters: countersByStudent.get(studentId) ?? ZERO_COUNTERS,
        }))
        .sort(compareByName);
}

function listStudentRows(enrolments) {
    return [...groupBy(enrolments, (row) => row.studentId)]
        .map(([id, rows]) => ({
            id,
            name: rows[0].name,
            classNames: rows.map((row) => row.className),
            hasLeft: rows.every((row) => row.hasLeft),
            counters: sumRowCounters(rows),
        }))
        .sort(compareByName);
}

function listClassRows(enrolments) {
    return [...groupBy(enrolments, (row) => row.classId)].map(([id, rows]) => ({
        id,
        name: rows[0].className,
        studentCount: rows.length,
        counters: sumRowCounters(rows),
    }));
}

/**
 * The figures of `classes` over `range`. `rows` has one list for each grouping, and `enrolments` has a row
 * for each student in each class. Every row has `counters`. A day or month without records has no row.
 */
export function buildReport({ classes, classMonths: allClassMonths, range, timezone }) {
    const classesById = indexById(classes);
    const classMonths = allClassMonths.filter(({ classId }) => classesById.has(classId));
    const sessions = listClosedSessions(classMonths).filter(({ day }) => isDayInRange(day, range));
    const { countersByDay, studentCountersByClass } = countEntries({ classes, classMonths, sessions, range });

    const times = {
        fromTime: getDayStart(range.fromDay, timezone),
        toTime: getDayEnd(range.toDay, timezone) - 1,
    };
    const enrolments = classes.flatMap((schoolClass) =>
        listEnrolmentRows(schoolClass, studentCountersByClass.get(schoolClass.id), times),
    );
    const dayRows = [...countersByDay.keys()].sort().map((id) => ({ id, counters: countersByDay.get(id) }));
    const monthRows = [...groupBy(dayRows, (row) => getMonth(row.id))].map(([id, rows]) => ({
        id,
        counters: sumRowCounters(rows),
    }));
    return {
        range,
        classes,
        sessions,
        enrolments,
        totals: sumRowCounters(dayRows),
        rows: {
            day: dayRows,
            month: monthRows,
            student: listStudentRows(enrolments),
            class: listClassRows(enrolments),
        },
    };
}
