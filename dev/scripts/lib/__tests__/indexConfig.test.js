import { defineQuery } from '../../../../functions/src/domain/queryDefinition.js';
import { buildIndexConfig } from '../indexConfig.mjs';

const CLASS_FILTER = ['classId', '==', 'classId'];

const buildConfig = (options, otherExports) =>
    buildIndexConfig([{ query: defineQuery({ collection: 'sessions', ...options }), ...otherExports }]);

test('equality filters alone need no composite index', () => {
    expect(buildConfig({ where: [CLASS_FILTER, ['state', '==', 'state']] }).indexes).toEqual([]);
});

test('equality fields come before the sorted field', () => {
    const { indexes } = buildConfig({
        where: [['startedAt', '>=', 'from'], CLASS_FILTER],
        orderBy: [['startedAt', 'desc']],
    });
    expect(indexes[0].fields).toEqual([
        { fieldPath: 'classId', order: 'ASCENDING' },
        { fieldPath: 'startedAt', order: 'DESCENDING' },
    ]);
});

test('a collection-group query on one field gets a field override', () => {
    const { fieldOverrides } = buildConfig({ isCollectionGroup: true, where: [CLASS_FILTER] });
    expect(fieldOverrides[0].indexes).toContainEqual({ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' });
});

test('a query on an unindexed field is an error', () => {
    expect(() =>
        buildConfig({ where: [CLASS_FILTER] }, { unindexedFields: { sessions: ['classId'] } }),
    ).toThrow('sessions.classId');
});
