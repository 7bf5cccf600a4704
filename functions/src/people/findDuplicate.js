import { areNamesSimilar } from '../domain/people/duplicates.js';
import { studentsByNameKey } from '../domain/people/queries.js';
import { toSearchKey } from '../domain/text.js';

/**
 * The id of the student whom a new record most likely repeats, or null: a similar name in the class, or the
 * same name anywhere. A classmate ranks first, then an exact name, then a record that has no login.
 */
export async function findLikelyDuplicateId(transaction, { name, holderId, schoolClass }) {
    const nameKey = toSearchKey(name);
    const similarClassmateIds = (schoolClass?.studentIds ?? []).filter((studentId) =>
        areNamesSimilar(name, schoolClass.roster[studentId].name),
    );
    const candidates = [
        ...(await transaction.getMany('students', similarClassmateIds)),
        ...(await transaction.query(studentsByNameKey, { status: 'active', nameKey })),
    ];
    const compareBy = (isPreferred) => (first, second) => isPreferred(second) - isPreferred(first);
    const [bestCandidate] = candidates
        // Siblings' names are often alike, and their parent has just told them apart.
        .filter((student) => student.holderId !== holderId)
        .sort(compareBy((student) => !student.holderId))
        .sort(compareBy((student) => student.nameKey === nameKey))
        .sort(compareBy((student) => similarClassmateIds.includes(student.id)));
    return bestCandidate?.id ?? null;
}
