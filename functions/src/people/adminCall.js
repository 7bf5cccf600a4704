import { defineCallable, LONG_CALL_OPTIONS } from '../core/defineFunction.js';
import { requireMembership } from '../core/guards.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { cleanUpStudents } from './studentCleanup.js';

/** The caller is checked again inside the transaction, so a call cannot outlive its caller's removal. */
function runAdminTransaction({ input, membership, store, now }, handler) {
    return store.runTransaction(async (transaction) => {
        await requireMembership(transaction, membership.userId, ADMIN_ROLES);
        return handler(transaction, { input, callerId: membership.userId, now });
    });
}

/** An administrator's call that is one transaction. `handler` receives it and { input, callerId, now }. */
export function defineAdminCall(schema, handler) {
    return defineCallable({ schema, roles: ADMIN_ROLES }, (context) => runAdminTransaction(context, handler));
}

/** As defineAdminCall, but `handler` resolves to the ids of the students whose lifecycle hooks must then run. */
export function defineRemovalCall(schema, handler) {
    return defineCallable({ schema, roles: ADMIN_ROLES, options: LONG_CALL_OPTIONS }, async (context) => {
        const studentIds = await runAdminTransaction(context, handler);
        await cleanUpStudents(context.store, studentIds, context.now);
    });
}
