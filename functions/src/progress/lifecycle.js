// The progress hooks described in ../subjects.js.
import { getBadgeId } from '../domain/progress/badges.js';
import { setBadge } from './settleProgress.js';

/** The target keeps every badge of either student, with the earlier `earnedAt`. */
export function mergeStudent(store, { sourceId, targetId }) {
    return store.runTransaction(async (transaction) => {
        const [source, target] = await transaction.getMany('progress', [sourceId, targetId]);
        if (!source) return;

        const badges = { ...target?.badges };
        for (const [code, earnedAt] of Object.entries(source.badges ?? {})) {
            badges[code] = Math.min(earnedAt, badges[code] ?? Infinity);
            setBadge(transaction, { studentId: targetId, code, earnedAt: badges[code] });
            transaction.delete('badges', getBadgeId(sourceId, code));
        }
        transaction.merge('progress', targetId, { studentId: targetId, badges });
        transaction.delete('progress', sourceId);
    });
}
