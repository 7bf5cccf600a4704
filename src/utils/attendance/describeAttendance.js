import { getClockTime } from '@rehal/functions/domain/time';
import i18n from '../../i18n/i18n';
import { formatList, formatWeekday, joinDetails } from '../format';

const RANGE_MIN_DAY_COUNT = 3;

function describeWeekdays(weekdays) {
    const sortedDays = [...weekdays].sort();
    const names = sortedDays.map((weekday) => formatWeekday(weekday));
    const isRange =
        sortedDays.length >= RANGE_MIN_DAY_COUNT &&
        sortedDays.at(-1) - sortedDays[0] === sortedDays.length - 1;
    return isRange ? `${names[0]}–${names.at(-1)}` : formatList(names);
}

export function describeSchedule({ meetingDays, meetingTime }) {
    return joinDetails(describeWeekdays(meetingDays), meetingTime);
}

/** How a record got its status, such as "Scanned 17:02". */
export function describeMethod({ method, markedAt, reason }, timezone) {
    return reason || i18n.t(`attendance.methodDetails.${method}`, { time: getClockTime(markedAt, timezone) });
}
