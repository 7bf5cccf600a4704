import { publishAnnouncement } from '../../../support/announcements.js';

export default {
    withdrawAnnouncement: {
        allowed: ['admin'],
        buildInput: async ({ school, classId, teacherId }) => ({
            announcementId: (await publishAnnouncement(school, { classId, authorId: teacherId })).id,
        }),
    },
};
