import { getBadgeId, listDueBadgeCodes } from '../domain/progress/badges.js';
import { hasDaysBefore, pruneDays } from '../domain/progress/days.js';

export function setBadge(transaction, { studentId, code, earnedAt }) {
    transaction.set('badges', getBadgeId(studentId, code), { studentId, code, earnedAt });
}

/** `retentionStartDay` can only move `firstDay` forward. */
function planChanges(progress, { now, eligibleMonths, retentionStartDay = '' }) {
    const storedFirstDay = progress.firstDay ?? '';
    const firstDay = retentionStartDay > storedFirstDay ? retentionStartDay : storedFirstDay;
    const dueCodes = listDueBadgeCodes(progress, now, eligibleMonths);
    const prunedFields = hasDaysBefore(progress, firstDay) ? pruneDays(progress, firstDay) : null;
    return dueCodes.length > 0 || prunedFields ? { dueCodes, prunedFields } : null;
}

/**
 * Awards the badges that are due and drops expired days. `snapshot` may be out of date: it only decides
 * whether to open a transaction, so that the usual case costs no read.
 * `options` is { now, eligibleMonths?, retentionStartDay? }.
 */
export async function settleProgress(store, snapshot, options) {
    if (!planChanges(snapshot, options)) return;
    const studentId = snapshot.id;
    await store.runTransaction(async (transaction) => {
        const progress = await transaction.get('progress', studentId);
        const changes = progress && planChanges(progress, options);
        if (!changes) return;

        const badges = { ...progress.badges };
        for (const code of changes.dueCodes) {
            badges[code] = options.now;
            setBadge(transaction, { studentId, code, earnedAt: options.now });
        }
        transaction.update('progress', studentId, { badges, ...changes.prunedFields });
    });
}
