import { getAuth } from 'firebase-admin/auth';
import { defineUserCallable } from '../core/defineFunction.js';
import { createPreconditionError } from '../core/errors.js';
import { getAdminApp, getDatabase, openStore, queryAllInstitutions } from '../core/store.js';
import { ADMIN_ROLES, ROLES } from '../domain/people/access.js';
import { cardsByInstitution, membershipsByUser } from '../domain/people/queries.js';
import { deleteAccountSchema } from '../domain/people/schemas.js';
import { excludeFromSharedInvites, revokeAllInvites } from './invites.js';
import { endAdminRole, hasOtherMembers, unassignClasses, unlinkStudents } from './memberAccess.js';
import { savePeople } from './savePeople.js';

const isActiveAdmin = ({ status, role }) => status === 'active' && role === 'admin';

/** The institutions of which the login is the only member. Throws if it would leave others without an administrator. */
async function listSoleMemberInstitutions(memberships) {
    const institutions = [];
    for (const membership of memberships.filter(isActiveAdmin)) {
        const store = openStore(membership.institutionId);
        if (await hasOtherMembers(store, membership, ADMIN_ROLES)) continue;
        const institution = await store.getInstitution();
        if (await hasOtherMembers(store, membership, ROLES)) {
            throw createPreconditionError(
                `userId "${membership.id}" is the last administrator`,
                'people.errors.lastAdminOf',
                { values: { institution: institution.name } },
            );
        }
        institutions.push(institution);
    }
    return institutions;
}

async function leaveInstitution(transaction, { userId, email, now }) {
    const membership = await transaction.get('memberships', userId);
    if (!membership) return;
    if (isActiveAdmin(membership)) await endAdminRole(transaction, membership);
    if (membership.status === 'removed')
        await excludeFromSharedInvites(transaction, { membership, email, now });
    await savePeople(transaction, {
        classes: await unassignClasses(transaction, membership),
        students: await unlinkStudents(transaction, membership),
        deletedUserIds: [userId],
    });
}

/** Memberships go last, so that a retry after a failure finds the institution again. */
async function deleteInstitution(store, userId) {
    const { institutionId } = store;
    await store.runTransaction(async (transaction) => {
        if (await hasOtherMembers(transaction, { userId }, ROLES)) {
            throw createPreconditionError(`A member joined institutionId "${institutionId}" during the call`);
        }
        await revokeAllInvites(transaction);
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
    { schema: deleteAccountSchema, options: { timeoutSeconds: 540 } },
    async ({ input, user: { userId, email }, now }) => {
        const memberships = await queryAllInstitutions(membershipsByUser, { userId });
        // Every institution is checked first, so that a refusal leaves the account whole.
        const soleMemberInstitutions = await listSoleMemberInstitutions(memberships);
        if (soleMemberInstitutions.length > 0 && !input.deletesInstitutions) {
            throw createPreconditionError('deletesInstitutions must be true for a sole member', null, {
                soleMemberInstitutionNames: soleMemberInstitutions.map(({ name }) => name),
            });
        }
        for (const { institutionId } of memberships) {
            const store = openStore(institutionId);
            if (soleMemberInstitutions.some(({ id }) => id === institutionId)) {
                await deleteInstitution(store, userId);
            } else {
                await store.runTransaction((transaction) =>
                    leaveInstitution(transaction, { userId, email, now }),
                );
            }
        }
        await deleteLogin(userId);
    },
);
