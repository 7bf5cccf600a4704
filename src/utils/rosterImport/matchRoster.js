import { groupBy, listUnique } from '@rehal/functions/domain/arrays';
import { areNamesSimilar } from '@rehal/functions/domain/people/duplicates';
import { getClassKey } from '@rehal/functions/domain/roster/classPlan';
import { toSearchKey } from '@rehal/functions/domain/text';
import { listClassNames } from '../roster.js';
import { getPhoneKey } from './parsePhone.js';
import { buildIdPrefix, createIdAllocator, getIdPrefix } from './studentIds.js';

const getKeys = ({ name, guardianPhone }) => ({
    nameKey: toSearchKey(name).replaceAll(' ', ''),
    phoneKey: getPhoneKey(guardianPhone),
});

const haveSamePhone = (first, second) => first.phoneKey !== '' && first.phoneKey === second.phoneKey;
const haveDifferentPhones = (first, second) =>
    Boolean(first.phoneKey && second.phoneKey) && first.phoneKey !== second.phoneKey;

function isSameStudent(row, student) {
    if (haveDifferentPhones(row, student)) return false;
    return haveSamePhone(row, student) || student.classKeys.includes(row.classKey);
}

/** Maps rows to the students that they certainly are. A student is matched by one row at most. */
function matchStoredStudents(rows, students) {
    const studentsByRow = new Map();
    const matchedStudents = new Set();
    function matchRemainingRows(listCandidates) {
        for (const row of rows.filter((candidateRow) => !studentsByRow.has(candidateRow))) {
            const student = listCandidates(row)?.find((candidate) => !matchedStudents.has(candidate));
            if (!student) continue;
            studentsByRow.set(row, student);
            matchedStudents.add(student);
        }
    }
    const studentsByIdPrefix = groupBy(students, ({ id }) => getIdPrefix(id));
    const studentsByName = groupBy(students, ({ nameKey }) => nameKey);
    matchRemainingRows((row) => studentsByIdPrefix.get(row.idPrefix));
    matchRemainingRows((row) =>
        studentsByName.get(row.nameKey)?.filter((student) => isSameStudent(row, student)),
    );
    return studentsByRow;
}

/** Returns a function from a row to a student of the same name, or of a similar name and the same phone. */
function createSimilarStudentFinder(students) {
    const studentsByName = groupBy(students, ({ nameKey }) => nameKey);
    const studentsByPhone = groupBy(
        students.filter(({ phoneKey }) => phoneKey),
        ({ phoneKey }) => phoneKey,
    );
    return (row) =>
        studentsByName
            .get(row.nameKey)
            ?.find(
                (student) => !haveDifferentPhones(row, student) || student.classKeys.includes(row.classKey),
            ) ??
        studentsByPhone.get(row.phoneKey)?.find((student) => areNamesSimilar(row.name, student.name));
}

/** Siblings share a phone and classmates may share a name, but no two children share both. */
function describeRepeat(row, sameNameRows, studentsByRow) {
    const earlierRows = sameNameRows.slice(0, sameNameRows.indexOf(row));
    const sameChildRow = earlierRows.find((other) => haveSamePhone(row, other));
    if (sameChildRow)
        return {
            status: 'duplicate',
            otherLine: sameChildRow.line,
            sameChildKey: sameChildRow.key,
            isSelected: false,
        };
    const namesakeRow = earlierRows.find((other) => !haveDifferentPhones(row, other));
    if (namesakeRow)
        return {
            status: 'duplicate',
            otherLine: namesakeRow.line,
            isSelected: !studentsByRow.has(namesakeRow),
        };
    return { status: 'new', isSelected: true };
}

/**
 * Compares readRoster's entries with the stored students. Each result adds `key`, `status` ('new', 'existing'
 * or 'duplicate'), `isSelected` (whether to add it unless told otherwise), and the `student` or `otherLine`
 * that it resembles.
 */
export function matchRoster({ entries, storedStudents, institutionId, defaultClassName = '' }) {
    const students = storedStudents.map((student) => ({
        ...student,
        ...getKeys(student),
        classKeys: listClassNames(student).map(getClassKey),
    }));
    const rows = entries.map((entry) => {
        const className = entry.className || defaultClassName;
        const keys = { ...getKeys(entry), classKey: getClassKey(className) };
        const idPrefix = buildIdPrefix([institutionId, keys.nameKey, keys.classKey, keys.phoneKey]);
        return { ...entry, ...keys, className, idPrefix, key: `${entry.sheet}:${entry.line}` };
    });
    const studentsByRow = matchStoredStudents(rows, students);
    const matchedStudents = new Set(studentsByRow.values());
    const findSimilarStudent = createSimilarStudentFinder(
        students.filter((student) => !matchedStudents.has(student)),
    );
    const rowsByName = groupBy(rows, ({ nameKey }) => nameKey);

    return rows.map((row) => {
        if (studentsByRow.has(row))
            return { ...row, status: 'existing', student: studentsByRow.get(row), isSelected: false };
        const student = findSimilarStudent(row);
        if (student) return { ...row, status: 'duplicate', student, isSelected: false };
        return { ...row, ...describeRepeat(row, rowsByName.get(row.nameKey), studentsByRow) };
    });
}

/** The `students` input of importRoster. A child listed once for each class joins them all. */
export function buildImportedStudents(rows, storedStudents) {
    const allocateId = createIdAllocator(storedStudents.map(({ id }) => id));
    const repeatsByKey = groupBy(
        rows.filter((row) => !row.isSelected),
        (row) => row.sameChildKey,
    );
    return rows
        .filter((row) => row.isSelected)
        .map((row) => ({
            id: allocateId(row.idPrefix),
            name: row.name,
            guardianName: row.guardianName,
            guardianPhone: row.guardianPhone,
            classNames: listUnique(
                [row, ...(repeatsByKey.get(row.key) ?? [])].map(({ className }) => className),
            ).filter(Boolean),
        }));
}
