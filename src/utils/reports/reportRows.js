import { compareByName } from '@rehal/functions/domain/text';
import { countDaysBetween } from '@rehal/functions/domain/time';
import i18n from '../../i18n/i18n';
import { formatDay, formatList, formatMonth, joinDetails } from '../format';
import { localizeStudentName } from '../people/localizeStudentName';
import { hasRecords } from './metrics';

export const LABEL_COLUMN_KEY = 'label';

const MONTH_MAX_DAY_COUNT = 31;

export function isTimeGrouping(grouping) {
    return grouping === 'day' || grouping === 'month';
}

export function listGroupings({ range, hasManyClasses }) {
    const isLongRange = countDaysBetween(range.fromDay, range.toDay) >= MONTH_MAX_DAY_COUNT;
    return ['day', isLongRange && 'month', 'student', hasManyClasses && 'class'].filter(Boolean);
}

export function getDefaultSort(grouping) {
    return { columnKey: LABEL_COLUMN_KEY, isDescending: isTimeGrouping(grouping) };
}

/** The rows of one table. A row without a value sorts last in either direction. */
export function listReportRows(report, { metric, grouping, sort }) {
    const direction = sort.isDescending ? -1 : 1;
    const rows = report.rows[grouping].filter(
        (row) => !isTimeGrouping(grouping) || hasRecords(metric, row.counters),
    );
    if (sort.columnKey === LABEL_COLUMN_KEY) {
        const compareLabels = isTimeGrouping(grouping)
            ? (first, second) => (first.id < second.id ? -1 : 1)
            : compareByName;
        return rows.sort((first, second) => direction * compareLabels(first, second));
    }
    const column = metric.columns.find(({ key }) => key === sort.columnKey);
    const getValue = (row) => column.getValue(row.counters);
    const valuedRows = rows
        .filter((row) => getValue(row) !== null)
        .sort((first, second) => direction * (getValue(first) - getValue(second)));
    return [...valuedRows, ...rows.filter((row) => getValue(row) === null)];
}

export function getRowTitle(row, grouping) {
    if (grouping === 'day') return formatDay(row.id, 'medium');
    return grouping === 'month' ? formatMonth(row.id) : localizeStudentName(row.name);
}

export function getRowSubtitle(row, grouping, report) {
    if (grouping === 'class') return i18n.t('attendance.pupilCount', { count: row.studentCount });
    if (grouping !== 'student') return '';
    return joinDetails(
        report.classes.length > 1 && formatList(row.classNames),
        row.hasLeft && i18n.t('reports.left'),
    );
}
