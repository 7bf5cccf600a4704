import { compareByName } from '@rehal/functions/domain/text';

/** A class's current pupils as { id, name }, by name. */
export function listPupils({ studentIds, roster }) {
    return studentIds.map((id) => ({ id, name: roster[id].name })).sort(compareByName);
}

/** The names of a student's current classes. */
export function listClassNames(student) {
    return student.enrolments
        .filter((enrolment) => enrolment.leftAt === null)
        .map((enrolment) => enrolment.className);
}
