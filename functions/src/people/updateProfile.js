import { defineCallable } from '../core/defineFunction.js';
import { requireMembership } from '../core/guards.js';
import { ROLES } from '../domain/people/access.js';
import { updateProfileSchema } from '../domain/people/schemas.js';
import { savePeople } from './savePeople.js';

export const updateProfile = defineCallable(
    { schema: updateProfileSchema, roles: ROLES },
    ({ input, membership, store }) =>
        store.runTransaction(async (transaction) => {
            const storedMembership = await requireMembership(transaction, membership.userId, ROLES);
            await savePeople(transaction, {
                memberships: [{ ...storedMembership, displayName: input.displayName }],
            });
        }),
);
