import { createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';

export async function requireActiveStudent(reader, studentId) {
    const student = await requireRecord(reader, 'students', studentId);
    if (student.status !== 'active') {
        throw createPreconditionError(`studentId "${studentId}" is removed`, 'people.errors.studentRemoved');
    }
    return student;
}

export async function requireUnheldStudent(reader, studentId) {
    const student = await requireActiveStudent(reader, studentId);
    if (student.holderId) {
        throw createPreconditionError(`studentId "${studentId}" has a holderId`, 'people.errors.studentHeld');
    }
    return student;
}

export async function requireActiveClass(reader, classId) {
    const schoolClass = await requireRecord(reader, 'classes', classId);
    if (schoolClass.isArchived) {
        throw createPreconditionError(`classId "${classId}" is archived`, 'people.errors.classArchived');
    }
    return schoolClass;
}
