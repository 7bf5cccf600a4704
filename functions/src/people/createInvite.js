import { randomInt } from 'node:crypto';
import { defineCallable } from '../core/defineFunction.js';
import { requireRecord } from '../core/guards.js';
import { createDocumentId, deriveId } from '../core/ids.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../domain/people/inviteCode.js';
import { invitesByRequest } from '../domain/people/queries.js';
import { createInviteSchema } from '../domain/people/schemas.js';
import { DAY_MS } from '../domain/time.js';

async function generateUnusedCode(transaction) {
    const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
    const code = Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
    return (await transaction.get('/invites', code)) ? generateUnusedCode(transaction) : code;
}

export const createInvite = defineCallable(
    { schema: createInviteSchema, roles: ADMIN_ROLES },
    ({ input, membership, store, now }) =>
        store.runTransaction(async (transaction) => {
            const requestKey = deriveId(
                store.institutionId,
                createDocumentId(membership.userId, input.requestId),
            );
            const [existingInvite] = await transaction.query(invitesByRequest, { requestKey });
            if (existingInvite) return { code: existingInvite.id };

            if (input.classId) await requireRecord(transaction, 'classes', input.classId);
            const code = await generateUnusedCode(transaction);
            transaction.set('/invites', code, {
                institutionId: store.institutionId,
                role: input.role,
                classId: input.classId ?? null,
                usesLeft: input.uses,
                expiresAt: now + input.days * DAY_MS,
                createdBy: membership.userId,
                createdAt: now,
                redemptionIds: [],
                requestKey,
            });
            return { code };
        }),
);
