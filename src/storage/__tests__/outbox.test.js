import storage from '@react-native-async-storage/async-storage';
import { createSortableId } from '../../utils/sortableId';
import { createOutbox } from '../outbox';

async function openOutbox({ userId = 'teacher', isOnline = true, sendItem = jest.fn() } = {}) {
    const outbox = createOutbox({
        storage,
        userId,
        createId: () => createSortableId('test'),
        sendItem,
        isOnline: () => isOnline,
    });
    await outbox.restore();
    outbox.start();
    await jest.advanceTimersByTimeAsync(0);
    return { outbox, listSentTypes: () => sendItem.mock.calls.map(([item]) => item.type) };
}

async function enqueueItems(outbox, ...types) {
    for (const type of types)
        await outbox.enqueue({ institutionId: 'school', type, payload: {}, label: type });
    await jest.advanceTimersByTimeAsync(0);
}

const createStalledSender = () => jest.fn(() => new Promise(() => {}));

beforeEach(() => {
    jest.useFakeTimers();
    return storage.clear();
});

test('an item waits for the answer to the one before it', async () => {
    const { outbox, listSentTypes } = await openOutbox({ sendItem: createStalledSender() });
    await enqueueItems(outbox, 'start', 'mark');
    expect(listSentTypes()).toEqual(['start']);
});

test('items without an answer are sent in order after a restart a year later', async () => {
    await enqueueItems(
        (await openOutbox({ sendItem: createStalledSender() })).outbox,
        'start',
        'mark',
        'end',
    );
    jest.setSystemTime(Date.now() + 365 * 86_400_000);
    expect((await openOutbox()).listSentTypes()).toEqual(['start', 'mark', 'end']);
});

test('the order survives a clock that goes back between restarts', async () => {
    await enqueueItems((await openOutbox({ isOnline: false })).outbox, 'start');
    jest.setSystemTime(Date.now() - 3_600_000);
    await enqueueItems((await openOutbox({ isOnline: false })).outbox, 'mark');
    expect((await openOutbox()).listSentTypes()).toEqual(['start', 'mark']);
});

test('an answered item is not sent again after a restart', async () => {
    await enqueueItems((await openOutbox()).outbox, 'start');
    expect((await openOutbox()).listSentTypes()).toEqual([]);
});

test('a network failure is retried before later items', async () => {
    const { outbox, listSentTypes } = await openOutbox({
        sendItem: jest.fn().mockRejectedValueOnce({ code: 'unavailable' }),
    });
    await enqueueItems(outbox, 'start', 'mark');
    await jest.advanceTimersByTimeAsync(1000);
    expect(listSentTypes()).toEqual(['start', 'start', 'mark']);
});

test('a refused item does not block the next one', async () => {
    const { outbox, listSentTypes } = await openOutbox({
        sendItem: jest.fn().mockRejectedValueOnce({ code: 'permission-denied' }),
    });
    await enqueueItems(outbox, 'start', 'mark');
    expect(listSentTypes()).toEqual(['start', 'mark']);
});

test('a refusal is still reported after a restart', async () => {
    await enqueueItems(
        (await openOutbox({ sendItem: jest.fn().mockRejectedValue({ code: 'permission-denied' }) })).outbox,
        'mark',
    );
    const { outbox } = await openOutbox();
    expect(outbox.store.getState().rejectedItems).toMatchObject([
        { label: 'mark', errorKey: 'errors.permission' },
    ]);
});

test('an item denied because the login expired is sent after the next sign-in', async () => {
    const { outbox } = await openOutbox({
        sendItem: jest.fn(() => {
            outbox.stop();
            return Promise.reject({ code: 'permission-denied' });
        }),
    });
    await enqueueItems(outbox, 'start', 'mark');
    expect((await openOutbox()).listSentTypes()).toEqual(['start', 'mark']);
});

test('one login never sends another’s items', async () => {
    await enqueueItems((await openOutbox({ isOnline: false })).outbox, 'mark');
    expect((await openOutbox({ userId: 'parent' })).listSentTypes()).toEqual([]);
});

test('a corrupt item does not block the others', async () => {
    await storage.setItem('rehal/outbox/teacher/corrupt', '{"version":');
    await enqueueItems((await openOutbox({ isOnline: false })).outbox, 'mark');
    expect((await openOutbox()).listSentTypes()).toEqual(['mark']);
});

test('an item that cannot be saved is reported and not sent', async () => {
    const { outbox, listSentTypes } = await openOutbox();
    storage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await expect(enqueueItems(outbox, 'mark')).rejects.toMatchObject({
        details: { reason: 'errors.storage' },
    });
    expect(listSentTypes()).toEqual([]);
});
