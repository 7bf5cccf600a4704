// The emulator ignores indexes, so a missing one would first fail in production.
const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

const AUTOMATIC_INDEXES = [
    { order: 'ASCENDING', queryScope: 'COLLECTION' },
    { order: 'DESCENDING', queryScope: 'COLLECTION' },
    { arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' },
];

const getCollectionId = (definition) => definition.collection.split('/').at(-1);

function listDefinitions(queryModule) {
    return Object.values(queryModule)
        .flatMap((value) => (value.forClasses ? [value.forInstitution, value.forClasses] : [value]))
        .filter((value) => Array.isArray(value.where));
}

/** The index fields of a query: those that it matches exactly, and those that it sorts or bounds. */
function splitFields({ where, orderBy }) {
    const matchedFields = [];
    const sortedFields = orderBy.map(([fieldPath, direction]) => ({ fieldPath, order: ORDERS[direction] }));
    for (const [fieldPath, operator] of where) {
        if (EQUALITY_OPERATORS.includes(operator)) matchedFields.push({ fieldPath, order: ORDERS.asc });
        else if (ARRAY_OPERATORS.includes(operator))
            matchedFields.push({ fieldPath, arrayConfig: 'CONTAINS' });
        else if (!sortedFields.some((field) => field.fieldPath === fieldPath))
            sortedFields.push({ fieldPath, order: ORDERS.asc });
    }
    // Every index ends with the document id.
    const isDataField = ({ fieldPath }) => fieldPath !== '__name__';
    return {
        matchedFields: matchedFields.filter(isDataField),
        sortedFields: sortedFields.filter(isDataField),
    };
}

function sortUnique(entries) {
    return [...new Set(entries.map((entry) => JSON.stringify(entry)))].sort().map((text) => JSON.parse(text));
}

function listExemptions({ unindexedFields = {}, ttlFields = {} }) {
    return [
        ...Object.entries(unindexedFields).flatMap(([collectionGroup, fieldPaths]) =>
            fieldPaths.map((fieldPath) => ({ collectionGroup, fieldPath, indexes: [] })),
        ),
        ...Object.entries(ttlFields).map(([collectionGroup, fieldPath]) => ({
            collectionGroup,
            fieldPath,
            ttl: true,
            indexes: [],
        })),
    ];
}

export function buildIndexConfig(queryModules) {
    const exemptions = queryModules.flatMap(listExemptions);
    const indexes = [];
    const groupOverrides = [];
    for (const definition of queryModules.flatMap(listDefinitions)) {
        const collectionGroup = getCollectionId(definition);
        const queryScope = definition.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
        const { matchedFields, sortedFields } = splitFields(definition);
        const fields = [...matchedFields, ...sortedFields];

        const exemptField = fields.find(({ fieldPath }) =>
            exemptions.some(
                (exemption) =>
                    exemption.collectionGroup === collectionGroup && exemption.fieldPath === fieldPath,
            ),
        );
        if (exemptField)
            throw new Error(`A query uses the unindexed field "${collectionGroup}.${exemptField.fieldPath}"`);

        // Firestore merges its automatic indexes for equality filters, but has none for collection groups.
        if (fields.length > 1 && (sortedFields.length > 0 || definition.isCollectionGroup)) {
            indexes.push({ collectionGroup, queryScope, fields });
        } else if (fields.length === 1 && definition.isCollectionGroup) {
            const { fieldPath, ...mode } = fields[0];
            groupOverrides.push({
                collectionGroup,
                fieldPath,
                indexes: [...AUTOMATIC_INDEXES, { ...mode, queryScope }],
            });
        }
    }
    return { indexes: sortUnique(indexes), fieldOverrides: sortUnique([...exemptions, ...groupOverrides]) };
}
