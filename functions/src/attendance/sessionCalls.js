import { defineCallable } from '../core/defineFunction.js';
import { endSessionSchema, sessionIdSchema } from '../domain/attendance/schemas.js';
import { clampEndTime } from '../domain/attendance/session.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { requireManagedSession } from './loadSession.js';
import { loadAllRows, saveSession } from './settle.js';

/** `getChanges` returns the session's new fields, or null when a retry finds the work already done. */
function defineSessionCallable(schema, getChanges) {
    return defineCallable({ schema, roles: STAFF_ROLES }, ({ input, membership, store, now }) =>
        store.runTransaction(async (transaction) => {
            const session = await requireManagedSession(transaction, {
                sessionId: input.sessionId,
                membership,
                now,
            });
            const changes = getChanges({ session, input, userId: membership.userId, now });
            if (!changes) return;
            await saveSession(
                transaction,
                { ...session, ...changes },
                await loadAllRows(transaction, session),
                now,
            );
        }),
    );
}

function buildEndFields(session, { endedAt, userId, now }) {
    return { endedAt: clampEndTime(session, Math.min(endedAt ?? now, now)), endedBy: userId, closedAt: now };
}

export const endSession = defineSessionCallable(endSessionSchema, ({ session, input, userId, now }) => {
    // A queued End also overrides what the scheduled job decided while the teacher was offline.
    if (session.endedBy || session.voidedBy) return null;
    return { state: 'closed', ...buildEndFields(session, { endedAt: input.endedAt, userId, now }) };
});

export const voidSession = defineSessionCallable(sessionIdSchema, ({ session, userId, now }) => {
    if (session.voidedBy) return null;
    const endFields = session.state === 'open' ? buildEndFields(session, { userId, now }) : {};
    return { state: 'void', voidedBy: userId, ...endFields };
});

export const restoreSession = defineSessionCallable(sessionIdSchema, ({ session }) =>
    session.state === 'void' ? { state: 'closed', voidedBy: null } : null,
);
