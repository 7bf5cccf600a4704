import { defineCallable } from '../core/defineFunction.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { setAttentionThresholdSchema } from '../domain/reports/schemas.js';

export const setAttentionThreshold = defineCallable(
    { schema: setAttentionThresholdSchema, roles: ADMIN_ROLES },
    ({ input: { attentionPercent }, store }) =>
        store.runTransaction(async (transaction) => {
            transaction.update('/institutions', store.institutionId, { attentionPercent });
        }),
);
