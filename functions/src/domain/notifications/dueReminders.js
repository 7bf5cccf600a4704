// The phone and the scheduled function both build due reminders here, so each has one id and shows once.
import { getStudentAudience } from '../people/access.js';
import { isOpen } from '../tasks/assignments.js';
import { getClockTime, HOUR_MS, MINUTE_MS } from '../time.js';

/** The keys are also the names of the preferences that turn each reminder on. */
export const DUE_LEAD_TIMES_MS = { due24h: 24 * HOUR_MS, due1h: HOUR_MS };

/** The scheduled function's interval plus a margin. A reminder any later than this is dropped. */
export const DUE_REMINDER_MAX_DELAY_MS = 20 * MINUTE_MS;

/** Returns [{ preferenceName, at, notice }], including reminders in the past. */
export function listDueReminders(assignment, timezone) {
    const { id, taskId, studentId, title, dueAt, createdAt = 0 } = assignment;
    if (!isOpen(assignment) || !dueAt) return [];
    const values = { title, time: getClockTime(dueAt, timezone) };
    const reminders = Object.entries(DUE_LEAD_TIMES_MS).map(([preferenceName, leadTimeMs]) => ({
        preferenceName,
        at: dueAt - leadTimeMs,
        notice: {
            id: `${preferenceName}_${id}_${dueAt}`,
            kind: 'due',
            audience: getStudentAudience(studentId),
            titleKey: `notifications.reminders.${preferenceName}`,
            bodyKey: 'notifications.reminders.dueBody',
            values,
            route: { name: 'TaskDetail', params: { taskId } },
            expiresAt: dueAt,
        },
    }));
    // Work that was set inside the lead time has just had its own notice.
    return reminders.filter(({ at }) => at >= createdAt);
}

export function isReminderCurrent({ at }, now) {
    return at <= now && now - at < DUE_REMINDER_MAX_DELAY_MS;
}
