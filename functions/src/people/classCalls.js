import { createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';
import { createDocumentId } from '../core/ids.js';
import { listUnique } from '../domain/arrays.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { addTeacher, buildClass, setStudentClasses } from '../domain/people/records.js';
import { assignClassesSchema, classInputSchema, saveClassSchema } from '../domain/people/schemas.js';
import { defineAdminCall } from './adminCall.js';
import { revokeClassInvites } from './invites.js';
import { unassignClasses } from './memberAccess.js';
import { savePeople } from './savePeople.js';

const isActiveStaff = (membership) =>
    membership?.status === 'active' && STAFF_ROLES.includes(membership.role);

async function requireActiveStaff(transaction, userIds) {
    const memberships = await transaction.getMany('memberships', userIds);
    if (!memberships.every(isActiveStaff)) {
        throw createPreconditionError(
            `teacherIds [${userIds}] must all be active staff`,
            'people.errors.teacherNotStaff',
        );
    }
}

export const saveClass = defineAdminCall(saveClassSchema, async (transaction, { input, callerId, now }) => {
    const { classId: existingClassId, requestId, ...fields } = input;
    const classId = existingClassId ?? createDocumentId(callerId, requestId);
    const storedClass = existingClassId
        ? await requireRecord(transaction, 'classes', classId)
        : await transaction.get('classes', classId);
    await requireActiveStaff(transaction, fields.teacherIds ?? []);
    const baseClass = storedClass ?? buildClass({ id: classId, name: fields.name, now });
    const teacherIds = listUnique(fields.teacherIds ?? baseClass.teacherIds);
    await savePeople(transaction, { classes: [{ ...baseClass, ...fields, teacherIds }] });
    return { classId };
});

/** Makes `classIds` exactly the classes that the member teaches. */
export const assignClasses = defineAdminCall(assignClassesSchema, async (transaction, { input }) => {
    const { userId, classIds } = input;
    await requireActiveStaff(transaction, [userId]);
    const previousClasses = await unassignClasses(transaction, input);
    const classes = await Promise.all(
        listUnique(classIds).map((id) => requireRecord(transaction, 'classes', id)),
    );
    await savePeople(transaction, {
        classes: [
            ...previousClasses.filter(({ id }) => !classIds.includes(id)),
            ...classes.map((schoolClass) => addTeacher(schoolClass, userId)),
        ],
    });
});

/** Ends the enrolments too, so that the class's teachers stop seeing its pupils' later records. */
export const archiveClass = defineAdminCall(classInputSchema, async (transaction, { input, now }) => {
    const schoolClass = await requireRecord(transaction, 'classes', input.classId);
    if (schoolClass.isArchived) return;
    const pupils = await transaction.getMany('students', schoolClass.studentIds);
    const listOtherClassIds = (pupil) => pupil.classIds.filter((classId) => classId !== schoolClass.id);
    await revokeClassInvites(transaction, schoolClass.id);
    await savePeople(transaction, {
        classes: [{ ...schoolClass, isArchived: true, formerStudentIds: schoolClass.studentIds }],
        students: pupils.map((pupil) => setStudentClasses(pupil, listOtherClassIds(pupil), now)),
    });
});

export const restoreClass = defineAdminCall(classInputSchema, async (transaction, { input, now }) => {
    const storedClass = await requireRecord(transaction, 'classes', input.classId);
    const { formerStudentIds = [], ...schoolClass } = storedClass;
    const formerPupils = await transaction.getMany('students', formerStudentIds);
    await savePeople(transaction, {
        classes: [{ ...schoolClass, isArchived: false }],
        students: formerPupils
            .filter((pupil) => pupil.status === 'active')
            .map((pupil) => setStudentClasses(pupil, [...pupil.classIds, schoolClass.id], now)),
    });
});
