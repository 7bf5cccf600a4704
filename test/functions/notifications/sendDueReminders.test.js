import {
    assignmentsDueBetween,
    noticesByAudience,
} from '../../../functions/src/domain/notifications/queries.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/src/domain/time.js';
import { createClassroom } from '../../support/school.js';
import { createTask, editTask, getAssignment, submitTask } from '../../support/tasks.js';

const DUE_AT = Date.parse('2027-06-10T17:00:00+01:00');

async function createDueTask({ createdAt = DUE_AT - 3 * DAY_MS } = {}) {
    const classroom = await createClassroom({ clockTime: createdAt });
    const { school, students } = classroom;
    const { studentId } = students[0];
    const task = await createTask(classroom, { dueAt: DUE_AT });

    /** Resolves to every due notice that the student has after the run, oldest first. */
    async function runScheduleAt(timestamp) {
        school.setClock(timestamp);
        await school.runSchedule('sendDueReminders');
        const notices = await school.store.query(noticesByAudience, { audience: `s:${studentId}` });
        return notices
            .filter(({ kind }) => kind === 'due')
            .sort((first, second) => first.createdAt - second.createdAt);
    }

    return { classroom, task, studentId, runScheduleAt };
}

test('nothing is sent more than 24 hours before', async () => {
    const { runScheduleAt } = await createDueTask();
    expect(await runScheduleAt(DUE_AT - DAY_MS - 1)).toEqual([]);
});

test('open work gets a notice a day before and another an hour before, in the institution’s time', async () => {
    const { task, runScheduleAt } = await createDueTask();
    await runScheduleAt(DUE_AT - DAY_MS);
    const expectedFields = {
        values: { title: task.title, time: '17:00' },
        route: { name: 'TaskDetail', params: { taskId: task.id } },
    };
    expect(await runScheduleAt(DUE_AT - 46 * MINUTE_MS)).toMatchObject([
        { titleKey: 'notifications.reminders.due24h', ...expectedFields },
        { titleKey: 'notifications.reminders.due1h', ...expectedFields },
    ]);
});

test('overlapping runs send a reminder once', async () => {
    const { runScheduleAt } = await createDueTask();
    const [notice] = await runScheduleAt(DUE_AT - HOUR_MS);
    expect(await runScheduleAt(DUE_AT - 45 * MINUTE_MS)).toEqual([notice]);
});

test('submitted work gets no reminder', async () => {
    const { classroom, task, studentId, runScheduleAt } = await createDueTask();
    await submitTask(classroom, task.id, [studentId]);
    expect(await runScheduleAt(DUE_AT - HOUR_MS)).toEqual([]);
});

test('a reminder missed during an outage is dropped', async () => {
    const { runScheduleAt } = await createDueTask();
    expect(await runScheduleAt(DUE_AT - 22 * HOUR_MS)).toEqual([]);
});

test('work set less than a day ahead gets no reminder on top of its own notice', async () => {
    const createdAt = DUE_AT - DAY_MS + 5 * MINUTE_MS;
    const { runScheduleAt } = await createDueTask({ createdAt });
    expect(await runScheduleAt(createdAt + MINUTE_MS)).toEqual([]);
});

test('a postponed task is reminded again for its new due time', async () => {
    const { classroom, task, runScheduleAt } = await createDueTask();
    await runScheduleAt(DUE_AT - HOUR_MS);
    await editTask(classroom, task.id, { dueAt: DUE_AT + 2 * HOUR_MS });
    const notices = await runScheduleAt(DUE_AT + HOUR_MS);
    expect(notices.map(({ values }) => values.time)).toEqual(['17:00', '19:00']);
});

test('more than a page of work due at one instant is all reminded', async () => {
    const { classroom, task, studentId, runScheduleAt } = await createDueTask();
    const assignment = await getAssignment(classroom, task.id, studentId);
    const copies = Array.from({ length: assignmentsDueBetween.limit }, (_, index) => ({
        ...assignment,
        id: `task-${index}_${studentId}`,
    }));
    await classroom.school.writeRecords('assignments', copies);
    expect(await runScheduleAt(DUE_AT - HOUR_MS)).toHaveLength(copies.length + 1);
});
