import { WRONG_GUESS_MAX_COUNT, WRONG_GUESS_WINDOW_MS } from '../../../functions/src/domain/people/limits.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import { callAsAdmin, createInviteCode, joinWithCode } from '../../support/people.js';
import { createSchool, createUserId } from '../../support/school.js';
import {
    countOutcomes,
    createFixture,
    expectRefusal,
    getClass,
    getInvite,
    getMembership,
    joinWithToken,
} from './support.js';

const UNKNOWN_CODE = 'ZZZZZZZZ';

let school, classId, teacherId;

beforeEach(async () => {
    ({ school, classId, teacherId } = await createFixture());
});

describe('creating a code', () => {
    test('gives eight characters without look-alikes', async () => {
        expect(await createInviteCode(school)).toMatch(/^[^0O1IL2Z5S8BUV\Wa-z]{8}$/);
    });

    test('defaults to one use', async () => {
        const { code } = await callAsAdmin(school, 'createInvite', { role: 'teacher', days: 7 });
        expect((await getInvite(school, code)).usesLeft).toBe(1);
    });

    test('returns the same code for a retried requestId', async () => {
        const code = await createInviteCode(school, { requestId: 'request-1' });
        expect(await createInviteCode(school, { requestId: 'request-1' })).toBe(code);
    });

    test.each([
        { days: 31 },
        { days: 0 },
        { uses: 0 },
        { role: 'owner' },
        { studentId: 'student', uses: 2 },
        { studentId: 'student', role: 'admin' },
    ])('rejects %j', async (fields) => {
        await expect(createInviteCode(school, fields)).rejects.toMatchObject({ code: 'invalid-argument' });
    });
});

describe('redeeming a code', () => {
    test.each([' ', '-', ' – '])('accepts lower case and the separator %j', async (separator) => {
        const code = await createInviteCode(school, { role: 'teacher' });
        const typedCode = ` ${code.slice(0, 4)}${separator}${code.slice(4)} `.toLowerCase();
        await expect(joinWithCode(school, typedCode)).resolves.toMatchObject({ role: 'teacher' });
    });

    test('refuses an unknown code', async () => {
        await expectRefusal(joinWithCode(school, UNKNOWN_CODE), 'errors.inviteUnknown');
    });

    test('refuses an expired code', async () => {
        const code = await createInviteCode(school, { days: 2 });
        school.advanceClock(2 * DAY_MS);
        await expectRefusal(joinWithCode(school, code), 'errors.inviteExpired');
    });

    test('refuses a used-up code', async () => {
        const code = await createInviteCode(school);
        await joinWithCode(school, code);
        await expectRefusal(joinWithCode(school, code), 'errors.inviteUsedUp');
    });

    test('refuses a revoked code', async () => {
        const code = await createInviteCode(school);
        await callAsAdmin(school, 'revokeInvite', { code });
        await expectRefusal(joinWithCode(school, code), 'errors.inviteRevoked');
    });

    test.each(['student', 'teacher'])('twice takes one use of a %s code', async (role) => {
        const code = await createInviteCode(school, { role, classId, uses: 5 });
        const firstResult = await joinWithCode(school, code);
        expect(await joinWithCode(school, code, { userId: firstResult.userId })).toEqual(firstResult);
        expect((await getInvite(school, code)).usesLeft).toBe(4);
    });

    test('never lowers a role', async () => {
        await joinWithCode(school, await createInviteCode(school), { userId: teacherId });
        expect(await getMembership(school, teacherId)).toMatchObject({
            role: 'teacher',
            classIds: [classId],
        });
    });

    test('again does not undo a demotion', async () => {
        const code = await createInviteCode(school, { role: 'teacher', uses: 5 });
        const { userId } = await joinWithCode(school, code);
        await callAsAdmin(school, 'changeRole', { userId, role: 'student' });
        await expect(joinWithCode(school, code, { userId })).resolves.toMatchObject({ role: 'student' });
    });

    test('admits five of twenty people who use a five-use code at once', async () => {
        const emptyClassId = await school.addClass('Qaida 1');
        const code = await createInviteCode(school, { classId: emptyClassId, uses: 5 });
        const joins = Array.from({ length: 20 }, (_, index) =>
            joinWithCode(school, code, { displayName: `Pupil ${index}` }),
        );
        expect(await countOutcomes(joins)).toEqual({ ok: 5, 'people.errors.inviteUsedUp': 15 });
        expect((await getClass(school, emptyClassId)).studentIds).toHaveLength(5);
    });
});

test('an administrator cannot revoke another institution’s code', async () => {
    const code = await createInviteCode(school);
    const revocation = callAsAdmin(await createSchool(), 'revokeInvite', { code });
    await expect(revocation).rejects.toMatchObject({ code: 'failed-precondition' });
    expect((await getInvite(school, code)).status).toBe('open');
});

test('a preview names the institution and the class, and takes no use', async () => {
    const code = await createInviteCode(school, { classId });
    expect(await school.call('previewInvite', createUserId(), { code })).toEqual({
        role: 'student',
        isMember: false,
        institutionName: 'Al-Noor Madrasah',
        className: 'Hifz 2',
        studentName: null,
    });
    expect((await getInvite(school, code)).usesLeft).toBe(1);
});

describe('wrong guesses', () => {
    const guessWrongly = (userId, guessCount, callName = 'joinWithInvite') =>
        countOutcomes(
            Array.from({ length: guessCount }, () =>
                school.call(callName, userId, { code: UNKNOWN_CODE, displayName: 'Sami' }),
            ),
        );

    test.each(['joinWithInvite', 'previewInvite'])('through %s block even a valid code', async (callName) => {
        const userId = createUserId();
        await guessWrongly(userId, WRONG_GUESS_MAX_COUNT, callName);
        await expectRefusal(
            joinWithCode(school, await createInviteCode(school), { userId }),
            'errors.tooManyGuesses',
        );
    });

    test('stop counting once the window has passed', async () => {
        const userId = createUserId();
        await guessWrongly(userId, WRONG_GUESS_MAX_COUNT);
        school.advanceClock(WRONG_GUESS_WINDOW_MS);
        const join = joinWithCode(school, await createInviteCode(school), { userId });
        await expect(join).resolves.toMatchObject({ role: 'student' });
    });

    test('are not reset by a valid code', async () => {
        const userId = createUserId();
        await guessWrongly(userId, WRONG_GUESS_MAX_COUNT - 1);
        await joinWithCode(school, await createInviteCode(school), { userId });
        await guessWrongly(userId, 1);
        expect(await guessWrongly(userId, 1)).toEqual({ 'people.errors.tooManyGuesses': 1 });
    });

    test('sent at once get no more answers than the limit', async () => {
        const outcomes = await guessWrongly(createUserId(), 3 * WRONG_GUESS_MAX_COUNT);
        expect(outcomes['people.errors.tooManyGuesses']).toBeGreaterThanOrEqual(2 * WRONG_GUESS_MAX_COUNT);
    });
});

test('an unverified address is not shown to administrators', async () => {
    const code = await createInviteCode(school, { classId });
    const userId = await joinWithToken(school, code, { email: 'parent@example.com', email_verified: false });
    expect((await getMembership(school, userId)).email).toBe('');
});
