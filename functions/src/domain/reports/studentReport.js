import { filterByStudent, listAttendanceRecords } from './classMonths.js';
import { isDayInRange } from './ranges.js';
import { buildReport } from './report.js';

function summarizeProgress({ points = 0, totals = {}, days = {} }, range) {
    const rangePoints = Object.entries(days)
        .filter(([day]) => isDayInRange(day, range))
        .reduce((sum, [, counters]) => sum + (counters.points ?? 0), 0);
    return {
        rangePoints,
        totalPoints: points,
        totalVerseCount: (totals.versesVerified ?? 0) + (totals.startingVerses ?? 0),
    };
}

/** One student's figures in `classes` over `range`. `progress` is null if the viewer may not read it. */
export function buildStudentReport({ student, progress, classes, classMonths, range, timezone }) {
    const report = buildReport({
        classes,
        classMonths: filterByStudent(classMonths, student.id),
        range,
        timezone,
    });
    return {
        id: student.id,
        name: student.name,
        classNames: report.rows.student.find((row) => row.id === student.id)?.classNames ?? [],
        range,
        totals: report.totals,
        monthRows: report.rows.month,
        records: listAttendanceRecords(report.sessions),
        progress: progress && summarizeProgress(progress, range),
    };
}
