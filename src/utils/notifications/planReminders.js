// A "snapshot" is the device's copy of what notifications need from one institution:
// { membership, institution, students, assignments, prayerMonths, feed }.
import { listDueReminders } from '@rehal/functions/domain/notifications/dueReminders';
import { addDays, getDay, listDays, MINUTE_MS, toTimestamp } from '@rehal/functions/domain/time';
import { listPrayerTimes } from '@rehal/functions/domain/timetable/prayers';
import i18n from '../../i18n/i18n';
import { joinDetails } from '../format';
import { getViewerKey } from '../viewers';
import { buildNotification, getNotificationId } from './describeNotice';
import { isQuietTime } from './isQuietTime';
import { REMEMBRANCE_REMINDERS } from './preferences';
import { getPrayerDayRange } from './reminderSources';

/** iOS keeps only 64 pending notifications. */
export const REMINDER_MAX_COUNT = 60;

function buildStudentTarget({ institutionId, studentIds }, route) {
    return { viewerKeys: studentIds.map((studentId) => getViewerKey(institutionId, studentId)), route };
}

function buildPrayerReminder({ membership, institution }, { day, prayer, clockTime, at }, offsetMinutes) {
    const titleKey =
        offsetMinutes === 0 ? 'notifications.reminders.prayerNow' : 'notifications.reminders.prayerSoon';
    return {
        id: getNotificationId(institution.id, `${prayer}_${day}`),
        title: i18n.t(titleKey, { prayer: i18n.t(`timetable.prayers.${prayer}`), count: offsetMinutes }),
        body: joinDetails(clockTime, institution.name),
        at: at - offsetMinutes * MINUTE_MS,
        channelId: 'prayer',
        target: buildStudentTarget(membership, { name: 'Today' }),
    };
}

/** A member of several institutions is reminded of each prayer once, from the first timetable that has it. */
function listPrayerReminders(snapshots, preferences, now) {
    if (!preferences.prayer) return [];
    const remindersByPrayer = {};
    for (const snapshot of snapshots) {
        const { timezone } = snapshot.institution;
        const dayRange = getPrayerDayRange(getDay(now, timezone));
        for (const prayerTime of listPrayerTimes(snapshot.prayerMonths, timezone, dayRange)) {
            const key = `${prayerTime.prayer}_${prayerTime.day}`;
            remindersByPrayer[key] ??= buildPrayerReminder(snapshot, prayerTime, preferences.prayerOffsetMin);
        }
    }
    return Object.values(remindersByPrayer);
}

function listRemembranceReminders(snapshots, preferences, now) {
    const snapshot = snapshots.find(({ membership }) => membership.studentIds.length > 0);
    const enabledReminders = REMEMBRANCE_REMINDERS.filter(
        ({ preferenceName }) => preferences[preferenceName],
    );
    if (!snapshot || enabledReminders.length === 0) return [];

    const { membership, institution } = snapshot;
    const today = getDay(now, institution.timezone);
    const days = listDays(today, addDays(today, REMINDER_MAX_COUNT / enabledReminders.length + 1));
    return enabledReminders.flatMap(({ preferenceName, category }) =>
        days.map((day) => ({
            id: getNotificationId(institution.id, `${preferenceName}_${day}`),
            title: i18n.t(`notifications.reminders.${preferenceName}`),
            body: i18n.t('notifications.reminders.remembranceBody'),
            at: toTimestamp(day, preferences[preferenceName], institution.timezone),
            channelId: 'remembrance',
            target: buildStudentTarget(membership, { name: 'RemembranceCategory', params: { category } }),
        })),
    );
}

/** Every enabled due reminder of the open assignments, including those in the past. */
export function listAssignmentReminders(snapshot, preferences) {
    return snapshot.assignments
        .flatMap((assignment) => listDueReminders(assignment, snapshot.institution.timezone))
        .filter(({ preferenceName }) => preferences[preferenceName])
        .flatMap(({ notice, at }) => {
            const notification = buildNotification(notice, snapshot);
            const isSilent = isQuietTime(at, snapshot.institution.timezone);
            return notification ? [{ ...notification, at, isSilent }] : [];
        });
}

function buildRefillReminder(displacedReminder) {
    return { ...displacedReminder, body: i18n.t('notifications.reminders.refill') };
}

/** The soonest reminders after `now`, in order. If more would follow, the last asks to open the app. */
export function planReminders({ snapshots, preferences, now }) {
    const reminders = [
        ...listPrayerReminders(snapshots, preferences, now),
        ...listRemembranceReminders(snapshots, preferences, now),
        ...snapshots.flatMap((snapshot) => listAssignmentReminders(snapshot, preferences)),
    ]
        .filter((reminder) => reminder.at > now)
        .sort((first, second) => first.at - second.at);
    if (reminders.length <= REMINDER_MAX_COUNT) return reminders;
    const lastIndex = REMINDER_MAX_COUNT - 1;
    return [...reminders.slice(0, lastIndex), buildRefillReminder(reminders[lastIndex])];
}
