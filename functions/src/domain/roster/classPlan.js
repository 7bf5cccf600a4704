import { groupBy } from '../arrays.js';
import { CLASS_MAX_STUDENTS, INSTITUTION_MAX_CLASSES } from '../people/limits.js';
import { toLatinDigits, toSearchKey } from '../text.js';

/** "Hifz 2", "hifz2" and "HIFZ-2" are one class. "Year 6" and "Year 6+" are two. */
export function getClassKey(className) {
    const words = toSearchKey(toLatinDigits(className).replaceAll('+', ' plus ')).match(/\d+|[^\d ]+/g);
    return words?.join(' ') ?? className;
}

/** The classes that `students` join: [{ key, name, storedClass, addedCount }]. `storedClass` is null if new. */
export function planClasses(students, storedClasses) {
    const activeClasses = storedClasses.filter((storedClass) => !storedClass.isArchived);
    const classesByKey = groupBy(activeClasses, ({ name }) => getClassKey(name));
    const enrolments = students.flatMap(({ id, classNames }) =>
        classNames.map((className) => ({ id, className })),
    );
    return [...groupBy(enrolments, ({ className }) => getClassKey(className))].map(
        ([key, classEnrolments]) => {
            const storedClass = classesByKey.get(key)?.[0] ?? null;
            // On a retry, some of the students are on the roster already.
            const addedCount = classEnrolments.filter(({ id }) => !storedClass?.roster[id]).length;
            return { key, name: storedClass?.name ?? classEnrolments[0].className, storedClass, addedCount };
        },
    );
}

/** The { reason, values } of the first limit that the import would pass, or null. */
export function findExceededLimit(plannedClasses, storedClasses) {
    const newClassCount = plannedClasses.filter(({ storedClass }) => !storedClass).length;
    if (storedClasses.length + newClassCount > INSTITUTION_MAX_CLASSES) {
        return { reason: 'roster.errors.tooManyClasses', values: { maximum: INSTITUTION_MAX_CLASSES } };
    }
    const fullClass = plannedClasses.find(
        ({ storedClass, addedCount }) =>
            (storedClass?.studentIds.length ?? 0) + addedCount > CLASS_MAX_STUDENTS,
    );
    return fullClass
        ? {
              reason: 'roster.errors.classTooLarge',
              values: { name: fullClass.name, maximum: CLASS_MAX_STUDENTS },
          }
        : null;
}
