import { createPreconditionError } from '../core/errors.js';
import { createDocumentId, deriveId } from '../core/ids.js';
import { invitesByRequest } from '../domain/people/queries.js';
import {
    classInputSchema,
    codeInputSchema,
    createInviteSchema,
    INVITE_MAX_DAYS,
} from '../domain/people/schemas.js';
import { compareByName } from '../domain/text.js';
import { DAY_MS } from '../domain/time.js';
import { defineAdminCall } from './adminCall.js';
import { addInvite, loadPersonalInvites, revokeInvites } from './invites.js';
import { requireActiveClass, requireUnheldStudent } from './peopleGuards.js';

// A slip needs time to reach home.
const REPRINT_MIN_VALIDITY_MS = 7 * DAY_MS;

function hasSameTerms(invite, { role, classId, studentId, days, uses }) {
    return (
        invite.role === role &&
        invite.classId === (classId ?? null) &&
        invite.studentId === (studentId ?? null) &&
        invite.expiresAt - invite.createdAt === days * DAY_MS &&
        invite.uses === uses
    );
}

export const createInvite = defineAdminCall(
    createInviteSchema,
    async (transaction, { input, callerId, now }) => {
        const { requestId, ...fields } = input;
        const requestKey = deriveId(transaction.institutionId, createDocumentId(callerId, requestId));
        const [existingInvite] = await transaction.query(invitesByRequest, { requestKey });
        if (existingInvite) {
            if (hasSameTerms(existingInvite, fields)) return { code: existingInvite.id };
            // An edited retry gets a new code, so that a code already handed out never changes its role.
            revokeInvites(transaction, [existingInvite]);
            transaction.update('/invites', existingInvite.id, { requestKey: null });
        }

        if (fields.classId) await requireActiveClass(transaction, fields.classId);
        if (fields.studentId) await requireUnheldStudent(transaction, fields.studentId);
        const invite = await addInvite(transaction, { ...fields, requestKey, createdBy: callerId, now });
        return { code: invite.id };
    },
);

export const revokeInvite = defineAdminCall(codeInputSchema, async (transaction, { input }) => {
    const invite = await transaction.get('/invites', input.code);
    if (invite?.institutionId !== transaction.institutionId) {
        throw createPreconditionError('code matches no invite of this institution', 'errors.notFound');
    }
    if (invite.status === 'open') revokeInvites(transaction, [invite]);
});

/** A personal code for each pupil of the class who has no login. Printing again reuses the same codes. */
export const issueCodeSlips = defineAdminCall(
    classInputSchema,
    async (transaction, { input, callerId, now }) => {
        const schoolClass = await requireActiveClass(transaction, input.classId);
        const pupils = await transaction.getMany('students', schoolClass.studentIds);
        const unheldPupils = pupils.filter((pupil) => !pupil.holderId).sort(compareByName);
        const invites = await loadPersonalInvites(transaction, schoolClass.studentIds);
        const reusableInvites = invites.filter(({ expiresAt }) => expiresAt - now >= REPRINT_MIN_VALIDITY_MS);

        async function buildSlip({ id: studentId, name, guardianName }) {
            const fields = {
                role: 'student',
                studentId,
                days: INVITE_MAX_DAYS,
                uses: 1,
                createdBy: callerId,
            };
            const invite =
                reusableInvites.find((candidate) => candidate.studentId === studentId) ??
                (await addInvite(transaction, { ...fields, now }));
            return { studentId, name, guardianName, code: invite.id, expiresAt: invite.expiresAt };
        }

        return { slips: await Promise.all(unheldPupils.map(buildSlip)) };
    },
);
