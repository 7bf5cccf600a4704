import { buildMembership, buildStudent, listCurrentClassIds, setStudentClasses } from './records.js';

/** Stored in place of an erased name, so that past registers and reports keep a readable row. */
export const ERASED_NAME = 'Former student';

/** False for an erased record and for a merged duplicate, which remain only for the ids that name them. */
export function isEditableStudent(student) {
    return !student.erasedAt && !student.mergedIntoId;
}

export function markStudentRemoved(student, now) {
    if (student.status !== 'active') return student;
    return {
        ...setStudentClasses(student, [], now),
        status: 'removed',
        removedAt: now,
        formerClassIds: listCurrentClassIds(student),
        duplicateOfId: null,
        needsCleanup: true,
    };
}

export function markStudentRestored(student, classIds, now) {
    const { removedAt, formerClassIds, needsCleanup, ...fields } = student;
    return setStudentClasses({ ...fields, status: 'active' }, classIds, now);
}

/** Copies only the listed fields, so that a field added to students later is erased by default. */
export function markStudentErased(student, now) {
    const { id, createdAt, status, enrolments, removedAt, mergedIntoId } = markStudentRemoved(student, now);
    return {
        ...buildStudent({ id, name: ERASED_NAME, now: createdAt }),
        status,
        enrolments,
        removedAt,
        mergedIntoId,
        erasedAt: student.erasedAt ?? now,
        needsCleanup: true,
    };
}

/**
 * `removalCause` is 'administrator', or 'noStudents' for a family login that lost its last student.
 * `institutionName` is copied because a removed member can no longer read the institution.
 */
export function markMembershipRemoved(membership, { removalCause, institutionName, now }) {
    return { ...membership, status: 'removed', removedAt: now, removalCause, institutionName };
}

export function markMembershipRestored(membership) {
    return buildMembership({ ...membership, now: membership.joinedAt });
}

/** A code for many people may be passed on to anyone, so it never overrides an administrator's removal. */
export function canRejoinWith(removedMembership, invite) {
    const isNewInvite = invite.createdAt > removedMembership.removedAt;
    return removedMembership.removalCause === 'noStudents'
        ? isNewInvite || invite.studentId !== null
        : isNewInvite && invite.uses === 1;
}
