import { defineUserCallable } from '../core/defineFunction.js';
import { createPermissionError, createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';
import { deriveId } from '../core/ids.js';
import { openStore } from '../core/store.js';
import { listUnique } from '../domain/arrays.js';
import { getHigherRole } from '../domain/people/access.js';
import { buildMembership, buildStudent, setStudentClasses } from '../domain/people/records.js';
import { joinWithInviteSchema } from '../domain/people/schemas.js';
import { toSearchKey } from '../domain/text.js';
import { savePeople } from './savePeople.js';

async function requireInvite(reader, code) {
    const invite = await reader.get('/invites', code);
    if (!invite) throw createPreconditionError('code matches no invite', 'people.errors.inviteUnknown');
    return invite;
}

function requireRedeemable(invite, now) {
    if (invite.expiresAt <= now) {
        throw createPreconditionError(`Invite expired at ${invite.expiresAt}`, 'people.errors.inviteExpired');
    }
    if (invite.usesLeft <= 0)
        throw createPreconditionError('Invite has usesLeft 0', 'people.errors.inviteUsedUp');
}

async function redeemInvite(transaction, { code, displayName, user, now }) {
    const { institutionId } = transaction;
    const invite = await requireInvite(transaction, code);
    const storedMembership = await transaction.get('memberships', user.userId);
    if (storedMembership?.status === 'removed') {
        throw createPermissionError(`userId "${user.userId}" was removed`, 'people.errors.memberRemoved');
    }

    const isStudentInvite = invite.role === 'student';
    // One login may redeem a class code once for each child.
    const redemptionId = deriveId(code, user.userId, isStudentInvite ? toSearchKey(displayName) : '');
    const result = { institutionId, ...(isStudentInvite && { studentId: redemptionId }) };
    if (storedMembership && invite.redemptionIds.includes(redemptionId))
        return { ...result, role: storedMembership.role };
    requireRedeemable(invite, now);

    const membership = storedMembership
        ? { ...storedMembership, role: getHigherRole(storedMembership.role, invite.role) }
        : buildMembership({ ...user, institutionId, displayName, role: invite.role, now });
    const changes = { memberships: [membership] };
    if (isStudentInvite) {
        const student = buildStudent({ id: redemptionId, name: displayName, holderId: user.userId, now });
        changes.students = [setStudentClasses(student, invite.classId ? [invite.classId] : [], now)];
    } else if (invite.classId) {
        const schoolClass = await requireRecord(transaction, 'classes', invite.classId);
        changes.classes = [
            { ...schoolClass, teacherIds: listUnique([...schoolClass.teacherIds, user.userId]) },
        ];
    }
    await savePeople(transaction, changes);
    transaction.update('/invites', code, {
        usesLeft: invite.usesLeft - 1,
        redemptionIds: [...invite.redemptionIds, redemptionId],
    });
    return { ...result, role: membership.role };
}

export const joinWithInvite = defineUserCallable(
    { schema: joinWithInviteSchema },
    async ({ input, user, now }) => {
        const { institutionId } = await requireInvite(openStore(null), input.code);
        return openStore(institutionId).runTransaction((transaction) =>
            redeemInvite(transaction, { ...input, user, now }),
        );
    },
);
