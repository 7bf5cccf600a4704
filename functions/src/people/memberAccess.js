// The steps of taking access away from a login, shared by demotion, removal and account deletion.
import { createPreconditionError } from '../core/errors.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { classesByTeacher, membershipsByRoles, studentsByHolder } from '../domain/people/queries.js';
import { revokeAllInvites } from './invites.js';

export async function hasOtherMembers(reader, { userId }, roles) {
    const memberships = await reader.query(membershipsByRoles, { status: 'active', roles, limit: 2 });
    return memberships.some((membership) => membership.userId !== userId);
}

/** An administrator can read every invite, so none that is still open may outlast their role. */
export async function endAdminRole(transaction, membership) {
    if (!(await hasOtherMembers(transaction, membership, ADMIN_ROLES))) {
        throw createPreconditionError(
            `userId "${membership.userId}" is the last administrator`,
            'people.errors.lastAdmin',
        );
    }
    await revokeAllInvites(transaction);
}

/** The login's classes, without it among their teachers. */
export async function unassignClasses(transaction, { userId }) {
    const classes = await transaction.query(classesByTeacher, { userId });
    return classes.map((schoolClass) => ({
        ...schoolClass,
        teacherIds: schoolClass.teacherIds.filter((teacherId) => teacherId !== userId),
    }));
}

/** The login's students, without a holder, so that another login can take them over. */
export async function unlinkStudents(transaction, { userId }) {
    const students = await transaction.query(studentsByHolder, { userId });
    return students.map((student) => ({ ...student, holderId: null }));
}
