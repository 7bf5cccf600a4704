import { defineUserCallable } from '../core/defineFunction.js';
import { createDocumentId } from '../core/ids.js';
import { openStore } from '../core/store.js';
import { SCHEMA_VERSION } from '../domain/documents.js';
import { LOGIN_MAX_CREATED_INSTITUTIONS } from '../domain/people/limits.js';
import { institutionsByCreator } from '../domain/people/queries.js';
import { buildMembership } from '../domain/people/records.js';
import { createInstitutionSchema, updateInstitutionSchema } from '../domain/people/schemas.js';
import { defineAdminCall } from './adminCall.js';
import { savePeople } from './savePeople.js';
import { requireWithinLimit } from './sizeLimits.js';

export const createInstitution = defineUserCallable(
    { schema: createInstitutionSchema },
    async ({ input, user, now }) => {
        const { name, type, timezone, displayName, requestId } = input;
        const institutionId = createDocumentId(user.userId, requestId);
        await openStore(institutionId).runTransaction(async (transaction) => {
            if (await transaction.getInstitution()) return;
            const createdInstitutions = await transaction.query(institutionsByCreator, user);
            requireWithinLimit({
                name: 'createdInstitutions',
                size: createdInstitutions.length + 1,
                maximum: LOGIN_MAX_CREATED_INSTITUTIONS,
            });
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
