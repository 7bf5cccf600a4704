import { isDeepStrictEqual } from 'node:util';
import { defineCallable } from '../core/defineFunction.js';
import { groupBy, indexById } from '../domain/arrays.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { addMonths, getDay, getMonth } from '../domain/time.js';
import { listDayRanges } from '../domain/timetable/coverage.js';
import { mergeMonthRecords } from '../domain/timetable/prayers.js';
import { prayerMonthsFrom } from '../domain/timetable/queries.js';
import { savePrayerTimesSchema } from '../domain/timetable/schemas.js';

/** Writes the months that change, and resolves to the new record of every month in `timesByDay`. */
async function writeMonths(transaction, timesByDay) {
    const entriesByMonth = groupBy(Object.entries(timesByDay), ([day]) => getMonth(day));
    const months = [...entriesByMonth.keys()];
    const storedRecords = await transaction.getMany('prayerTimes', months);
    const records = [];
    for (const [index, month] of months.entries()) {
        const storedDays = storedRecords[index]?.days ?? {};
        const mergedDays = { ...storedDays, ...Object.fromEntries(entriesByMonth.get(month)) };
        const days = Object.fromEntries(Object.entries(mergedDays).filter(([, times]) => times !== null));
        records.push({ id: month, month, days });
        if (isDeepStrictEqual(days, { ...storedDays })) continue;
        if (Object.keys(days).length === 0) transaction.delete('prayerTimes', month);
        else transaction.set('prayerTimes', month, { month, days });
    }
    return records;
}

/** The institution carries the days covered, so that the expiry warning costs no read. */
async function writeCoverage(transaction, writtenRecords, now) {
    const { timezone } = await transaction.getInstitution();
    const today = getDay(now, timezone);
    const storedRecords = await transaction.query(prayerMonthsFrom, {
        fromMonth: addMonths(getMonth(today), -1),
    });
    const records = [...indexById([...storedRecords, ...writtenRecords]).values()];
    const ranges = listDayRanges(Object.keys(mergeMonthRecords(records)));
    transaction.update('/institutions', transaction.institutionId, {
        timetableLastDay: ranges.at(-1)?.lastDay ?? null,
        timetableRanges: ranges.filter((range) => range.lastDay >= today),
    });
}

export const savePrayerTimes = defineCallable(
    { schema: savePrayerTimesSchema, roles: ADMIN_ROLES },
    ({ input, store, now }) =>
        store.runTransaction(async (transaction) => {
            await writeCoverage(transaction, await writeMonths(transaction, input.days), now);
        }),
);
