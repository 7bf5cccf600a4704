import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { defineUserCallable } from '../core/defineFunction.js';
import { getAdminApp, getDatabase, openStore, queryAllInstitutions } from '../core/store.js';
import { ADMIN_ROLES, ROLES } from '../domain/people/access.js';
import { cardsByInstitution, membershipsByUser } from '../domain/people/queries.js';
import { emptyInputSchema } from '../domain/people/schemas.js';
import { revokeAllInvites } from './invites.js';
import { endAdminRole, hasOtherMembers, unassignClasses, unlinkStudents } from './memberAccess.js';
import { savePeople } from './savePeople.js';

const isActiveAdmin = ({ status, role }) => status === 'active' && role === 'admin';

async function requireSuccessor(membership) {
    const store = openStore(membership.institutionId);
    if (await hasOtherMembers(store, membership, ADMIN_ROLES)) return;
    if (!(await hasOtherMembers(store, membership, ROLES))) return;
    const { name } = await store.getInstitution();
    throw new HttpsError('failed-precondition', `userId "${membership.userId}" is the last administrator`, {
        reason: 'people.errors.lastAdminOf',
        values: { institution: name },
    });
}

/** Resolves to true, and keeps the membership, if the login is the institution's only member. */
async function leaveInstitution(transaction, userId) {
    const membership = await transaction.get('memberships', userId);
    if (!membership) return false;
    if (isActiveAdmin(membership) && !(await hasOtherMembers(transaction, membership, ROLES))) {
        await revokeAllInvites(transaction);
        return true;
    }
    if (isActiveAdmin(membership)) await endAdminRole(transaction, membership);
    await savePeople(transaction, {
        classes: await unassignClasses(transaction, membership),
        students: await unlinkStudents(transaction, membership),
        deletedUserIds: [userId],
    });
    return false;
}

/** Memberships go last, so that a retry after a failure finds the institution again. */
async function deleteInstitution(store) {
    const { institutionId } = store;
    await store.runTransaction(async (transaction) => {
        const cards = await transaction.query(cardsByInstitution, { institutionId });
        cards.forEach((card) => transaction.delete('/cards', card.id));
    });
    const database = getDatabase();
    const institutionRef = database.collection('institutions').doc(institutionId);
    for (const collectionRef of await institutionRef.listCollections()) {
        if (collectionRef.id !== 'memberships') await database.recursiveDelete(collectionRef);
    }
    await database.recursiveDelete(institutionRef);
}

async function deleteLogin(userId) {
    await getDatabase().recursiveDelete(getDatabase().collection('users').doc(userId));
    try {
        await getAuth(getAdminApp()).deleteUser(userId);
    } catch (error) {
        // The ID token outlives the user, so a retry reaches this point.
        if (error.code !== 'auth/user-not-found') throw error;
    }
}

/** An institution that loses its only member is deleted too, because nobody could ever reach its records. */
export const deleteAccount = defineUserCallable(
    { schema: emptyInputSchema, options: { timeoutSeconds: 540 } },
    async ({ user: { userId } }) => {
        const memberships = await queryAllInstitutions(membershipsByUser, { userId });
        // Checked in every institution first, so that a refusal leaves the account whole.
        await Promise.all(memberships.filter(isActiveAdmin).map(requireSuccessor));
        for (const { institutionId } of memberships) {
            const store = openStore(institutionId);
            const isOnlyMember = await store.runTransaction((transaction) =>
                leaveInstitution(transaction, userId),
            );
            if (isOnlyMember) await deleteInstitution(store);
        }
        await deleteLogin(userId);
    },
);
