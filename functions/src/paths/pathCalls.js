import { defineCallable } from '../core/defineFunction.js';
import { createPermissionError, createPreconditionError } from '../core/errors.js';
import { requireClassAccess, requireRecord } from '../core/guards.js';
import { listUnique } from '../domain/arrays.js';
import { buildEnrolment, canEnrol, getEnrolmentId } from '../domain/paths/enrolments.js';
import { enrolmentsByPath } from '../domain/paths/queries.js';
import {
    enrolInPathSchema,
    isValidPath,
    stopEnrolmentSchema,
    takeOverPathSchema,
} from '../domain/paths/schemas.js';
import { canManageClass, STAFF_ROLES } from '../domain/people/access.js';
import { listAssignableStudentIds } from '../domain/tasks/tasks.js';
import { loadClock } from '../tasks/loadClock.js';
import { saveAssignments } from '../tasks/saveAssignments.js';
import { syncEnrolment } from './syncEnrolment.js';

async function loadStudentIdsToEnrol(transaction, { classId, studentIds }) {
    const rosterIds = listAssignableStudentIds(await requireRecord(transaction, 'classes', classId));
    if (studentIds?.some((studentId) => !rosterIds.includes(studentId))) {
        throw createPreconditionError(
            `studentIds [${studentIds}] are not all in classId "${classId}"`,
            'paths.errors.notInClass',
        );
    }
    return listUnique(studentIds ?? rosterIds);
}

/** Enrols `studentIds`, or the whole class. A student who was enrolled before continues after their approved steps. */
export const enrolInPath = defineCallable(
    { schema: enrolInPathSchema, roles: STAFF_ROLES },
    async ({ input, membership, store, now }) => {
        const { pathId, classId } = input;
        requireClassAccess(membership, classId);
        const clock = await loadClock(store, now);
        return store.runTransaction(async (transaction) => {
            const path = await requireRecord(transaction, 'paths', pathId);
            if (!isValidPath(path)) throw createPreconditionError(`pathId "${pathId}" has invalid steps`);
            const studentIds = await loadStudentIdsToEnrol(transaction, input);
            const enrolmentIds = studentIds.map((studentId) => getEnrolmentId(pathId, studentId));
            const storedEnrolments = await transaction.getMany('pathEnrolments', enrolmentIds);
            const enrolments = studentIds
                .map(
                    (studentId, index) =>
                        storedEnrolments[index] ?? buildEnrolment({ pathId, studentId, now }),
                )
                .filter((enrolment) => canEnrol(enrolment, path))
                .map((enrolment) => ({ ...enrolment, classId, status: 'active' }));
            const changes = await Promise.all(
                enrolments.map((enrolment) => syncEnrolment(transaction, { enrolment, clock })),
            );
            saveAssignments(transaction, changes.flat());
            return { enrolledCount: enrolments.length };
        });
    },
);

export const stopEnrolment = defineCallable(
    { schema: stopEnrolmentSchema, roles: STAFF_ROLES },
    async ({ input, membership, store, now }) => {
        const clock = await loadClock(store, now);
        await store.runTransaction(async (transaction) => {
            const storedEnrolment = await requireRecord(transaction, 'pathEnrolments', input.enrolmentId);
            requireClassAccess(membership, storedEnrolment.classId);
            if (storedEnrolment.status !== 'active') return;
            const enrolment = { ...storedEnrolment, status: 'stopped' };
            saveAssignments(transaction, await syncEnrolment(transaction, { enrolment, clock }));
        });
    },
);

async function requirePathAccess(store, membership, pathId) {
    if (membership.role === 'admin') return;
    const enrolments = await store.queryFields(enrolmentsByPath.forInstitution, { pathId }, ['classId']);
    if (!enrolments.some(({ classId }) => canManageClass(membership, classId)))
        throw createPermissionError(`userId "${membership.userId}" teaches nobody on pathId "${pathId}"`);
}

/** Makes the caller the author of a path whose author is no longer on the staff. */
export const takeOverPath = defineCallable(
    { schema: takeOverPathSchema, roles: STAFF_ROLES },
    ({ input: { pathId }, membership, store }) =>
        store.runTransaction(async (transaction) => {
            await requirePathAccess(store, membership, pathId);
            const { createdBy } = await requireRecord(transaction, 'paths', pathId);
            if (createdBy === membership.userId) return;
            const author = await transaction.get('memberships', createdBy);
            if (author?.status === 'active' && STAFF_ROLES.includes(author.role)) {
                throw createPreconditionError(
                    `The author "${createdBy}" of pathId "${pathId}" is active staff`,
                    'paths.errors.authorPresent',
                );
            }
            transaction.update('paths', pathId, { createdBy: membership.userId });
        }),
);
