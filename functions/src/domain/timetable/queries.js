import { defineQuery } from '../queryDefinition.js';
import { TIMETABLE_MAX_MONTHS } from './schemas.js';

export const prayerMonthsFrom = defineQuery({
    collection: 'prayerTimes',
    where: [['month', '>=', 'fromMonth']],
    orderBy: [['month', 'asc']],
    limit: TIMETABLE_MAX_MONTHS,
});

export const unindexedFields = { prayerTimes: ['days'] };
