import fc from 'fast-check';
import { pointsEventsByStudent } from '../../../functions/src/domain/progress/queries.js';
import { addDays, DAY_MS, getDay, HOUR_MS } from '../../../functions/src/domain/time.js';
import { takeRegister } from '../../support/attendance.js';
import { deleteHearing, listHearings, listVerses, verifyVerses } from '../../support/memorisation.js';
import { getProgressCounters, runProgressTrigger } from '../../support/progress.js';
import { completeItems, listItemIds } from '../../support/remembrance.js';
import { createClassroom } from '../../support/school.js';
import {
    approveTask,
    createTask,
    deleteTask,
    listStudentAssignments,
    revokeApproval,
    submitTask,
} from '../../support/tasks.js';

const START_TIME = Date.parse('2027-01-25T17:00:00Z');
const REASONS = ['attendance', 'remembrance', 'task', 'verse'];
// Each has at least 3 verses.
const SURAHS = [1, 108, 112];

const pickItem = (items, index) => items[index % items.length];

async function pickAssignment({ classroom, studentId, pickIndex }, status) {
    const assignments = await listStudentAssignments(classroom, studentId);
    const candidates = assignments.filter((assignment) => assignment.status === status);
    // Ids are random, so only the titles give the same order on every run.
    return pickItem(
        candidates.sort((first, second) => first.title.localeCompare(second.title)),
        pickIndex,
    );
}

const ACTIONS = {
    async takeRegister({ classroom, studentId, status, registers }) {
        registers.push(await takeRegister(classroom, { [studentId]: status }));
    },
    async correctMark({ studentId, status, registers, pickIndex }) {
        await pickItem(registers, pickIndex)?.markStudent(studentId, status);
    },
    async createTask({ classroom, points }) {
        await createTask(classroom, { points, title: `Task ${classroom.school.now}` });
    },
    async approveTask(step) {
        const assignment = await pickAssignment(step, 'assigned');
        if (!assignment) return;
        await submitTask(step.classroom, assignment.taskId, [step.studentId]);
        await approveTask(step.classroom, assignment.taskId, [step.studentId]);
    },
    async revokeApproval(step) {
        const assignment = await pickAssignment(step, 'approved');
        if (assignment) await revokeApproval(step.classroom, assignment.taskId, [step.studentId]);
    },
    async deleteTask(step) {
        const assignment = await pickAssignment(step, 'assigned');
        if (assignment) await deleteTask(step.classroom, assignment.taskId);
    },
    async verifyVerses({ classroom, studentId, surah, verseCount }) {
        await verifyVerses(classroom, { studentId, surah, verses: listVerses(1, verseCount) });
    },
    async deleteHearing({ classroom, studentId, pickIndex }) {
        const hearings = await listHearings(classroom, studentId);
        const hearing = pickItem(
            hearings.sort((first, second) => first.heardAt - second.heardAt),
            pickIndex,
        );
        if (hearing) await deleteHearing(classroom, { studentId, hearingId: hearing.id });
    },
    async completeRemembrance({ classroom: { school }, studentId, dayOffset, pickIndex }) {
        const day = addDays(getDay(school.now, school.timezone), dayOffset);
        await completeItems(school, {
            studentId,
            day,
            itemIds: [pickItem(listItemIds('travel'), pickIndex)],
        });
    },
    async pruneDays({ classroom: { school } }) {
        school.advanceClock(430 * DAY_MS);
        await school.runSchedule('closeProgressMonth');
    },
};

const EARNING_ACTION_NAMES = [
    'takeRegister',
    'createTask',
    'approveTask',
    'verifyVerses',
    'completeRemembrance',
];

const stepArbitrary = fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS), ...EARNING_ACTION_NAMES, ...EARNING_ACTION_NAMES),
    studentIndex: fc.nat(1),
    elapsedHours: fc.integer({ min: 1, max: 20 }),
    status: fc.constantFrom('present', 'late', 'absent', 'excused'),
    points: fc.nat(100),
    surah: fc.constantFrom(...SURAHS),
    verseCount: fc.integer({ min: 1, max: 3 }),
    dayOffset: fc.integer({ min: -8, max: 1 }),
    pickIndex: fc.nat(),
});

const HISTORIES = fc.sample(fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }), {
    seed: 7,
    numRuns: 5,
});

async function runSteps(steps) {
    const classroom = await createClassroom({ clockTime: START_TIME });
    const { school, classId, students } = classroom;
    const studentIds = [
        students[0].studentId,
        ...(await school.addStudents(classId, [{ name: 'Mariam Khan' }])),
    ];
    const registers = [];
    for (const step of steps) {
        school.advanceClock(step.elapsedHours * HOUR_MS);
        await ACTIONS[step.actionName]({
            ...step,
            classroom,
            registers,
            studentId: studentIds[step.studentIndex],
        });
    }
    for (const studentId of studentIds) await runProgressTrigger(school, studentId);
    return { school, classId, studentIds };
}

describe.each(HISTORIES.map((steps, index) => [index, steps]))('random history %i', (index, steps) => {
    let school;
    let classId;
    let studentIds;

    const listEvents = (studentId) => school.store.query(pointsEventsByStudent, { studentId });
    const sumEvents = async (studentId) =>
        (await listEvents(studentId)).reduce((sum, { amount }) => sum + amount, 0);
    const mapStudents = (callback) => Promise.all(studentIds.map(callback));

    beforeAll(async () => {
        ({ school, classId, studentIds } = await runSteps(steps));
    });

    test('covers all four sources of points', async () => {
        const events = (await mapStudents(listEvents)).flat();
        expect(new Set(events.map(({ reason }) => reason))).toEqual(new Set(REASONS));
    });

    test('each total equals the sum of its events', async () => {
        expect(await mapStudents((studentId) => school.getPoints(studentId))).toEqual(
            await mapStudents(sumEvents),
        );
    });

    test('rebuilt progress equals running progress', async () => {
        const readCounters = () => mapStudents((studentId) => getProgressCounters(school, studentId));
        const runningCounters = await readCounters();
        await school.call('rebuildTotals', school.adminId, { classId });
        expect(await readCounters()).toEqual(runningCounters);
    });
});
