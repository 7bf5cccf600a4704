import { createPreconditionError } from '../core/errors.js';
import { indexById } from '../domain/arrays.js';
import {
    CLASS_MAX_STUDENTS,
    CLASS_MAX_TEACHERS,
    LOGIN_MAX_STUDENTS,
    ROSTER_MAX_ENTRIES,
    STUDENT_MAX_CLASSES,
    TEACHER_MAX_CLASSES,
} from '../domain/people/limits.js';

const LIMITS_BY_COLLECTION = {
    students: [{ name: 'studentClasses', field: 'classIds', maximum: STUDENT_MAX_CLASSES }],
    classes: [
        { name: 'classStudents', field: 'studentIds', maximum: CLASS_MAX_STUDENTS },
        { name: 'classRoster', field: 'roster', maximum: ROSTER_MAX_ENTRIES },
        { name: 'classTeachers', field: 'teacherIds', maximum: CLASS_MAX_TEACHERS },
    ],
    memberships: [
        { name: 'loginStudents', field: 'studentIds', maximum: LOGIN_MAX_STUDENTS },
        { name: 'teacherClasses', field: 'classIds', maximum: TEACHER_MAX_CLASSES },
    ],
};

/** `name` is a key of the i18n group people.limits. */
export function requireWithinLimit({ name, size, maximum }) {
    if (size <= maximum) return;
    throw createPreconditionError(
        `${name} size ${size} exceeds the maximum of ${maximum}`,
        `people.limits.${name}`,
        { values: { maximum } },
    );
}

/** Only growth is refused, so a record that is over a limit can still be reduced. */
export function requireWithinSizeLimits(collection, storedRecords, records) {
    const storedById = indexById(storedRecords);
    for (const { name, field, maximum } of LIMITS_BY_COLLECTION[collection]) {
        const getSize = (record) => Object.keys(record?.[field] ?? {}).length;
        for (const record of records) {
            const size = getSize(record);
            if (size > getSize(storedById.get(record.id))) requireWithinLimit({ name, size, maximum });
        }
    }
}
