export const PRAYER_OFFSET_MAX_MIN = 30;

// Prayer reminders start off, so that allowing notifications for homework wakes nobody before dawn.
export const DEFAULT_PREFERENCES = {
    prayer: false,
    prayerOffsetMin: 10,
    due24h: true,
    due1h: true,
    announcements: true,
    remMorning: null,
    remEvening: null,
};

export const REMEMBRANCE_REMINDERS = [
    { preferenceName: 'remMorning', category: 'morning', suggestedTime: '07:00' },
    { preferenceName: 'remEvening', category: 'evening', suggestedTime: '18:00' },
];

export function getPreferencesSource(userId) {
    return { collection: `/users/${userId}/notificationPrefs`, id: 'default' };
}

/** The defaults, overridden by the stored record (or null), then by the outbox changes that it lacks. */
export function resolvePreferences(record, { sentItems, pendingItems }) {
    const unconfirmedItems = sentItems.filter((item) => item.queuedAt > (record?.changedAt ?? 0));
    const changes = [...unconfirmedItems, ...pendingItems]
        .filter(isPreferencesItem)
        .map((item) => item.payload);
    return Object.assign({}, DEFAULT_PREFERENCES, record, ...changes);
}

export function isPreferencesItem(outboxItem) {
    return outboxItem.type === 'saveNotificationPreferences';
}
