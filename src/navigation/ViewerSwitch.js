import { useEffect, useMemo } from 'react';
import { useAccount } from '../context/AccountContext';
import { useAuthStore } from '../context/authStore';
import { ViewerContext } from '../context/ViewerContext';
import { useInstitution, useViewers } from '../hooks/useViewers';
import NoMembershipScreen from '../screens/setup/NoMembershipScreen';
import StartupScreen from '../screens/setup/StartupScreen';
import AppNavigator from './AppNavigator';

function ViewerProvider({ viewer, children }) {
    const result = useInstitution(viewer.institutionId);
    const institution = result.data;
    const value = useMemo(
        () => ({ ...viewer, institution, timezone: institution?.timezone }),
        [viewer, institution],
    );
    if (!institution) return <StartupScreen result={result} />;
    return <ViewerContext value={value}>{children}</ViewerContext>;
}

function useAccessChanges(memberships) {
    const account = useAccount();
    useEffect(() => {
        memberships
            ?.filter((membership) => membership.status === 'removed')
            .forEach((membership) => account.clearInstitution(membership.institutionId));
        // A listener denied under the previous access lists may be allowed under the new ones.
        account.listeners.reconnectFailed();
    }, [account, memberships]);
}

export default function ViewerSwitch() {
    const result = useViewers();
    const viewerKey = useAuthStore((state) => state.viewerKey);
    useAccessChanges(result.data?.memberships);

    if (!result.data) return <StartupScreen result={result} />;
    const { memberships, viewers } = result.data;
    const viewer = viewers.find(({ key }) => key === viewerKey) ?? viewers[0];
    if (!viewer) return <NoMembershipScreen memberships={memberships} />;

    // The key discards every screen on a switch, so that nothing of one child shows under another.
    return (
        <ViewerProvider key={`${viewer.key}/${viewer.view}`} viewer={viewer}>
            <AppNavigator />
        </ViewerProvider>
    );
}
