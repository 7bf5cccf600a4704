import { randomUUID } from 'node:crypto';
import { getAnnouncementAudience } from '../../functions/src/domain/announcements/audience.js';

/** Stores an announcement, by default the administrator's to everyone, and runs its trigger. */
export async function publishAnnouncement(school, fields = {}) {
    const announcement = {
        id: randomUUID(),
        title: 'Parents’ evening on Saturday',
        body: 'From 10:00 in the main hall.',
        classId: null,
        audience: getAnnouncementAudience(fields),
        authorId: school.adminId,
        publishedAt: school.now,
        ...fields,
    };
    await school.writeRecords('announcements', [announcement]);
    await school.runTrigger('onAnnouncementWritten', { after: announcement });
    return announcement;
}
