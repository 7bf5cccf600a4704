// Each function also exposes its `kind` and `execute(…, now)`: the same code path with the clock as a parameter.
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { toRecord } from '../domain/documents.js';
import { idSchema } from '../domain/schemas.js';
import { createArgumentError } from './errors.js';
import { requireMembership } from './guards.js';
import { openStore } from './store.js';

/** For work that grows with a student's or a class's history. The default is 60 seconds and 256 MiB. */
export const LONG_CALL_OPTIONS = { timeoutSeconds: 540, memory: '512MiB' };

/** One run serves every institution, so it gets the longest timeout that a schedule may have. */
export const SCHEDULE_OPTIONS = { timeoutSeconds: 1800, memory: '512MiB' };

const institutionInputSchema = z.object({ institutionId: idSchema });

function parseInput(schema, data) {
    const result = schema.safeParse(data);
    if (!result.success) throw createArgumentError(z.prettifyError(result.error));
    return result.data;
}

function requireUser(request) {
    if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is missing');
    const { uid: userId, token } = request.auth;
    // Enabling sign-in links also enables password sign-up, through which anyone can claim any address.
    return { userId, email: token.email_verified ? token.email : '' };
}

function exposeCallable(options, execute) {
    const callable = onCall(options, (request) => execute(request, Date.now()));
    return Object.assign(callable, { kind: 'callable', execute });
}

/** A call for any signed-in user. `handler` receives { input, user, now }. */
export function defineUserCallable({ schema, options = {} }, handler) {
    return exposeCallable(options, async (request, now) => {
        const user = requireUser(request);
        return (await handler({ input: parseInput(schema, request.data), user, now })) ?? {};
    });
}

/** A call for active members with one of `roles`. `handler` receives { input, membership, store, now }. */
export function defineCallable({ schema, roles, options = {} }, handler) {
    return exposeCallable(options, async (request, now) => {
        const { userId } = requireUser(request);
        const store = openStore(parseInput(institutionInputSchema, request.data).institutionId);
        const membership = await requireMembership(store, userId, roles);
        return (await handler({ input: parseInput(schema, request.data), membership, store, now })) ?? {};
    });
}

function defineTrigger({ subscribe, collection, readChange }, handler) {
    const execute = ({ institutionId, ...change }, now) =>
        handler({ ...change, store: openStore(institutionId), now });
    const options = { document: `institutions/{institutionId}/${collection}/{id}`, retry: true };
    const trigger = subscribe(options, (event) =>
        execute({ ...event.params, ...readChange(event.data) }, Date.now()),
    );
    return Object.assign(trigger, { kind: 'trigger', execute });
}

/** `handler` receives { id, after, store, now }. Events arrive at least once and in any order. */
export function defineCreateTrigger(collection, handler) {
    const readChange = (snapshot) => ({ after: toRecord(snapshot) });
    return defineTrigger({ subscribe: onDocumentCreated, collection, readChange }, handler);
}

/** `handler` receives { id, before, after, store, now }; `before` or `after` is null for a create or delete. */
export function defineWriteTrigger(collection, handler) {
    const readChange = ({ before, after }) => ({ before: toRecord(before), after: toRecord(after) });
    return defineTrigger({ subscribe: onDocumentWritten, collection, readChange }, handler);
}

/** `handler` receives { now }, and must be safe to run more often than `schedule`. */
export function defineSchedule(schedule, handler) {
    const execute = (now) => handler({ now });
    const job = onSchedule({ schedule, ...SCHEDULE_OPTIONS }, () => execute(Date.now()));
    return Object.assign(job, { kind: 'schedule', execute });
}
