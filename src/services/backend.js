import { getCollectionPath, toDocumentData, toRecord } from '@rehal/functions/domain/documents';
import { bindFilters } from '@rehal/functions/domain/queryDefinition';
import * as firestore from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const DEFAULT_CALL_TIMEOUT_MS = 30_000;
// A read shares the listeners' stream, on which the SDK waits up to ten minutes. It gives a commit 15 seconds.
const DOCUMENT_TIMEOUT_MS = 15_000;
const QUERY_TIMEOUT_MS = 60_000;

function buildQuery(database, { institutionId, definition, parameters = {} }) {
    const collectionRef = definition.isCollectionGroup
        ? firestore.collectionGroup(database, definition.collection)
        : firestore.collection(database, getCollectionPath(institutionId, definition.collection));
    const limit = parameters.limit ?? definition.limit;
    return firestore.query(
        collectionRef,
        ...bindFilters(definition, parameters).map((filter) => firestore.where(...filter)),
        ...definition.orderBy.map((order) => firestore.orderBy(...order)),
        ...(parameters.startAfter ? [firestore.startAfter(...parameters.startAfter)] : []),
        ...(limit ? [firestore.limit(limit)] : []),
    );
}

function buildDocumentRef(database, { institutionId, collection, id }) {
    return firestore.doc(database, getCollectionPath(institutionId, collection), id);
}

function readSnapshot(snapshot) {
    return snapshot.docs ? snapshot.docs.map(toRecord) : toRecord(snapshot);
}

/**
 * Firestore and the callable functions. A "source" is a document, { institutionId, collection, id },
 * or a query, { institutionId, definition, parameters }.
 */
export function createBackend(firebaseApp) {
    const database = firestore.getFirestore(firebaseApp);
    const functions = getFunctions(firebaseApp);

    return {
        serverTime: firestore.serverTimestamp(),

        watch(source, onData, onError) {
            const target = source.definition
                ? buildQuery(database, source)
                : buildDocumentRef(database, source);
            const handleSnapshot = (snapshot) => {
                // Offline, the SDK reports its empty memory cache, which must not replace persisted data.
                if (!snapshot.metadata.fromCache) onData(readSnapshot(snapshot));
            };
            return firestore.onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
        },

        async fetch(source) {
            const snapshot = source.definition
                ? await rejectAfterTimeout(
                      firestore.getDocsFromServer(buildQuery(database, source)),
                      QUERY_TIMEOUT_MS,
                  )
                : await rejectAfterTimeout(
                      firestore.getDocFromServer(buildDocumentRef(database, source)),
                      DOCUMENT_TIMEOUT_MS,
                  );
            return readSnapshot(snapshot);
        },

        async count(source) {
            return (await firestore.getCountFromServer(buildQuery(database, source))).data().count;
        },

        /**
         * Commits writes atomically. Each is { operation: 'set' | 'merge' | 'update' | 'delete', collection,
         * id, data }. Unlike setDoc, a transaction fails when offline instead of queueing in memory.
         */
        commit(institutionId, writes) {
            const applyWrites = async (transaction) => {
                for (const { operation, collection, id, data } of writes) {
                    const ref = buildDocumentRef(database, { institutionId, collection, id });
                    if (operation === 'delete') transaction.delete(ref);
                    else if (operation === 'update') transaction.update(ref, toDocumentData(data));
                    else transaction.set(ref, toDocumentData(data), { merge: operation === 'merge' });
                }
            };
            return firestore.runTransaction(database, applyWrites, { maxAttempts: 1 });
        },

        async call(name, input, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
            // The SDK would send an undefined property as null, which an optional field rejects.
            const data = JSON.parse(JSON.stringify(input));
            return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
        },
    };
}
