import { defineCallable } from '../core/defineFunction.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { setHijriShiftSchema } from '../domain/timetable/schemas.js';

export const setHijriShift = defineCallable(
    { schema: setHijriShiftSchema, roles: ADMIN_ROLES },
    ({ input, store }) =>
        store.runTransaction(async (transaction) => {
            transaction.update('/institutions', store.institutionId, {
                hijriShiftDays: input.hijriShiftDays,
            });
        }),
);
