import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { getCollectionPath, toDocumentData, toRecord } from '../domain/documents.js';
import { bindFilters } from '../domain/queryDefinition.js';

export function getAdminApp() {
    // firebase-functions may have initialised a named app of its own.
    return getApps().find((app) => app.name === '[DEFAULT]') ?? initializeApp();
}

export function getDatabase() {
    return getFirestore(getAdminApp());
}

function buildQuery(institutionId, definition, parameters) {
    let query = definition.isCollectionGroup
        ? getDatabase().collectionGroup(definition.collection)
        : getDatabase().collection(getCollectionPath(institutionId, definition.collection));
    for (const filter of bindFilters(definition, parameters)) query = query.where(...filter);
    for (const order of definition.orderBy) query = query.orderBy(...order);
    if (parameters.startAfter) query = query.startAfter(...parameters.startAfter);
    const limit = parameters.limit ?? definition.limit;
    return limit ? query.limit(limit) : query;
}

function getDocumentRef(institutionId, collection, id) {
    return getDatabase().collection(getCollectionPath(institutionId, collection)).doc(id);
}

function createReader(institutionId, { readDocuments, readQuery }) {
    /** Reads each [collection, id] in one round trip. */
    async function getAll(locations) {
        if (locations.length === 0) return [];
        const snapshots = await readDocuments(
            locations.map((location) => getDocumentRef(institutionId, ...location)),
        );
        return snapshots.map(toRecord);
    }

    const getMany = (collection, ids) => getAll(ids.map((id) => [collection, id]));

    async function get(collection, id) {
        const [record] = await getMany(collection, [id]);
        return record;
    }

    return {
        institutionId,
        get,
        getAll,
        getMany,
        getInstitution: () => get('/institutions', institutionId),
        async query(definition, parameters = {}) {
            const snapshot = await readQuery(buildQuery(institutionId, definition, parameters));
            return snapshot.docs.map(toRecord);
        },
        async count(definition, parameters = {}) {
            const snapshot = await readQuery(buildQuery(institutionId, definition, parameters).count());
            return snapshot.data().count;
        },
    };
}

/** Reads each document at most once, so that composed steps do not pay for it twice. */
function createTransactionReader(institutionId, firestoreTransaction) {
    const snapshotsByPath = new Map();
    const cacheSnapshot = (snapshot) => snapshotsByPath.set(snapshot.ref.path, snapshot);
    return createReader(institutionId, {
        async readDocuments(refs) {
            const unreadRefs = refs.filter((ref) => !snapshotsByPath.has(ref.path));
            if (unreadRefs.length > 0)
                (await firestoreTransaction.getAll(...unreadRefs)).forEach(cacheSnapshot);
            return refs.map((ref) => snapshotsByPath.get(ref.path));
        },
        async readQuery(query) {
            const snapshot = await firestoreTransaction.get(query);
            snapshot.docs?.forEach(cacheSnapshot);
            return snapshot;
        },
    });
}

/**
 * When contention aborts a transaction during a query, the SDK resends the query with the closed transaction.
 * It does not retry the error that results, so this restores the status that it does retry.
 */
function rethrowClosedAsAborted(error) {
    if (
        error.code === GrpcStatus.INVALID_ARGUMENT &&
        error.message.includes('Transaction is invalid or closed')
    ) {
        error.code = GrpcStatus.ABORTED;
    }
    throw error;
}

/** Writes are buffered until `callback` returns. A read may follow a write, and does not see it. */
function runTransaction(institutionId, callback) {
    return getDatabase().runTransaction(async (firestoreTransaction) => {
        const writes = [];
        const addWrite = (method, collection, id, ...values) => {
            writes.push(() =>
                firestoreTransaction[method](getDocumentRef(institutionId, collection, id), ...values),
            );
        };
        const transaction = {
            ...createTransactionReader(institutionId, firestoreTransaction),
            set: (collection, id, record) => addWrite('set', collection, id, toDocumentData(record)),
            merge: (collection, id, fields) =>
                addWrite('set', collection, id, toDocumentData(fields), { merge: true }),
            update: (collection, id, fields) => addWrite('update', collection, id, toDocumentData(fields)),
            delete: (collection, id) => addWrite('delete', collection, id),
        };
        const result = await Promise.resolve(callback(transaction)).catch(rethrowClosedAsAborted);
        writes.forEach((write) => write());
        return result;
    });
}

/** One institution's data. Pass null to reach only the root collections. */
export function openStore(institutionId) {
    return {
        ...createReader(institutionId, {
            readDocuments: (refs) => getDatabase().getAll(...refs),
            readQuery: (query) => query.get(),
        }),
        /** Like `query`, with only `id` and `fieldNames` in each record. It saves memory, not reads. */
        async queryFields(definition, parameters, fieldNames) {
            const query = buildQuery(institutionId, definition, parameters).select(...fieldNames);
            return (await query.get()).docs.map(toRecord);
        },
        runTransaction: (callback) => runTransaction(institutionId, callback),
    };
}

/** Runs a collection-group query, and adds each record's `institutionId`. */
export async function queryAllInstitutions(definition, parameters) {
    const snapshot = await buildQuery(null, definition, parameters).get();
    return snapshot.docs.map((document) => ({
        ...toRecord(document),
        institutionId: document.ref.parent.parent.id,
    }));
}
