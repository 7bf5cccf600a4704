// How each type of outbox item is sent. A sender receives { backend, userId, institutionId, payload,
// queuedAt }. It may run more than once for one item, so it must be idempotent.
import * as attendance from './attendance';

export const SENDERS = { ...attendance };
