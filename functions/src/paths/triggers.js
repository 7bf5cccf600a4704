import { defineWriteTrigger } from '../core/defineFunction.js';
import { enrolmentsByPath } from '../domain/paths/queries.js';
import { syncActiveEnrolments } from './syncEnrolment.js';

export const onPathWritten = defineWriteTrigger('paths', async ({ id, before, store, now }) => {
    if (!before) return;
    const definition = enrolmentsByPath.forInstitution;
    await syncActiveEnrolments(store, { definition, parameters: { pathId: id }, now });
});
