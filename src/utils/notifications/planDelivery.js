// The "log" is what makes each notification show once. Both of its maps are keyed by notification id:
// `noticeTimes` holds when a notice was handled, and `reminderTimes` when a reminder fires or fired.
import { isReminderCurrent } from '@rehal/functions/domain/notifications/dueReminders';
import { DAY_MS } from '@rehal/functions/domain/time';
import { buildNotification, getNotificationId } from './describeNotice';
import { isQuietTime } from './isQuietTime';
import { listAssignmentReminders, planReminders } from './planReminders';

export const EMPTY_LOG = { noticeTimes: {}, reminderTimes: {} };

const NOTICE_MAX_AGE_MS = 7 * DAY_MS;
const LOG_RETENTION_MS = NOTICE_MAX_AGE_MS + DAY_MS;

function listFeedEntries(snapshot) {
    const { membership, feed } = snapshot;
    return (feed?.notices ?? []).map((notice) => ({
        id: getNotificationId(membership.institutionId, notice.id),
        notice,
        snapshot,
    }));
}

function listUnhandledEntries({ snapshots, log, now }) {
    return snapshots
        .flatMap(listFeedEntries)
        .filter(({ id, notice }) => !log.noticeTimes[id] && now - notice.createdAt < NOTICE_MAX_AGE_MS)
        .filter(({ notice }) => !notice.isCancelled && notice.kind !== 'due')
        .sort((first, second) => first.notice.createdAt - second.notice.createdAt);
}

function listNoticeNotifications(entries, { preferences, now }) {
    return entries
        .filter(
            ({ notice }) =>
                !notice.isBacklog && (notice.kind !== 'announcement' || preferences.announcements),
        )
        .flatMap(({ notice, snapshot }) => {
            const notification = buildNotification(notice, snapshot);
            const isSilent = isQuietTime(now, snapshot.institution.timezone);
            return notification ? [{ ...notification, isSilent }] : [];
        });
}

/** Due reminders that the server has just sent, and that this device had not scheduled itself. */
function listServerReminders({ snapshots, preferences, log, now }) {
    const sentIds = snapshots.flatMap(listFeedEntries).map((entry) => entry.id);
    return snapshots
        .flatMap((snapshot) => listAssignmentReminders(snapshot, preferences))
        .filter((reminder) => isReminderCurrent(reminder, now))
        .filter(({ id }) => sentIds.includes(id) && !log.reminderTimes[id])
        .map((reminder) => ({ ...reminder, at: null }));
}

function listCancelledIds({ snapshots, log, now }, reminders) {
    const idPrefixes = snapshots.map(({ membership }) => getNotificationId(membership.institutionId, ''));
    const tombstones = snapshots.flatMap(listFeedEntries).filter(({ notice }) => notice.isCancelled);
    const hasLostAccess = (id) => !idPrefixes.some((prefix) => id.startsWith(prefix));
    const isWithdrawn = (id) => tombstones.some((entry) => entry.id === id);
    const isUnplanned = (id) =>
        log.reminderTimes[id] > now && !reminders.some((reminder) => reminder.id === id);
    return Object.keys({ ...log.noticeTimes, ...log.reminderTimes }).filter(
        (id) => hasLostAccess(id) || isWithdrawn(id) || isUnplanned(id),
    );
}

/**
 * What the gateway must do to match `snapshots`: { notifications, cancelledIds, log }.
 * `preferences` is null until it has loaded. Without permission, notices are logged and never shown.
 */
export function planDelivery(input) {
    const { snapshots, preferences, log, hasPermission, now } = input;
    const canShow = hasPermission && preferences !== null;
    const loadedSnapshots = snapshots.filter(
        ({ institution, students }) => canShow && institution && students,
    );
    const loadedInput = { ...input, snapshots: loadedSnapshots };

    const entries = listUnhandledEntries(hasPermission ? loadedInput : input);
    const notices = canShow ? listNoticeNotifications(entries, input) : [];
    const reminders = canShow ? [...listServerReminders(loadedInput), ...planReminders(loadedInput)] : [];
    const cancelledIds = listCancelledIds(input, reminders);

    const isRetained = ([id, time]) => !cancelledIds.includes(id) && now - time < LOG_RETENTION_MS;
    const updateTimes = (times, additions) =>
        Object.fromEntries([...Object.entries(times).filter(isRetained), ...additions]);
    return {
        notifications: [...notices, ...reminders],
        cancelledIds,
        log: {
            noticeTimes: updateTimes(
                log.noticeTimes,
                entries.map(({ id }) => [id, now]),
            ),
            reminderTimes: updateTimes(
                log.reminderTimes,
                reminders.map(({ id, at }) => [id, at ?? now]),
            ),
        },
    };
}
