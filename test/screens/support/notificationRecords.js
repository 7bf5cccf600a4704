import { addDays, HOUR_MS, listDays } from '@rehal/functions/domain/time';
import { CLASS_ID, NOW, STUDENT_ID, TODAY } from './records';

export const PRAYER_TIMES = { fajr: '06:25', dhuhr: '12:12', asr: '13:52', maghrib: '16:12', isha: '17:49' };

/** January's timetable, from today for `dayCount` days. */
export function buildPrayerMonth(dayCount, times = PRAYER_TIMES) {
    const days = listDays(TODAY, addDays(TODAY, dayCount - 1));
    return { id: '2027-01', month: '2027-01', days: Object.fromEntries(days.map((day) => [day, times])) };
}

export function buildDueAssignment(fields) {
    return {
        id: `task-a_${STUDENT_ID}`,
        taskId: 'task-a',
        studentId: STUDENT_ID,
        classId: CLASS_ID,
        title: 'Pillars of salah',
        description: '',
        type: 'written',
        points: 20,
        status: 'assigned',
        returnCount: 0,
        day: addDays(TODAY, 2),
        dueAt: NOW + 48 * HOUR_MS,
        createdAt: NOW - HOUR_MS,
        updatedAt: NOW - HOUR_MS,
        ...fields,
    };
}

export function buildAnnouncement(fields) {
    return {
        id: 'parents-evening',
        title: 'Parents’ evening on Saturday',
        body: 'From 10:00 in the main hall.',
        classId: null,
        audience: 'all',
        authorId: 'admin',
        publishedAt: NOW - HOUR_MS,
        ...fields,
    };
}

/** A notice whose text is its `values`. By default it is for the student, and opens My attendance. */
export function buildNotice(fields) {
    return {
        id: 'notice-a',
        audience: `s:${STUDENT_ID}`,
        titleKey: 'announcements.notice.title',
        bodyKey: 'announcements.notice.body',
        values: { title: 'New task', preview: 'Pillars of salah' },
        route: { name: 'MyAttendance' },
        createdAt: NOW,
        updatedAt: NOW,
        ...fields,
    };
}

export function buildAnnouncementNotice({ id, title, body, audience, authorId, publishedAt }, fields) {
    return buildNotice({
        id: `announcement_${id}`,
        kind: 'announcement',
        audience,
        authorId,
        values: { title, preview: body },
        route: { name: 'Announcement', params: { announcementId: id } },
        createdAt: publishedAt,
        ...fields,
    });
}
