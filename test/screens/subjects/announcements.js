import { buildAnnouncement } from '../support/notificationRecords';

const announcement = buildAnnouncement();
const records = { announcements: [announcement] };

export default [
    {
        route: 'Announcements',
        userId: 'admin',
        path: 'announcements',
        records,
        expectedText: announcement.title,
    },
    {
        route: 'Announcements',
        userId: 'student',
        path: 'announcements',
        expectedText: 'No announcements yet',
    },
    {
        route: 'Announcement',
        userId: 'student',
        path: `announcements/${announcement.id}`,
        records,
        expectedText: 'Amina Rahman',
    },
    {
        route: 'Announcement',
        userId: 'student',
        path: 'announcements/withdrawn',
        expectedText: 'This announcement was withdrawn',
    },
    { route: 'AnnouncementEditor', userId: 'teacher', path: 'edit-announcement', expectedText: 'Publish' },
];
