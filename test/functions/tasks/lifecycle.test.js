import { mergeStudentRecords } from '../../../functions/src/domain/people/duplicates.js';
import { dropZeroCounters } from '../../../functions/src/domain/progress/counters.js';
import { isOpen } from '../../../functions/src/domain/tasks/assignments.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import * as pathHooks from '../../../functions/src/paths/lifecycle.js';
import { savePeople } from '../../../functions/src/people/savePeople.js';
import { rebuildClassMonths, rebuildProgress } from '../../../functions/src/progress/rebuild.js';
import * as taskHooks from '../../../functions/src/tasks/lifecycle.js';
import { createRandom } from '../../support/random.js';
import {
    approveCurrentSteps,
    approveTask,
    createPath,
    createTask,
    deleteTask,
    editTask,
    enrolInPath,
    getAssignment,
    getEnrolment,
    listStudentAssignments,
    returnTask,
    revokeApproval,
    submitTask,
} from '../../support/tasks.js';
import { createTaskClassroom, listRecords, runRosterChange, setClasses } from './support.js';

const RANDOM_ACTION_COUNT = 60;

let classroom, school, classId, maryam, bilal, yusuf;

beforeEach(async () => {
    classroom = await createTaskClassroom();
    ({ school, classId, maryam, bilal, yusuf } = classroom);
});

async function readTotals() {
    const progress = await listRecords(classroom, 'progress');
    const classMonths = await listRecords(classroom, 'classMonths');
    return dropZeroCounters(
        Object.fromEntries([
            ...progress.map(({ id, points = 0, totals = {}, days = {} }) => [id, { points, totals, days }]),
            ...classMonths.map(({ id, students = {} }) => [id, students]),
        ]),
    );
}

async function expectRebuiltTotalsToMatch() {
    const runningTotals = await readTotals();
    await rebuildClassMonths(school.store, classId, school.now);
    for (const studentId of [maryam, bilal, yusuf]) await rebuildProgress(school.store, studentId);
    expect(runningTotals).not.toEqual({});
    expect(await readTotals()).toEqual(runningTotals);
}

function listAssignmentActions(assignment) {
    const reviewArguments = [classroom, assignment.taskId, [assignment.studentId]];
    if (assignment.status === 'approved') return [() => revokeApproval(...reviewArguments)];
    const actions = [() => approveTask(...reviewArguments)];
    if (isOpen(assignment)) actions.push(() => submitTask(...reviewArguments));
    if (assignment.status === 'submitted') actions.push(() => returnTask(...reviewArguments));
    return actions;
}

/** Document ids are random, so a seeded choice needs another order. */
async function listInCreationOrder(collection) {
    const getStudentIndex = ({ studentId }) => [maryam, bilal, yusuf].indexOf(studentId);
    return (await listRecords(classroom, collection)).sort(
        (first, second) =>
            first.createdAt - second.createdAt ||
            first.dueAt - second.dueAt ||
            getStudentIndex(first) - getStudentIndex(second),
    );
}

async function runRandomAction({ pickItem, nextFraction }, pathId) {
    const assignment = pickItem(await listInCreationOrder('assignments'));
    if (assignment && nextFraction() < 0.5) return pickItem(listAssignmentActions(assignment))();

    const studentId = pickItem([maryam, bilal, yusuf]);
    const task = pickItem((await listInCreationOrder('tasks')).filter(({ createdBy }) => createdBy));
    const repeat = { weekdays: [1, 2, 3, 4, 5], untilDay: '2027-02-10', dueTime: '20:00' };
    const actions = [
        () => createTask(classroom),
        () => createTask(classroom, { repeat, points: 2 }),
        () => enrolInPath(classroom, pathId),
        () => setClasses(classroom, studentId, pickItem([[], [classId], [classId]])),
        () => task && editTask(classroom, task.id, { studentIds: [studentId], points: 7 }),
        () => task && deleteTask(classroom, task.id),
        () => school.runSchedule('updateRepeatingTasks'),
    ];
    return pickItem(actions)();
}

test.each([1, 2])('rebuilt totals equal running totals after random history %i', async (seed) => {
    const random = createRandom(seed);
    const path = await createPath(classroom);
    await approveTask(classroom, (await createTask(classroom)).id, [maryam, bilal, yusuf]);

    for (let index = 0; index < RANDOM_ACTION_COUNT; index += 1) {
        school.advanceClock(random.nextInteger(0, DAY_MS));
        await runRandomAction(random, path.id);
    }

    await expectRebuiltTotalsToMatch();
});

test('eraseStudent deletes notes and feedback, and keeps points', async () => {
    const task = await createTask(classroom);
    await submitTask(classroom, task.id, [maryam], { note: 'Private note' });
    await returnTask(classroom, task.id, [maryam], 'Private correction');
    await approveTask(classroom, task.id, [maryam], 'Private praise');

    await taskHooks.eraseStudent(school.store, { studentId: maryam });

    expect(JSON.stringify(await getAssignment(classroom, task.id, maryam))).not.toContain('Private');
    expect(await school.getPoints(maryam)).toBe(20);
});

describe('mergeStudent', () => {
    async function mergeBilalIntoMaryam() {
        const merge = { sourceId: bilal, targetId: maryam, now: school.now };
        await pathHooks.mergeStudent(school.store, merge);
        await taskHooks.mergeStudent(school.store, merge);
    }

    test('moves points, and pays once for a task that both records completed', async () => {
        await approveTask(classroom, (await createTask(classroom)).id, [maryam, bilal]);
        await approveTask(classroom, (await createTask(classroom, { points: 5 })).id, [bilal]);

        await mergeBilalIntoMaryam();

        expect(await school.getPoints(maryam)).toBe(25);
        expect(await listStudentAssignments(classroom, bilal)).toEqual([]);
        await expectRebuiltTotalsToMatch();
    });

    test('retargets a task that was set for the source alone', async () => {
        const task = await createTask(classroom, { studentIds: [bilal] });

        await mergeBilalIntoMaryam();
        await editTask(classroom, task.id, { title: 'Edited' });

        expect((await getAssignment(classroom, task.id, maryam)).title).toBe('Edited');
    });

    test('keeps returned work when the target joins the source’s class before the records move', async () => {
        const task = await createTask(classroom);
        await submitTask(classroom, task.id, [bilal], { note: 'I found twelve' });
        await returnTask(classroom, task.id, [bilal], 'Two are missing');
        const [targetId] = await school.addStudents(null, [{ name: 'Bilal Usman' }]);
        await runRosterChange(classroom, () =>
            school.store.runTransaction(async (transaction) => {
                const [source, target] = await transaction.getMany('students', [bilal, targetId]);
                await savePeople(transaction, { students: mergeStudentRecords(source, target, school.now) });
            }),
        );

        await taskHooks.mergeStudent(school.store, { sourceId: bilal, targetId });

        expect(await getAssignment(classroom, task.id, targetId)).toMatchObject({
            status: 'returned',
            note: 'I found twelve',
            feedback: 'Two are missing',
        });
        expect((await school.store.get('tasks', task.id)).assignedCount).toBe(3);
    });

    test('pays once for a path step that both records completed', async () => {
        const path = await createPath(classroom);
        await enrolInPath(classroom, path.id);
        await approveCurrentSteps(classroom, path.id, [maryam, bilal]);

        await mergeBilalIntoMaryam();

        expect(await school.getPoints(maryam)).toBe(10);
        await expectRebuiltTotalsToMatch();
    });

    test('keeps the source’s submitted path step as the current one', async () => {
        const path = await createPath(classroom);
        await enrolInPath(classroom, path.id);
        const [{ taskId }] = (await getEnrolment(classroom, path.id, bilal)).releasedSteps;
        await submitTask(classroom, taskId, [bilal]);

        await mergeBilalIntoMaryam();
        await approveTask(classroom, taskId, [maryam]);

        expect((await getEnrolment(classroom, path.id, maryam)).currentStep).toBe(2);
    });

    test.each([
        ['only the source', () => [bilal]],
        ['both records', () => [bilal, maryam]],
    ])('continues a path from the furthest step when %s had joined it', async (name, listStudentIds) => {
        const path = await createPath(classroom);
        await enrolInPath(classroom, path.id, listStudentIds());
        await approveCurrentSteps(classroom, path.id, [bilal]);

        await mergeBilalIntoMaryam();
        await approveCurrentSteps(classroom, path.id, [maryam]);

        expect((await getEnrolment(classroom, path.id, maryam)).currentStep).toBe(3);
        expect(await listStudentAssignments(classroom, maryam)).toHaveLength(3);
    });
});
