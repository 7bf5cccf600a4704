import { defineUserCallable } from '../core/defineFunction.js';
import { createDocumentId } from '../core/ids.js';
import { openStore } from '../core/store.js';
import { SCHEMA_VERSION } from '../domain/documents.js';
import { buildMembership } from '../domain/people/records.js';
import { createInstitutionSchema } from '../domain/people/schemas.js';
import { savePeople } from './savePeople.js';

export const createInstitution = defineUserCallable(
    { schema: createInstitutionSchema },
    async ({ input, user, now }) => {
        const { name, type, timezone, displayName, requestId } = input;
        const institutionId = createDocumentId(user.userId, requestId);
        await openStore(institutionId).runTransaction(async (transaction) => {
            if (await transaction.getInstitution()) return;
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
