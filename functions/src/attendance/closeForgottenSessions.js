import { defineSchedule } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { openStore, queryAllInstitutions } from '../core/store.js';
import { findEffectiveEntry } from '../domain/attendance/history.js';
import { sessionsDueToClose } from '../domain/attendance/queries.js';
import { loadAllRows, saveSession } from './settle.js';

/** Closes the session, or voids it if nobody was marked, so that a forgotten one makes nobody absent. */
export async function closeAutomatically(transaction, session, now) {
    const rows = await loadAllRows(transaction, session);
    const state = rows.some((row) => findEffectiveEntry(row.history)) ? 'closed' : 'void';
    await saveSession(
        transaction,
        { ...session, state, endedAt: session.maxEndedAt, endedBy: null, closedAt: now },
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
