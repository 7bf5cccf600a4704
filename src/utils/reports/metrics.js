// A report is one metric in one grouping. The chart, the table and the CSV file all use these columns.
import { getAttendanceRate } from '@rehal/functions/domain/attendance/statuses';
import { isBelowThreshold } from '@rehal/functions/domain/reports/attention';
import { getCompletionRate } from '@rehal/functions/domain/reports/report';

const defineCountColumn = (key, options) => ({ key, getValue: (counters) => counters[key], ...options });
const defineRateColumn = (key, getValue) => ({ key, getValue, isRate: true });

/** The chart draws `mainColumn`. A phone's table leaves out the columns that are `isWideOnly`. */
function defineMetric({ detailColumns = [], mainColumn, ...fields }) {
    return { ...fields, mainColumn, columns: [...detailColumns, mainColumn] };
}

export const METRICS = {
    attendance: defineMetric({
        key: 'attendance',
        tone: 'green',
        defaultGrouping: 'day',
        detailColumns: [
            defineCountColumn('present', { isWideOnly: true }),
            defineCountColumn('late'),
            defineCountColumn('absent'),
            defineCountColumn('excused', { isWideOnly: true }),
        ],
        mainColumn: defineRateColumn('attendanceRate', getAttendanceRate),
    }),
    tasks: defineMetric({
        key: 'tasks',
        tone: 'green',
        defaultGrouping: 'student',
        detailColumns: [defineCountColumn('tasksAssigned'), defineCountColumn('tasksApproved')],
        mainColumn: defineRateColumn('completionRate', getCompletionRate),
    }),
    memorisation: defineMetric({
        key: 'memorisation',
        tone: 'green',
        defaultGrouping: 'student',
        mainColumn: defineCountColumn('versesVerified'),
    }),
};

export function isLowAttendance(metric, counters, attentionPercent) {
    return metric === METRICS.attendance && isBelowThreshold(getAttendanceRate(counters), attentionPercent);
}

export function hasRecords(metric, counters) {
    return metric.columns.some((column) => column.getValue(counters) > 0);
}
