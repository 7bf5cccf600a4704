import { defineCallable } from '../core/defineFunction.js';
import { createPreconditionError } from '../core/errors.js';
import { requireRecord } from '../core/guards.js';
import { createDocumentId } from '../core/ids.js';
import { ADMIN_ROLES, STAFF_ROLES } from '../domain/people/access.js';
import { buildClass } from '../domain/people/records.js';
import { saveClassSchema } from '../domain/people/schemas.js';
import { savePeople } from './savePeople.js';

async function requireActiveStaff(transaction, userIds) {
    const memberships = await transaction.getMany('memberships', userIds);
    if (
        !memberships.every(
            (membership) => membership?.status === 'active' && STAFF_ROLES.includes(membership.role),
        )
    ) {
        throw createPreconditionError(
            `teacherIds [${userIds}] must all be active staff`,
            'people.errors.teacherNotStaff',
        );
    }
}

export const saveClass = defineCallable(
    { schema: saveClassSchema, roles: ADMIN_ROLES },
    async ({ input, membership, store, now }) => {
        const { classId: existingClassId, requestId, ...fields } = input;
        const classId = existingClassId ?? createDocumentId(membership.userId, requestId);
        await store.runTransaction(async (transaction) => {
            const storedClass = existingClassId
                ? await requireRecord(transaction, 'classes', classId)
                : await transaction.get('classes', classId);
            await requireActiveStaff(transaction, fields.teacherIds ?? []);
            const baseClass = storedClass ?? buildClass({ id: classId, name: fields.name, now });
            await savePeople(transaction, { classes: [{ ...baseClass, ...fields }] });
        });
        return { classId };
    },
);
