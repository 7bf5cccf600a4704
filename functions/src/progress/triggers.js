import { defineSchedule, defineWriteTrigger } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { openStore } from '../core/store.js';
import { allInstitutions } from '../domain/people/queries.js';
import { getEarliestCurrentMonth } from '../domain/progress/badges.js';
import { getRetentionStartDay } from '../domain/progress/days.js';
import { progressPage } from '../domain/progress/queries.js';
import { settleProgress } from './settleProgress.js';

export const onProgressWritten = defineWriteTrigger('progress', async ({ after, store, now }) => {
    if (after) await settleProgress(store, after, { now });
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
