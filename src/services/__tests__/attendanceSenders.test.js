import { DAY_MS, HOUR_MS } from '@rehal/functions/domain/time';
import { startSession } from '../senders/attendance';

const SERVER_NOW = Date.parse('2027-01-07T18:00:00Z');

/** Resolves to the stored startedAt. Like the rules, the backend denies one in the future. */
async function sendSession({ clockErrorMs, queuedForMs, pastStartedAt }) {
    jest.useFakeTimers({ now: SERVER_NOW + clockErrorMs });
    const queuedAt = Date.now() - queuedForMs;
    let storedSession = null;
    const backend = {
        serverTime: SERVER_NOW,
        fetch: async () => storedSession,
        async commit(institutionId, [{ data }]) {
            if (data.startedAt > SERVER_NOW)
                throw Object.assign(new Error('Denied'), { code: 'permission-denied' });
            storedSession = data;
        },
    };
    const payload = { startedAt: pastStartedAt ?? queuedAt, isBackdated: Boolean(pastStartedAt) };
    await startSession({ backend, userId: 'teacher', payload, queuedAt });
    return storedSession.startedAt;
}

test('online, a slow phone’s session starts at the server’s time', async () => {
    expect(await sendSession({ clockErrorMs: -HOUR_MS, queuedForMs: 0 })).toBe(SERVER_NOW);
});

test('an offline session starts at the phone’s time', async () => {
    expect(await sendSession({ clockErrorMs: 0, queuedForMs: HOUR_MS })).toBe(SERVER_NOW - HOUR_MS);
});

test('a fast phone’s offline session is stored, and not in the future', async () => {
    expect(await sendSession({ clockErrorMs: DAY_MS, queuedForMs: HOUR_MS })).toBe(SERVER_NOW);
});

test('a past register keeps its chosen time when online', async () => {
    const pastStartedAt = SERVER_NOW - DAY_MS;
    expect(await sendSession({ clockErrorMs: 0, queuedForMs: 0, pastStartedAt })).toBe(pastStartedAt);
});
