import { addDays, getMonth, listDays } from '../../../functions/src/domain/time.js';
import { generateTimesByDay } from '../../../test/support/timetable.js';

const FUTURE_DAY_COUNT = 365;

export async function addSampleData({ school, today }) {
    const days = listDays(`${getMonth(today)}-01`, addDays(today, FUTURE_DAY_COUNT));
    await school.call('savePrayerTimes', school.adminId, { days: generateTimesByDay(days) });
}
