import { MINUTE_MS } from '@rehal/functions/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAnnouncement, buildAnnouncementNotice } from './support/notificationRecords';
import { CLASS_ID, NOW } from './support/records';
import { answerDialog } from './support/renderApp';
import { listTitles, renderNotifyingApp, waitForDelivery } from './support/renderNotifyingApp';

const ANNOUNCEMENT = buildAnnouncement();
const CLASS_ANNOUNCEMENT = buildAnnouncement({
    classId: CLASS_ID,
    audience: `c:${CLASS_ID}`,
    authorId: 'teacher',
});
const DETAIL_PATH = `announcements/${ANNOUNCEMENT.id}`;

function buildRecords(announcement, updatedAt = NOW) {
    return { announcements: [announcement], notices: [buildAnnouncementNotice(announcement, { updatedAt })] };
}

async function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await waitForDelivery();
}

describe('on Today', () => {
    test('an edit changes the text and does not notify again', async () => {
        const { pushGateway, setRecords } = await renderNotifyingApp();
        await setRecords(buildRecords(ANNOUNCEMENT));
        await setRecords(buildRecords({ ...ANNOUNCEMENT, title: 'Moved to Sunday' }, NOW + 1));
        expect(screen.getByText('Moved to Sunday')).toBeOnTheScreen();
        expect(listTitles(pushGateway.shownNotifications)).toEqual([ANNOUNCEMENT.title]);
    });

    test('one withdrawn while the app was closed disappears', async () => {
        const { closeApp } = await renderNotifyingApp({ records: buildRecords(ANNOUNCEMENT) });
        closeApp();
        const tombstone = buildAnnouncementNotice(ANNOUNCEMENT, { isCancelled: true, updatedAt: NOW + 1 });
        await renderNotifyingApp({ records: { notices: [tombstone] } });
        expect(screen.queryByText(ANNOUNCEMENT.title)).toBeNull();
    });

    test('a restart with no changed notice uses the device’s copy', async () => {
        const { closeApp } = await renderNotifyingApp({ records: buildRecords(ANNOUNCEMENT) });
        closeApp();
        await renderNotifyingApp({ records: { ...buildRecords(ANNOUNCEMENT), announcements: [] } });
        expect(screen.getByText(ANNOUNCEMENT.title)).toBeOnTheScreen();
    });

    test('opening one clears its unread mark', async () => {
        await renderNotifyingApp({ records: buildRecords(ANNOUNCEMENT) });
        await pressButton(/Unread/);
        await pressButton('Back');
        expect(screen.getByRole('button', { name: /Parents’ evening/ })).not.toHaveTextContent(/Unread/);
    });
});

test.each([
    ['a teacher', { userId: 'teacher' }, 1],
    ['its author', { userId: 'admin' }, 0],
    ['someone who turned announcements off', { preferences: { announcements: false } }, 0],
])('the notification count for %s', async (name, options, expectedCount) => {
    const { pushGateway, setRecords } = await renderNotifyingApp(options);
    await setRecords(buildRecords(ANNOUNCEMENT));
    expect(pushGateway.shownNotifications).toHaveLength(expectedCount);
});

test('older announcements load on request, and can then be searched', async () => {
    const announcements = Array.from({ length: 21 }, (_, index) =>
        buildAnnouncement({
            id: `news-${index}`,
            title: `News ${index}`,
            publishedAt: NOW - index * MINUTE_MS,
        }),
    );
    await renderNotifyingApp({ path: 'announcements', records: { announcements } });
    fireEvent.changeText(screen.getByLabelText('Search announcements'), 'news 20');
    expect(screen.queryByText('News 20')).toBeNull();
    await pressButton('Show older announcements');
    expect(screen.getByText('News 20')).toBeOnTheScreen();
});

describe('the editor', () => {
    async function renderFilledEditor() {
        const app = await renderNotifyingApp({ userId: 'teacher', path: 'edit-announcement' });
        fireEvent.changeText(screen.getByLabelText('Title'), 'No class on Tuesday');
        fireEvent.changeText(screen.getByLabelText('Message'), 'The hall is being painted.');
        await waitForDelivery();
        return app;
    }

    test('offers a teacher only their own classes', async () => {
        await renderFilledEditor();
        await pressButton(/Audience/);
        expect(screen.getByRole('radio')).toHaveTextContent(/Hifz 2/);
    });

    test('explains a blank message beside its field, and sends nothing', async () => {
        const { backend } = await renderFilledEditor();
        backend.commit.mockClear();
        fireEvent.changeText(screen.getByLabelText('Message'), '  ');
        await pressButton('Publish');
        expect(screen.getByText('Fill this in')).toBeOnTheScreen();
        expect(backend.commit).not.toHaveBeenCalled();
    });

    test('retries a failed publication with the same text and id', async () => {
        const { backend } = await renderFilledEditor();
        backend.commit.mockClear().mockRejectedValueOnce({ code: 'unavailable' });
        await pressButton('Publish');
        expect(screen.getByText(/couldn’t connect/)).toBeOnTheScreen();
        await pressButton('Publish');
        const [firstCall, secondCall] = backend.commit.mock.calls;
        expect(secondCall).toEqual(firstCall);
    });

    /** The server stores the announcement, with `storedFields`, but its response is lost. */
    async function loseFirstResponse(storedFields) {
        const { backend } = await renderFilledEditor();
        backend.commit.mockRejectedValueOnce({ code: 'unavailable' });
        await pressButton('Publish');
        const [{ id, data }] = backend.commit.mock.lastCall[1];
        act(() => backend.setRecords('announcements', [{ ...data, publishedAt: NOW, ...storedFields }]));
        backend.commit.mockClear().mockRejectedValueOnce({ code: 'permission-denied' });
        const listAcceptedWrites = () => backend.commit.mock.calls.slice(1).flatMap(([, writes]) => writes);
        return { id, listAcceptedWrites };
    }

    test('text changed after a lost response edits the stored announcement', async () => {
        const { id, listAcceptedWrites } = await loseFirstResponse();
        fireEvent.changeText(screen.getByLabelText('Title'), 'No class on Monday');
        await pressButton('Publish');
        expect(listAcceptedWrites()).toMatchObject([
            { operation: 'update', id, data: { title: 'No class on Monday' } },
        ]);
    });

    test('an audience changed after a lost response withdraws it and publishes another', async () => {
        const { id, listAcceptedWrites } = await loseFirstResponse({ classId: 'other', audience: 'c:other' });
        await pressButton('Publish');
        expect(listAcceptedWrites()).toMatchObject([
            { operation: 'delete', id },
            { operation: 'set', id: expect.not.stringContaining(id), data: { classId: CLASS_ID } },
        ]);
    });
});

describe('withdrawing', () => {
    test.each([
        ['student', CLASS_ANNOUNCEMENT],
        ['teacher', ANNOUNCEMENT],
    ])('is not offered to a %s who is not the author', async (userId, announcement) => {
        await renderNotifyingApp({ userId, path: DETAIL_PATH, records: buildRecords(announcement) });
        expect(screen.getByRole('heading', { name: announcement.title })).toBeOnTheScreen();
        expect(screen.queryByText('Withdraw')).toBeNull();
    });

    test('does nothing unless it is confirmed', async () => {
        const { backend } = await renderNotifyingApp({
            userId: 'teacher',
            path: DETAIL_PATH,
            records: buildRecords(CLASS_ANNOUNCEMENT),
        });
        backend.commit.mockClear();
        await pressButton('Withdraw');
        await answerDialog(false);
        expect(backend.commit).not.toHaveBeenCalled();
    });
});
