import { listUnique } from '../arrays.js';
import { EVERYONE_AUDIENCE, getClassAudience, getStudentAudience, STAFF_ROLES } from './access.js';

const mapNamesById = (records) => Object.fromEntries(records.map(({ id, name }) => [id, name]));

/**
 * The four lists that the rules read, from the classes that name this login and the students it holds.
 * The names beside them let the switcher and the People list draw a login without further reads.
 */
export function deriveAccessLists(membership, classes, students) {
    if (membership.status !== 'active') {
        return {
            studentIds: [],
            classIds: [],
            pupilIds: [],
            audiences: [],
            studentNames: {},
            classNames: {},
        };
    }
    const taughtClasses = STAFF_ROLES.includes(membership.role)
        ? classes.filter((schoolClass) => schoolClass.teacherIds.includes(membership.userId))
        : [];
    const heldStudents = students.filter(
        (student) => student.holderId === membership.userId && student.status === 'active',
    );
    const studentIds = heldStudents.map((student) => student.id).sort();
    const classIds = taughtClasses.map((schoolClass) => schoolClass.id).sort();
    const audienceClassIds = listUnique([
        ...classIds,
        ...heldStudents.flatMap((student) => student.classIds),
    ]).sort();
    return {
        studentIds,
        classIds,
        pupilIds: listUnique(taughtClasses.flatMap((schoolClass) => schoolClass.studentIds)).sort(),
        audiences: [
            EVERYONE_AUDIENCE,
            ...audienceClassIds.map(getClassAudience),
            ...studentIds.map(getStudentAudience),
        ],
        studentNames: mapNamesById(heldStudents),
        classNames: mapNamesById(taughtClasses.filter((schoolClass) => !schoolClass.isArchived)),
    };
}
