import { noticesByAudience } from '../../../functions/src/domain/notifications/queries.js';
import { HOUR_MS } from '../../../functions/src/domain/time.js';
import { publishAnnouncement } from '../../support/announcements.js';
import { createSchool } from '../../support/school.js';

let school;

const listNotices = (audience = 'all') => school.store.query(noticesByAudience, { audience });
const runTrigger = (event) => school.runTrigger('onAnnouncementWritten', event);
const withdrawAnnouncement = ({ id }) =>
    school.call('withdrawAnnouncement', school.adminId, { announcementId: id });

beforeEach(async () => {
    school = await createSchool({ clockTime: Date.parse('2027-01-07T17:00:00Z') });
});

test('publishing to a class writes one notice, for that class alone', async () => {
    const { id } = await publishAnnouncement(school, { classId: 'class-a' });
    expect(await listNotices('c:class-a')).toMatchObject([
        {
            values: { title: 'Parents’ evening on Saturday', preview: 'From 10:00 in the main hall.' },
            route: { name: 'Announcement', params: { announcementId: id } },
        },
    ]);
    expect(await listNotices('all')).toEqual([]);
});

test('a trigger delivered twice leaves one notice', async () => {
    await runTrigger({ after: await publishAnnouncement(school) });
    expect(await listNotices()).toHaveLength(1);
});

test('an edit changes the same notice, and raises its updatedAt so that phones see it', async () => {
    const before = await publishAnnouncement(school);
    const [firstNotice] = await listNotices();
    const after = { ...before, title: 'Moved to Sunday' };
    school.advanceClock(HOUR_MS);
    await school.writeRecords('announcements', [after]);
    await runTrigger({ before, after });

    const notices = await listNotices();
    expect(notices).toMatchObject([
        { id: firstNotice.id, createdAt: firstNotice.createdAt, values: { title: 'Moved to Sunday' } },
    ]);
    expect(notices[0].updatedAt).toBeGreaterThan(firstNotice.updatedAt);
});

test('withdrawing leaves only a tombstone, without the text', async () => {
    const announcement = await publishAnnouncement(school, { authorId: 'another-admin' });
    await withdrawAnnouncement(announcement);
    await runTrigger({ before: announcement });

    const [notice] = await listNotices();
    expect(await school.store.get('announcements', announcement.id)).toBeNull();
    expect(notice.isCancelled).toBe(true);
    expect(notice.values).toEqual({});
});

test('one withdrawn before its first trigger still tells phones to drop their copy', async () => {
    await runTrigger({ before: { id: 'short-lived', classId: 'class-a' } });
    expect(await listNotices('c:class-a')).toMatchObject([{ kind: 'announcement', isCancelled: true }]);
});

test('withdrawing twice succeeds', async () => {
    const announcement = await publishAnnouncement(school);
    await withdrawAnnouncement(announcement);
    await expect(withdrawAnnouncement(announcement)).resolves.toEqual({});
});

test('a create event that arrives after the delete event does not revive the notice', async () => {
    const announcement = await publishAnnouncement(school);
    await withdrawAnnouncement(announcement);
    await runTrigger({ before: announcement });
    await runTrigger({ after: announcement });
    expect(await listNotices()).toMatchObject([{ isCancelled: true }]);
});

test('an announcement stored without an audience gets its class’s', async () => {
    const { id } = await publishAnnouncement(school, { classId: 'class-a', audience: undefined });
    expect(await school.store.get('announcements', id)).toMatchObject({ audience: 'c:class-a' });
});

test('a long body is shortened between whole characters', async () => {
    await publishAnnouncement(school, { body: `a${'🌙'.repeat(300)}` });
    expect(await listNotices()).toMatchObject([{ values: { preview: `a${'🌙'.repeat(199)}…` } }]);
});
