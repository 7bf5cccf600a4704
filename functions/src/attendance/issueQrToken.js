import { randomBytes } from 'node:crypto';
import { defineCallable } from '../core/defineFunction.js';
import { requireHeldStudent } from '../core/guards.js';
import { QR_LIFETIME_MS } from '../domain/attendance/qrPayload.js';
import { issueQrTokenSchema } from '../domain/attendance/schemas.js';
import { ROLES } from '../domain/people/access.js';
import { DAY_MS } from '../domain/time.js';

const NONCE_BYTE_COUNT = 16;

// Longer than any session, so that a used code still reads as already marked rather than foreign.
const TOKEN_RETENTION_MS = 2 * DAY_MS;

export const issueQrToken = defineCallable(
    { schema: issueQrTokenSchema, roles: ROLES },
    async ({ input, membership, store, now }) => {
        requireHeldStudent(membership, input.studentId);
        const nonce = randomBytes(NONCE_BYTE_COUNT).toString('hex');
        const expiresAt = now + QR_LIFETIME_MS;
        await store.runTransaction(async (transaction) => {
            transaction.set('/qrTokens', nonce, {
                institutionId: store.institutionId,
                studentId: input.studentId,
                issuedAt: now,
                expiresAt,
                deleteAt: now + TOKEN_RETENTION_MS,
                usedInSessionId: null,
            });
        });
        return { nonce, expiresAt };
    },
);
