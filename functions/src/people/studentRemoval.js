import { createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';
import { indexById, listUnique } from '../domain/arrays.js';
import { areNamesSimilar } from '../domain/people/duplicates.js';
import { studentsByMergeTarget } from '../domain/people/queries.js';
import {
    ERASED_NAME,
    isEditableStudent,
    markMembershipRemoved,
    markMembershipRestored,
    markStudentErased,
    markStudentRemoved,
    markStudentRestored,
} from '../domain/people/removal.js';
import { studentInputSchema } from '../domain/people/schemas.js';
import { defineAdminCall, defineRemovalCall } from './adminCall.js';
import { revokePersonalInvites } from './invites.js';
import { savePeople } from './savePeople.js';

const loadHolders = (transaction, student) =>
    transaction.getMany('memberships', student.holderId ? [student.holderId] : []);

/**
 * The student's holder, if any, once it has lost the student. A family login left with none is removed:
 * it would otherwise go on reading the institution's announcements.
 */
async function releaseHolders(transaction, student, now) {
    const { name: institutionName } = await transaction.getInstitution();
    const isLeftEmpty = ({ status, role, studentIds }) =>
        status === 'active' && role === 'student' && studentIds.every((id) => id === student.id);
    return (await loadHolders(transaction, student)).map((holder) =>
        isLeftEmpty(holder)
            ? markMembershipRemoved(holder, { removalCause: 'noStudents', institutionName, now })
            : holder,
    );
}

/** The student, active again in those of their former classes that are not archived. */
export async function buildRestoredStudent(transaction, student, now) {
    const formerClasses = await transaction.getMany('classes', student.formerClassIds);
    const classIds = formerClasses.filter(({ isArchived }) => !isArchived).map(({ id }) => id);
    return markStudentRestored(student, classIds, now);
}

/** A pupil's own login carries their name too, even after it was unlinked. */
function eraseNameFromLogin(membership, names) {
    const isNamedAfterPupil = names.some((name) => areNamesSimilar(name, membership.displayName));
    if (membership.role !== 'student' || !isNamedAfterPupil) return membership;
    return membership.status === 'active'
        ? { ...membership, displayName: membership.email }
        : { ...membership, displayName: ERASED_NAME, email: '' };
}

export const unlinkStudent = defineAdminCall(studentInputSchema, async (transaction, { input, now }) => {
    const student = await requireRecord(transaction, 'students', input.studentId);
    await savePeople(transaction, {
        students: [{ ...student, holderId: null }],
        memberships: await releaseHolders(transaction, student, now),
    });
});

export const removeStudent = defineRemovalCall(studentInputSchema, async (transaction, { input, now }) => {
    const student = await requireRecord(transaction, 'students', input.studentId);
    await revokePersonalInvites(transaction, [student.id]);
    await savePeople(transaction, {
        students: [markStudentRemoved(student, now)],
        memberships: await releaseHolders(transaction, student, now),
    });
    return [student.id];
});

export const restoreStudent = defineAdminCall(studentInputSchema, async (transaction, { input, now }) => {
    const student = await requireRecord(transaction, 'students', input.studentId);
    if (student.status === 'active') return;
    if (!isEditableStudent(student)) {
        throw createPreconditionError(`studentId "${student.id}" is erased or merged`, 'errors.notFound');
    }
    const holders = await loadHolders(transaction, student);
    await savePeople(transaction, {
        students: [await buildRestoredStudent(transaction, student, now)],
        memberships: holders
            .filter(({ removalCause }) => removalCause === 'noStudents')
            .map(markMembershipRestored),
    });
});

export const eraseStudent = defineRemovalCall(studentInputSchema, async (transaction, { input, now }) => {
    const student = await requireRecord(transaction, 'students', input.studentId);
    // Duplicates come first, so that an unfinished merge moves its records before the student's are erased.
    const records = [...(await transaction.query(studentsByMergeTarget, input)), student];
    const names = records.map((record) => record.name);
    const holderIds = listUnique(records.flatMap((record) => record.allHolderIds));
    const holders = (await transaction.getMany('memberships', holderIds)).filter(Boolean);
    const loginsById = indexById([...holders, ...(await releaseHolders(transaction, student, now))]);
    await revokePersonalInvites(transaction, [student.id]);
    await savePeople(transaction, {
        students: records.map((record) => markStudentErased(record, now)),
        memberships: [...loginsById.values()].map((membership) => eraseNameFromLogin(membership, names)),
    });
    return records.map((record) => record.id);
});
