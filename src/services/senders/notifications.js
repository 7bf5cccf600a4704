import { getPreferencesSource } from '../../utils/notifications/preferences';

/** Merges only the changed fields, so that another device's changes to the others survive. */
export function saveNotificationPreferences({ backend, userId, payload, queuedAt }) {
    const data = { ...payload, userId, changedAt: queuedAt };
    return backend.commit(null, [{ operation: 'merge', ...getPreferencesSource(userId), data }]);
}
