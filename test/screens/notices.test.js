import { act, fireEvent, screen } from '@testing-library/react-native';
import { useAuthStore } from '../../src/context/authStore';
import { createMemoryPushGateway } from '../support/memoryPushGateway';
import { buildNotice } from './support/notificationRecords';
import { BASE_RECORDS, CLASS_ID, NOW } from './support/records';
import { flushUpdates } from './support/renderApp';
import { listTitles, renderNotifyingApp, waitForDelivery } from './support/renderNotifyingApp';

const PARENT_RECORDS = {
    memberships: [
        {
            ...BASE_RECORDS.memberships.find(({ userId }) => userId === 'student'),
            displayName: 'Samira Khan',
            studentIds: ['maryam', 'yusuf'],
            audiences: ['all', `c:${CLASS_ID}`, 's:maryam', 's:yusuf'],
        },
    ],
};
const YUSUF_NOTICE = buildNotice({ audience: 's:yusuf' });
const CLASS_NOTICE = buildNotice({ audience: `c:${CLASS_ID}` });

async function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await waitForDelivery();
}

describe('a notice', () => {
    test('is shown once, however often the listener reports it', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp();
        await setRecords({ notices: [buildNotice()] });
        await setRecords({ notices: [buildNotice({ updatedAt: NOW + 1 })] });
        expect(pushGateway.shownNotifications).toMatchObject([
            { title: 'New task', body: 'Pillars of salah', isSilent: false },
        ]);
    });

    test('that arrived while the app was closed is shown on opening, and an earlier one is not repeated', async () => {
        const { pushGateway, setRecords, closeApp } = await renderNotifyingApp();
        await setRecords({ notices: [buildNotice()] });
        closeApp();
        const laterNotice = buildNotice({
            id: 'later',
            updatedAt: NOW + 1,
            values: { title: 'Approved', preview: '' },
        });
        await renderNotifyingApp({ pushGateway, records: { notices: [buildNotice(), laterNotice] } });
        expect(listTitles(pushGateway.shownNotifications)).toEqual(['New task', 'Approved']);
    });

    test('from before the first sign-in is not shown', async () => {
        const { pushGateway } = await renderNotifyingApp({ records: { notices: [buildNotice()] } });
        expect(pushGateway.shownNotifications).toEqual([]);
    });

    test('leaves the tray when the server cancels it', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp();
        await setRecords({ notices: [buildNotice()] });
        expect(pushGateway.trayNotifications).toHaveLength(1);
        await setRecords({
            notices: [buildNotice({ isCancelled: true, values: undefined, updatedAt: NOW + 1 })],
        });
        expect(pushGateway.trayNotifications).toEqual([]);
    });

    test('of a class task is not shown to the class’s teacher', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp({ userId: 'teacher' });
        await setRecords({ notices: [CLASS_NOTICE] });
        expect(pushGateway.shownNotifications).toEqual([]);
    });

    test('for two siblings is shown once, with both names', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp({ records: PARENT_RECORDS });
        await setRecords({ notices: [CLASS_NOTICE] });
        expect(listTitles(pushGateway.shownNotifications)).toEqual(['Maryam, Yusuf · New task']);
    });

    test('with keys that this release lacks gets a general text', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp();
        await setRecords({ notices: [buildNotice({ titleKey: 'future.title', bodyKey: 'future.body' })] });
        expect(pushGateway.shownNotifications).toMatchObject([
            { title: 'Rehal', body: 'There is something new for you.' },
        ]);
    });
});

describe('a tap', () => {
    test('switches to the notice’s child, and opens its screen', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp({ records: PARENT_RECORDS });
        await setRecords({ notices: [YUSUF_NOTICE] });
        await act(async () => pushGateway.tapNotification(pushGateway.shownNotifications[0]));
        await flushUpdates();
        expect(useAuthStore.getState().viewerKey).toBe('school/yusuf');
        expect(screen.getByRole('heading', { name: 'My attendance' })).toBeOnTheScreen();
    });

    test('does the same from a cold start', async () => {
        const { pushGateway, setRecords, closeApp } = await renderNotifyingApp({ records: PARENT_RECORDS });
        await setRecords({ notices: [YUSUF_NOTICE] });
        closeApp();
        pushGateway.tapNotification(pushGateway.shownNotifications[0]);
        await renderNotifyingApp({ pushGateway, records: PARENT_RECORDS });
        expect(useAuthStore.getState().viewerKey).toBe('school/yusuf');
        expect(screen.getByRole('heading', { name: 'My attendance' })).toBeOnTheScreen();
    });

    test('opens a tab from a screen above the tabs', async () => {
        const { pushGateway } = await renderNotifyingApp({ path: 'my-attendance' });
        await act(async () =>
            pushGateway.tapNotification({
                target: { viewerKeys: ['school/maryam'], route: { name: 'Profile' } },
            }),
        );
        await flushUpdates();
        expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    });

    test.each([
        [
            'a child that the login no longer holds',
            { viewerKeys: ['school/yusuf'], route: { name: 'MyAttendance' } },
        ],
        ['an unknown screen', { viewerKeys: ['school/maryam'], route: { name: 'Future' } }],
        ['a malformed target', 'text'],
    ])('for %s stays on Today', async (name, target) => {
        const { pushGateway } = await renderNotifyingApp();
        await act(async () => pushGateway.tapNotification({ target }));
        await flushUpdates();
        expect(screen.getByRole('heading', { name: 'Salaam, Maryam' })).toBeOnTheScreen();
    });
});

describe('the bell', () => {
    test('counts only the current child’s notices', async () => {
        await renderNotifyingApp({
            records: { ...PARENT_RECORDS, notices: [buildNotice(), { ...YUSUF_NOTICE, id: 'other' }] },
        });
        expect(screen.getByRole('button', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
    });

    test('loses its count once the list has been opened', async () => {
        await renderNotifyingApp({ records: { notices: [buildNotice()] } });
        await pressButton('Notifications, 1 new');
        await pressButton('Back');
        expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
    });

    test('opens a listed notice’s screen', async () => {
        await renderNotifyingApp({ path: 'notifications', records: { notices: [buildNotice()] } });
        await pressButton(/Pillars of salah/);
        expect(screen.getByRole('heading', { name: 'My attendance' })).toBeOnTheScreen();
    });
});

describe('the permission', () => {
    const renderUnasked = (records) =>
        renderNotifyingApp({ records, pushGateway: createMemoryPushGateway({ permission: 'prompt' }) });

    test('is neither requested nor offered at launch', async () => {
        const { pushGateway } = await renderUnasked();
        expect(pushGateway.promptCount).toBe(0);
        expect(screen.queryByText('Get notified next time?')).toBeNull();
    });

    test('is offered with the first notice, which is not replayed once it is granted', async () => {
        const { pushGateway, setRecords } = await renderUnasked();
        await setRecords({ notices: [buildNotice()] });
        await pressButton('Turn on');
        expect(pushGateway.permission).toBe('granted');
        expect(pushGateway.shownNotifications).toEqual([]);
    });

    test('is not offered again after "Not now"', async () => {
        const { closeApp } = await renderUnasked({ notices: [buildNotice()] });
        await pressButton('Not now');
        closeApp();
        await renderUnasked({ notices: [buildNotice()] });
        expect(screen.queryByText('Get notified next time?')).toBeNull();
    });
});
