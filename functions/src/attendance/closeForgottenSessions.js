import { defineSchedule } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { openStore, queryAllInstitutions } from '../core/store.js';
import { findEffectiveEntry } from '../domain/attendance/history.js';
import { sessionsDueToClose } from '../domain/attendance/queries.js';
import { loadAllRows, saveSession } from './settle.js';

/** The time of the day's last mark or scan, so that a pupil who enrols later that evening is not absent. */
function estimateEndTime(session, rows) {
    const entryTimes = rows.flatMap((row) => row.history.map((entry) => entry.at));
    return Math.max(session.startedAt, ...entryTimes.filter((time) => time <= session.maxEndedAt));
}

/** Closes the session, or voids it if nobody was marked, so that a forgotten one makes nobody absent. */
export async function closeAutomatically(transaction, session, now) {
    const rows = await loadAllRows(transaction, session);
    const state = rows.some((row) => findEffectiveEntry(row.history)) ? 'closed' : 'void';
    await saveSession(
        transaction,
        { ...session, state, endedAt: estimateEndTime(session, rows), endedBy: null, closedAt: now },
        rows,
        now,
    );
}

export const closeForgottenSessions = defineSchedule('every 60 minutes', async ({ now }) => {
    const dueSessions = await queryAllInstitutions(sessionsDueToClose, { state: 'open', now: new Date(now) });
    await runEach(dueSessions, ({ id, institutionId }) =>
        openStore(institutionId).runTransaction(async (transaction) => {
            const session = await transaction.get('sessions', id);
            if (session?.state === 'open') await closeAutomatically(transaction, session, now);
        }),
    );
});
