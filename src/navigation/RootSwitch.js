import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import LoadingScreen from '../components/common/LoadingScreen';
import { setUser, useAuthStore } from '../context/authStore';
import { useHasHydrated } from '../context/createPersistedStore';
import { useDeviceStore } from '../context/deviceStore';
import { useServices } from '../context/ServicesContext';
import SignInScreen from '../screens/setup/SignInScreen';
import SignedInLoader from './SignedInLoader';

function useDeviceWatchers() {
    const { network } = useServices();
    useEffect(() => network.watchConnection((isOnline) => useDeviceStore.setState({ isOnline })), [network]);
    useEffect(
        () => network.watchForeground((isForeground) => useDeviceStore.setState({ isForeground })),
        [network],
    );
    useEffect(() => {
        const setReducedMotion = (prefersReducedMotion) => useDeviceStore.setState({ prefersReducedMotion });
        AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
        return () => subscription?.remove();
    }, []);
}

export default function RootSwitch({ SignInFooter }) {
    const { auth } = useServices();
    const hasHydrated = useHasHydrated(useAuthStore);
    const userId = useAuthStore((state) => state.user?.userId);
    useDeviceWatchers();
    useEffect(() => (hasHydrated ? auth.watchUser(setUser) : undefined), [auth, hasHydrated]);

    if (!hasHydrated) return <LoadingScreen />;
    return userId ? <SignedInLoader key={userId} userId={userId} /> : <SignInScreen Footer={SignInFooter} />;
}
