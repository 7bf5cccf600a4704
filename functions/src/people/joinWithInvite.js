import { defineUserCallable } from '../core/defineFunction.js';
import { createPermissionError, createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';
import { deriveId } from '../core/ids.js';
import { openStore } from '../core/store.js';
import { getHigherRole, holdsStudent } from '../domain/people/access.js';
import { buildMembership } from '../domain/people/records.js';
import { canRejoinWith } from '../domain/people/removal.js';
import { codeInputSchema, joinWithInviteSchema } from '../domain/people/schemas.js';
import { runSerially } from '../domain/runSerially.js';
import { toSearchKey } from '../domain/text.js';
import { applyInvite } from './inviteEffects.js';
import { isExcludedFromInvite } from './invites.js';
import { lookUpInvite } from './lookUpInvite.js';
import { savePeople } from './savePeople.js';

function requireRedeemable(invite, { user, membership, now }) {
    const isBlockedByRemoval = membership
        ? membership.status === 'removed' && !canRejoinWith(membership, invite)
        : isExcludedFromInvite(invite, user.email);
    if (isBlockedByRemoval) {
        throw createPermissionError(`userId "${user.userId}" was removed`, 'people.errors.memberRemoved');
    }
    if (invite.status === 'revoked') {
        throw createPreconditionError('Invite has status "revoked"', 'people.errors.inviteRevoked');
    }
    if (invite.usesLeft <= 0) {
        throw createPreconditionError('Invite has usesLeft 0', 'people.errors.inviteUsedUp');
    }
    if (invite.expiresAt <= now) {
        throw createPreconditionError(`Invite expired at ${invite.expiresAt}`, 'people.errors.inviteExpired');
    }
}

function buildResult({ institutionId, role }, studentId) {
    return { institutionId, role, ...(studentId && { studentId }) };
}

/** Changes nothing, so a repeat cannot undo an administrator's later demotion, move or unlinking. */
async function repeatRedemption(transaction, membership, redeemedStudentId) {
    if (!redeemedStudentId) return buildResult(membership);
    const student = await transaction.get('students', redeemedStudentId);
    const studentId = student.mergedIntoId ?? student.id;
    if (!holdsStudent(membership, studentId)) {
        throw createPreconditionError(
            `userId "${membership.id}" no longer holds studentId "${studentId}"`,
            'people.errors.studentNoLongerHeld',
        );
    }
    return buildResult(membership, studentId);
}

async function redeemInvite(transaction, { code, displayName, studentName, user, now }) {
    const { institutionId } = transaction;
    const invite = await requireRecord(transaction, '/invites', code);
    const storedMembership = await transaction.get('memberships', user.userId);
    const isMember = storedMembership?.status === 'active';

    // One login may redeem a class code once for each child.
    const isClassCode = invite.role === 'student' && !invite.studentId;
    const pupilName = isClassCode ? (studentName ?? displayName) : '';
    const redemptionId = deriveId(code, user.userId, toSearchKey(pupilName));
    if (isMember && redemptionId in invite.redemptions) {
        return repeatRedemption(transaction, storedMembership, invite.redemptions[redemptionId]);
    }
    requireRedeemable(invite, { user, membership: storedMembership, now });

    const membership = isMember
        ? { ...storedMembership, role: getHigherRole(storedMembership.role, invite.role) }
        : buildMembership({ ...user, institutionId, displayName, role: invite.role, now });
    const changes = await applyInvite(transaction, { invite, membership, pupilName, redemptionId, now });
    await savePeople(transaction, { ...changes, memberships: [membership] });

    const studentId = changes.students?.[0].id ?? null;
    const usesLeft = invite.usesLeft - 1;
    transaction.update('/invites', code, {
        usesLeft,
        status: usesLeft > 0 ? 'open' : 'used',
        redemptions: { ...invite.redemptions, [redemptionId]: studentId },
    });
    return buildResult(membership, studentId);
}

export const joinWithInvite = defineUserCallable(
    { schema: joinWithInviteSchema },
    async ({ input, user, now }) => {
        const { institutionId } = await lookUpInvite({ code: input.code, userId: user.userId, now });
        // A class that joins together writes the same invite and roster, and those transactions would abort
        // one another. The queue only saves those retries: the transaction is what limits the uses.
        return runSerially(institutionId, () =>
            openStore(institutionId).runTransaction((transaction) =>
                redeemInvite(transaction, { ...input, user, now }),
            ),
        );
    },
);

/** What a code is for, so that the app asks for the right names and a parent notices a swapped slip. */
export const previewInvite = defineUserCallable({ schema: codeInputSchema }, async ({ input, user, now }) => {
    const invite = await lookUpInvite({ code: input.code, userId: user.userId, now });
    const store = openStore(invite.institutionId);
    const membership = await store.get('memberships', user.userId);
    requireRedeemable(invite, { user, membership, now });
    const loadName = async (collection, id) => id && (await requireRecord(store, collection, id)).name;
    return {
        role: invite.role,
        isMember: membership?.status === 'active',
        institutionName: await loadName('/institutions', invite.institutionId),
        className: await loadName('classes', invite.classId),
        studentName: await loadName('students', invite.studentId),
    };
});
