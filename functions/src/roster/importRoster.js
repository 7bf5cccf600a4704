import { defineCallable } from '../core/defineFunction.js';
import { createPreconditionError } from '../core/errors.js';
import { requireMembership } from '../core/guards.js';
import { deriveId } from '../core/ids.js';
import { groupBy, indexById, splitIntoChunks } from '../domain/arrays.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { allClasses } from '../domain/people/queries.js';
import { buildClass, buildStudent, setStudentClasses } from '../domain/people/records.js';
import { findExceededLimit, getClassKey, planClasses } from '../domain/roster/classPlan.js';
import { importRosterSchema } from '../domain/roster/schemas.js';
import { savePeople } from '../people/savePeople.js';

const STUDENTS_PER_TRANSACTION = 100;

async function filterMissing(reader, collection, records) {
    const storedRecords = await reader.getMany(
        collection,
        records.map(({ id }) => id),
    );
    return records.filter((record, index) => !storedRecords[index]);
}

/** Concurrent imports derive the same id. A renamed or archived class may already hold the first one. */
function deriveClassId(key, storedClassesById) {
    let attempt = 0;
    while (storedClassesById.has(deriveId('class', key, attempt))) attempt += 1;
    return deriveId('class', key, attempt);
}

/** Resolves to each class's { id, name } by key. A limit is refused here, before anything is written. */
async function resolveClasses(store, entries) {
    const storedClasses = await store.query(allClasses);
    const plannedClasses = planClasses(entries, storedClasses);
    const exceededLimit = findExceededLimit(plannedClasses, storedClasses);
    if (exceededLimit) {
        const { reason, ...details } = exceededLimit;
        throw createPreconditionError(`students exceed a limit: ${reason}`, reason, details);
    }

    const storedClassesById = indexById(storedClasses);
    return new Map(
        plannedClasses.map(({ key, name, storedClass }) => [
            key,
            { id: storedClass?.id ?? deriveClassId(key, storedClassesById), name },
        ]),
    );
}

async function addMissingStudents(transaction, entries, classesByKey, now) {
    const listClasses = (entry) => entry.classNames.map((name) => classesByKey.get(getClassKey(name)));
    const newEntries = await filterMissing(transaction, 'students', entries);
    const joinedClasses = [...indexById(newEntries.flatMap(listClasses)).values()];
    const newClasses = await filterMissing(transaction, 'classes', joinedClasses);
    await savePeople(transaction, {
        classes: newClasses.map((newClass) => buildClass({ ...newClass, now })),
        students: newEntries.map((entry) =>
            setStudentClasses(
                buildStudent({ ...entry, now }),
                listClasses(entry).map(({ id }) => id),
                now,
            ),
        ),
    });
    return newEntries.length;
}

/** An id that exists is skipped, so a call that failed half way is finished by repeating it. */
export const importRoster = defineCallable(
    { schema: importRosterSchema, roles: ADMIN_ROLES, options: { timeoutSeconds: 300, memory: '512MiB' } },
    async ({ input, membership, store, now }) => {
        const classesByKey = await resolveClasses(store, input.students);
        // Classmates share a transaction, so that a class's roster is rewritten a few times at most.
        const entries = [...groupBy(input.students, ({ classNames }) => classNames[0]).values()].flat();
        let addedCount = 0;
        for (const chunk of splitIntoChunks(entries, STUDENTS_PER_TRANSACTION)) {
            addedCount += await store.runTransaction(async (transaction) => {
                await requireMembership(transaction, membership.userId, ADMIN_ROLES);
                return addMissingStudents(transaction, chunk, classesByKey, now);
            });
        }
        return { addedCount };
    },
);
