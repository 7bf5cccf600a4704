// Long histories, written directly as the classMonths documents that reports read.
import { randomUUID } from 'node:crypto';
import { groupBy } from '../../functions/src/domain/arrays.js';
import { getClassMonthId } from '../../functions/src/domain/progress/counters.js';
import { getMonth, getWeekday } from '../../functions/src/domain/time.js';
import { generateStatus } from './random.js';

const mapKeys = (keys, getValue) => Object.fromEntries(keys.map((key) => [key, getValue()]));

/** A register on each of `days`, and a task and some verses for every student on each Monday among them. */
export function writeClassHistory({ school, classId, students }, days, random) {
    const studentIds = students.map(({ studentId }) => studentId);
    const buildSessionEntry = (day) => [
        randomUUID(),
        { day, statuses: mapKeys(studentIds, () => generateStatus(random)) },
    ];
    const buildCounters = () => ({
        tasksAssigned: 1,
        tasksApproved: random.nextFraction() < 0.8 ? 1 : 0,
        versesVerified: random.nextInteger(1, 8),
    });
    const classMonths = [...groupBy(days, getMonth)].map(([month, monthDays]) => {
        const mondays = monthDays.filter((day) => getWeekday(day) === 1);
        return {
            id: getClassMonthId(classId, month),
            classId,
            month,
            sessions: Object.fromEntries(monthDays.map(buildSessionEntry)),
            students: mapKeys(studentIds, () => mapKeys(mondays, buildCounters)),
        };
    });
    return school.writeRecords('classMonths', classMonths);
}
