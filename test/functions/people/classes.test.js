import {
    CLASS_MAX_STUDENTS,
    LOGIN_MAX_CREATED_INSTITUTIONS,
} from '../../../functions/src/domain/people/limits.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import { takeRegister } from '../../support/attendance.js';
import {
    addStudent,
    archiveClass,
    callAsAdmin,
    createInviteCode,
    joinWithCode,
    moveStudent,
} from '../../support/people.js';
import { createSchool } from '../../support/school.js';
import { createFixture, expectRefusal, getClass, getMembership, getStudent } from './support.js';

let classroom, school, classId, teacherId, maryam;

beforeEach(async () => {
    ({ classroom, school, classId, teacherId, maryam } = await createFixture());
});

test('each of several teachers gets the class and its pupils', async () => {
    const teacherIds = [teacherId, await school.addStaff()];
    await callAsAdmin(school, 'saveClass', { classId, name: 'Hifz 2', teacherIds });
    const expected = { classIds: [classId], pupilIds: [maryam.studentId] };
    expect(await school.store.getMany('memberships', teacherIds)).toMatchObject([expected, expected]);
});

test('assigning other classes takes a teacher’s former pupils away', async () => {
    const classIds = [await school.addClass('Fiqh 1')];
    await callAsAdmin(school, 'assignClasses', { userId: teacherId, classIds });
    expect(await getMembership(school, teacherId)).toMatchObject({ classIds, pupilIds: [] });
});

test('a family login cannot be made a class’s teacher', async () => {
    const input = { classId, name: 'Hifz 2', teacherIds: [maryam.userId] };
    await expectRefusal(callAsAdmin(school, 'saveClass', input), 'errors.teacherNotStaff');
});

test('renaming a class updates its students and its teachers', async () => {
    await callAsAdmin(school, 'saveClass', { classId, name: 'Hifz 3' });
    expect((await getStudent(school, maryam.studentId)).enrolments[0].className).toBe('Hifz 3');
    expect((await getMembership(school, teacherId)).classNames).toEqual({ [classId]: 'Hifz 3' });
});

test('editing a student keeps the omitted fields and updates the roster', async () => {
    const { studentId, userId } = maryam;
    await callAsAdmin(school, 'saveStudent', {
        studentId,
        name: 'Maryam Aziz',
        guardianPhone: '07700 900123',
    });
    expect(await getStudent(school, studentId)).toMatchObject({
        guardianPhone: '07700 900123',
        holderId: userId,
        classIds: [classId],
    });
    expect((await getClass(school, classId)).roster[studentId].name).toBe('Maryam Aziz');
});

describe('moving a student', () => {
    async function moveToNewClass() {
        school.advanceClock(DAY_MS);
        await moveStudent(school, maryam.studentId, {
            fromClassId: classId,
            toClassId: await school.addClass('Hifz 3'),
        });
        school.advanceClock(DAY_MS);
    }

    test('keeps their attendance and points through a recount', async () => {
        const register = await takeRegister(classroom, { [maryam.studentId]: 'present' });
        await moveToNewClass();
        await callAsAdmin(school, 'rebuildTotals', { classId });
        expect(await register.getStatus(maryam.studentId)).toBe('present');
        expect(await school.getPoints(maryam.studentId)).toBe(5);
    });

    test('takes them off the former class’s later registers', async () => {
        await moveToNewClass();
        const register = await takeRegister(classroom, {});
        expect(await register.listRecords()).toEqual([]);
    });
});

describe('archiving a class', () => {
    test('ends its enrolments and keeps its roster', async () => {
        await archiveClass(school, classId);
        expect(await getClass(school, classId)).toMatchObject({
            isArchived: true,
            studentIds: [],
            roster: { [maryam.studentId]: { name: 'Maryam Khan' } },
        });
    });

    test('revokes its codes', async () => {
        const code = await createInviteCode(school, { classId });
        await archiveClass(school, classId);
        await expectRefusal(joinWithCode(school, code), 'errors.inviteRevoked');
    });

    test('closes it to new students', async () => {
        await archiveClass(school, classId);
        await expectRefusal(addStudent(school, 'Hana Ali', { classIds: [classId] }), 'errors.classArchived');
    });

    test('is undone by restoreClass, even after a retried call', async () => {
        await archiveClass(school, classId);
        await archiveClass(school, classId);
        await callAsAdmin(school, 'restoreClass', { classId });
        expect(await getClass(school, classId)).toMatchObject({
            isArchived: false,
            studentIds: [maryam.studentId],
        });
    });
});

test('a full class refuses another student', async () => {
    const entries = Array.from({ length: CLASS_MAX_STUDENTS - 1 }, (_, index) => ({
        name: `Pupil ${index}`,
    }));
    await school.addStudents(classId, entries);
    await expectRefusal(addStudent(school, 'Hana Ali', { classIds: [classId] }), 'limits.classStudents');
});

describe('an institution', () => {
    test('takes a new name and time zone, and no other field', async () => {
        const fields = { name: 'Darul Ilm', timezone: 'Asia/Karachi' };
        await callAsAdmin(school, 'updateInstitution', { ...fields, createdBy: teacherId });
        expect(await school.store.getInstitution()).toMatchObject({ ...fields, createdBy: school.adminId });
    });

    test('rejects an unknown time zone', async () => {
        const update = callAsAdmin(school, 'updateInstitution', {
            name: 'Darul Ilm',
            timezone: 'Mars/Olympus',
        });
        await expect(update).rejects.toMatchObject({ code: 'invalid-argument' });
    });

    test('cannot be created by a login that has reached the limit', async () => {
        const { adminId } = school;
        for (let count = 1; count < LOGIN_MAX_CREATED_INSTITUTIONS; count += 1)
            await createSchool({ adminId });
        await expectRefusal(createSchool({ adminId }), 'limits.createdInstitutions');
    });
});
