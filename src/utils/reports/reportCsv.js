import { groupBy, listUnique } from '@rehal/functions/domain/arrays';
import i18n from '../../i18n/i18n';
import { buildCsvFile } from '../csv';
import { formatList } from '../format';
import { localizeStudentName } from '../people/localizeStudentName';
import { METRICS } from './metrics';
import { listReportRows } from './reportRows';

/** Maps each grouping to its leading columns: a header's key, and a function of the row. */
const LABEL_COLUMNS = {
    day: { day: (row) => row.id },
    month: { month: (row) => row.id },
    student: {
        student: (row) => localizeStudentName(row.name),
        class: (row) => formatList(row.classNames),
        enrolment: (row) => i18n.t(row.hasLeft ? 'reports.left' : 'reports.enrolled'),
    },
    class: { class: (row) => row.name, studentCount: (row) => row.studentCount },
};

const getHeader = (columnKey) => i18n.t(`reports.columns.${columnKey}`);

function listValueHeaders(metric) {
    return metric.columns.map((column) => getHeader(column.key));
}

/** A rate is a plain number, which a spreadsheet can sort, and is empty where there are no records. */
function listValueCells(metric, counters) {
    return metric.columns.map(({ getValue, isRate }) => {
        const value = getValue(counters);
        if (value === null) return '';
        return isRate ? Math.round(value * 100) : value;
    });
}

function buildReportFile(title, { classes, range }, rows) {
    const className = classes.length === 1 ? classes[0].name : i18n.t('reports.allClasses');
    return buildCsvFile([title, className, range.fromDay, range.toDay].join(' '), rows);
}

/** The table that `view`, { metric, grouping, sort }, shows, with all of its columns. */
export function buildTableCsv(report, view) {
    const { metric, grouping } = view;
    const labelColumns = LABEL_COLUMNS[grouping];
    const header = [...Object.keys(labelColumns).map(getHeader), ...listValueHeaders(metric)];
    const rows = listReportRows(report, view).map((row) => [
        ...Object.values(labelColumns).map((getCell) => getCell(row)),
        ...listValueCells(metric, row.counters),
    ]);
    return buildReportFile(i18n.t(`reports.titles.${metric.key}.${grouping}`), report, [header, ...rows]);
}

/** A row for each student in each class, and a column for each day with a register. */
export function buildRegisterGridCsv(report) {
    const days = listUnique(report.sessions.map((session) => session.day));
    const sessionsByClassDay = groupBy(report.sessions, ({ classId, day }) => `${classId}/${day}`);
    const statusLabels = i18n.t('attendance.statuses', { returnObjects: true });

    function getStatusCell({ classId, studentId }, day) {
        const sessions = sessionsByClassDay.get(`${classId}/${day}`) ?? [];
        return formatList(sessions.flatMap(({ statuses }) => statusLabels[statuses[studentId]] ?? []));
    }

    const header = [
        getHeader('student'),
        getHeader('class'),
        ...days,
        ...listValueHeaders(METRICS.attendance),
    ];
    const rows = report.enrolments.map((row) => [
        localizeStudentName(row.name),
        row.className,
        ...days.map((day) => getStatusCell(row, day)),
        ...listValueCells(METRICS.attendance, row.counters),
    ]);
    return buildReportFile(i18n.t('reports.export.grid'), report, [header, ...rows]);
}
