import { createPersistedStore } from './createPersistedStore';

/**
 * `user` is a copy of Firebase's. On start-up Firebase reloads the user over the network before it
 * reports one, which takes up to a minute on a stalled connection.
 */
export const useAuthStore = createPersistedStore({
    name: 'auth',
    version: 1,
    initialState: { user: null, pendingEmail: null, viewerKey: null },
});

export function setUser(user) {
    const previousUser = useAuthStore.getState().user;
    if (previousUser?.userId === user?.userId) return;
    useAuthStore.setState({ user, pendingEmail: null, viewerKey: null });
}

export function setPendingEmail(pendingEmail) {
    useAuthStore.setState({ pendingEmail });
}

export function selectViewer(viewerKey) {
    useAuthStore.setState({ viewerKey });
}
