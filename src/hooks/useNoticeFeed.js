import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useIsForeground } from '../context/deviceStore';
import { applyNoticeChanges, getSnapshot, useNotificationStore } from '../context/notificationStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { listFeedSources } from '../utils/notifications/noticeFeed';

/** Maps an institutionId to { error, retry } while its feed's listener has failed. */
const useFeedFailures = create(() => ({}));

/** Not one of the shared listeners: each start has a new cursor, so its results are not worth caching. */
function watchFeed(backend, membership) {
    const { institutionId } = membership;
    let unsubscribeFunctions = [];

    function disconnect() {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        useFeedFailures.setState({ [institutionId]: undefined });
    }

    function connect() {
        disconnect();
        const sources = listFeedSources(membership, getSnapshot(institutionId)?.feed);
        const results = sources.map(() => null);
        const handleError = (error) =>
            useFeedFailures.setState({ [institutionId]: { error, retry: connect } });
        unsubscribeFunctions = sources.map((source, index) => {
            const handleData = (notices) => {
                results[index] = notices;
                if (results.every(Boolean)) applyNoticeChanges(membership, results.flat());
            };
            return backend.watch(source, handleData, handleError);
        });
    }

    connect();
    return disconnect;
}

/** Keeps the membership's feed current. A failed listener is retried on return to the foreground. */
export function useNoticeFeedListener(membership) {
    const { backend } = useServices();
    const isForeground = useIsForeground();
    const { institutionId } = membership;
    const audiencesKey = membership.audiences.join();
    const startWatching = useEffectEvent(() => watchFeed(backend, membership));
    useEffect(() => startWatching(), [institutionId, audiencesKey]);
    useEffect(() => {
        if (isForeground) useFeedFailures.getState()[institutionId]?.retry();
    }, [institutionId, isForeground]);
}

/** The feed of the viewer's institution, in the shape of a data hook's result. */
export function useNoticeFeed() {
    const { institutionId, userId } = useViewer();
    const feed = useNotificationStore((state) =>
        state.userId === userId ? state.snapshots[institutionId]?.feed : undefined,
    );
    const failure = useFeedFailures((failures) => failures[institutionId]);
    return { data: feed, error: failure?.error, isStale: false, retry: () => failure?.retry() };
}
