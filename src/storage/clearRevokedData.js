import { hashKey } from '@tanstack/react-query';
import { getSourceKey } from './listeners';

/**
 * Deletes what a login that is still a member may no longer see. The outbox and the rest of the cache stay,
 * so a teacher who loses one pupil keeps their unsent marks and their offline registers.
 */
export async function clearRevokedData(account, { institutionId, hasLostAdminRole, lostIds }) {
    const { deviceRecords, listeners, queryCache } = account;
    const mentionsLostId = (value = null) => {
        const text = JSON.stringify(value);
        return lostIds.some((id) => text.includes(id));
    };
    // A permanent query, such as a class's roster, rightly goes on naming a former pupil.
    const isRevoked = ({ queryKey, state, meta }) =>
        hasLostAdminRole ||
        mentionsLostId(queryKey) ||
        (meta?.retention !== 'permanent' && mentionsLostId(state.data));
    // Firestore checks an open listener again when the membership changes, and a denial clears its data.
    const isListenerInUse = (query) => query.queryKey[1] === 'live' && query.getObserversCount() > 0;

    const revokedQueries = queryCache.queryClient
        .getQueryCache()
        .findAll({ queryKey: [institutionId] })
        .filter((query) => isRevoked(query) && !isListenerInUse(query));
    const revokedHashes = new Set(revokedQueries.map((query) => query.queryHash));
    const revokedRecordKeys = Object.keys(deviceRecords.store.getState()).filter(mentionsLostId);

    listeners.closeWhere((source) => revokedHashes.has(hashKey(getSourceKey(source))));
    await Promise.all([
        ...revokedQueries.map((query) => queryCache.clearQuery(query.queryKey)),
        ...revokedRecordKeys.map((key) => deviceRecords.setValue(key, undefined)),
    ]);
    await queryCache.queryClient.invalidateQueries({ queryKey: [institutionId, 'fetched'] });
}
