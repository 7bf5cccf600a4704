import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rehal/functions/domain/time';
import { act, screen } from '@testing-library/react-native';
import { pressButton, typeText } from './support/interactions';
import { listWrites } from './support/listWrites';
import { NOW, STUDENT_ID } from './support/records';
import { advanceTime, renderApp, setDeviceState } from './support/renderApp';
import { buildAssignmentRecord, PATH, PATH_RECORDS, TASK, TASK_RECORDS } from './support/taskRecords';

const renderToday = (records) => renderApp({ userId: 'student', path: 'today', records });

describe('Today', () => {
    test('says "No tasks yet" to a student who has never had one', async () => {
        await renderToday({});

        expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
    });

    test('still leads to past tasks once everything is approved', async () => {
        await renderToday({ progress: [{ id: STUDENT_ID, totals: { tasksAssigned: 1 } }] });

        expect(screen.getByRole('button', { name: 'All my tasks and paths' })).toBeOnTheScreen();
    });

    test('folds missed daily copies into one line that expands', async () => {
        const assignments = [1, 2, 3].map((dayCount) =>
            buildAssignmentRecord({
                taskId: `auto-${dayCount}`,
                seriesId: 'series',
                day: '2027-01-01',
                dueAt: NOW - dayCount * DAY_MS,
            }),
        );
        await renderToday({ assignments });
        expect(screen.queryByText('Due yesterday')).toBeNull();

        await pressButton(/3 daily tasks to catch up/);

        expect(screen.getByText('Due yesterday')).toBeOnTheScreen();
    });
});

describe('Task Detail', () => {
    test('keeps an unsent note after leaving the screen', async () => {
        await renderToday(TASK_RECORDS);
        await pressButton(/Pillars of salah/);
        await typeText('Note for your teacher (optional)', 'Half done');

        await pressButton('Back');
        await advanceTime(1000);
        await pressButton(/Pillars of salah/);

        expect(screen.getByDisplayValue('Half done')).toBeOnTheScreen();
    });

    test('opens a memorisation task’s passage with its verses selected', async () => {
        const assignments = [buildAssignmentRecord({ passage: { surah: 112, fromVerse: 2, toVerse: 3 } })];
        await renderApp({ userId: 'student', path: `my-tasks/${TASK.id}`, records: { assignments } });

        await pressButton(/Open these verses/);

        expect(screen.getByRole('button', { name: 'Mark 2–3 as memorised' })).toBeOnTheScreen();
    });

    test('explains a task that was withdrawn', async () => {
        await renderApp({ userId: 'student', path: `my-tasks/${TASK.id}` });

        expect(screen.getByText('This task is no longer set for you')).toBeOnTheScreen();
    });
});

describe('a submission made offline', () => {
    let backend;

    beforeEach(async () => {
        ({ backend } = await renderApp({
            userId: 'student',
            path: `my-tasks/${TASK.id}`,
            records: TASK_RECORDS,
        }));
        await setDeviceState({ isOnline: false });
        await pressButton('Submit');
    });

    test('is sent with the time at which the student submitted', async () => {
        jest.setSystemTime(NOW + HOUR_MS);

        await setDeviceState({ isOnline: true });

        const [{ data }] = listWrites(backend, 'assignments');
        expect(data.status).toBe('submitted');
        expect(Math.abs(data.updatedAt - NOW)).toBeLessThan(MINUTE_MS);
    });

    test.each([
        ['return', { status: 'returned', returnCount: 1 }],
        ['approval', { status: 'approved' }],
    ])('is not replayed over a later %s', async (name, reviewFields) => {
        act(() => backend.setRecords('assignments', [buildAssignmentRecord(reviewFields)]));

        await setDeviceState({ isOnline: true });

        expect(listWrites(backend, 'assignments')).toEqual([]);
        expect(screen.queryByText('Submitted')).toBeNull();
    });

    test('is reported as not saved if the task became missed', async () => {
        act(() => backend.setRecords('assignments', [buildAssignmentRecord({ status: 'missed' })]));

        await setDeviceState({ isOnline: true });

        expect(screen.getByText(/was not saved. This can no longer be submitted/)).toBeOnTheScreen();
    });

    test('is reported as not saved if the task was withdrawn', async () => {
        act(() => backend.setRecords('assignments', []));

        await setDeviceState({ isOnline: true });

        expect(screen.getByText(/was not saved. That task has been withdrawn./)).toBeOnTheScreen();
    });
});

test('a path opens its done and current steps, and not its locked ones', async () => {
    await renderApp({ userId: 'student', path: `my-paths/${PATH.id}`, records: PATH_RECORDS });

    expect(screen.getByRole('button', { name: /Wudu/ })).toHaveTextContent(/Done/);
    expect(screen.getByRole('button', { name: /The positions/ })).toHaveTextContent(/Current/);
    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /The words/ })).toBeNull();
});
