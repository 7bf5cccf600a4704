import { WINTER_TIMES } from '../../../support/timetable.js';

export default {
    savePrayerTimes: { allowed: ['admin'], buildInput: () => ({ days: { '2027-01-07': WINTER_TIMES } }) },
    setHijriShift: { allowed: ['admin'], buildInput: () => ({ hijriShiftDays: -1 }) },
};
