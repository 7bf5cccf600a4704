import { DAY_MS } from '@rehal/functions/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { useFeedbackStore } from '../../src/context/feedbackStore';
import { createAppError } from '../../src/utils/describeError';
import { pressByRole } from './support/interactions';
import { buildStoredStudent } from './support/peopleRecords';
import { BASE_RECORDS, CLASS_ID, INSTITUTION_ID, NOW } from './support/records';
import { advanceTime, answerDialog, flushUpdates, renderApp, setDeviceState } from './support/renderApp';

const DEBOUNCE_TIMEOUT_MS = 1000;
const COMMON_INPUT = { institutionId: INSTITUTION_ID, requestId: expect.any(String) };

async function fillField(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(DEBOUNCE_TIMEOUT_MS);
    await flushUpdates();
}

const resolveEmpty = () => ({});
const rejectWith = (reason, values) => () => Promise.reject(createAppError('Refused', reason, values));

function expectCall(backend, name, input) {
    expect(backend.call).toHaveBeenLastCalledWith(name, expect.objectContaining(input), expect.anything());
}

describe('People', () => {
    const students = [
        ...Array.from({ length: 250 }, (_, index) =>
            buildStoredStudent(`pupil-${index}`, `Muhammad ${index}`),
        ),
        buildStoredStudent('last', 'Muhammad Yılmaz'),
    ];

    test('counts the students beyond its first page', async () => {
        await renderApp({ userId: 'admin', path: 'people', records: { students } });
        expect(screen.getByText('251')).toBeOnTheScreen();
    });

    test('finds a full name behind pages of the same first name', async () => {
        await renderApp({ userId: 'admin', path: 'people', records: { students } });
        await fillField('Search students', 'muhammad yil');
        expect(screen.getAllByText(/^Muhammad/).map(({ props }) => props.children)).toEqual([
            'Muhammad Yılmaz',
        ]);
    });

    test('filters to the students without a login', async () => {
        await renderApp({ userId: 'admin', path: 'people' });
        await pressByRole('button', 'Filter');
        await pressByRole('radio', 'Without a login');
        expect(screen.getByText('Bilal Osman')).toBeOnTheScreen();
        expect(screen.queryByText('Maryam Khan')).toBeNull();
    });
});

describe('the student editor', () => {
    const renderEditor = (saveStudent) =>
        renderApp({ userId: 'admin', path: `edit-student?classId=${CLASS_ID}`, calls: { saveStudent } });

    test('keeps the class for the next student', async () => {
        const { backend } = await renderEditor(resolveEmpty);
        for (const name of ['Hana Ali', 'Zayd Malik']) {
            expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
            await fillField('Full name', name);
            await pressByRole('button', 'Save and add another');
        }
        expectCall(backend, 'saveStudent', { name: 'Zayd Malik', classIds: [CLASS_ID] });
    });

    test('sends only the changed fields of a stored student', async () => {
        const saveStudent = jest.fn(resolveEmpty);
        await renderApp({ userId: 'admin', path: 'edit-student/bilal', calls: { saveStudent } });
        await fillField('Full name', 'Bilal Uthman');
        await pressByRole('button', 'Save student');
        expect(saveStudent).toHaveBeenCalledWith({
            ...COMMON_INPUT,
            studentId: 'bilal',
            name: 'Bilal Uthman',
        });
    });

    test('points out a namesake in the class', async () => {
        await renderEditor();
        await fillField('Full name', 'bilal osman');
        expect(screen.getByText(/Hifz 2 already has a student with this name/)).toBeOnTheScreen();
    });

    test('explains a refusal and keeps the typed name', async () => {
        await renderEditor(rejectWith('people.limits.classStudents', { maximum: 300 }));
        await fillField('Full name', 'Hana Ali');
        await pressByRole('button', 'Save student');
        expect(screen.getByText(/at most 300 students/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Hana Ali');
    });

    test('cannot save offline', async () => {
        await renderEditor();
        await setDeviceState({ isOnline: false });
        screen.getAllByRole('button', { name: /^Save/ }).forEach((button) => expect(button).toBeDisabled());
    });
});

test('the class editor sends a cleared start time, and leaves the teachers as stored', async () => {
    const saveClass = jest.fn(() => ({ classId: CLASS_ID }));
    await renderApp({ userId: 'admin', path: `edit-class/${CLASS_ID}`, calls: { saveClass } });
    await pressByRole('button', /^Clear/);
    await pressByRole('button', 'Save class');
    expect(saveClass).toHaveBeenCalledWith({
        ...COMMON_INPUT,
        classId: CLASS_ID,
        name: 'Hifz 2',
        meetingTime: null,
    });
});

describe('a person’s page', () => {
    test('erases nothing if the question is declined', async () => {
        const { backend } = await renderApp({ userId: 'admin', path: 'people/students/bilal' });
        await pressByRole('button', /Erase personal data/);
        await answerDialog(false);
        expect(backend.call).not.toHaveBeenCalled();
    });

    test('lets a family login be removed without its student', async () => {
        const { backend } = await renderApp({
            userId: 'admin',
            path: 'people/members/student',
            calls: { removeMember: resolveEmpty },
        });
        await pressByRole('button', /Remove this login/);
        await pressByRole('checkbox', 'Maryam Khan');
        await pressByRole('button', 'Remove');
        expectCall(backend, 'removeMember', { userId: 'student', studentIds: [] });
    });

    test('warns that demoting an administrator revokes the codes', async () => {
        await renderApp({ userId: 'admin', path: 'people/members/admin' });
        await pressByRole('radio', 'Teacher');
        expect(useFeedbackStore.getState().dialog.message).toMatch(/Every unused code/);
    });
});

describe('invites', () => {
    const buildInvite = (id, expiresAt) => ({
        id,
        expiresAt,
        institutionId: INSTITUTION_ID,
        status: 'open',
        role: 'student',
        classId: CLASS_ID,
        studentId: null,
        usesLeft: 5,
    });
    const records = { '/invites': [buildInvite('ACDEFGHJ', NOW + DAY_MS), buildInvite('KMNPQRTW', NOW - 1)] };

    test('for staff default to one use', async () => {
        await renderApp({ userId: 'admin', path: 'new-invite' });
        await pressByRole('radio', 'Teacher');
        expect(screen.getByLabelText('Number of uses')).toHaveDisplayValue('1');
    });

    test('that expired earlier today are not listed', async () => {
        await renderApp({ userId: 'admin', path: 'invites', records });
        expect(screen.getAllByText(/Expires/).map(({ props }) => props.children)).toEqual([
            'ACDE-FGHJ · Expires 8 Jan',
        ]);
    });

    test('are shared with the institution’s name', async () => {
        const { files } = await renderApp({ userId: 'admin', path: 'invites', records });
        await pressByRole('button', /Student · Hifz 2/);
        await pressByRole('button', 'Share');
        expect(files.shareText).toHaveBeenCalledWith(
            'Join Al-Noor Madrasah on Rehal with the code ACDE-FGHJ',
        );
    });
});

describe('joining', () => {
    const calls = {
        previewInvite: () => ({ role: 'teacher', institutionName: 'Al-Noor Madrasah' }),
        joinWithInvite: () => ({ institutionId: INSTITUTION_ID, role: 'teacher' }),
    };

    test('explains an expired code before it asks for a name', async () => {
        await renderApp({
            userId: 'newcomer',
            calls: { previewInvite: rejectWith('people.errors.inviteExpired') },
        });
        await fillField('Invite code', 'acde fghj');
        expect(screen.getByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
    });

    test('writes the user document', async () => {
        const { backend } = await renderApp({ userId: 'newcomer', calls });
        await fillField('Invite code', 'ACDE-FGHJ');
        await fillField('Full name', 'Huda Saleh');
        await pressByRole('button', 'Join');
        const data = {
            email: 'newcomer@example.com',
            displayName: 'Huda Saleh',
            createdAt: backend.serverTime,
        };
        expect(backend.commit).toHaveBeenCalledWith(null, [
            { operation: 'set', collection: '/users', id: 'newcomer', data },
        ]);
    });

    test('prefills the name from the user document', async () => {
        const records = { '/users': [{ id: 'newcomer', displayName: 'Huda Saleh' }] };
        await renderApp({ userId: 'newcomer', records, calls });
        await fillField('Invite code', 'ACDE-FGHJ');
        expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Huda Saleh');
    });
});

describe('Delete my account', () => {
    async function deleteAccountAs(userId, deleteAccount) {
        const services = await renderApp({ userId, path: 'profile', calls: { deleteAccount } });
        await pressByRole('button', 'Delete my account');
        await answerDialog(true);
        return services;
    }

    test('works without a membership, and signs out', async () => {
        const { auth, backend } = await deleteAccountAs('newcomer', resolveEmpty);
        expectCall(backend, 'deleteAccount', {});
        expect(auth.signOut).toHaveBeenCalled();
    });

    test('tells the last administrator what to do first', async () => {
        const { auth } = await deleteAccountAs(
            'admin',
            rejectWith('people.errors.lastAdminOf', { institution: 'Al-Noor' }),
        );
        expect(screen.getByText(/You are the only administrator of Al-Noor/)).toBeOnTheScreen();
        expect(auth.signOut).not.toHaveBeenCalled();
    });
});

test('Recount totals resumes at the class that failed', async () => {
    const [firstClass] = BASE_RECORDS.classes;
    const classes = [firstClass, { ...firstClass, id: 'class-b', name: 'Qaida 1' }];
    const rebuildTotals = jest
        .fn(resolveEmpty)
        .mockImplementationOnce(resolveEmpty)
        .mockImplementationOnce(rejectWith('errors.network'));
    await renderApp({
        userId: 'admin',
        path: 'institution-settings',
        records: { classes },
        calls: { rebuildTotals },
    });
    await pressByRole('button', 'Recount totals');
    await pressByRole('button', 'Recount totals');
    expect(rebuildTotals.mock.calls.map(([input]) => input.classId)).toEqual([
        CLASS_ID,
        'class-b',
        'class-b',
    ]);
});

test('Recount totals continues a class from its cursor', async () => {
    const rebuildTotals = jest.fn(({ cursor }) => ({ nextCursor: cursor ? null : 'bilal' }));
    await renderApp({ userId: 'admin', path: 'institution-settings', calls: { rebuildTotals } });
    await pressByRole('button', 'Recount totals');
    expect(rebuildTotals.mock.calls.map(([input]) => input.cursor)).toEqual([undefined, 'bilal']);
});

test('moving students without a target class explains why, and sends nothing', async () => {
    const [firstClass] = BASE_RECORDS.classes;
    const records = { classes: [firstClass, { ...firstClass, id: 'class-b', name: 'Qaida 1' }] };
    const { backend } = await renderApp({ userId: 'admin', path: `classes/${CLASS_ID}/move`, records });
    await pressByRole('button', 'Select all');
    await pressByRole('button', /^Move \d students/);
    expect(screen.getByText('Choose a class')).toBeOnTheScreen();
    expect(backend.call).not.toHaveBeenCalled();
});
