import { screen } from '@testing-library/react-native';
import { pressByRole } from './support/interactions';
import { createMemoryBackend } from './support/memoryBackend';
import { advanceTime, renderApp } from './support/renderApp';
import { TASK, TASK_RECORDS } from './support/taskRecords';

const CACHE_SAVE_DELAY_MS = 1000;

const queryMarker = () => screen.queryByLabelText('Updating');
const stallRequest = () => new Promise(() => {});

async function returnToTasks() {
    await pressByRole('tab', 'Classes');
    await pressByRole('tab', 'Tasks');
    await advanceTime(1000);
}

test('a slow refresh keeps the list, and marks it as updating', async () => {
    const { backend } = await renderApp({ userId: 'teacher', path: 'tasks', records: TASK_RECORDS });
    backend.fetch = stallRequest;

    await returnToTasks();

    expect(screen.getByText(TASK.title)).toBeOnTheScreen();
    expect(queryMarker()).toBeOnTheScreen();
});

test('a finished refresh leaves no marker', async () => {
    await renderApp({ userId: 'teacher', path: 'tasks', records: TASK_RECORDS });

    await returnToTasks();

    expect(queryMarker()).toBeNull();
});

test.each([
    ['student', 'today'],
    ['teacher', 'classes'],
    ['admin', 'people'],
])('%s: /%s is marked as updating while it shows only the cache', async (userId, path) => {
    await renderApp({ userId, path });
    await advanceTime(CACHE_SAVE_DELAY_MS);
    expect(queryMarker()).toBeNull();
    screen.unmount();

    const backend = { ...createMemoryBackend({ records: {} }), watch: () => () => {}, fetch: stallRequest };
    await renderApp({ userId, path, services: { backend } });

    expect(queryMarker()).toBeOnTheScreen();
});
