import { MINUTE_MS } from '../../../functions/src/domain/time.js';
import { startSession } from '../../support/attendance.js';
import {
    addStudent,
    callAsAdmin,
    createInviteCode,
    joinWithCode,
    linkStudent,
    removeMember,
} from '../../support/people.js';
import {
    countOutcomes,
    createFixture,
    expectRefusal,
    getClass,
    getInvite,
    getMembership,
    getStudent,
} from './support.js';

let classroom, school, classId, teacherId, maryam;

beforeEach(async () => {
    ({ classroom, school, classId, teacherId, maryam } = await createFixture());
});

const changeRole = (userId, role) => callAsAdmin(school, 'changeRole', { userId, role });
const restoreMember = (userId) => callAsAdmin(school, 'restoreMember', { userId });

async function addTeacherChild() {
    const studentId = await addStudent(school, 'Yahya Kareem', { classIds: [classId] });
    await linkStudent(school, studentId, teacherId);
    return studentId;
}

describe('removing a login', () => {
    test('denies its next call', async () => {
        const register = await startSession(classroom);
        await removeMember(school, teacherId);
        await expect(register.call('endSession')).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('takes a teacher off their classes', async () => {
        await removeMember(school, teacherId);
        expect((await getClass(school, classId)).teacherIds).toEqual([]);
    });

    test('removes a family login’s students by default', async () => {
        await removeMember(school, maryam.userId);
        expect(await getStudent(school, maryam.studentId)).toMatchObject({ status: 'removed', classIds: [] });
    });

    test('keeps a teacher’s child by default, without a login', async () => {
        const studentId = await addTeacherChild();
        await removeMember(school, teacherId);
        expect(await getStudent(school, studentId)).toMatchObject({ classIds: [classId], holderId: null });
    });

    test('keeps the students that studentIds omits', async () => {
        await removeMember(school, maryam.userId, { studentIds: [] });
        expect((await getStudent(school, maryam.studentId)).status).toBe('active');
    });

    test('refuses studentIds that the login does not hold', async () => {
        const removal = removeMember(school, teacherId, { studentIds: [maryam.studentId] });
        await expect(removal).rejects.toMatchObject({ code: 'failed-precondition' });
    });

    test('leaves codes open unless it is an administrator', async () => {
        const code = await createInviteCode(school);
        await removeMember(school, teacherId);
        expect((await getInvite(school, code)).status).toBe('open');
    });
});

describe('a removed member', () => {
    async function removeTeacher() {
        school.advanceClock(MINUTE_MS);
        await removeMember(school, teacherId);
        school.advanceClock(MINUTE_MS);
    }

    test.each([1, 30])('cannot return on an older code with %i uses', async (uses) => {
        const code = await createInviteCode(school, { classId, uses });
        await removeTeacher();
        await expectRefusal(joinWithCode(school, code, { userId: teacherId }), 'errors.memberRemoved');
    });

    test('cannot return on a newer code for a whole class', async () => {
        await removeTeacher();
        const code = await createInviteCode(school, { classId, uses: 30 });
        await expectRefusal(joinWithCode(school, code, { userId: teacherId }), 'errors.memberRemoved');
    });

    test('returns on a newer single-use code, with that code’s role only', async () => {
        await removeTeacher();
        await joinWithCode(school, await createInviteCode(school), { userId: teacherId });
        expect(await getMembership(school, teacherId)).toMatchObject({
            status: 'active',
            role: 'student',
            classIds: [],
        });
    });
});

describe('restoring a login', () => {
    test('returns a teacher’s membership to what it was', async () => {
        await addTeacherChild();
        const membership = await getMembership(school, teacherId);
        await removeMember(school, teacherId);
        await restoreMember(teacherId);
        expect(await getMembership(school, teacherId)).toEqual(membership);
    });

    test('restores the students who left with it', async () => {
        await removeMember(school, maryam.userId);
        await restoreMember(maryam.userId);
        expect(await getStudent(school, maryam.studentId)).toMatchObject({
            status: 'active',
            holderId: maryam.userId,
            classIds: [classId],
        });
    });

    test('does not take back a student whom another login now holds', async () => {
        await removeMember(school, maryam.userId, { studentIds: [] });
        await linkStudent(school, maryam.studentId);
        await expectRefusal(restoreMember(maryam.userId), 'errors.noStudentToRestore');
    });
});

describe('changing a role', () => {
    test('to student ends teaching and creates a student record', async () => {
        await changeRole(teacherId, 'student');
        const { pupilIds, studentNames } = await getMembership(school, teacherId);
        expect(pupilIds).toEqual([]);
        expect(Object.values(studentNames)).toEqual(['Ustadh Kareem']);
    });

    test('back to teacher does not return the former classes', async () => {
        await changeRole(teacherId, 'student');
        await changeRole(teacherId, 'teacher');
        expect((await getMembership(school, teacherId)).classIds).toEqual([]);
    });
});

describe.each([
    ['removeMember', {}],
    ['changeRole', { role: 'teacher' }],
])('%s on an administrator', (callName, fields) => {
    const callAs = (callerId, userId) => school.call(callName, callerId, { userId, ...fields });

    test('is refused for the last one', async () => {
        await expectRefusal(callAs(school.adminId, school.adminId), 'errors.lastAdmin');
    });

    test('revokes unused codes, including those that others created', async () => {
        const secondAdminId = await school.addStaff({ role: 'admin' });
        const code = await createInviteCode(school, { role: 'admin' });
        await callAs(school.adminId, secondAdminId);
        await expectRefusal(joinWithCode(school, code), 'errors.inviteRevoked');
    });

    test('leaves one when two do it to each other at once', async () => {
        const secondAdminId = await school.addStaff({ role: 'admin' });
        const calls = [callAs(school.adminId, secondAdminId), callAs(secondAdminId, school.adminId)];
        expect(await countOutcomes(calls)).toEqual({ ok: 1, 'permission-denied': 1 });
        const memberships = await school.store.getMany('memberships', [school.adminId, secondAdminId]);
        expect(
            memberships.filter(({ status, role }) => status === 'active' && role === 'admin'),
        ).toHaveLength(1);
    });
});
