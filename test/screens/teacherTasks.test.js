import { DAY_MS } from '@rehal/functions/domain/time';
import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, typeText } from './support/interactions';
import { listWrites } from './support/listWrites';
import { BASE_RECORDS, CLASS_ID, NOW, STUDENT_ID } from './support/records';
import { answerDialog, renderApp, setDeviceState } from './support/renderApp';
import { buildAssignmentRecord, PATH, PATH_RECORDS, TASK, TASK_RECORDS } from './support/taskRecords';

const CALLS = {
    approveAssignment: () => ({}),
    deleteDailyCopy: () => ({}),
    revokeApproval: () => ({}),
    takeOverTasks: () => ({ taskCount: 2 }),
};

function renderStaffApp(path, { userId = 'teacher', ...records } = {}) {
    return renderApp({
        userId,
        path,
        records: { ...TASK_RECORDS, ...PATH_RECORDS, ...records },
        calls: CALLS,
    });
}

describe('the task list', () => {
    test('shows a task under Past from the day after it was due', async () => {
        const dueAt = NOW - DAY_MS;
        await renderStaffApp('tasks', { tasks: [{ ...TASK, dueAt, closesAt: dueAt }] });
        expect(screen.queryByText(TASK.title)).toBeNull();

        await pressByRole('radio', 'Past');

        expect(screen.getByText(TASK.title)).toBeOnTheScreen();
    });

    test('loads the eleventh task on "Show more"', async () => {
        const tasks = Array.from({ length: 11 }, (_, index) => ({
            ...TASK,
            id: `task-${index}`,
            title: `Lesson ${index + 1}`,
        }));
        await renderStaffApp('tasks', { tasks });
        expect(screen.queryByText('Lesson 11')).toBeNull();

        await pressButton('Show more');

        expect(screen.getByText('Lesson 11')).toBeOnTheScreen();
    });
});

test('a pupil’s page shows their completion and overdue work', async () => {
    await renderStaffApp(`reports/students/${STUDENT_ID}`, {
        assignments: [buildAssignmentRecord({ dueAt: NOW - DAY_MS })],
        progress: [
            {
                id: STUDENT_ID,
                studentId: STUDENT_ID,
                points: 60,
                days: {},
                totals: { tasksAssigned: 4, tasksApproved: 3 },
            },
        ],
    });

    expect(screen.getByText('3 of 4 approved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Pillars of salah/ })).toHaveTextContent(/Overdue/);
});

describe('the Task Editor', () => {
    test('refuses a task without a title', async () => {
        const { backend } = await renderStaffApp('edit-task');

        await pressButton('Assign task');

        expect(screen.getByText('Fill this in')).toBeOnTheScreen();
        expect(listWrites(backend, 'tasks')).toEqual([]);
    });

    test('assigns to chosen pupils, due at the start of the next class', async () => {
        const { backend } = await renderStaffApp('edit-task');
        await typeText('Title', 'Read page 12');
        await pressByRole('radio', 'Next class');
        await pressByRole('radio', 'Chosen students');
        await pressButton('Students: Choose');
        await pressByRole('checkbox', 'Yusuf Ali');
        await pressButton('Done');

        await pressButton('Assign task');

        expect(listWrites(backend, 'tasks')).toMatchObject([
            {
                operation: 'set',
                data: { classId: CLASS_ID, studentIds: ['yusuf'], dueAt: Date.parse('2027-01-12T17:00:00Z') },
            },
        ]);
    });

    test('saves a repeat on the chosen weekdays', async () => {
        const { backend } = await renderStaffApp('edit-task');
        await typeText('Title', 'Read one page');
        await pressByRole('radio', 'Repeats');
        await pressByRole('checkbox', 'Fri');

        await pressButton('Assign task');

        expect(listWrites(backend, 'tasks')[0].data).toMatchObject({
            dueAt: null,
            repeat: { weekdays: [1, 2, 3, 4, 6, 7], untilDay: '2027-02-04', dueTime: '20:00' },
        });
    });

    test('fills an empty form from the chosen path step', async () => {
        const { backend } = await renderStaffApp('edit-task');
        await pressButton(/^Learning path and step/);
        await pressByRole('radio', /The positions/);

        await pressButton('Assign task');

        expect(listWrites(backend, 'tasks')[0].data).toMatchObject({
            title: 'The positions',
            pathId: PATH.id,
            stepOrder: 2,
        });
    });

    test('duplicates a task to another class', async () => {
        const classes = [
            ...BASE_RECORDS.classes,
            { ...BASE_RECORDS.classes[0], id: 'class-b', name: 'Fiqh 1' },
        ];
        const { backend } = await renderStaffApp(`edit-task?sourceId=${TASK.id}`, {
            userId: 'admin',
            classes,
        });

        await pressButton('Assign task');

        expect(listWrites(backend, 'tasks')).toMatchObject([
            {
                operation: 'set',
                data: { classId: 'class-b', title: TASK.title, points: 20, createdBy: 'admin' },
            },
        ]);
    });

    test('saves an edit of a past task without asking for a new date', async () => {
        const dueAt = NOW - DAY_MS;
        const { backend } = await renderStaffApp(`edit-task/${TASK.id}`, { tasks: [{ ...TASK, dueAt }] });
        await typeText('Title', 'Pillars of prayer');

        await pressButton('Save changes');

        expect(listWrites(backend, 'tasks')).toMatchObject([
            { operation: 'update', id: TASK.id, data: { title: 'Pillars of prayer', dueAt } },
        ]);
    });

    test('keeps the text after a failed save, and retries under the same id', async () => {
        const { backend } = await renderStaffApp('edit-task');
        await typeText('Title', 'Read page 12');
        backend.commit.mockRejectedValueOnce({ code: 'unavailable' });

        await pressButton('Assign task');
        expect(screen.getByText(/couldn’t connect/)).toBeOnTheScreen();
        await pressButton('Assign task');

        const [firstWrite, secondWrite] = listWrites(backend, 'tasks');
        expect(secondWrite).toEqual(firstWrite);
    });
});

describe('reviewing', () => {
    const expectLastCall = (backend, name, studentIds) =>
        expect(backend.call.mock.lastCall.slice(0, 2)).toMatchObject([
            name,
            { assignmentIds: studentIds.map((studentId) => `${TASK.id}_${studentId}`) },
        ]);

    test('lists the queue oldest first', async () => {
        const assignments = ['bilal', 'yusuf'].map((studentId, index) =>
            buildAssignmentRecord({ studentId, status: 'submitted', updatedAt: NOW - index * DAY_MS }),
        );
        await renderStaffApp('task-review', { assignments });

        const names = screen
            .getAllByText(/^(Bilal Osman|Yusuf Ali)$/)
            .map((element) => element.props.children);
        expect(names).toEqual(['Yusuf Ali', 'Bilal Osman']);
    });

    test('approves the selected pupils in one call, including work on paper', async () => {
        const { backend } = await renderStaffApp(`tasks/${TASK.id}`);
        await pressButton('Select all');

        await pressButton('Approve 2 selected');

        expectLastCall(backend, 'approveAssignment', ['bilal', 'maryam']);
    });

    test('offers Undo after an approval', async () => {
        const { backend } = await renderStaffApp('task-review');
        await pressButton('Approve 1 submitted');

        await pressButton('Undo');

        expectLastCall(backend, 'revokeApproval', ['bilal']);
    });

    test('takes back an earlier approval', async () => {
        const { backend } = await renderStaffApp(`tasks/${TASK.id}`);
        await pressButton(/Yusuf Ali/);
        await pressButton('Take back approval');

        await answerDialog(true);

        expectLastCall(backend, 'revokeApproval', ['yusuf']);
    });

    test('asks for feedback before a return', async () => {
        const { backend } = await renderStaffApp('task-review');
        await pressButton(/Bilal Osman/);

        await pressButton('Return');

        expect(screen.getByText('Say what needs another try')).toBeOnTheScreen();
        expect(backend.call).not.toHaveBeenCalled();
    });

    test('is disabled offline', async () => {
        await renderStaffApp('task-review');

        await setDeviceState({ isOnline: false });

        expect(screen.getByRole('button', { name: 'Approve 1 submitted' })).toBeDisabled();
    });
});

describe('a task’s menu', () => {
    test('lets its author delete it', async () => {
        const { backend } = await renderStaffApp(`tasks/${TASK.id}`);
        await pressButton('More actions');
        await pressButton('Delete');

        await answerDialog(true);

        expect(listWrites(backend, 'tasks')).toMatchObject([{ operation: 'delete', id: TASK.id }]);
    });

    test('lets a teacher delete one day of a daily activity', async () => {
        const copy = { ...TASK, seriesId: 'series', createdBy: null };
        const { backend } = await renderStaffApp(`tasks/${TASK.id}`, { tasks: [copy] });
        await pressButton('More actions');
        await pressButton(/Delete this day/);

        await answerDialog(true);

        expect(backend.call.mock.lastCall.slice(0, 2)).toMatchObject([
            'deleteDailyCopy',
            { taskId: TASK.id },
        ]);
    });

    test('offers a co-teacher Take over instead of Edit once the author has left', async () => {
        await renderStaffApp(`tasks/${TASK.id}`, { tasks: [{ ...TASK, createdBy: 'departed' }] });
        await pressButton('More actions');
        expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

        await pressButton(/Take over/);

        expect(screen.getByText('2 tasks are now yours')).toBeOnTheScreen();
    });
});
