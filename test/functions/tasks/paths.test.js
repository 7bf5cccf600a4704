import {
    approveCurrentSteps,
    approveTask,
    buildStep,
    createPath,
    enrolInPath,
    getAssignment,
    getEnrolment,
    listStudentAssignments,
    returnTask,
    revokeApproval,
    submitTask,
    writeChange,
} from '../../support/tasks.js';
import { createTaskClassroom, listNotices, setClasses } from './support.js';

let classroom, school, maryam, bilal, path, firstTaskId;

const getMaryamEnrolment = () => getEnrolment(classroom, path.id, maryam);
const getCurrentTaskId = async () => (await getMaryamEnrolment()).releasedSteps.at(-1).taskId;
const approveCurrentStep = () => approveCurrentSteps(classroom, path.id, [maryam]);

async function listSteps(studentId = maryam) {
    const assignments = await listStudentAssignments(classroom, studentId);
    return assignments
        .sort((first, second) => first.stepOrder - second.stepOrder)
        .map(({ title, status }) => `${title}: ${status}`);
}

async function editPath(fields) {
    await school.runTrigger('onPathWritten', await writeChange(classroom, 'paths', path.id, fields));
}

beforeEach(async () => {
    classroom = await createTaskClassroom();
    ({ school, maryam, bilal } = classroom);
    path = await createPath(classroom);
    await enrolInPath(classroom, path.id, [maryam]);
    firstTaskId = await getCurrentTaskId();
});

describe('enrolInPath', () => {
    test('releases the first step and locks the rest', async () => {
        expect(await listSteps()).toEqual(['Wudu: assigned']);
        expect(await getMaryamEnrolment()).toMatchObject({
            classId: classroom.classId,
            status: 'active',
            currentStep: 1,
            lockedSteps: [{ title: 'The positions' }, { title: 'The words' }],
        });
    });

    test('for the class does not restart a student who is already enrolled', async () => {
        await approveCurrentStep();

        expect(await enrolInPath(classroom, path.id)).toEqual({ enrolledCount: 2 });

        expect(await listSteps(maryam)).toEqual(['Wudu: approved', 'The positions: assigned']);
        expect(await listSteps(bilal)).toEqual(['Wudu: assigned']);
    });

    test('refuses a student of another class', async () => {
        const [outsider] = await school.addStudents(null, [{ name: 'Idris Noor' }]);

        await expect(enrolInPath(classroom, path.id, [outsider])).rejects.toMatchObject({
            code: 'failed-precondition',
        });
    });

    test('refuses a path with a step over the points limit', async () => {
        const invalidPath = await createPath(classroom, { steps: [buildStep('Wudu', { points: 101 })] });

        await expect(enrolInPath(classroom, invalidPath.id)).rejects.toMatchObject({
            code: 'failed-precondition',
        });
    });
});

describe('a review', () => {
    test('by two teachers at once releases the next step once', async () => {
        await Promise.all([
            approveTask(classroom, firstTaskId, [maryam]),
            approveTask({ ...classroom, teacherId: school.adminId }, firstTaskId, [maryam]),
        ]);

        expect(await listSteps()).toEqual(['Wudu: approved', 'The positions: assigned']);
        expect((await school.store.get('progress', maryam)).totals).toEqual({
            tasksAssigned: 2,
            tasksApproved: 1,
        });
        expect(await listNotices(classroom, 'new')).toHaveLength(2);
    });

    test('that returns the step releases nothing', async () => {
        await submitTask(classroom, firstTaskId, [maryam]);

        await returnTask(classroom, firstTaskId, [maryam]);

        expect(await listSteps()).toEqual(['Wudu: returned']);
    });

    test('of the last step completes the enrolment', async () => {
        for (let index = 0; index < path.steps.length; index += 1) await approveCurrentStep();

        expect(await getMaryamEnrolment()).toMatchObject({ status: 'completed', currentStep: 3 });
        expect(await school.getPoints(maryam)).toBe(30);
    });

    test('counts the next step’s days allowed from the day of its release', async () => {
        await editPath({ steps: [path.steps[0], buildStep('Adhan', { daysAllowed: 3 })] });
        school.setClock(Date.parse('2027-01-20T10:00:00Z'));

        await approveCurrentStep();

        expect((await getAssignment(classroom, await getCurrentTaskId(), maryam)).dueAt).toBe(
            Date.parse('2027-01-23T23:59:00Z'),
        );
    });
});

describe('a revoked approval', () => {
    beforeEach(approveCurrentStep);

    test('locks the next step again until the new approval', async () => {
        await revokeApproval(classroom, firstTaskId, [maryam]);
        expect(await listSteps()).toEqual(['Wudu: assigned']);

        await approveCurrentStep();
        expect(await listSteps()).toEqual(['Wudu: approved', 'The positions: assigned']);
    });

    test('keeps a next step that is handed in, and the new approval releases no further step', async () => {
        await submitTask(classroom, await getCurrentTaskId(), [maryam]);

        await revokeApproval(classroom, firstTaskId, [maryam]);
        await approveTask(classroom, firstTaskId, [maryam]);

        expect(await listSteps()).toEqual(['Wudu: approved', 'The positions: submitted']);
    });
});

describe('editing the path', () => {
    test('leaves the step in hand as it was', async () => {
        const assignment = await getAssignment(classroom, firstTaskId, maryam);

        await editPath({
            steps: [{ ...path.steps[0], title: 'Ablution', points: 99 }, ...path.steps.slice(1)],
        });

        expect(await getAssignment(classroom, firstTaskId, maryam)).toEqual(assignment);
    });

    test('by reordering neither repeats nor skips a step', async () => {
        await editPath({ steps: [...path.steps].reverse() });

        await approveCurrentStep();
        await approveCurrentStep();

        expect(await listSteps()).toEqual([
            'Wudu: approved',
            'The words: approved',
            'The positions: assigned',
        ]);
    });

    test('updates the locked steps that the student sees', async () => {
        await editPath({ title: 'Salah', steps: [buildStep('Adhan')] });

        expect(await getMaryamEnrolment()).toMatchObject({
            pathTitle: 'Salah',
            releasedSteps: [{ title: 'Wudu' }],
            lockedSteps: [{ title: 'Adhan' }],
        });
    });
});

describe.each([
    [
        'stopEnrolment',
        () => school.call('stopEnrolment', classroom.teacherId, { enrolmentId: `${path.id}_${maryam}` }),
    ],
    ['leaving the class', () => setClasses(classroom, maryam, [])],
    ['deleting the path', () => editPath(null)],
])('%s', (name, stopEnrolment) => {
    test('withdraws the open step and keeps the approved one', async () => {
        await approveCurrentStep();

        await stopEnrolment();

        expect(await listSteps()).toEqual(['Wudu: approved']);
        expect((await getMaryamEnrolment()).status).toBe('stopped');
    });

    test('followed by a revoked approval does not reopen the step', async () => {
        await approveCurrentStep();
        await stopEnrolment();

        await revokeApproval(classroom, firstTaskId, [maryam]);

        expect(await listSteps()).toEqual([]);
        expect(await school.store.get('progress', maryam)).toMatchObject({
            points: 0,
            totals: { tasksAssigned: 0, tasksApproved: 0 },
        });
    });

    test('followed by a return keeps the returned step open', async () => {
        await submitTask(classroom, firstTaskId, [maryam]);
        await stopEnrolment();

        await returnTask(classroom, firstTaskId, [maryam]);

        expect(await listSteps()).toEqual(['Wudu: returned']);
    });
});

test('a student enrolled again through a new class continues after their approved steps', async () => {
    await approveCurrentStep();
    const classId = await school.addClass('Hifz 3');
    await setClasses(classroom, maryam, [classId]);

    await enrolInPath({ school, classId, teacherId: school.adminId }, path.id);

    expect(await getAssignment(classroom, await getCurrentTaskId(), maryam)).toMatchObject({
        title: 'The positions',
        classId,
    });
});

describe('takeOverPath', () => {
    const takeOver = () => school.call('takeOverPath', school.adminId, { pathId: path.id });

    test('transfers the path of a removed author', async () => {
        await writeChange(classroom, 'memberships', classroom.teacherId, { status: 'removed' });

        await takeOver();

        expect((await school.store.get('paths', path.id)).createdBy).toBe(school.adminId);
    });

    test('is refused while the author is on the staff', async () => {
        await expect(takeOver()).rejects.toMatchObject({ code: 'failed-precondition' });
    });
});
