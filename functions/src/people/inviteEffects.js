// What each kind of invite changes. Every function resolves to { students, classes } for savePeople.
import {
    addTeacher,
    buildStudent,
    listCurrentClassIds,
    setStudentClasses,
} from '../domain/people/records.js';
import { toSearchKey } from '../domain/text.js';
import { findLikelyDuplicateId } from './findDuplicate.js';
import { loadPersonalInvites, revokeInvites } from './invites.js';
import { requireActiveClass, requireUnheldStudent } from './peopleGuards.js';

function enrolStudent(student, schoolClass, now) {
    if (!schoolClass) return student;
    return setStudentClasses(student, [...listCurrentClassIds(student), schoolClass.id], now);
}

async function applyPersonalCode(transaction, { invite, schoolClass, membership, now }) {
    const student = await requireUnheldStudent(transaction, invite.studentId);
    const studentInvites = await loadPersonalInvites(transaction, [student.id]);
    const otherInvites = studentInvites.filter(({ id }) => id !== invite.id);
    revokeInvites(transaction, otherInvites);
    return { students: [enrolStudent({ ...student, holderId: membership.userId }, schoolClass, now)] };
}

/** A name selects only among the login's own students. Any other match is left to an administrator. */
async function applyClassCode(transaction, { schoolClass, membership, pupilName, redemptionId, now }) {
    const heldStudents = await transaction.getMany('students', membership.studentIds ?? []);
    const heldStudent = heldStudents.find(({ nameKey }) => nameKey === toSearchKey(pupilName));
    if (heldStudent) return { students: [enrolStudent(heldStudent, schoolClass, now)] };

    const student = buildStudent({ id: redemptionId, name: pupilName, holderId: membership.userId, now });
    const duplicateOfId = await findLikelyDuplicateId(transaction, { ...student, schoolClass });
    return { students: [enrolStudent({ ...student, duplicateOfId }, schoolClass, now)] };
}

export async function applyInvite(transaction, redemption) {
    const { classId, studentId, role } = redemption.invite;
    const schoolClass = classId ? await requireActiveClass(transaction, classId) : null;
    if (studentId) return applyPersonalCode(transaction, { ...redemption, schoolClass });
    if (role === 'student') return applyClassCode(transaction, { ...redemption, schoolClass });
    return { classes: schoolClass ? [addTeacher(schoolClass, redemption.membership.userId)] : [] };
}
