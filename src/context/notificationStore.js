import { replaceEqualDeep } from '@tanstack/react-query';
import { mergeFeed } from '../utils/notifications/noticeFeed';
import { EMPTY_LOG } from '../utils/notifications/planDelivery';
import { createPersistedStore } from './createPersistedStore';

const EMPTY_SNAPSHOT = { assignments: [], prayerMonths: [] };

/**
 * Everything that notifications are planned from. The open app and the background task can run in one
 * process, so they share this store. `snapshots` is keyed by institutionId.
 */
export const useNotificationStore = createPersistedStore({
    name: 'notifications',
    version: 1,
    initialState: {
        userId: null,
        deviceId: null,
        refreshedAt: 0,
        preferences: null,
        snapshots: {},
        log: EMPTY_LOG,
    },
});

/** Ignores a change that arrives after `userId` has signed out, or that changes nothing. Resolves once saved. */
export async function updateNotificationState(userId, fields) {
    const state = useNotificationStore.getState();
    const nextState = replaceEqualDeep(state, { ...state, ...fields });
    if (state.userId !== userId || nextState === state) return;
    try {
        await useNotificationStore.setState(nextState);
    } catch (error) {
        // The change is in memory, so a full disk does not stop this process from notifying.
        console.warn('Cannot save the notification state:', error);
    }
}

export function getSnapshot(institutionId) {
    return useNotificationStore.getState().snapshots[institutionId];
}

/** Keeps a snapshot for each active membership, and discards the others. */
export function setMemberships(userId, memberships) {
    const entries = memberships
        .filter((membership) => membership.status === 'active')
        .map((membership) => [
            membership.institutionId,
            { ...EMPTY_SNAPSHOT, ...getSnapshot(membership.institutionId), membership },
        ]);
    return updateNotificationState(userId, { snapshots: Object.fromEntries(entries) });
}

export async function updateSnapshot({ userId, institutionId }, fields) {
    const { snapshots } = useNotificationStore.getState();
    if (!snapshots[institutionId]) return;
    const snapshot = { ...snapshots[institutionId], ...fields };
    await updateNotificationState(userId, { snapshots: { ...snapshots, [institutionId]: snapshot } });
}

export function applyNoticeChanges(membership, changes) {
    const feed = mergeFeed(membership, changes, getSnapshot(membership.institutionId)?.feed);
    return updateSnapshot(membership, { feed });
}
