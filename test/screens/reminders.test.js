import { listDueReminders } from '@rehal/functions/domain/notifications/dueReminders';
import { HOUR_MS, MINUTE_MS } from '@rehal/functions/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setUser } from '../../src/context/authStore';
import { createMemoryPushGateway } from '../support/memoryPushGateway';
import {
    buildDueAssignment,
    buildNotice,
    buildPrayerMonth,
    PRAYER_TIMES,
} from './support/notificationRecords';
import { BASE_RECORDS, NOW } from './support/records';
import { advanceTime, setDeviceState } from './support/renderApp';
import { listTitles, renderNotifyingApp, waitForDelivery } from './support/renderNotifyingApp';

const SETTINGS_PATH = 'notification-settings';

async function setSwitch(label, isOn) {
    fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
    await waitForDelivery();
}

/** Today's Isha is the only pending reminder. */
async function renderWithIshaPending(options) {
    const app = await renderNotifyingApp({
        preferences: { prayer: true },
        records: { prayerTimes: [buildPrayerMonth(1)] },
        ...options,
    });
    expect(listTitles(app.pushGateway.listPending())).toEqual(['Isha in 10 minutes']);
    return app;
}

test('acceptance 12: with a timetable and an offset of 10 minutes, a reminder arrives 10 minutes before Dhuhr', async () => {
    jest.setSystemTime(Date.parse('2027-01-07T11:55:00Z'));
    const { pushGateway } = await renderNotifyingApp({
        path: SETTINGS_PATH,
        records: { prayerTimes: [buildPrayerMonth(1)] },
    });
    await setSwitch('Prayer reminders', true);

    await advanceTime(Date.parse('2027-01-07T12:02:00Z') - Date.now() - 1);
    expect(pushGateway.shownNotifications).toEqual([]);
    await advanceTime(1);
    expect(pushGateway.shownNotifications).toMatchObject([
        { title: 'Dhuhr in 10 minutes', body: '12:12 · Al-Noor Madrasah' },
    ]);
});

describe('a pending reminder', () => {
    test('moves when the timetable is corrected', async () => {
        const { pushGateway, setRecords } = await renderWithIshaPending();
        await setRecords({ prayerTimes: [buildPrayerMonth(1, { ...PRAYER_TIMES, isha: '18:30' })] });
        expect(pushGateway.listPending()).toMatchObject([{ at: Date.parse('2027-01-07T18:20:00Z') }]);
    });

    test('is cancelled by its toggle, even offline', async () => {
        const { pushGateway } = await renderWithIshaPending({ path: SETTINGS_PATH });
        await setDeviceState({ isOnline: false });
        await setSwitch('Prayer reminders', false);
        expect(pushGateway.listPending()).toEqual([]);
    });

    test('is cancelled by removal from the institution', async () => {
        const { pushGateway, setRecords } = await renderWithIshaPending();
        await setRecords({
            memberships: BASE_RECORDS.memberships.map((membership) => ({ ...membership, status: 'removed' })),
        });
        expect(pushGateway.listPending()).toEqual([]);
    });

    test('is cancelled by signing out', async () => {
        const { pushGateway, closeApp } = await renderWithIshaPending();
        await act(async () => setUser(null));
        closeApp();
        await waitForDelivery();
        expect(pushGateway.listPending()).toEqual([]);
    });

    test('survives closing and reopening the app', async () => {
        const { pushGateway, closeApp } = await renderWithIshaPending();
        closeApp();
        jest.spyOn(pushGateway, 'cancel');
        await renderWithIshaPending({ pushGateway });
        expect(pushGateway.cancel).not.toHaveBeenCalled();
    });

    test('that the system dropped is restored on return to the foreground', async () => {
        const { pushGateway } = await renderWithIshaPending();
        await setDeviceState({ isForeground: false });
        await pushGateway.cancelAll();
        await setDeviceState({ isForeground: true });
        expect(pushGateway.listPending()).toHaveLength(1);
    });
});

describe('a due reminder', () => {
    const buildServerNotice = (assignment) =>
        buildNotice(listDueReminders(assignment, 'Europe/London').at(-1).notice);

    test('is cancelled when the work is submitted on another device', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp({
            records: { assignments: [buildDueAssignment()] },
        });
        expect(pushGateway.listPending()).toHaveLength(2);
        await setRecords({ assignments: [buildDueAssignment({ status: 'submitted' })] });
        expect(pushGateway.listPending()).toEqual([]);
    });

    test('is cancelled when the work is submitted offline', async () => {
        const { pushGateway } = await renderNotifyingApp({
            path: 'my-tasks/task-a',
            records: { assignments: [buildDueAssignment()] },
        });
        expect(pushGateway.listPending()).toHaveLength(2);
        await setDeviceState({ isOnline: false });
        fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
        await waitForDelivery();
        expect(pushGateway.listPending()).toEqual([]);
    });

    test('is shown once when both the phone and the server send it', async () => {
        const assignment = buildDueAssignment({ dueAt: NOW + HOUR_MS + MINUTE_MS });
        const { pushGateway, setRecords } = await renderNotifyingApp({
            records: { assignments: [assignment] },
        });
        await advanceTime(2 * MINUTE_MS);
        await setRecords({ notices: [buildServerNotice(assignment)] });
        expect(listTitles(pushGateway.shownNotifications)).toEqual(['Due within the hour']);
    });

    test.each([
        [5, ['Due within the hour']],
        [30, []],
    ])('from the server alone, %i minutes after its time, shows %j', async (delayMinutes, expectedTitles) => {
        const assignment = buildDueAssignment({ dueAt: NOW + HOUR_MS - delayMinutes * MINUTE_MS });
        const { pushGateway, setRecords } = await renderNotifyingApp({
            records: { assignments: [assignment] },
        });
        await setRecords({ notices: [buildServerNotice(assignment)] });
        expect(listTitles(pushGateway.shownNotifications)).toEqual(expectedTitles);
    });
});

test('a remembrance reminder opens its category', async () => {
    const { pushGateway } = await renderNotifyingApp({ preferences: { remEvening: '18:00' } });
    await act(async () => pushGateway.tapNotification(pushGateway.listPending()[0]));
    await waitForDelivery();
    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
});

describe('Notification settings', () => {
    const renderSettings = (permission, options) =>
        renderNotifyingApp({
            path: SETTINGS_PATH,
            pushGateway: createMemoryPushGateway({ permission }),
            ...options,
        });

    test('saves only the changed field', async () => {
        const { backend } = await renderSettings('denied');
        await setSwitch('Morning', true);
        const data = { remMorning: '07:00', userId: 'student', changedAt: expect.any(Number) };
        expect(backend.commit.mock.calls).toEqual([
            [
                null,
                [{ operation: 'merge', collection: '/users/student/notificationPrefs', id: 'default', data }],
            ],
        ]);
    });

    test('explains an offset over 30 minutes, and does not save it', async () => {
        const { backend } = await renderSettings('denied', { preferences: { prayer: true } });
        fireEvent.changeText(screen.getByLabelText('Minutes before each prayer'), '45');
        await waitForDelivery();
        expect(screen.getByText('Use a number from 0 to 30')).toBeOnTheScreen();
        expect(backend.commit).not.toHaveBeenCalled();
    });

    test('asks for permission when a reminder is turned on', async () => {
        const { pushGateway } = await renderSettings('prompt');
        await setSwitch('Prayer reminders', true);
        expect(pushGateway.promptCount).toBe(1);
    });

    test('leads to the system settings when permission is denied', async () => {
        const { links } = await renderSettings('denied');
        fireEvent.press(screen.getByText('Open settings'));
        expect(links.openSystemSettings).toHaveBeenCalled();
    });

    test('drops the banner on return from granting the permission', async () => {
        const { pushGateway } = await renderSettings('denied');
        await setDeviceState({ isForeground: false });
        pushGateway.permission = 'granted';
        await setDeviceState({ isForeground: true });
        expect(screen.queryByText('Open settings')).toBeNull();
    });

    test('offers staff without a child only announcements and prayers', async () => {
        await renderSettings('granted', { userId: 'teacher' });
        expect(screen.getAllByRole('switch').map(({ props }) => props['aria-label'])).toEqual([
            'Announcements',
            'Prayer reminders',
        ]);
    });
});

test('a device with permission is listed under its login once', async () => {
    const { backend, closeApp } = await renderNotifyingApp();
    closeApp();
    const restartedApp = await renderNotifyingApp();
    expect(backend.commit.mock.calls).toMatchObject([
        [null, [{ collection: '/users/student/devices', data: { userId: 'student', platform: 'ios' } }]],
    ]);
    expect(restartedApp.backend.commit).not.toHaveBeenCalled();
});
