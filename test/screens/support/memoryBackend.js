// A stand-in for services/backend.js, so that screens render under the native preset without emulators.
import { bindFilters } from '@rehal/functions/domain/queryDefinition';

const OPERATORS = {
    '==': (actual, expected) => actual === expected,
    '<': (actual, expected) => actual !== null && actual < expected,
    '<=': (actual, expected) => actual !== null && actual <= expected,
    '>': (actual, expected) => actual !== null && actual > expected,
    '>=': (actual, expected) => actual !== null && actual >= expected,
    in: (actual, expected) => expected.includes(actual),
    'array-contains': (actual, expected) => actual?.includes(expected),
    'array-contains-any': (actual, expected) => actual?.some((value) => expected.includes(value)),
};

const getField = (record, field) => record[field === '__name__' ? 'id' : field];

function runQuery(records, { definition, parameters = {} }) {
    const filters = bindFilters(definition, parameters);
    const matches = records.filter((record) =>
        filters.every(([field, operator, value]) =>
            OPERATORS[operator](getField(record, field), value instanceof Date ? value.getTime() : value),
        ),
    );
    for (const [field, direction] of [...definition.orderBy].reverse()) {
        const compare = (first, second) =>
            Number(getField(first, field) > getField(second, field)) -
            Number(getField(first, field) < getField(second, field));
        matches.sort((first, second) =>
            direction === 'asc' ? compare(first, second) : compare(second, first),
        );
    }
    return matches.slice(0, parameters.limit ?? definition.limit ?? Infinity);
}

/** `records` maps a collection to its records, and `calls` maps a callable's name to its implementation. */
export function createMemoryBackend({ records, calls = {} }) {
    const recordsByCollection = { ...records };
    const watchers = new Set();

    function readSource(source) {
        if (source.definition)
            return runQuery(recordsByCollection[source.definition.collection] ?? [], source);
        return recordsByCollection[source.collection]?.find(({ id }) => id === source.id) ?? null;
    }

    return {
        serverTime: 'serverTime',
        watch(source, onData) {
            const notify = () => onData(readSource(source));
            watchers.add(notify);
            notify();
            return () => watchers.delete(notify);
        },
        fetch: async (source) => readSource(source),
        count: async (source) => readSource(source).length,
        commit: jest.fn(async () => {}),
        call: jest.fn(async (name, input) => calls[name](input)),

        /** Replaces a collection, as if the server had changed it. */
        setRecords(collection, newRecords) {
            recordsByCollection[collection] = newRecords;
            watchers.forEach((notify) => notify());
        },
    };
}
