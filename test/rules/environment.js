import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, setLogLevel } from 'firebase/firestore';
import { getCollectionPath } from '../../functions/src/domain/documents.js';
import { MEMBERSHIPS_BY_ACTOR } from '../support/actors.js';

export const INSTITUTION_ID = 'school';
export const RULES_TEXT = readFileSync('firestore.rules', 'utf8');

let environment;
const databasesByActor = new Map();

export const getPath = (collection) => getCollectionPath(INSTITUTION_ID, collection);

export function getDatabase(actor) {
    if (!databasesByActor.has(actor)) {
        const context =
            actor === 'signedOut'
                ? environment.unauthenticatedContext()
                : environment.authenticatedContext(actor);
        databasesByActor.set(actor, context.firestore());
    }
    return databasesByActor.get(actor);
}

/** Stores a document without the rules, or deletes it if `data` is null. */
export function storeDocument(path, data) {
    return environment.withSecurityRulesDisabled((context) => {
        const ref = doc(context.firestore(), path);
        return data ? setDoc(ref, data) : deleteDoc(ref);
    });
}

/** Resolves to whether the rules allowed the request. Any other failure rejects. */
export async function isAllowed(request) {
    try {
        await request;
        return true;
    } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        return false;
    }
}

export async function storeMemberships() {
    for (const [userId, membership] of Object.entries(MEMBERSHIPS_BY_ACTOR)) {
        if (membership) await storeDocument(`${getPath('memberships')}/${userId}`, { userId, ...membership });
    }
    await storeDocument('institutions/other-school/memberships/otherAdmin', {
        userId: 'otherAdmin',
        ...MEMBERSHIPS_BY_ACTOR.admin,
    });
}

beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
        projectId: process.env.GCLOUD_PROJECT,
        firestore: { rules: RULES_TEXT },
    });
    await storeMemberships();
});

afterAll(() => environment.cleanup());
