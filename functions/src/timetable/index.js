export { savePrayerTimes } from './savePrayerTimes.js';
export { setHijriShift } from './setHijriShift.js';
