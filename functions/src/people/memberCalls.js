import { createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';
import { listIds } from '../domain/arrays.js';
import { deriveId } from '../core/ids.js';
import { holdsStudent } from '../domain/people/access.js';
import { studentsByHolder } from '../domain/people/queries.js';
import { addTeacher, buildStudent } from '../domain/people/records.js';
import {
    isEditableStudent,
    markMembershipRemoved,
    markMembershipRestored,
    markStudentRemoved,
} from '../domain/people/removal.js';
import { changeRoleSchema, memberInputSchema, removeMemberSchema } from '../domain/people/schemas.js';
import { defineAdminCall, defineRemovalCall } from './adminCall.js';
import { revokePersonalInvites } from './invites.js';
import { endAdminRole, unassignClasses, unlinkStudents } from './memberAccess.js';
import { savePeople } from './savePeople.js';
import { buildRestoredStudent } from './studentRemoval.js';

export const changeRole = defineAdminCall(changeRoleSchema, async (transaction, { input, now }) => {
    const { userId, role } = input;
    const membership = await requireRecord(transaction, 'memberships', userId);
    if (membership.status !== 'active') throw createPreconditionError(`userId "${userId}" is removed`);
    if (membership.role === role) return;
    if (membership.role === 'admin') await endAdminRole(transaction, membership);

    const changes = { memberships: [{ ...membership, role }] };
    if (role === 'student') changes.classes = await unassignClasses(transaction, membership);
    if (role === 'student' && membership.studentIds.length === 0) {
        // A student login has no screens without a student record.
        const id = deriveId(userId, now);
        changes.students = [buildStudent({ id, name: membership.displayName, holderId: userId, now })];
    }
    await savePeople(transaction, changes);
});

/** By default a family login's students leave with it, and the children of staff stay. */
export const removeMember = defineRemovalCall(removeMemberSchema, async (transaction, { input, now }) => {
    const membership = await requireRecord(transaction, 'memberships', input.userId);
    if (membership.status === 'removed') return membership.formerStudentIds ?? [];
    if (membership.role === 'admin') await endAdminRole(transaction, membership);

    const leavingIds = input.studentIds ?? (membership.role === 'student' ? membership.studentIds : []);
    if (!leavingIds.every((studentId) => holdsStudent(membership, studentId))) {
        throw createPreconditionError(`userId "${input.userId}" does not hold all of [${leavingIds}]`);
    }
    const classes = await unassignClasses(transaction, membership);
    const students = await unlinkStudents(transaction, membership);
    const { name: institutionName } = await transaction.getInstitution();
    const removedMembership = {
        ...markMembershipRemoved(membership, { removalCause: 'administrator', institutionName, now }),
        formerClassIds: listIds(classes),
        formerStudentIds: listIds(students),
    };
    await revokePersonalInvites(transaction, leavingIds);
    await savePeople(transaction, {
        memberships: [removedMembership],
        classes,
        students: students.map((student) =>
            leavingIds.includes(student.id) ? markStudentRemoved(student, now) : student,
        ),
    });
    return leavingIds;
});

/** The login's former students that nobody else has taken over. Those who left with it return with it. */
async function relinkStudents(transaction, membership, now) {
    const { userId, formerStudentIds = [], removedAt } = membership;
    const formerStudents = await transaction.getMany('students', formerStudentIds);
    const students = [
        ...(await transaction.query(studentsByHolder, { userId })),
        ...formerStudents.filter((student) => !student.holderId && isEditableStudent(student)),
    ];
    const relinkStudent = async (student) => ({
        ...(student.removedAt === removedAt
            ? await buildRestoredStudent(transaction, student, now)
            : student),
        holderId: userId,
    });
    return Promise.all(students.map(relinkStudent));
}

export const restoreMember = defineAdminCall(memberInputSchema, async (transaction, { input, now }) => {
    const { userId } = input;
    const membership = await requireRecord(transaction, 'memberships', userId);
    if (membership.status === 'active') return;

    const students = await relinkStudents(transaction, membership, now);
    if (membership.role === 'student' && !students.some((student) => student.status === 'active')) {
        throw createPreconditionError(
            `userId "${userId}" has no student to hold`,
            'people.errors.noStudentToRestore',
        );
    }
    const formerClasses = await transaction.getMany('classes', membership.formerClassIds ?? []);
    await revokePersonalInvites(transaction, listIds(students));
    await savePeople(transaction, {
        memberships: [markMembershipRestored(membership)],
        students,
        classes: formerClasses.map((schoolClass) => addTeacher(schoolClass, userId)),
    });
});
