// Queries are declared as data in each subject's queries.js. The app and the server build them from
// these definitions, and firestore.indexes.json is generated from them.

/** The most values that Firestore accepts in one `in` filter. */
export const IN_FILTER_MAX_VALUES = 30;

/**
 * `where` holds [field, operator, parameterName] and `orderBy` holds [field, direction].
 * A caller may also pass the parameters `limit` and `startAfter` (one value for each orderBy field).
 * The field '__name__' is the document id.
 */
export function defineQuery({
    collection,
    isCollectionGroup = false,
    where = [],
    orderBy = [],
    limit = null,
}) {
    return { collection, isCollectionGroup, where, orderBy, limit };
}

/** A staff query in two forms: unfiltered for administrators, and filtered by `classIds` for teachers. */
export function defineStaffQuery(options) {
    return {
        forInstitution: defineQuery(options),
        forClasses: defineQuery({
            ...options,
            where: [['classId', 'in', 'classIds'], ...(options.where ?? [])],
        }),
    };
}

/** One class's records from `fromDay` to `toDay`, inclusive. */
export function defineClassDaysQuery(collection) {
    return defineQuery({
        collection,
        where: [
            ['classId', '==', 'classId'],
            ['day', '>=', 'fromDay'],
            ['day', '<=', 'toDay'],
        ],
    });
}

export function bindFilters(definition, parameters) {
    return definition.where.map(([field, operator, parameterName]) => {
        if (parameters[parameterName] === undefined) {
            throw new Error(`Query on "${definition.collection}" requires parameter "${parameterName}"`);
        }
        return [field, operator, parameters[parameterName]];
    });
}
