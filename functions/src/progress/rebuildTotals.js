import { defineCallable, LONG_CALL_OPTIONS } from '../core/defineFunction.js';
import { requireRecord } from '../core/guards.js';
import { runEach } from '../core/runEach.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { rebuildTotalsSchema } from '../domain/progress/schemas.js';
import { rebuildClassMonths, rebuildProgress } from './rebuild.js';

// A roster keeps its former pupils, so an old class's would not fit in one call's timeout.
const STUDENTS_PER_CALL = 40;

/** Rebuilds the totals of one class and of everyone who was ever on its roster. Repeat it until `nextCursor` is null. */
export const rebuildTotals = defineCallable(
    { schema: rebuildTotalsSchema, roles: ADMIN_ROLES, options: LONG_CALL_OPTIONS },
    async ({ input: { classId, cursor }, store, now }) => {
        const { roster } = await requireRecord(store, 'classes', classId);
        if (!cursor) await rebuildClassMonths(store, classId, now);
        const remainingIds = Object.keys(roster)
            .filter((studentId) => !cursor || studentId > cursor)
            .sort();
        const studentIds = remainingIds.slice(0, STUDENTS_PER_CALL);
        await runEach(studentIds, (studentId) => rebuildProgress(store, studentId));
        return { nextCursor: remainingIds.length > STUDENTS_PER_CALL ? studentIds.at(-1) : null };
    },
);
