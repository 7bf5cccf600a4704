import { countStatuses, getAttendanceRate } from '@rehal/functions/domain/attendance/statuses';
import { getClockTime, getDay } from '@rehal/functions/domain/time';
import i18n from '../../i18n/i18n';
import { buildCsvFile } from '../csv';
import { formatDay, formatList, formatPercent, joinDetails } from '../format';

/** Those who need attention come first. */
export const REPORT_STATUS_ORDER = ['absent', 'late', 'excused', 'unmarked', 'present'];

export function buildSessionText({ schoolClass, session, rows }, timezone) {
    const rate = getAttendanceRate(countStatuses(rows.map((row) => row.status)));
    const statusLines = REPORT_STATUS_ORDER.flatMap((status) => {
        const names = rows.filter((row) => row.status === status).map((row) => row.name);
        return names.length > 0
            ? [`${i18n.t(`attendance.statuses.${status}`)} (${names.length}): ${formatList(names)}`]
            : [];
    });
    return [
        joinDetails(
            schoolClass.name,
            formatDay(session.day, 'withYear'),
            getClockTime(session.startedAt, timezone),
        ),
        `${i18n.t('attendance.rate')}: ${formatPercent(rate)}`,
        ...statusLines,
    ].join('\n');
}

export function buildSessionCsv({ schoolClass, session, rows }, timezone) {
    const header = ['class', 'date', 'name', 'status', 'method', 'markedAt', 'reason'].map((column) =>
        i18n.t(`attendance.columns.${column}`),
    );
    const cells = rows.map(({ name, status, method, markedAt, reason }) => [
        schoolClass.name,
        session.day,
        name,
        i18n.t(`attendance.statuses.${status}`),
        method ? i18n.t(`attendance.methods.${method}`) : '',
        markedAt ? `${getDay(markedAt, timezone)} ${getClockTime(markedAt, timezone)}` : '',
        reason ?? '',
    ]);
    return buildCsvFile(`${schoolClass.name} ${session.day}`, [header, ...cells]);
}
