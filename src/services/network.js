import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The reachability check would contact a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with whether the device has a connection, now and on each change. */
export function watchConnection(listener) {
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

export function watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
}
