import { useEffect, useMemo } from 'react';
import AccessNoticeSheet from '../components/people/AccessNoticeSheet';
import { selectViewer, useAuthStore } from '../context/authStore';
import { ViewerContext } from '../context/ViewerContext';
import { useAccessChanges } from '../hooks/useAccessChanges';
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

function useSelectedViewer(viewers = []) {
    const selectedKey = useAuthStore((state) => state.viewerKey);
    const viewer = viewers.find(({ key }) => key === selectedKey) ?? viewers[0];
    const shownKey = viewer?.key;
    useEffect(() => {
        // Stored, so that a child added later cannot take over the screen by sorting first.
        if (shownKey && !selectedKey) selectViewer(shownKey);
    }, [shownKey, selectedKey]);
    return viewer;
}

export default function ViewerSwitch() {
    const result = useViewers();
    const viewer = useSelectedViewer(result.data?.viewers);
    const { notice, dismissNotice } = useAccessChanges(result.data?.memberships);

    if (!result.data) return <StartupScreen result={result} />;
    if (!viewer) return <NoMembershipScreen memberships={result.data.memberships} />;

    // The key discards every screen on a switch, so that nothing of one child shows under another.
    return (
        <ViewerProvider key={`${viewer.key}/${viewer.view}`} viewer={viewer}>
            <AppNavigator />
            {notice && <AccessNoticeSheet notice={notice} onClose={dismissNotice} />}
        </ViewerProvider>
    );
}
