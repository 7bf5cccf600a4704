import { act, screen } from '@testing-library/react-native';
import { deviceStorage } from '../../src/services/deviceStorage';
import { pressByRole } from './support/interactions';
import { buildHolder } from './support/peopleRecords';
import { BASE_RECORDS, STUDENT_ID } from './support/records';
import { advanceTime, flushUpdates, renderApp } from './support/renderApp';

const CACHE_SAVE_TIMEOUT_MS = 1000;

async function readDeviceStorage() {
    await advanceTime(CACHE_SAVE_TIMEOUT_MS);
    return JSON.stringify(await deviceStorage.multiGet(await deviceStorage.getAllKeys()));
}

async function setMemberships(backend, memberships) {
    act(() => backend.setRecords('memberships', memberships));
    await flushUpdates();
}

describe('a login with several viewers', () => {
    test('switches from its teacher’s tabs to its child’s', async () => {
        await renderApp({
            userId: 'teacher',
            path: 'profile',
            records: { memberships: [buildHolder('teacher', ['bilal'])] },
        });
        await pressByRole('radio', /Bilal Osman/);
        expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
        expect(screen.queryByRole('tab', { name: 'Classes' })).toBeNull();
    });

    test('is told of an unlinked child, whose record leaves the device', async () => {
        const memberships = [buildHolder('student', ['bilal', STUDENT_ID])];
        const { backend } = await renderApp({ userId: 'student', records: { memberships } });
        expect(await readDeviceStorage()).toContain('07700 900123');

        await setMemberships(backend, [buildHolder('student', [STUDENT_ID])]);

        expect(screen.getByText(/A student is no longer linked to your login/)).toBeOnTheScreen();
        expect(await readDeviceStorage()).not.toMatch(/Bilal Osman|07700 900123/);
    });

    test('is told of its removal from one of two institutions', async () => {
        const membership = buildHolder('teacher', []);
        const otherMembership = { ...membership, institutionId: 'other-school', classIds: [], pupilIds: [] };
        const [institution] = BASE_RECORDS['/institutions'];
        const records = {
            memberships: [membership, otherMembership],
            '/institutions': [institution, { ...institution, id: 'other-school', name: 'Darul Ilm' }],
        };
        const { backend } = await renderApp({ userId: 'teacher', path: 'profile', records });

        await setMemberships(backend, [
            { ...membership, status: 'removed', institutionName: institution.name },
            otherMembership,
        ]);

        expect(screen.getByText('You no longer have access to Al-Noor Madrasah')).toBeOnTheScreen();
        await pressByRole('button', 'Continue');
        expect(screen.getByText('Teacher · Darul Ilm')).toBeOnTheScreen();
    });
});

describe('a teacher’s saved roster', () => {
    async function changeAccessLists(lists) {
        const { backend } = await renderApp({ userId: 'teacher', path: 'classes' });
        expect(await readDeviceStorage()).toContain('Yusuf Ali');
        await setMemberships(backend, [{ ...buildHolder('teacher', []), ...lists }]);
    }

    test('is wiped when they lose the class', async () => {
        await changeAccessLists({ classIds: [], pupilIds: [] });
        expect(await readDeviceStorage()).not.toContain('Yusuf Ali');
    });

    test('stays when they lose one pupil', async () => {
        await changeAccessLists({ pupilIds: [STUDENT_ID, 'yusuf'] });
        expect(await readDeviceStorage()).toContain('Yusuf Ali');
    });
});
