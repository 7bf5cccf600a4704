import { randomInt } from 'node:crypto';
import { deriveId } from '../core/ids.js';
import { splitIntoChunks } from '../domain/arrays.js';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../domain/people/inviteCode.js';
import {
    openInvites,
    openInvitesByClass,
    openInvitesByStudents,
    unexpiredInvites,
} from '../domain/people/queries.js';
import { canRejoinWith } from '../domain/people/removal.js';
import { IN_FILTER_MAX_VALUES } from '../domain/queryDefinition.js';
import { DAY_MS } from '../domain/time.js';

// An expired invite is kept for a school term, so that its code reads as expired rather than unknown.
const EXPIRED_RETENTION_MS = 120 * DAY_MS;

async function generateUnusedCode(transaction) {
    const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
    const code = Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
    return (await transaction.get('/invites', code)) ? generateUnusedCode(transaction) : code;
}

/** An invite stores ids and no names, so erasing a person leaves nothing in it. */
export async function addInvite(transaction, { classId = null, studentId = null, days, now, ...fields }) {
    const expiresAt = now + days * DAY_MS;
    const invite = {
        ...fields,
        id: await generateUnusedCode(transaction),
        institutionId: transaction.institutionId,
        classId,
        studentId,
        status: 'open',
        usesLeft: fields.uses,
        redemptions: {},
        createdAt: now,
        expiresAt,
        deleteAt: expiresAt + EXPIRED_RETENTION_MS,
    };
    transaction.set('/invites', invite.id, invite);
    return invite;
}

export function revokeInvites(transaction, invites) {
    invites.forEach(({ id }) => transaction.update('/invites', id, { status: 'revoked', usesLeft: 0 }));
}

export async function loadPersonalInvites(transaction, studentIds) {
    const { institutionId } = transaction;
    const results = await Promise.all(
        splitIntoChunks(studentIds, IN_FILTER_MAX_VALUES).map((chunk) =>
            transaction.query(openInvitesByStudents, { institutionId, status: 'open', studentIds: chunk }),
        ),
    );
    return results.flat();
}

export async function revokePersonalInvites(transaction, studentIds) {
    revokeInvites(transaction, await loadPersonalInvites(transaction, studentIds));
}

export async function revokeClassInvites(transaction, classId) {
    const parameters = { institutionId: transaction.institutionId, status: 'open', classId };
    revokeInvites(transaction, await transaction.query(openInvitesByClass, parameters));
}

export async function revokeAllInvites(transaction) {
    const parameters = { institutionId: transaction.institutionId, status: 'open' };
    revokeInvites(transaction, await transaction.query(openInvites, parameters));
}

const getExclusionKey = (invite, email) => deriveId(invite.id, email);

export function isExcludedFromInvite(invite, email) {
    return (invite.exclusionKeys ?? []).includes(getExclusionKey(invite, email));
}

/**
 * A removed member who deletes their account can sign in again as a new login. Each class or staff code that
 * would refuse `membership` therefore keeps a hash of `email`, which is deleted with the invite.
 */
export async function excludeFromSharedInvites(transaction, { membership, email, now }) {
    const { institutionId } = transaction;
    const parameters = { institutionId, status: 'open', studentId: null, after: new Date(now) };
    for (const invite of await transaction.query(unexpiredInvites, parameters)) {
        if (canRejoinWith(membership, invite)) continue;
        const exclusionKeys = [...(invite.exclusionKeys ?? []), getExclusionKey(invite, email)];
        transaction.update('/invites', invite.id, { exclusionKeys });
    }
}
