import fc from 'fast-check';
import { attendanceByStudent } from '../../../functions/src/domain/attendance/queries.js';
import { dropZeroCounters } from '../../../functions/src/domain/progress/counters.js';
import { pointsEventsByStudent } from '../../../functions/src/domain/progress/queries.js';
import { MINUTE_MS } from '../../../functions/src/domain/time.js';
import { issueNonce, startSession } from '../../support/attendance.js';
import { createEnrolledClassroom, LESSON_START } from './lesson.js';

const stepArbitrary = fc.record({
    type: fc.constantFrom(
        'scan',
        'scan',
        'mark',
        'mark',
        'mark',
        'markInBulk',
        'trigger',
        'trigger',
        'replayScan',
        'end',
        'void',
        'restore',
    ),
    sessionIndex: fc.nat(1),
    studentIndex: fc.nat(2),
    status: fc.constantFrom('present', 'late', 'absent', 'excused'),
    pickIndex: fc.nat(),
});

/** Each action runs on the server, and on `model`: a session reduced to a state and a status for each student. */
const ACTIONS = {
    async scan({ school, register, model, student, usedNonces }) {
        const nonce = await issueNonce(school, student);
        await register.call('scanQr', { nonce });
        if (model.state !== 'open' || ['present', 'late'].includes(model.statuses[student.studentId])) return;
        model.statuses[student.studentId] = school.now - LESSON_START > 10 * MINUTE_MS ? 'late' : 'present';
        usedNonces.push(nonce);
    },
    async replayScan({ register, usedNonces, pickIndex }) {
        if (usedNonces.length > 0)
            await register.call('scanQr', { nonce: usedNonces[pickIndex % usedNonces.length] });
    },
    async mark({ register, model, student: { studentId }, status, marks }) {
        marks.push(...(await register.writeMarks([{ studentId, status }])));
        model.statuses[studentId] = status;
    },
    async markInBulk({ register, model, student: { studentId }, marks }) {
        marks.push(...(await register.writeMarks([{ studentId, status: 'present', isBulk: true }])));
        model.statuses[studentId] ??= 'present';
    },
    async trigger({ register, marks, pickIndex }) {
        if (marks.length > 0) await register.runMarkTrigger(marks[pickIndex % marks.length]);
    },
    async end({ register, model }) {
        await register.call('endSession');
        if (model.state === 'open') model.state = 'closed';
    },
    async void({ register, model }) {
        await register.call('voidSession');
        model.state = 'void';
    },
    async restore({ register, model }) {
        await register.call('restoreSession');
        if (model.state === 'void') model.state = 'closed';
    },
};

async function runSteps(steps) {
    const classroom = await createEnrolledClassroom();
    const { school, students } = classroom;
    const createSession = async () => ({
        register: await startSession(classroom, { runsTrigger: false }),
        model: { state: 'open', statuses: {} },
    });
    const sessions = [await createSession(), await createSession()];
    const history = { marks: [], usedNonces: [] };
    for (const step of steps) {
        school.advanceClock(MINUTE_MS);
        await ACTIONS[step.type]({
            ...step,
            ...history,
            ...sessions[step.sessionIndex],
            school,
            student: students[step.studentIndex],
        });
    }
    // Every trigger is delivered at least once, here in the worst order.
    for (const mark of history.marks.reverse()) await school.runTrigger('onMarkCreated', { after: mark });
    for (const { register } of sessions)
        await school.runTrigger('onSessionCreated', { after: { id: register.sessionId } });
    return { ...classroom, sessions };
}

function getExpectedStatus({ state, statuses }, studentId) {
    if (state === 'void') return 'unmarked';
    return statuses[studentId] ?? (state === 'closed' ? 'absent' : 'unmarked');
}

function assertProperty(options, checkOutcome) {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 24 });
    return fc.assert(
        fc.asyncProperty(stepsArbitrary, async (steps) => checkOutcome(await runSteps(steps))),
        { ...options, endOnFailure: true },
    );
}

test('each student has one record a session, and 5 × present + 2 × late points', () =>
    assertProperty({ seed: 4, numRuns: 12 }, async ({ school, students, sessions }) => {
        for (const { studentId } of students) {
            const records = await school.store.query(attendanceByStudent, { studentId });
            const events = await school.store.query(pointsEventsByStudent, { studentId });
            const expectedStatuses = sessions.map(({ model }) => getExpectedStatus(model, studentId));
            const countStatus = (status) => expectedStatuses.filter((expected) => expected === status).length;
            const expectedPoints = 5 * countStatus('present') + 2 * countStatus('late');

            expect(await Promise.all(sessions.map(({ register }) => register.getStatus(studentId)))).toEqual(
                expectedStatuses,
            );
            expect(new Set(records.map((record) => record.sessionId)).size).toBe(records.length);
            expect(await school.getPoints(studentId)).toBe(expectedPoints);
            expect(events.reduce((sum, event) => sum + event.amount, 0)).toBe(expectedPoints);
        }
    }));

test('rebuilt totals equal the running totals', () =>
    assertProperty({ seed: 5, numRuns: 5 }, async ({ school, classId, students }) => {
        async function readTotals() {
            const progressRecords = await school.store.getMany(
                'progress',
                students.map((student) => student.studentId),
            );
            const classMonth = await school.store.get('classMonths', `${classId}_2027-01`);
            return [
                dropZeroCounters(classMonth?.sessions ?? {}),
                ...progressRecords.map((progress) =>
                    dropZeroCounters({
                        points: progress?.points,
                        totals: progress?.totals,
                        days: progress?.days,
                    }),
                ),
            ];
        }
        const runningTotals = await readTotals();

        await school.call('rebuildTotals', school.adminId, { classId });

        expect(await readTotals()).toEqual(runningTotals);
    }));
