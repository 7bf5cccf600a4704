import { defineSchedule, defineWriteTrigger } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { openStore } from '../core/store.js';
import { allInstitutions } from '../domain/people/queries.js';
import { getEarliestCurrentMonth, listMonthsWithAbsences } from '../domain/progress/badges.js';
import { getRetentionStartDay } from '../domain/progress/days.js';
import { progressPage } from '../domain/progress/queries.js';
import { settleProgress } from './settleProgress.js';

/**
 * A past month that is being entered register by register looks perfect until its first absence. So this
 * awards perfect_month only when an absence is corrected, and leaves other months to closeProgressMonth.
 */
export const onProgressWritten = defineWriteTrigger('progress', async ({ before, after, store, now }) => {
    if (after)
        await settleProgress(store, after, { now, eligibleMonths: listMonthsWithAbsences(before ?? {}) });
});

export async function settleInstitutionProgress(store, now) {
    const retentionStartDay = getRetentionStartDay(getEarliestCurrentMonth(now));
    let page = await store.query(progressPage);
    while (page.length > 0) {
        await Promise.all(
            page.map((progress) => settleProgress(store, progress, { now, retentionStartDay })),
        );
        page = await store.query(progressPage, { startAfter: [page.at(-1).id] });
    }
}

/** The end of a month writes nothing, so this runs on the 1st, once the month has ended in every time zone. */
export const closeProgressMonth = defineSchedule('5 12 1 * *', async ({ now }) => {
    const institutions = await openStore(null).query(allInstitutions);
    await runEach(institutions, ({ id }) => settleInstitutionProgress(openStore(id), now));
});
