import { createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';
import { createDocumentId } from '../core/ids.js';
import { listUnique } from '../domain/arrays.js';
import { mergeStudentRecords } from '../domain/people/duplicates.js';
import { studentsByDuplicateOf, studentsByMergeTarget } from '../domain/people/queries.js';
import { buildStudent, setStudentClasses } from '../domain/people/records.js';
import {
    mergeStudentsSchema,
    moveStudentsSchema,
    saveStudentSchema,
    studentInputSchema,
} from '../domain/people/schemas.js';
import { defineAdminCall, defineRemovalCall } from './adminCall.js';
import { revokePersonalInvites } from './invites.js';
import { requireActiveClass, requireActiveStudent } from './peopleGuards.js';
import { savePeople } from './savePeople.js';

/** Adds a student, or edits the one that `studentId` names. An omitted field keeps its value. */
export const saveStudent = defineAdminCall(
    saveStudentSchema,
    async (transaction, { input, callerId, now }) => {
        const { studentId: existingStudentId, requestId, classIds, ...fields } = input;
        const studentId = existingStudentId ?? createDocumentId(callerId, requestId);
        const isEdit = existingStudentId || (await transaction.get('students', studentId));
        const baseStudent = isEdit
            ? await requireActiveStudent(transaction, studentId)
            : buildStudent({ id: studentId, name: fields.name, now });
        for (const classId of classIds ?? []) await requireActiveClass(transaction, classId);
        const student = classIds ? setStudentClasses(baseStudent, classIds, now) : baseStudent;
        await savePeople(transaction, { students: [{ ...student, ...fields }] });
        return { studentId };
    },
);

export const moveStudents = defineAdminCall(moveStudentsSchema, async (transaction, { input, now }) => {
    const { studentIds, fromClassId, toClassId } = input;
    await requireActiveClass(transaction, toClassId);
    const students = await Promise.all(
        listUnique(studentIds).map((studentId) => requireActiveStudent(transaction, studentId)),
    );
    const moveStudent = (student) => {
        const otherClassIds = student.classIds.filter((classId) => classId !== fromClassId);
        return setStudentClasses(student, [...otherClassIds, toClassId], now);
    };
    await savePeople(transaction, { students: students.map(moveStudent) });
});

export const dismissDuplicate = defineAdminCall(studentInputSchema, async (transaction, { input }) => {
    const student = await requireRecord(transaction, 'students', input.studentId);
    await savePeople(transaction, { students: [{ ...student, duplicateOfId: null }] });
});

/** Other records that name the source, changed to name the target, so that no chain of merges forms. */
async function redirectReferences(transaction, { sourceId, targetId }) {
    const mergedStudents = await transaction.query(studentsByMergeTarget, { studentId: sourceId });
    const flaggedStudents = await transaction.query(studentsByDuplicateOf, { studentId: sourceId });
    return [
        ...mergedStudents.map((student) => ({ ...student, mergedIntoId: targetId })),
        ...flaggedStudents
            .filter((student) => student.id !== targetId)
            .map((student) => ({ ...student, duplicateOfId: targetId })),
    ];
}

export const mergeStudents = defineRemovalCall(mergeStudentsSchema, async (transaction, { input, now }) => {
    const { sourceId, targetId } = input;
    const isRetry = (await transaction.get('students', sourceId))?.mergedIntoId === targetId;
    if (isRetry) return [sourceId];

    const source = await requireActiveStudent(transaction, sourceId);
    const target = await requireActiveStudent(transaction, targetId);
    if (source.holderId && target.holderId && source.holderId !== target.holderId) {
        throw createPreconditionError(
            `sourceId "${sourceId}" and targetId "${targetId}" have different holders`,
            'people.errors.mergeTwoLogins',
        );
    }
    await revokePersonalInvites(transaction, source.holderId ? [sourceId, targetId] : [sourceId]);
    await savePeople(transaction, {
        students: [
            ...mergeStudentRecords(source, target, now),
            ...(await redirectReferences(transaction, input)),
        ],
    });
    return [sourceId];
});
