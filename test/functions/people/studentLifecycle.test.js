import { mergeStudentRecords } from '../../../functions/src/domain/people/duplicates.js';
import { getClassMonthId } from '../../../functions/src/domain/progress/counters.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import { savePeople } from '../../../functions/src/people/savePeople.js';
import { startSession, takeRegister } from '../../support/attendance.js';
import {
    addStudent,
    callAsAdmin,
    createInviteCode,
    eraseStudent,
    joinWithCode,
    linkStudent,
    mergeStudents,
    removeMember,
    removeStudent,
    restoreStudent,
    unlinkStudent,
} from '../../support/people.js';
import {
    createFixture,
    expectRefusal,
    getClass,
    getMembership,
    getStudent,
    listPathsContaining,
} from './support.js';

let classroom, school, classId, maryam;

beforeEach(async () => {
    ({ classroom, school, classId, maryam } = await createFixture());
});

async function getReportedStatuses({ sessionId }) {
    const classMonth = await school.store.get('classMonths', getClassMonthId(classId, '2027-01'));
    return classMonth.sessions[sessionId].statuses;
}

describe('removing a student', () => {
    test('keeps their history in reports', async () => {
        const register = await takeRegister(classroom, { [maryam.studentId]: 'present' });
        school.advanceClock(DAY_MS);
        await removeStudent(school, maryam.studentId);
        expect(await getReportedStatuses(register)).toEqual({ [maryam.studentId]: 'present' });
        expect((await getClass(school, classId)).roster[maryam.studentId].name).toBe('Maryam Khan');
    });

    test('ends their card for good', async () => {
        const { cards } = await callAsAdmin(school, 'issueCards', { studentIds: [maryam.studentId] });
        await removeStudent(school, maryam.studentId);
        await restoreStudent(school, maryam.studentId);
        const register = await startSession(classroom);
        expect(await register.call('scanCard', { secret: cards[0].secret })).toEqual({ result: 'foreign' });
    });

    test('revokes their personal codes', async () => {
        const studentId = await addStudent(school, 'Zayd Malik');
        const code = await createInviteCode(school, { studentId });
        await removeStudent(school, studentId);
        await expectRefusal(joinWithCode(school, code), 'errors.inviteRevoked');
    });

    test('stops their own login from returning on an old class code', async () => {
        const code = await createInviteCode(school, { classId, uses: 30 });
        await removeStudent(school, maryam.studentId);
        await expectRefusal(joinWithCode(school, code, { userId: maryam.userId }), 'errors.memberRemoved');
    });

    test('is undone by restoreStudent, for the class and the login', async () => {
        const membership = await getMembership(school, maryam.userId);
        await removeStudent(school, maryam.studentId);
        await restoreStudent(school, maryam.studentId);
        expect(await getMembership(school, maryam.userId)).toEqual(membership);
        expect((await getClass(school, classId)).studentIds).toEqual([maryam.studentId]);
    });
});

describe('merging a duplicate', () => {
    let sourceId, targetId;

    beforeEach(async () => {
        sourceId = maryam.studentId;
        targetId = await addStudent(school, 'Mariam Khan', {
            classIds: [classId],
            guardianPhone: '07700 900123',
        });
    });

    /** The state that a call leaves if it fails after its transaction and before its hooks. */
    async function storeInterruptedMerge() {
        const [source, target] = await school.store.getMany('students', [sourceId, targetId]);
        const students = mergeStudentRecords(source, target, school.now);
        await school.store.runTransaction((transaction) => savePeople(transaction, { students }));
    }

    test('leaves one pupil on the roster, held by the duplicate’s login', async () => {
        await mergeStudents(school, { sourceId, targetId });
        expect(Object.keys((await getClass(school, classId)).roster)).toEqual([targetId]);
        expect((await getMembership(school, maryam.userId)).studentIds).toEqual([targetId]);
    });

    test('replaces the kept record’s automatic absence with the duplicate’s mark', async () => {
        const register = await takeRegister(classroom, { [sourceId]: 'present' });
        await mergeStudents(school, { sourceId, targetId });
        expect(await getReportedStatuses(register)).toEqual({ [targetId]: 'present' });
    });

    test('pays once for a session that both records attended, even when retried', async () => {
        await takeRegister(classroom, { [sourceId]: 'present', [targetId]: 'present' });
        await mergeStudents(school, { sourceId, targetId });
        await mergeStudents(school, { sourceId, targetId });
        expect([await school.getPoints(sourceId), await school.getPoints(targetId)]).toEqual([0, 5]);
    });

    test('moves history from a class that the kept record was never in', async () => {
        await takeRegister(classroom, { [sourceId]: 'present' });
        school.advanceClock(DAY_MS);
        const unenrolledId = await addStudent(school, 'Maryam Khan');
        await mergeStudents(school, { sourceId, targetId: unenrolledId });
        expect(await school.getPoints(unenrolledId)).toBe(5);
    });

    test('redirects an earlier duplicate to the final record', async () => {
        const finalId = await addStudent(school, 'Maryam A Khan');
        await mergeStudents(school, { sourceId, targetId });
        await mergeStudents(school, { sourceId: targetId, targetId: finalId });
        expect((await getStudent(school, sourceId)).mergedIntoId).toBe(finalId);
    });

    test('is refused if each record has its own login', async () => {
        await linkStudent(school, targetId);
        await expectRefusal(mergeStudents(school, { sourceId, targetId }), 'errors.mergeTwoLogins');
    });

    test.each([
        ['a retry', () => mergeStudents(school, { sourceId, targetId })],
        ['the schedule', () => school.runSchedule('finishStudentCleanups')],
    ])('is completed by %s after an interruption', async (name, completeMerge) => {
        await takeRegister(classroom, { [sourceId]: 'present' });
        await storeInterruptedMerge();
        await completeMerge();
        expect(await school.getPoints(targetId)).toBe(5);
        expect(await getStudent(school, sourceId)).not.toHaveProperty('needsCleanup');
    });
});

describe('erasing a student', () => {
    test.each([
        ['linked', () => {}],
        ['removed', () => removeMember(school, maryam.userId)],
        ['unlinked', () => unlinkStudent(school, maryam.studentId)],
    ])('leaves no name, contact or note when their own login is %s', async (name, changeLogin) => {
        const { studentId } = maryam;
        const guardian = { guardianName: 'Nadia Qureshi', guardianPhone: '07700 900123' };
        await callAsAdmin(school, 'saveStudent', { studentId, name: 'Maryam Khan', ...guardian });
        const sourceId = await addStudent(school, 'Mariam Khan', { classIds: [classId] });
        await mergeStudents(school, { sourceId, targetId: studentId });
        const register = await startSession(classroom);
        await register.markStudent(studentId, 'excused', { reason: 'Hospital visit' });
        await changeLogin();

        await eraseStudent(school, studentId);

        expect(await listPathsContaining(school, /mar[yi]am|khan|qureshi|07700 9|hospital/i)).toEqual([]);
    });

    test('keeps past totals', async () => {
        const register = await takeRegister(classroom, { [maryam.studentId]: 'present' });
        await eraseStudent(school, maryam.studentId);
        expect(await getReportedStatuses(register)).toEqual({ [maryam.studentId]: 'present' });
        expect(await school.getPoints(maryam.studentId)).toBe(5);
    });

    test('cannot be undone', async () => {
        await eraseStudent(school, maryam.studentId);
        await expect(restoreStudent(school, maryam.studentId)).rejects.toMatchObject({
            code: 'failed-precondition',
        });
    });
});
