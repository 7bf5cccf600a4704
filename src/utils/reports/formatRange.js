import i18n from '../../i18n/i18n';
import { formatDay } from '../format';

const NO_BREAK_SPACE = '\u00A0';

const getYear = (day) => day.slice(0, 4);

/** Such as "7 Jan 2027", which never wraps. */
export function formatShortDate(day) {
    const text = i18n.t('reports.dayWithYear', { day: formatDay(day, 'short'), year: getYear(day) });
    return text.replaceAll(' ', NO_BREAK_SPACE);
}

export function formatRange({ fromDay, toDay }) {
    const from = getYear(fromDay) === getYear(toDay) ? formatDay(fromDay, 'short') : formatShortDate(fromDay);
    return i18n.t('reports.range', { from, to: formatShortDate(toDay) });
}
