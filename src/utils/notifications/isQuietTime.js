import { getClockTime } from '@rehal/functions/domain/time';

const QUIET_HOURS = { from: '22:00', until: '07:00' };

/** iOS tends to run the background task overnight, and a path step is due at 23:59. */
export function isQuietTime(timestamp, timezone) {
    const clockTime = getClockTime(timestamp, timezone);
    return clockTime >= QUIET_HOURS.from || clockTime < QUIET_HOURS.until;
}
