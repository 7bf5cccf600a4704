import { getAssignmentId } from '../../../functions/src/domain/tasks/assignments.js';
import { DAY_MS, HOUR_MS } from '../../../functions/src/domain/time.js';
import {
    approveTask,
    createTask,
    deleteTask,
    editTask,
    getAssignment,
    returnTask,
    revokeApproval,
    submitTask,
} from '../../support/tasks.js';
import { createTaskClassroom, listNotices, listRecords, setClasses, START_TIME } from './support.js';

let classroom, school, maryam, bilal, taskId;

beforeEach(async () => {
    classroom = await createTaskClassroom();
    ({ school, maryam, bilal } = classroom);
    taskId = (await createTask(classroom)).id;
    await submitTask(classroom, taskId, [maryam], { note: 'Done' });
    school.advanceClock(HOUR_MS);
});

describe('approveAssignment', () => {
    test('awards the task’s points on the day of the approval', async () => {
        school.advanceClock(DAY_MS);

        await approveTask(classroom, taskId, [maryam], 'Well done');

        expect(await getAssignment(classroom, taskId, maryam)).toMatchObject({
            status: 'approved',
            feedback: 'Well done',
        });
        expect(await school.store.get('progress', maryam)).toMatchObject({
            points: 20,
            days: { '2027-01-07': { tasksAssigned: 1, tasksApproved: 1 }, '2027-01-08': { points: 20 } },
        });
    });

    test('by two teachers at once pays and notifies once', async () => {
        const coTeacherId = await school.addStaff({ classId: classroom.classId });

        await Promise.all([
            approveTask(classroom, taskId, [maryam]),
            approveTask({ ...classroom, teacherId: coTeacherId }, taskId, [maryam]),
        ]);

        expect(await school.getPoints(maryam)).toBe(20);
        expect(await listRecords(classroom, 'pointsEvents')).toMatchObject([
            { amount: 20, reason: 'task', refId: taskId },
        ]);
        expect(await listNotices(classroom, 'approved')).toMatchObject([{ audience: `s:${maryam}` }]);
    });

    test('pays once for an id that is listed twice', async () => {
        await approveTask(classroom, taskId, [maryam, maryam]);

        expect(await school.getPoints(maryam)).toBe(20);
    });

    test('accepts work on paper together with submitted work', async () => {
        await approveTask(classroom, taskId, [maryam, bilal]);

        expect([await school.getPoints(maryam), await school.getPoints(bilal)]).toEqual([20, 20]);
    });

    test('approves nothing if one assignment belongs to another teacher’s class', async () => {
        const otherClassId = await school.addClass('Fiqh 1');
        const [outsider] = await school.addStudents(otherClassId, [{ name: 'Idris Noor' }]);
        const otherTask = await createTask({ school, classId: otherClassId, teacherId: school.adminId });
        const assignmentIds = [getAssignmentId(taskId, maryam), getAssignmentId(otherTask.id, outsider)];

        await expect(
            school.call('approveAssignment', classroom.teacherId, { assignmentIds }),
        ).rejects.toMatchObject({ code: 'permission-denied' });
        expect(await school.getPoints(maryam)).toBe(0);
    });

    test('refuses an assignment that does not exist', async () => {
        await expect(approveTask(classroom, 'missing', [maryam])).rejects.toMatchObject({
            code: 'failed-precondition',
        });
    });
});

describe('returnAssignment', () => {
    test('requires feedback', async () => {
        await expect(returnTask(classroom, taskId, [maryam], ' ')).rejects.toMatchObject({
            code: 'invalid-argument',
        });
    });

    test('notifies once for each return, and not for a retry', async () => {
        await returnTask(classroom, taskId, [maryam]);
        await returnTask(classroom, taskId, [maryam]);
        await submitTask(classroom, taskId, [maryam]);
        await returnTask(classroom, taskId, [maryam]);

        expect(await listNotices(classroom, 'returned')).toHaveLength(2);
    });

    test('is refused after another teacher has approved', async () => {
        await approveTask(classroom, taskId, [maryam]);

        await expect(returnTask(classroom, taskId, [maryam])).rejects.toMatchObject({
            code: 'failed-precondition',
        });
    });

    test('keeps the time of the first submission through a resubmission', async () => {
        await returnTask(classroom, taskId, [maryam]);
        school.advanceClock(3 * DAY_MS);
        await submitTask(classroom, taskId, [maryam]);
        await approveTask(classroom, taskId, [maryam]);

        expect((await getAssignment(classroom, taskId, maryam)).firstSubmittedAt).toBe(START_TIME);
    });

    test('of a deleted task lets the student submit again and earn the points', async () => {
        await deleteTask(classroom, taskId);

        await returnTask(classroom, taskId, [maryam]);
        await submitTask(classroom, taskId, [maryam]);
        await approveTask(classroom, taskId, [maryam]);

        expect(await school.getPoints(maryam)).toBe(20);
    });

    test('applies the edits made while the work was handed in', async () => {
        const dueAt = START_TIME + 7 * DAY_MS;
        await editTask(classroom, taskId, { dueAt });

        await returnTask(classroom, taskId, [maryam]);

        expect(await getAssignment(classroom, taskId, maryam)).toMatchObject({ status: 'returned', dueAt });
    });
});

describe('revokeApproval', () => {
    beforeEach(() => approveTask(classroom, taskId, [maryam, bilal], 'Well done'));

    test('restores each assignment’s earlier status and its position in the queue', async () => {
        await revokeApproval(classroom, taskId, [maryam, bilal]);

        expect(await getAssignment(classroom, taskId, maryam)).toMatchObject({
            status: 'submitted',
            note: 'Done',
            feedback: null,
            updatedAt: START_TIME,
        });
        expect((await getAssignment(classroom, taskId, bilal)).status).toBe('assigned');
    });

    test('removes the points, the event and the notice once, even if it is retried', async () => {
        await revokeApproval(classroom, taskId, [maryam, bilal]);
        await revokeApproval(classroom, taskId, [maryam, bilal]);

        expect(await school.getPoints(maryam)).toBe(0);
        expect(await listRecords(classroom, 'pointsEvents')).toEqual([]);
        expect(await listNotices(classroom, 'approved')).toEqual([]);
    });

    test.each([
        ['has left the class', () => setClasses(classroom, bilal, [])],
        ['is no longer a target', () => editTask(classroom, taskId, { studentIds: [maryam] })],
        ['had a task that is now deleted', () => deleteTask(classroom, taskId)],
    ])('does not reopen work on paper for a student who %s', async (name, endAssignment) => {
        await endAssignment();

        await revokeApproval(classroom, taskId, [bilal]);

        expect(await getAssignment(classroom, taskId, bilal)).toBeNull();
        expect(await school.getPoints(bilal)).toBe(0);
    });

    test('that withdraws an assignment updates the task’s assignedCount', async () => {
        await setClasses(classroom, bilal, []);

        await revokeApproval(classroom, taskId, [bilal]);

        expect((await school.store.get('tasks', taskId)).assignedCount).toBe(2);
    });

    test('followed by a new approval pays the points once', async () => {
        await revokeApproval(classroom, taskId, [maryam]);
        await approveTask(classroom, taskId, [maryam]);

        expect(await school.getPoints(maryam)).toBe(20);
    });
});
