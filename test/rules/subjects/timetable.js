import { MEMBERS } from '../../support/actors.js';
import { WINTER_TIMES } from '../../support/timetable.js';

export default [
    {
        collection: 'prayerTimes',
        id: '2027-01',
        buildData: () => ({ month: '2027-01', days: { '2027-01-07': WINTER_TIMES } }),
        filters: [['month', '>=', '2027-01']],
        allowed: { get: MEMBERS, list: MEMBERS, listAll: MEMBERS },
    },
];
