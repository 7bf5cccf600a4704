// An administrator's and a family's actions on people. `school` is a School from ./school.js.
import { createUserId } from './school.js';

export function callAsAdmin(school, name, input) {
    return school.call(name, school.adminId, input);
}

/** Adds a student without a login. `fields` is { classIds, guardianName, guardianPhone }. */
export async function addStudent(school, name, fields = {}) {
    return (await callAsAdmin(school, 'saveStudent', { name, ...fields })).studentId;
}

export function moveStudent(school, studentId, { fromClassId, toClassId }) {
    return callAsAdmin(school, 'moveStudents', { studentIds: [studentId], fromClassId, toClassId });
}

export const removeStudent = (school, studentId) => callAsAdmin(school, 'removeStudent', { studentId });
export const restoreStudent = (school, studentId) => callAsAdmin(school, 'restoreStudent', { studentId });
export const eraseStudent = (school, studentId) => callAsAdmin(school, 'eraseStudent', { studentId });
export const unlinkStudent = (school, studentId) => callAsAdmin(school, 'unlinkStudent', { studentId });
export const archiveClass = (school, classId) => callAsAdmin(school, 'archiveClass', { classId });

export function mergeStudents(school, { sourceId, targetId }) {
    return callAsAdmin(school, 'mergeStudents', { sourceId, targetId });
}

/** `fields.studentIds` names the students who leave too. */
export function removeMember(school, userId, fields = {}) {
    return callAsAdmin(school, 'removeMember', { userId, ...fields });
}

export async function createInviteCode(school, fields = {}) {
    return (await callAsAdmin(school, 'createInvite', { role: 'student', days: 7, uses: 1, ...fields })).code;
}

/** Resolves to joinWithInvite's result, with the `userId` that joined. */
export async function joinWithCode(school, code, { userId = createUserId(), ...fields } = {}) {
    const input = { code, displayName: 'Samira Farouk', ...fields };
    return { userId, ...(await school.call('joinWithInvite', userId, input)) };
}

/** Links a login to the student through a personal code. Resolves to the login's userId. */
export async function linkStudent(school, studentId, userId = createUserId()) {
    await joinWithCode(school, await createInviteCode(school, { studentId }), { userId });
    return userId;
}
