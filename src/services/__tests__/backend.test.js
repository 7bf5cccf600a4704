import { createBackend } from '../backend';

jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));
jest.mock('firebase/firestore', () => ({
    doc: jest.fn(),
    getDocFromServer: () => new Promise(() => {}),
    getFirestore: jest.fn(),
    serverTimestamp: jest.fn(),
}));

test('a read on a stalled connection fails after 15 seconds', async () => {
    jest.useFakeTimers();
    const outcome = createBackend({})
        .fetch({ institutionId: 'school', collection: 'tasks', id: 'task' })
        .catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toBe('deadline-exceeded');
});
