import { defineUserCallable } from '../core/defineFunction.js';
import { requireMembership } from '../core/guards.js';
import { createDocumentId } from '../core/ids.js';
import { openStore } from '../core/store.js';
import { SCHEMA_VERSION } from '../domain/documents.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { LOGIN_MAX_CREATED_INSTITUTIONS } from '../domain/people/limits.js';
import { buildMembership } from '../domain/people/records.js';
import { createInstitutionSchema, updateInstitutionSchema } from '../domain/people/schemas.js';
import { defineAdminCall } from './adminCall.js';
import { savePeople } from './savePeople.js';
import { requireWithinLimit } from './sizeLimits.js';

/** The counter has no security rule, so its user cannot reset it. */
async function countCreation(transaction, userId) {
    const collection = `/users/${userId}/quotas`;
    const quota = await transaction.get(collection, 'institutions');
    const createdCount = (quota?.createdCount ?? 0) + 1;
    requireWithinLimit({
        name: 'createdInstitutions',
        size: createdCount,
        maximum: LOGIN_MAX_CREATED_INSTITUTIONS,
    });
    transaction.set(collection, 'institutions', { createdCount });
}

/** A retry may carry values that were edited after the first attempt. */
async function applyRetry(transaction, userId, { name, type, timezone, displayName }) {
    const membership = await requireMembership(transaction, userId, ADMIN_ROLES);
    await savePeople(transaction, { memberships: [{ ...membership, displayName }] });
    transaction.update('/institutions', transaction.institutionId, { name, type, timezone });
}

export const createInstitution = defineUserCallable(
    { schema: createInstitutionSchema },
    async ({ input, user, now }) => {
        const { name, type, timezone, displayName, requestId } = input;
        const institutionId = createDocumentId(user.userId, requestId);
        await openStore(institutionId).runTransaction(async (transaction) => {
            if (await transaction.getInstitution()) return applyRetry(transaction, user.userId, input);
            await countCreation(transaction, user.userId);
            transaction.set('/institutions', institutionId, {
                name,
                type,
                timezone,
                createdBy: user.userId,
                createdAt: now,
                schemaVersion: SCHEMA_VERSION,
            });
            await savePeople(transaction, {
                memberships: [buildMembership({ ...user, institutionId, displayName, role: 'admin', now })],
            });
        });
        return { institutionId };
    },
);

export const updateInstitution = defineAdminCall(updateInstitutionSchema, async (transaction, { input }) => {
    transaction.update('/institutions', transaction.institutionId, input);
});
