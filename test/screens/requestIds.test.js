import { HOUR_MS } from '@rehal/functions/domain/time';
import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, typeText } from './support/interactions';
import { MULK_RECORDS } from './support/memorisationRecords';
import { NOW, STUDENT_ID } from './support/records';
import { renderApp } from './support/renderApp';

const failCall = () => Promise.reject({ code: 'functions/internal' });

/** Starts the app, saves a student and stops the app. Resolves to the call's requestId. */
async function saveStudentOnce(name, saveStudent = failCall) {
    const { backend } = await renderApp({ userId: 'admin', path: 'edit-student', calls: { saveStudent } });
    await typeText('Full name', name);
    await pressButton('Save student');
    screen.unmount();
    return backend.call.mock.lastCall[1].requestId;
}

test('a retry after a restart keeps its requestId', async () => {
    const firstId = await saveStudentOnce('Idris Noor');
    expect(firstId).toEqual(expect.any(String));
    expect(await saveStudentOnce('Idris Noor')).toBe(firstId);
});

describe('after a failure', () => {
    const listRequestIds = ({ backend }) => backend.call.mock.calls.map(([, input]) => input.requestId);

    test.each([
        ['Guardian’s name (optional)', 1],
        ['Full name', 2],
    ])('changing a new student’s "%s" uses %i requestId in all', async (label, expectedCount) => {
        const app = await renderApp({
            userId: 'admin',
            path: 'edit-student',
            calls: { saveStudent: failCall },
        });
        await typeText('Full name', 'Idris Noor');
        await pressButton('Save student');
        await typeText(label, 'Aisha Noor');
        await pressButton('Save student');
        expect(listRequestIds(app)).toHaveLength(2);
        expect(new Set(listRequestIds(app)).size).toBe(expectedCount);
    });

    test.each([
        ['Weak', 1],
        ['Sabqi', 2],
    ])('changing a hearing to "%s" uses %i requestId in all', async (optionLabel, expectedCount) => {
        const app = await renderApp({
            userId: 'teacher',
            path: `review/pupils/${STUDENT_ID}/hear`,
            records: MULK_RECORDS,
            calls: { recordHearing: failCall },
        });
        await pressButton(/^(Record|Verify)/);
        await pressByRole('radio', optionLabel);
        await pressButton(/^(Record|Verify)/);
        expect(listRequestIds(app)).toHaveLength(2);
        expect(new Set(listRequestIds(app)).size).toBe(expectedCount);
    });
});

test('other input in another form gets a new requestId', async () => {
    const firstId = await saveStudentOnce('Idris Noor');
    expect(await saveStudentOnce('Aisha Noor')).not.toBe(firstId);
});

test('equal input gets a new requestId after a success', async () => {
    const firstId = await saveStudentOnce('Idris Noor', () => ({ studentId: 'idris' }));
    expect(await saveStudentOnce('Idris Noor')).not.toBe(firstId);
});

test('equal input gets a new requestId after 12 hours', async () => {
    const firstId = await saveStudentOnce('Idris Noor');
    jest.setSystemTime(NOW + 13 * HOUR_MS);
    expect(await saveStudentOnce('Idris Noor')).not.toBe(firstId);
});
