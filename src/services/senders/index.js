// How each type of outbox item is sent. A sender receives { backend, userId, institutionId, payload,
// queuedAt }. It may run more than once for one item, so it must be idempotent.
import * as attendance from './attendance';
import * as memorisation from './memorisation';
import * as notifications from './notifications';
import * as remembrance from './remembrance';
import * as tasks from './tasks';

export const SENDERS = { ...attendance, ...memorisation, ...notifications, ...remembrance, ...tasks };
