import { useCallback } from 'react';
import { useAccount } from '../context/AccountContext';
import {
    getPreferencesSource,
    isPreferencesItem,
    resolvePreferences,
} from '../utils/notifications/preferences';
import { useLiveSources } from './useLiveData';
import { useOutboxState } from './useOutbox';

/** The login's preferences, including changes that have not reached the server. */
export function useNotificationPreferences() {
    const { userId } = useAccount();
    const sentItems = useOutboxState((state) => state.sentItems.filter(isPreferencesItem));
    const pendingItems = useOutboxState((state) => state.pendingItems.filter(isPreferencesItem));
    const selectPreferences = useCallback(
        ([record]) => resolvePreferences(record, { sentItems, pendingItems }),
        [sentItems, pendingItems],
    );
    return useLiveSources([getPreferencesSource(userId)], selectPreferences, { retention: 'permanent' });
}
