import { MINUTE_MS, SECOND_MS } from '../../../functions/src/domain/time.js';
import { issueNonce, startSession } from '../../support/attendance.js';
import { createClassroom } from '../../support/school.js';
import { startLesson } from './lesson.js';

const scanNonce = async (register, nonce) => (await register.call('scanQr', { nonce })).result;

test.each([
    { delayMs: 10 * MINUTE_MS, status: 'present', points: 5 },
    { delayMs: 10 * MINUTE_MS + 1, status: 'late', points: 2 },
])('a scan $delayMs ms after the start is $status and earns $points', async ({ delayMs, status, points }) => {
    const { school, register, maryam } = await startLesson();
    school.advanceClock(delayMs);

    expect(await register.scanStudent(maryam)).toMatchObject({ result: 'ok', status, points });
    expect(await register.getRecord(maryam.studentId)).toMatchObject({ status, method: 'qr' });
    expect(await school.getPoints(maryam.studentId)).toBe(points);
});

test.each([
    [45 * SECOND_MS, 'ok'],
    [45 * SECOND_MS + 1, 'expired'],
])('a code that is %i ms old gives %s', async (ageMs, expected) => {
    const { school, register, maryam } = await startLesson();
    const nonce = await issueNonce(school, maryam);
    school.advanceClock(ageMs);

    expect(await scanNonce(register, nonce)).toBe(expected);
});

test('reopening the code screen leaves the previous code valid', async () => {
    const { school, register, maryam } = await startLesson();
    const firstNonce = await issueNonce(school, maryam);
    await issueNonce(school, maryam);

    expect(await scanNonce(register, firstNonce)).toBe('ok');
});

test('a used code is already_marked in its session, even after it expires', async () => {
    const { school, register, maryam } = await startLesson();
    const nonce = await issueNonce(school, maryam);
    await scanNonce(register, nonce);
    school.advanceClock(5 * MINUTE_MS);

    expect(await scanNonce(register, nonce)).toBe('already_marked');
});

test('a used code is expired in another session', async () => {
    const lesson = await startLesson();
    const nonce = await issueNonce(lesson.school, lesson.maryam);
    await scanNonce(lesson.register, nonce);

    expect(await scanNonce(await startSession(lesson), nonce)).toBe('expired');
});

test('a new code after the late threshold does not make a present student late', async () => {
    const { school, register, maryam } = await startLesson();
    await register.scanStudent(maryam);
    school.advanceClock(20 * MINUTE_MS);

    expect(await register.scanStudent(maryam)).toMatchObject({ result: 'already_marked' });
    expect(await register.getStatus(maryam.studentId)).toBe('present');
});

test('a scan refused by the wrong class does not block the right one', async () => {
    const { school, register, maryam } = await startLesson();
    const otherRegister = await startSession({
        school,
        classId: await school.addClass('Fiqh 1'),
        teacherId: school.adminId,
    });
    const nonce = await issueNonce(school, maryam);

    expect(await otherRegister.call('scanQr', { nonce })).toEqual({ result: 'foreign' });
    expect(await scanNonce(register, nonce)).toBe('ok');
});

test('a scan refused by a closed session does not block the next one', async () => {
    const lesson = await startLesson();
    await lesson.register.call('endSession');
    const nonce = await issueNonce(lesson.school, lesson.maryam);

    expect(await scanNonce(lesson.register, nonce)).toBe('session_closed');
    expect(await scanNonce(await startSession(lesson), nonce)).toBe('ok');
});

test('an unknown nonce is foreign', async () => {
    const { register } = await startLesson();
    expect(await scanNonce(register, 'unknown')).toBe('foreign');
});

test('another institution’s code is foreign', async () => {
    const { register } = await startLesson();
    const other = await startLesson();
    expect(await scanNonce(register, await issueNonce(other.school, other.maryam))).toBe('foreign');
});

test.each(['absent', 'excused'])('a scan of a student marked %s makes them present', async (status) => {
    const { register, maryam } = await startLesson();
    await register.markStudent(maryam.studentId, status);

    await register.scanStudent(maryam);

    expect(await register.getStatus(maryam.studentId)).toBe('present');
});

test('a scan works before the session’s trigger has run', async () => {
    const { register, maryam } = await startLesson({ runsTrigger: false });
    await register.scanStudent(maryam);
    expect(await register.getRecord(maryam.studentId)).toMatchObject({
        status: 'present',
        day: '2027-01-07',
    });
});

test('a pupil enrolled mid-session can be scanned', async () => {
    const { school, classId, register } = await startLesson();
    school.advanceClock(5 * MINUTE_MS);
    const newcomer = await school.addHeldStudent(classId, 'Hana Yilmaz');

    expect(await register.scanStudent(newcomer)).toMatchObject({ result: 'ok' });
});

test('two teachers scanning one code at once pay for it once', async () => {
    const { school, register, maryam } = await startLesson();
    const nonce = await issueNonce(school, maryam);

    const results = await Promise.all([scanNonce(register, nonce), scanNonce(register, nonce)]);

    expect(results.sort()).toEqual(['already_marked', 'ok']);
    expect(await school.getPoints(maryam.studentId)).toBe(5);
});

test('thirty scans at once are all recorded', async () => {
    const classroom = await createClassroom({
        studentNames: Array.from({ length: 30 }, (_, index) => `Pupil ${index}`),
    });
    const register = await startSession(classroom);

    await Promise.all(classroom.students.map((student) => register.scanStudent(student)));

    expect((await register.listRecords()).map((record) => record.status)).toEqual(Array(30).fill('present'));
});

describe('printed cards', () => {
    async function issueSecret(school, { studentId }) {
        const { cards } = await school.call('issueCards', school.adminId, { studentIds: [studentId] });
        return cards[0].secret;
    }

    test('a card works in one session after another, and the record names it', async () => {
        const lesson = await startLesson();
        const secret = await issueSecret(lesson.school, lesson.bilal);
        await lesson.register.call('scanCard', { secret });
        const nextRegister = await startSession(lesson);

        await nextRegister.call('scanCard', { secret });

        expect(await nextRegister.getRecord(lesson.bilal.studentId)).toMatchObject({
            status: 'present',
            method: 'card',
        });
    });

    test('a reissue ends the old card', async () => {
        const { school, register, bilal } = await startLesson();
        const oldSecret = await issueSecret(school, bilal);
        const newSecret = await issueSecret(school, bilal);

        expect(await register.call('scanCard', { secret: oldSecret })).toEqual({ result: 'foreign' });
        expect(await register.call('scanCard', { secret: newSecret })).toMatchObject({ result: 'ok' });
    });

    test('a card’s secret is not a nonce', async () => {
        const { school, register, bilal } = await startLesson();
        expect(await scanNonce(register, await issueSecret(school, bilal))).toBe('foreign');
    });
});
