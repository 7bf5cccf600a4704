import { defineCreateTrigger } from '../core/defineFunction.js';
import { listMarkableStudentIds } from '../domain/attendance/session.js';
import { closeAutomatically } from './closeForgottenSessions.js';
import { loadRoster, loadSession } from './loadSession.js';
import { loadRow, settleRows } from './settle.js';

export const onSessionCreated = defineCreateTrigger('sessions', ({ id, store, now }) =>
    store.runTransaction(async (transaction) => {
        const storedSession = await transaction.get('sessions', id);
        if (storedSession && !storedSession.day)
            transaction.set('sessions', id, await loadSession(transaction, id, now));
    }),
);

/** Returns false if the mark's student is not on the session's roster. */
function settleMark(store, mark, now) {
    return store.runTransaction(async (transaction) => {
        const session = await loadSession(transaction, mark.sessionId, now);
        if (session?.classId !== mark.classId) return true;
        const roster = await loadRoster(transaction, session.classId);
        if (!listMarkableStudentIds(roster, session).includes(mark.studentId)) return false;

        const wasVoidedAutomatically = session.state === 'void' && !session.voidedBy;
        if (wasVoidedAutomatically) await closeAutomatically(transaction, session, now);
        else
            await settleRows(
                transaction,
                session,
                [await loadRow(transaction, session, mark.studentId)],
                now,
            );
        return true;
    });
}

export const onMarkCreated = defineCreateTrigger('marks', async ({ after: mark, store, now }) => {
    if (await settleMark(store, mark, now)) return;

    // A mark queued offline may name a duplicate record that has since been merged into another.
    const studentId = (await store.get('students', mark.studentId))?.mergedIntoId;
    if (!studentId) return;
    await store.runTransaction(async (transaction) => transaction.update('marks', mark.id, { studentId }));
    await settleMark(store, { ...mark, studentId }, now);
});
