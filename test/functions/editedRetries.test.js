// After a lost response, a form keeps its requestId even if its values are then edited.
import { openStore } from '../../functions/src/core/store.js';
import { getVerseStatuses, listHearings, recordHearing, verifyVerses } from '../support/memorisation.js';
import { callAsAdmin, createInviteCode } from '../support/people.js';
import { callFunction, createClassroom, createUserId } from '../support/school.js';

const requestId = 'request-a';

let classroom, school, studentId;

beforeEach(async () => {
    classroom = await createClassroom();
    ({ school } = classroom);
    [{ studentId }] = classroom.students;
});

test('saveClass renames the class that it created', async () => {
    const { classId } = await callAsAdmin(school, 'saveClass', { requestId, name: 'Hifs' });
    await callAsAdmin(school, 'saveClass', { requestId, name: 'Hifz' });
    expect((await school.store.get('classes', classId)).name).toBe('Hifz');
});

test('saveStudent changes the student that it added', async () => {
    const response = await callAsAdmin(school, 'saveStudent', { requestId, name: 'Idris Nor' });
    const fields = { name: 'Idris Noor', classIds: [classroom.classId] };
    await callAsAdmin(school, 'saveStudent', { requestId, ...fields });
    expect(await school.store.get('students', response.studentId)).toMatchObject(fields);
});

describe('createInvite', () => {
    const getInvite = (code) => school.store.get('/invites', code);

    test.each([{ role: 'teacher' }, { days: 3 }, { uses: 17 }])(
        'with %j revokes its first code and issues another',
        async (changes) => {
            const firstCode = await createInviteCode(school, { requestId });
            const secondCode = await createInviteCode(school, { requestId, ...changes });
            expect((await getInvite(firstCode)).status).toBe('revoked');
            expect((await getInvite(secondCode)).status).toBe('open');
        },
    );

    test('returns the second code when the edit is retried', async () => {
        await createInviteCode(school, { requestId });
        const code = await createInviteCode(school, { requestId, days: 3 });
        expect(await createInviteCode(school, { requestId, days: 3 })).toBe(code);
    });
});

describe('createInstitution', () => {
    const INPUT = { requestId, name: 'Nor', type: 'mosque', timezone: 'Europe/London', displayName: 'Omer' };
    const CHANGES = { name: 'Noor', type: 'school', timezone: 'Africa/Cairo' };

    let userId, store;

    beforeEach(async () => {
        userId = createUserId();
        store = openStore((await callFunction('createInstitution', userId, INPUT)).institutionId);
    });

    test('changes the institution that it created', async () => {
        await callFunction('createInstitution', userId, { ...INPUT, ...CHANGES, displayName: 'Omar' });
        expect(await store.getInstitution()).toMatchObject(CHANGES);
        expect((await store.get('memberships', userId)).displayName).toBe('Omar');
    });

    test('denies a founder who is no longer an administrator', async () => {
        await store.runTransaction((transaction) =>
            transaction.update('memberships', userId, { role: 'teacher' }),
        );
        await expect(
            callFunction('createInstitution', userId, { ...INPUT, ...CHANGES }),
        ).rejects.toMatchObject({ code: 'permission-denied' });
    });
});

describe('a hearing', () => {
    const passages = [{ surah: 112, fromVerse: 1, toVerse: 4 }];

    test('is replaced, with its points', async () => {
        await recordHearing(classroom, { requestId, studentId, passages, grade: 'good' });
        await recordHearing(classroom, { requestId, studentId, passages, grade: 'repeat' });
        expect(await listHearings(classroom, studentId)).toMatchObject([{ grade: 'repeat' }]);
        expect(await school.getPoints(studentId)).toBe(0);
    });

    test('is kept if the requestId is reused for another student', async () => {
        const [otherId] = await school.addStudents(classroom.classId, [{ name: 'Idris Noor' }]);
        await recordHearing(classroom, { requestId, studentId, passages });
        await expect(
            recordHearing(classroom, { requestId, studentId: otherId, passages }),
        ).rejects.toMatchObject({ code: 'failed-precondition' });
        expect(await school.getPoints(studentId)).toBe(8);
    });
});

test('a review returns a verse that its first attempt verified', async () => {
    const review = { requestId, studentId, surah: 112, comment: 'Mind the waw' };
    await verifyVerses(classroom, { ...review, verses: [1, 2, 3, 4] });
    await verifyVerses(classroom, { ...review, verses: [1, 2, 3], returnedVerses: [4] });
    expect((await getVerseStatuses(classroom, studentId, 112))[3]).toBe('returned');
    expect(await school.getPoints(studentId)).toBe(6);
});
