import { groupBy } from '../arrays.js';
import { countStatuses, getAttendanceRate, isAttending } from '../attendance/statuses.js';
import { compareByName } from '../text.js';
import { listAttendanceRecords } from './classMonths.js';
import { getTrailingRange, isDayInRange } from './ranges.js';

/** Four weeks hold every weekday equally often, and never span more than two classMonths documents. */
export const ATTENTION_DAY_COUNT = 28;

// At this default, one absence from a weekly class does not flag a student.
const DEFAULT_ATTENTION_PERCENT = 75;
const MIN_ABSENCE_STREAK = 3;
const MIN_RATED_SESSION_COUNT = 3;

export function getAttentionPercent(institution) {
    return institution.attentionPercent ?? DEFAULT_ATTENTION_PERCENT;
}

/** Compares the rounded percentage, so that a rate shown as 75% is never flagged as under 75%. */
export function isBelowThreshold(rate, attentionPercent) {
    return rate !== null && Math.round(rate * 100) < attentionPercent;
}

/** Absences since the last day attended. An excused absence neither counts nor ends the streak. */
function countAbsenceStreak(records) {
    const lastAttendedDay = records.findLast((record) => isAttending(record.status))?.day ?? '';
    return records.filter((record) => record.status === 'absent' && record.day > lastAttendedDay).length;
}

/** The longest current streak, over all classes or within one of `classIds`; 0 if it is too short to flag. */
function getFlaggedStreak(records, classIds) {
    const recordLists = [records, ...classIds.map((id) => records.filter((record) => record.classId === id))];
    const streak = Math.max(...recordLists.map(countAbsenceStreak));
    return streak >= MIN_ABSENCE_STREAK ? streak : 0;
}

function getRecentRate(records, range) {
    const statuses = records
        .filter((record) => record.status !== 'excused' && isDayInRange(record.day, range))
        .map((record) => record.status);
    return statuses.length < MIN_RATED_SESSION_COUNT ? null : getAttendanceRate(countStatuses(statuses));
}

/** Current students of `classes` as { id, name, classNames, absenceStreak, rate }, most urgent first. */
export function listStudentsNeedingAttention({ classes, sessions, today, attentionPercent }) {
    const range = getTrailingRange(today, ATTENTION_DAY_COUNT);
    const recordsByStudent = groupBy(listAttendanceRecords(sessions), (record) => record.studentId);
    const enrolments = classes.flatMap((schoolClass) =>
        schoolClass.studentIds.map((id) => ({ id, schoolClass })),
    );
    return [...groupBy(enrolments, (enrolment) => enrolment.id)]
        .map(([id, studentEnrolments]) => {
            const studentClasses = studentEnrolments.map((enrolment) => enrolment.schoolClass);
            const classIds = studentClasses.map((schoolClass) => schoolClass.id);
            const records = recordsByStudent.get(id) ?? [];
            return {
                id,
                name: studentClasses[0].roster[id].name,
                classNames: studentClasses.map((schoolClass) => schoolClass.name),
                absenceStreak: getFlaggedStreak(records, classIds),
                rate: getRecentRate(records, range),
            };
        })
        .filter(({ absenceStreak, rate }) => absenceStreak > 0 || isBelowThreshold(rate, attentionPercent))
        .sort(
            (first, second) =>
                second.absenceStreak - first.absenceStreak ||
                (first.rate ?? 0) - (second.rate ?? 0) ||
                compareByName(first, second),
        );
}
