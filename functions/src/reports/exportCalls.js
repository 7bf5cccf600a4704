// The export reads through calls, because the client SDK keeps every document that it reads in its memory cache.
import { defineCallable } from '../core/defineFunction.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { EXPORTED_COLLECTIONS } from '../domain/reports/exportedCollections.js';
import { countExportRecordsSchema, readExportPageSchema } from '../domain/reports/schemas.js';

function omitFields(record, fieldNames) {
    return Object.fromEntries(Object.entries(record).filter(([field]) => !fieldNames.includes(field)));
}

export const countExportRecords = defineCallable(
    { schema: countExportRecordsSchema, roles: ADMIN_ROLES },
    async ({ store }) => {
        const { institutionId } = store;
        const counts = await Promise.all(
            Object.values(EXPORTED_COLLECTIONS).map(({ definition }) =>
                store.count(definition, { institutionId }),
            ),
        );
        return { recordCount: counts.reduce((sum, count) => sum + count, 0) };
    },
);

export const readExportPage = defineCallable(
    { schema: readExportPageSchema, roles: ADMIN_ROLES },
    async ({ input: { collection, cursor, limit: requestedLimit }, store }) => {
        const { definition, omittedFields = [], maxPageSize = Infinity } = EXPORTED_COLLECTIONS[collection];
        const limit = Math.min(requestedLimit, maxPageSize);
        const records = await store.query(definition, {
            institutionId: store.institutionId,
            limit,
            startAfter: cursor && [cursor],
        });
        return {
            records: records.map((record) => omitFields(record, omittedFields)),
            nextCursor: records.length === limit ? records.at(-1).id : null,
        };
    },
);
