import { defineCallable } from '../core/defineFunction.js';
import { requireRecord } from '../core/guards.js';
import { runEach } from '../core/runEach.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { rebuildTotalsSchema } from '../domain/progress/schemas.js';
import { rebuildClassMonths, rebuildProgress } from './rebuild.js';

/** Rebuilds the derived documents of one class and of everyone who was ever on its roster. */
export const rebuildTotals = defineCallable(
    { schema: rebuildTotalsSchema, roles: ADMIN_ROLES, options: { timeoutSeconds: 540 } },
    async ({ input, store, now }) => {
        const schoolClass = await requireRecord(store, 'classes', input.classId);
        await rebuildClassMonths(store, schoolClass.id, now);
        await runEach(Object.keys(schoolClass.roster), (studentId) => rebuildProgress(store, studentId));
    },
);
