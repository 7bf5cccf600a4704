import { DAY_MS, getDay } from '@rehal/functions/domain/time';
import { membershipsByUser } from '@rehal/functions/domain/people/queries';
import { deviceStorage } from '../services/deviceStorage';
import { createOutboxStorage } from '../storage/outboxStorage';
import { getErrorCode } from '../utils/describeError';
import { listFeedSources } from '../utils/notifications/noticeFeed';
import { getPreferencesSource, resolvePreferences } from '../utils/notifications/preferences';
import { listRemindableAssignments } from '../utils/notifications/remindableAssignments';
import {
    listAssignmentSources,
    listPrayerSources,
    listStudentSources,
} from '../utils/notifications/reminderSources';
import { activateSavedLanguage } from './appLanguage';
import { deliverNotifications, setNotificationUser } from './notificationDelivery';
import {
    applyNoticeChanges,
    setMemberships,
    updateNotificationState,
    updateSnapshot,
    useNotificationStore,
} from './notificationStore';

const FULL_REFRESH_INTERVAL_MS = DAY_MS;

const listSnapshots = () => Object.values(useNotificationStore.getState().snapshots);

async function waitForFirstEvent(subscribe) {
    let unsubscribe;
    const event = await new Promise((resolve) => {
        unsubscribe = subscribe(resolve);
    });
    unsubscribe();
    return event;
}

async function fetchRecords(backend, sources) {
    const results = await Promise.all(sources.map((source) => backend.fetch(source)));
    return results.flat().filter(Boolean);
}

async function refreshAssignments({ backend, pendingItems }, membership) {
    const { preferences } = useNotificationStore.getState();
    const assignments = await fetchRecords(backend, listAssignmentSources(membership, preferences));
    await updateSnapshot(membership, { assignments: listRemindableAssignments(assignments, pendingItems) });
}

/** One query an institution, unless a notice has changed: that may mean new or withdrawn work. */
async function pollNotices(context) {
    for (const { membership, feed } of listSnapshots()) {
        const changes = await fetchRecords(context.backend, listFeedSources(membership, feed));
        if (changes.length > 0) await refreshAssignments(context, membership);
        await applyNoticeChanges(membership, changes);
    }
}

async function refreshSnapshot(context, { membership, feed }) {
    const { backend } = context;
    const { preferences } = useNotificationStore.getState();
    const institution = await backend.fetch({ collection: '/institutions', id: membership.institutionId });
    const today = getDay(Date.now(), institution.timezone);
    const [students, prayerMonths, changes] = await Promise.all([
        fetchRecords(backend, listStudentSources(membership)),
        fetchRecords(backend, listPrayerSources(membership, preferences, today)),
        fetchRecords(backend, listFeedSources(membership, feed)),
    ]);
    await refreshAssignments(context, membership);
    await updateSnapshot(membership, { institution, students, prayerMonths });
    await applyNoticeChanges(membership, changes);
}

async function refreshAll(context) {
    const { backend, userId, pendingItems } = context;
    await setMemberships(
        userId,
        await backend.fetch({ definition: membershipsByUser, parameters: { userId } }),
    );
    const record = await backend.fetch(getPreferencesSource(userId));
    await updateNotificationState(userId, {
        preferences: resolvePreferences(record, { sentItems: [], pendingItems }),
    });
    for (const snapshot of listSnapshots()) await refreshSnapshot(context, snapshot);
    await updateNotificationState(userId, { refreshedAt: Date.now() });
}

async function refreshStore(backend, userId) {
    const outboxItems = await createOutboxStorage(deviceStorage, userId).loadItems();
    const context = { backend, userId, pendingItems: outboxItems.filter((item) => !item.errorKey) };
    const { preferences, refreshedAt } = useNotificationStore.getState();
    if (!preferences || Date.now() - refreshedAt >= FULL_REFRESH_INTERVAL_MS) return refreshAll(context);
    try {
        await pollNotices(context);
    } catch (error) {
        // A denial means that the membership has changed or ended.
        if (getErrorCode(error) !== 'permission-denied') throw error;
        await refreshAll(context);
    }
}

/** The background task's work. It needs no mounted component. */
export async function syncInBackground(services) {
    const { auth, backend, pushGateway } = services;
    const { persist } = useNotificationStore;
    if (!persist.hasHydrated()) await waitForFirstEvent(persist.onFinishHydration);
    await activateSavedLanguage();
    const userId = (await waitForFirstEvent(auth.watchUser))?.userId ?? null;
    await setNotificationUser(services, userId);
    if (!userId || (await pushGateway.register({ mayPrompt: false })) !== 'granted') return;
    try {
        await refreshStore(backend, userId);
    } finally {
        // Without a connection, the stored snapshots still refill the reminders.
        await deliverNotifications(pushGateway, { hasPermission: true });
    }
}
