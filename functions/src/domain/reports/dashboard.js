import { groupBy, indexById, listUnique } from '../arrays.js';
import { listEnrolledStudentIds } from '../attendance/session.js';
import { countStatuses, getAttendanceRate } from '../attendance/statuses.js';
import { sumCounters } from '../progress/counters.js';
import { compareByName } from '../text.js';
import { addDays, getWeekday, listDays, MINUTE_MS, toTimestamp } from '../time.js';
import { listAttendanceRecords } from './classMonths.js';

export const TREND_DAY_COUNT = 10;

const MISSED_REGISTER_DAY_COUNT = 6;

function countSessionStatuses(sessions) {
    return countStatuses(sessions.flatMap((session) => Object.values(session.statuses)));
}

function listAbsentees(sessions, classes) {
    const classesById = indexById(classes);
    const absences = listAttendanceRecords(sessions).filter(
        ({ classId, studentId, status }) =>
            status === 'absent' && classesById.get(classId)?.roster[studentId],
    );
    return [...groupBy(absences, (absence) => absence.studentId)]
        .map(([id, studentAbsences]) => {
            const missedClasses = listUnique(studentAbsences.map(({ classId }) => classesById.get(classId)));
            return {
                id,
                name: missedClasses[0].roster[id].name,
                classNames: missedClasses.map((schoolClass) => schoolClass.name),
            };
        })
        .sort(compareByName);
}

/** Today's counts and absentees, and the rates of the latest class days. `sessions` are closed, oldest first. */
export function summarizeAttendance({ classes, sessions, today }) {
    const sessionsByDay = groupBy(sessions, (session) => session.day);
    const todaySessions = sessionsByDay.get(today) ?? [];
    const trendDays = [...sessionsByDay]
        .map(([day, daySessions]) => ({ day, counts: countSessionStatuses(daySessions) }))
        .filter(({ counts }) => getAttendanceRate(counts) !== null)
        .slice(-TREND_DAY_COUNT);
    return {
        todayCounts: countSessionStatuses(todaySessions),
        absentees: listAbsentees(todaySessions, classes),
        trend: trendDays.map(({ day, counts }) => ({ day, rate: getAttendanceRate(counts) })),
        trendRate: getAttendanceRate(sumCounters(trendDays.map(({ counts }) => counts))),
    };
}

/** Whether the class's register for `day` was due by `now`. Without a meeting time it is due by midnight. */
function isRegisterDue(schoolClass, day, { now, timezone }) {
    const { meetingDays, meetingTime, lateAfterMin, roster } = schoolClass;
    if (!meetingDays.includes(getWeekday(day))) return false;
    const startTime = toTimestamp(day, meetingTime ?? '23:59', timezone);
    const hadStudents = listEnrolledStudentIds(roster, startTime, startTime).length > 0;
    return hadStudents && now >= startTime + lateAfterMin * MINUTE_MS;
}

/**
 * The classes with a register due and not started, as { id, schoolClass, days }, today's first.
 * `sessions` holds open and closed ones. A past day on which no class had a session is taken as a holiday.
 */
export function listMissedRegisters({ classes, sessions, today, now, timezone }) {
    const sessionsByDay = groupBy(sessions, (session) => session.day);
    const schoolDays = listDays(addDays(today, -MISSED_REGISTER_DAY_COUNT), today).filter(
        (day) => day === today || sessionsByDay.has(day),
    );
    const isMissed = (schoolClass, day) =>
        !sessionsByDay.get(day)?.some((session) => session.classId === schoolClass.id) &&
        isRegisterDue(schoolClass, day, { now, timezone });
    return classes
        .map((schoolClass) => ({
            id: schoolClass.id,
            schoolClass,
            days: schoolDays.filter((day) => isMissed(schoolClass, day)),
        }))
        .filter(({ days }) => days.length > 0)
        .sort((first, second) => second.days.at(-1).localeCompare(first.days.at(-1)));
}
