import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../context/AccountContext';
import { useHasHydrated } from '../../context/createPersistedStore';
import { useIsForeground } from '../../context/deviceStore';
import { setNotificationUser } from '../../context/notificationDelivery';
import {
    setMemberships,
    updateNotificationState,
    useNotificationStore,
} from '../../context/notificationStore';
import { useServices } from '../../context/ServicesContext';
import { useNoticeFeedListener } from '../../hooks/useNoticeFeed';
import { useDeviceRegistration, useNotificationDelivery } from '../../hooks/useNotificationDelivery';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNotificationPreferences } from '../../hooks/useNotificationPreferences';
import { useReminderSnapshot } from '../../hooks/useReminderSnapshot';
import { useViewers } from '../../hooks/useViewers';

const selectMemberships = (state) => Object.values(state.snapshots).map((snapshot) => snapshot.membership);

function FeedSync({ membership }) {
    useNoticeFeedListener(membership);
    return null;
}

function SnapshotSync({ membership, preferences }) {
    useReminderSnapshot(membership, preferences);
    return null;
}

/** Mounted only with permission, so that a device that shows no notifications pays for none of these reads. */
function ReminderSync({ userId, memberships }) {
    const { data: preferences, isStale } = useNotificationPreferences();
    const isForeground = useIsForeground();
    useDeviceRegistration();
    useEffect(() => {
        if (preferences) updateNotificationState(userId, { preferences });
    }, [userId, preferences]);
    useEffect(() => {
        if (isForeground && !isStale) updateNotificationState(userId, { refreshedAt: Date.now() });
    }, [userId, isForeground, isStale]);

    if (!preferences) return null;
    return memberships.map((membership) => (
        <SnapshotSync key={membership.institutionId} membership={membership} preferences={preferences} />
    ));
}

function AccountSync({ userId }) {
    const allMemberships = useViewers().data?.memberships;
    const memberships = useNotificationStore(useShallow(selectMemberships));
    const { status } = useNotificationPermission();
    useNotificationDelivery(status);
    useEffect(() => {
        if (allMemberships) setMemberships(userId, allMemberships);
    }, [userId, allMemberships]);

    return (
        <>
            {memberships.map((membership) => (
                <FeedSync key={membership.institutionId} membership={membership} />
            ))}
            {status === 'granted' && <ReminderSync userId={userId} memberships={memberships} />}
        </>
    );
}

/** Draws nothing. Turns the notices and reminders of every institution of the login into notifications. */
export default function NotificationSync() {
    const services = useServices();
    const { userId } = useAccount();
    const hasHydrated = useHasHydrated(useNotificationStore);
    const ownsStore = useNotificationStore((state) => state.userId === userId);
    useEffect(() => {
        if (hasHydrated) setNotificationUser(services, userId).catch(console.warn);
    }, [services, userId, hasHydrated]);
    return ownsStore ? <AccountSync userId={userId} /> : null;
}
