import { deriveAccessLists } from '@rehal/functions/domain/people/accessLists';
import { buildStudent } from '@rehal/functions/domain/people/records';
import { buildSearchKeys } from '@rehal/functions/domain/people/searchKeys';
import { toSearchKey } from '@rehal/functions/domain/text';
import { BASE_RECORDS, NOW } from './records';

/** A student in no class, with the fields that savePeople derives. */
export function buildStoredStudent(id, name) {
    return {
        ...buildStudent({ id, name, now: NOW }),
        studentId: id,
        classIds: [],
        nameKey: toSearchKey(name),
        searchKeys: buildSearchKeys(name),
    };
}

/** The base membership of `userId`, holding exactly the base students named by `studentIds`. */
export function buildHolder(userId, studentIds) {
    const membership = BASE_RECORDS.memberships.find(({ id }) => id === userId);
    const students = BASE_RECORDS.students
        .filter(({ id }) => studentIds.includes(id))
        .map((student) => ({ ...student, holderId: userId }));
    return { ...membership, ...deriveAccessLists(membership, BASE_RECORDS.classes, students) };
}
