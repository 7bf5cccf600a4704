import { canManageClass, canManageStudent, holdsStudent } from '../domain/people/access.js';
import { createPermissionError, createPreconditionError } from './errors.js';

export async function requireMembership(reader, userId, roles) {
    const membership = await reader.get('memberships', userId);
    if (membership?.status !== 'active' || !roles.includes(membership.role)) {
        throw createPermissionError(`userId "${userId}" has no active membership with a role in [${roles}]`);
    }
    return membership;
}

export function requireClassAccess(membership, classId) {
    if (!canManageClass(membership, classId)) {
        throw createPermissionError(`userId "${membership.userId}" does not teach classId "${classId}"`);
    }
}

export function requirePupilAccess(membership, studentId) {
    if (!canManageStudent(membership, studentId)) {
        throw createPermissionError(`userId "${membership.userId}" does not teach studentId "${studentId}"`);
    }
}

export function requireHeldStudent(membership, studentId) {
    if (!holdsStudent(membership, studentId)) {
        throw createPermissionError(`userId "${membership.userId}" does not hold studentId "${studentId}"`);
    }
}

export async function requireRecord(reader, collection, id) {
    const record = await reader.get(collection, id);
    if (!record)
        throw createPreconditionError(`Document "${collection}/${id}" does not exist`, 'errors.notFound');
    return record;
}
