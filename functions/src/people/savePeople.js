import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { createPreconditionError } from '../core/errors.js';
import { indexById, listIds, listUnique } from '../domain/arrays.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { deriveAccessLists } from '../domain/people/accessLists.js';
import { INSTITUTION_MAX_CLASSES } from '../domain/people/limits.js';
import { allClasses, classesByTeacher, studentsByHolder } from '../domain/people/queries.js';
import { listCurrentClassIds, updateRoster } from '../domain/people/records.js';
import { buildSearchKeys } from '../domain/people/searchKeys.js';
import { toSearchKey } from '../domain/text.js';
import { requireWithinLimit, requireWithinSizeLimits } from './sizeLimits.js';

/** A record in `changedRecords` replaces the stored one with the same id. */
function overlayRecords(storedRecords, changedRecords) {
    return [...indexById([...storedRecords, ...changedRecords]).values()];
}

async function loadExisting(transaction, collection, ids) {
    const records = await transaction.getMany(collection, listUnique(ids.filter(Boolean)));
    return records.filter(Boolean);
}

function writeChanged(transaction, collection, storedRecords, records) {
    const storedById = indexById(storedRecords);
    const changedRecords = records.filter((record) => !isDeepStrictEqual(record, storedById.get(record.id)));
    requireWithinSizeLimits(collection, storedRecords, changedRecords);
    changedRecords.forEach((record) => transaction.set(collection, record.id, record));
}

async function requireClassCapacity(transaction, newClassCount) {
    if (newClassCount === 0) return;
    const size = (await transaction.count(allClasses)) + newClassCount;
    requireWithinLimit({ name: 'institutionClasses', size, maximum: INSTITUTION_MAX_CLASSES });
}

function listRenamedClassPupilIds(storedClasses, classes) {
    const classesById = indexById(classes);
    return storedClasses
        .filter((storedClass) => storedClass.name !== classesById.get(storedClass.id).name)
        .flatMap((storedClass) => Object.keys(storedClass.roster));
}

function addDerivedStudentFields(student, classesById) {
    const enrolments = student.enrolments.map((enrolment) => {
        const schoolClass = classesById.get(enrolment.classId);
        if (!schoolClass) {
            throw createPreconditionError(`classId "${enrolment.classId}" does not exist`, 'errors.notFound');
        }
        return { ...enrolment, className: schoolClass.name };
    });
    return {
        ...student,
        studentId: student.id,
        enrolments,
        classIds: listCurrentClassIds(student),
        allHolderIds: listUnique([...(student.allHolderIds ?? []), student.holderId].filter(Boolean)),
        nameKey: toSearchKey(student.name),
        searchKeys: buildSearchKeys(student.name),
    };
}

async function addDerivedMembershipFields(transaction, membership, classes, students) {
    const [storedClasses, storedStudents] = await Promise.all([
        transaction.query(classesByTeacher, { userId: membership.userId }),
        transaction.query(studentsByHolder, { userId: membership.userId }),
    ]);
    const accessLists = deriveAccessLists(
        membership,
        overlayRecords(storedClasses, classes),
        overlayRecords(storedStudents, students),
    );
    return {
        ...membership,
        ...accessLists,
        nameKey: toSearchKey(membership.displayName),
        searchKeys: listUnique([membership.displayName, membership.email].flatMap(buildSearchKeys)),
    };
}

/** Members cannot read each other's memberships, so the institution carries the names of its staff. */
function writeStaffNames(transaction, storedMemberships, memberships) {
    const storedById = indexById(storedMemberships);
    const getStaffName = (membership) =>
        STAFF_ROLES.includes(membership?.role) ? membership.displayName : null;
    for (const membership of memberships) {
        const staffName = getStaffName(membership);
        if (staffName && staffName !== getStaffName(storedById.get(membership.id))) {
            transaction.merge('/institutions', transaction.institutionId, {
                staffNames: { [membership.id]: staffName },
            });
        }
    }
}

function deleteMembership(transaction, userId) {
    transaction.delete('memberships', userId);
    transaction.merge('/institutions', transaction.institutionId, {
        staffNames: { [userId]: FieldValue.delete() },
    });
}

/**
 * The only writer of students, classes and memberships. Takes whole records and, in the same transaction,
 * updates every copy: class rosters, class names on students, and each affected login's access lists.
 * It refuses a change that would pass a limit in domain/people/limits.js.
 * Call it once in a transaction, because a second call would not see the first one's writes.
 */
export async function savePeople(
    transaction,
    { students = [], classes = [], memberships = [], deletedUserIds = [] },
) {
    const editedClasses = await loadExisting(transaction, 'classes', listIds(classes));
    await requireClassCapacity(transaction, classes.length - editedClasses.length);
    const storedStudents = await loadExisting(transaction, 'students', [
        ...listIds(students),
        ...listRenamedClassPupilIds(editedClasses, classes),
    ]);
    const studentVersions = [...storedStudents, ...students];
    const storedClasses = await loadExisting(transaction, 'classes', [
        ...listIds(classes),
        ...studentVersions.flatMap((student) => student.enrolments.map((enrolment) => enrolment.classId)),
    ]);

    const classesById = indexById(overlayRecords(storedClasses, classes));
    const nextStudents = overlayRecords(storedStudents, students).map((student) =>
        addDerivedStudentFields(student, classesById),
    );
    const nextClasses = [...classesById.values()].map((schoolClass) =>
        updateRoster(schoolClass, nextStudents),
    );

    const storedMemberships = await loadExisting(transaction, 'memberships', [
        ...listIds(memberships),
        ...studentVersions.map((student) => student.holderId),
        ...[...storedClasses, ...classes].flatMap((schoolClass) => schoolClass.teacherIds),
    ]);
    const nextMemberships = await Promise.all(
        overlayRecords(storedMemberships, memberships).map((membership) =>
            addDerivedMembershipFields(transaction, membership, nextClasses, nextStudents),
        ),
    );

    writeChanged(transaction, 'students', storedStudents, nextStudents);
    writeChanged(transaction, 'classes', storedClasses, nextClasses);
    writeChanged(transaction, 'memberships', storedMemberships, nextMemberships);
    writeStaffNames(transaction, storedMemberships, memberships);
    deletedUserIds.forEach((userId) => deleteMembership(transaction, userId));
}
