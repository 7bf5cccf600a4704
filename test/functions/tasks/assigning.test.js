import { DAY_MS } from '../../../functions/src/domain/time.js';
import {
    approveTask,
    buildTask,
    createTask,
    deleteTask,
    editTask,
    getAssignment,
    listStudentAssignments,
    listTaskAssignments,
    submitTask,
    writeChange,
} from '../../support/tasks.js';
import { createTaskClassroom, joinClass, listNotices, setClasses } from './support.js';

let classroom, school, classId, maryam, bilal, yusuf;

beforeEach(async () => {
    classroom = await createTaskClassroom();
    ({ school, classId, maryam, bilal, yusuf } = classroom);
});

async function getStatuses(taskId) {
    const assignments = await listTaskAssignments(classroom, taskId);
    return Object.fromEntries(assignments.map(({ studentId, status }) => [studentId, status]));
}

describe('a new task', () => {
    test('gives every student of the class an assignment with its content', async () => {
        const passage = { surah: 67, fromVerse: 1, toVerse: 10 };
        const { id, title, dueAt } = await createTask(classroom, { type: 'memorisation', passage });

        expect(await getStatuses(id)).toEqual({
            [maryam]: 'assigned',
            [bilal]: 'assigned',
            [yusuf]: 'assigned',
        });
        expect(await getAssignment(classroom, id, maryam)).toMatchObject({
            classId,
            title,
            dueAt,
            passage,
            points: 20,
            day: '2027-01-07',
        });
        expect(await school.store.get('tasks', id)).toMatchObject({ assignedCount: 3, closesAt: dueAt });
    });

    test('for the class sends one notice that opens the task', async () => {
        const task = await createTask(classroom);

        expect(await listNotices(classroom, 'new')).toMatchObject([
            { audience: `c:${classId}`, route: { name: 'TaskDetail', params: { taskId: task.id } } },
        ]);
    });

    test('for chosen students reaches and notifies only those on the roster', async () => {
        const [outsider] = await school.addStudents(await school.addClass('Fiqh 1'), [
            { name: 'Idris Noor' },
        ]);
        const task = await createTask(classroom, { studentIds: [maryam, outsider] });

        expect(await getStatuses(task.id)).toEqual({ [maryam]: 'assigned' });
        expect(await listNotices(classroom, 'new')).toMatchObject([{ audience: `s:${maryam}` }]);
    });

    test('drops a passage that runs past the end of its surah', async () => {
        const task = await createTask(classroom, { passage: { surah: 1, fromVerse: 1, toVerse: 8 } });

        expect((await getAssignment(classroom, task.id, maryam)).passage).toBeNull();
    });

    test('whose trigger is delivered twice at once is counted and announced once', async () => {
        const task = buildTask(classroom);
        await school.writeRecords('tasks', [task]);

        await Promise.all([1, 2].map(() => school.runTrigger('onTaskWritten', { after: task })));

        expect((await school.store.get('progress', maryam)).totals).toEqual({ tasksAssigned: 1 });
        expect(await listNotices(classroom, 'new')).toHaveLength(1);
    });

    test('whose trigger is delivered again later keeps a submission', async () => {
        const task = await createTask(classroom);
        await submitTask(classroom, task.id, [maryam], { note: 'Done' });

        await school.runTrigger('onTaskWritten', { after: task });

        expect(await getAssignment(classroom, task.id, maryam)).toMatchObject({
            status: 'submitted',
            note: 'Done',
        });
    });
});

describe('an edit', () => {
    test('changes open assignments and leaves submitted ones as they were', async () => {
        const task = await createTask(classroom);
        await submitTask(classroom, task.id, [maryam]);
        await submitTask(classroom, task.id, [bilal], { status: 'started' });
        const submitted = await getAssignment(classroom, task.id, maryam);

        await editTask(classroom, task.id, { title: 'Pillars of Islam', points: 5 });

        expect(await getAssignment(classroom, task.id, maryam)).toEqual(submitted);
        expect(await getAssignment(classroom, task.id, bilal)).toMatchObject({
            title: 'Pillars of Islam',
            points: 5,
            status: 'started',
        });
    });

    test('of the targets adds and withdraws open assignments, and keeps submitted work', async () => {
        const task = await createTask(classroom, { studentIds: [maryam, bilal] });
        await submitTask(classroom, task.id, [maryam]);

        await editTask(classroom, task.id, { studentIds: [yusuf] });

        expect(await getStatuses(task.id)).toEqual({ [maryam]: 'submitted', [yusuf]: 'assigned' });
    });

    test('from chosen students to the class notifies each student once', async () => {
        const task = await createTask(classroom, { studentIds: [maryam] });

        await editTask(classroom, task.id, { studentIds: null });

        const audiences = (await listNotices(classroom, 'new')).map(({ audience }) => audience);
        expect(audiences.sort()).toEqual([maryam, bilal, yusuf].map((id) => `s:${id}`).sort());
    });
});

describe('a delete', () => {
    test('withdraws open assignments and keeps submitted work and points', async () => {
        const task = await createTask(classroom);
        await approveTask(classroom, task.id, [maryam]);
        await submitTask(classroom, task.id, [bilal]);

        await deleteTask(classroom, task.id);

        expect(await getStatuses(task.id)).toEqual({ [maryam]: 'approved', [bilal]: 'submitted' });
        expect(await school.getPoints(maryam)).toBe(20);
    });

    test('cancels the task’s notice', async () => {
        await deleteTask(classroom, (await createTask(classroom)).id);

        expect(await listNotices(classroom, 'new')).toEqual([]);
    });

    test('whose trigger arrives before that of an earlier edit leaves no assignment', async () => {
        const task = await createTask(classroom);
        const editEvent = await writeChange(classroom, 'tasks', task.id, { title: 'Edited' });
        const deleteEvent = await writeChange(classroom, 'tasks', task.id, null);

        await school.runTrigger('onTaskWritten', deleteEvent);
        await school.runTrigger('onTaskWritten', editEvent);

        expect(await getStatuses(task.id)).toEqual({});
        expect(await school.store.get('tasks', task.id)).toBeNull();
    });
});

describe('a student who joins', () => {
    test('gets the class tasks that are still open', async () => {
        await createTask(classroom, { title: 'Old and undated', dueAt: null });
        school.advanceClock(40 * DAY_MS);
        await createTask(classroom, { title: 'Past' });
        await createTask(classroom, { title: 'Upcoming', dueAt: school.now + 7 * DAY_MS });
        await createTask(classroom, { title: 'Undated', dueAt: null });
        await createTask(classroom, { title: 'For Maryam', dueAt: null, studentIds: [maryam] });
        school.advanceClock(2 * DAY_MS);

        const assignments = await listStudentAssignments(classroom, await joinClass(classroom));

        expect(assignments.map(({ title }) => title).sort()).toEqual(['Undated', 'Upcoming']);
    });

    test('does not get a closed task when it is edited later', async () => {
        const task = await createTask(classroom);
        school.advanceClock(2 * DAY_MS);
        const studentId = await joinClass(classroom);

        await editTask(classroom, task.id, { title: 'Edited' });

        expect(await getAssignment(classroom, task.id, studentId)).toBeNull();
    });
});

describe('a student who leaves', () => {
    test('loses work that is not yet due, and gets no new task', async () => {
        await createTask(classroom);

        await setClasses(classroom, maryam, []);
        await createTask(classroom);

        expect(await listStudentAssignments(classroom, maryam)).toEqual([]);
    });

    test('keeps overdue work on record as missed', async () => {
        const task = await createTask(classroom);
        school.advanceClock(2 * DAY_MS);

        await setClasses(classroom, maryam, []);

        expect((await getAssignment(classroom, task.id, maryam)).status).toBe('missed');
    });
});

describe('takeOverTasks', () => {
    const takeOver = (userId) =>
        school.call('takeOverTasks', userId, { classId, authorId: classroom.teacherId });

    test('gives a co-teacher the tasks of an author who no longer teaches the class', async () => {
        const task = await createTask(classroom);
        const coTeacherId = await school.addStaff({ classId });
        await school.call('saveClass', school.adminId, {
            classId,
            name: 'Hifz 2',
            teacherIds: [coTeacherId],
        });

        expect(await takeOver(coTeacherId)).toEqual({ taskCount: 1 });
        expect((await school.store.get('tasks', task.id)).createdBy).toBe(coTeacherId);
    });

    test('is refused while the author still teaches the class', async () => {
        await expect(takeOver(school.adminId)).rejects.toMatchObject({ code: 'failed-precondition' });
    });
});
