import { LOGIN_MAX_STUDENTS } from '../../../functions/src/domain/people/limits.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import {
    addStudent,
    callAsAdmin,
    createInviteCode,
    joinWithCode,
    linkStudent,
    unlinkStudent,
} from '../../support/people.js';
import { createFixture, expectRefusal, getClass, getMembership, getStudent } from './support.js';

let school, classId, teacherId, maryam, zaydId;

beforeEach(async () => {
    ({ school, classId, teacherId, maryam } = await createFixture());
    zaydId = await addStudent(school, 'Zayd Malik', { classIds: [classId] });
});

test('a student added by name is on the register at once, without a login', async () => {
    expect((await getClass(school, classId)).studentIds).toContain(zaydId);
    expect((await getMembership(school, teacherId)).pupilIds).toContain(zaydId);
    expect((await getStudent(school, zaydId)).holderId).toBeNull();
});

test('a retried saveStudent adds one student', async () => {
    const studentId = await addStudent(school, 'Hana Ali', { requestId: 'request-1' });
    expect(await addStudent(school, 'Hana Ali', { requestId: 'request-1' })).toBe(studentId);
});

describe('a personal code', () => {
    test('hands over the existing record', async () => {
        const result = await joinWithCode(school, await createInviteCode(school, { studentId: zaydId }));
        expect(result.studentId).toBe(zaydId);
        expect(await getStudent(school, zaydId)).toMatchObject({
            name: 'Zayd Malik',
            holderId: result.userId,
        });
    });

    test('adds a sibling to a login that already has a student', async () => {
        await linkStudent(school, zaydId, maryam.userId);
        expect((await getMembership(school, maryam.userId)).studentNames).toEqual({
            [maryam.studentId]: 'Maryam Khan',
            [zaydId]: 'Zayd Malik',
        });
    });

    test('gives a teacher their child, but not the child’s class', async () => {
        const userId = await school.addStaff();
        await linkStudent(school, zaydId, userId);
        expect(await getMembership(school, userId)).toMatchObject({
            role: 'teacher',
            studentIds: [zaydId],
            classIds: [],
            pupilIds: [],
        });
    });

    test('cannot be created for a student who has a login', async () => {
        await expectRefusal(createInviteCode(school, { studentId: maryam.studentId }), 'errors.studentHeld');
    });

    test('revokes the student’s other codes once it is used', async () => {
        const spareCode = await createInviteCode(school, { studentId: zaydId });
        await linkStudent(school, zaydId);
        await unlinkStudent(school, zaydId);
        await expectRefusal(joinWithCode(school, spareCode), 'errors.inviteRevoked');
    });

    test('is refused once the login holds the maximum of students', async () => {
        const entries = Array.from({ length: LOGIN_MAX_STUDENTS - 1 }, (_, index) => ({
            name: `Sibling ${index}`,
            holderId: maryam.userId,
        }));
        await school.addStudents(classId, entries);
        await expectRefusal(linkStudent(school, zaydId, maryam.userId), 'limits.loginStudents');
    });
});

describe('code slips', () => {
    const issueSlips = async () => (await callAsAdmin(school, 'issueCodeSlips', { classId })).slips;

    test('carry a working code for each pupil without a login', async () => {
        const slips = await issueSlips();
        expect(slips.map(({ name }) => name)).toEqual(['Zayd Malik']);
        await expect(joinWithCode(school, slips[0].code)).resolves.toMatchObject({ studentId: zaydId });
    });

    test('keep their codes when printed again', async () => {
        expect(await issueSlips()).toEqual(await issueSlips());
    });

    test('replace a code that is about to expire', async () => {
        await issueSlips();
        school.advanceClock(28 * DAY_MS);
        expect((await issueSlips())[0].expiresAt).toBe(school.now + 30 * DAY_MS);
    });
});

describe('unlinking', () => {
    test('leaves the student on the register', async () => {
        await unlinkStudent(school, maryam.studentId);
        expect(await getStudent(school, maryam.studentId)).toMatchObject({
            holderId: null,
            classIds: [classId],
        });
    });

    test('removes a family login that has no other student', async () => {
        await unlinkStudent(school, maryam.studentId);
        expect(await getMembership(school, maryam.userId)).toMatchObject({
            status: 'removed',
            audiences: [],
        });
    });

    test('keeps a login that has another student', async () => {
        await linkStudent(school, zaydId, maryam.userId);
        await unlinkStudent(school, maryam.studentId);
        expect(await getMembership(school, maryam.userId)).toMatchObject({
            status: 'active',
            studentIds: [zaydId],
        });
    });

    test('stops the wrong login from using its code again', async () => {
        const code = await createInviteCode(school, { studentId: zaydId });
        await joinWithCode(school, code, { userId: maryam.userId });
        await unlinkStudent(school, zaydId);
        await expectRefusal(
            joinWithCode(school, code, { userId: maryam.userId }),
            'errors.studentNoLongerHeld',
        );
    });

    test('lets a parent who was given the wrong slip use the right one', async () => {
        const code = await createInviteCode(school, { studentId: zaydId });
        await unlinkStudent(school, maryam.studentId);
        await joinWithCode(school, code, { userId: maryam.userId });
        expect(await getMembership(school, maryam.userId)).toMatchObject({
            status: 'active',
            studentIds: [zaydId],
        });
    });
});

describe('a class code', () => {
    const joinClass = async (fields, inviteClassId = classId) =>
        joinWithCode(school, await createInviteCode(school, { classId: inviteClassId }), fields);

    test('names the student after the child and the login after the parent', async () => {
        const { userId, studentId } = await joinClass({
            displayName: 'Samira Farouk',
            studentName: 'Sara Farouk',
        });
        expect(await getMembership(school, userId)).toMatchObject({
            displayName: 'Samira Farouk',
            studentNames: { [studentId]: 'Sara Farouk' },
        });
    });

    test('enrols two siblings of one login', async () => {
        const code = await createInviteCode(school, { classId, uses: 2 });
        const { userId } = await joinWithCode(school, code, { studentName: 'Sara Farouk' });
        await joinWithCode(school, code, { userId, studentName: 'Ibrahim Farouk' });
        expect((await getMembership(school, userId)).studentIds).toHaveLength(2);
    });

    test('adds a class to the login’s own student of that name', async () => {
        const secondClassId = await school.addClass('Fiqh 1');
        await joinClass({ userId: maryam.userId, displayName: 'maryam khan' }, secondClassId);
        expect((await getStudent(school, maryam.studentId)).classIds).toEqual([classId, secondClassId]);
    });

    test('never takes over another record by name', async () => {
        const { studentId } = await joinClass({ displayName: 'Zayd Malik' });
        expect(studentId).not.toBe(zaydId);
        expect((await getStudent(school, zaydId)).holderId).toBeNull();
    });

    test('flags a similar name in the class as a likely duplicate', async () => {
        const { studentId } = await joinClass({ displayName: 'Zaid Malek' });
        expect((await getStudent(school, studentId)).duplicateOfId).toBe(zaydId);
    });

    test('flags the same name in another class', async () => {
        const { studentId } = await joinClass({ displayName: 'ZAYD MALIK' }, await school.addClass('Fiqh 1'));
        expect((await getStudent(school, studentId)).duplicateOfId).toBe(zaydId);
    });

    test('does not flag a shared surname', async () => {
        const { studentId } = await joinClass({ displayName: 'Hana Malik' });
        expect((await getStudent(school, studentId)).duplicateOfId).toBeNull();
    });
});
