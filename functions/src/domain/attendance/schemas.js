import { z } from 'zod';
import { idSchema, timestampSchema } from '../schemas.js';
import { SECRET_PATTERN } from './qrPayload.js';

export const EXCUSE_REASON_MAX_LENGTH = 200;
export const CARDS_MAX_PER_CALL = 200;

const secretSchema = z.string().regex(SECRET_PATTERN);

export const issueQrTokenSchema = z.object({ studentId: idSchema });
export const scanQrSchema = z.object({ sessionId: idSchema, nonce: secretSchema });
export const scanCardSchema = z.object({ sessionId: idSchema, secret: secretSchema });
export const endSessionSchema = z.object({ sessionId: idSchema, endedAt: timestampSchema.nullish() });
export const sessionIdSchema = z.object({ sessionId: idSchema });
export const issueCardsSchema = z.object({ studentIds: z.array(idSchema).min(1).max(CARDS_MAX_PER_CALL) });
