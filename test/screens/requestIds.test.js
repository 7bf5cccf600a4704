import { HOUR_MS } from '@rehal/functions/domain/time';
import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from './support/interactions';
import { NOW } from './support/records';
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

test('a form keeps its requestId when it is edited after a failure', async () => {
    const calls = { saveStudent: failCall };
    const { backend } = await renderApp({ userId: 'admin', path: 'edit-student', calls });
    for (const name of ['Idris Nor', 'Idris Noor']) {
        await typeText('Full name', name);
        await pressButton('Save student');
    }
    const [firstInput, secondInput] = backend.call.mock.calls.map(([, input]) => input);
    expect(secondInput).toMatchObject({ name: 'Idris Noor', requestId: firstInput.requestId });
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
