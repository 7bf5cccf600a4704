import { defineCallable } from '../core/defineFunction.js';
import { createPreconditionError } from '../core/errors.js';
import { requireClassAccess } from '../core/guards.js';
import { canManageClass, STAFF_ROLES } from '../domain/people/access.js';
import { tasksByClassAndAuthor } from '../domain/tasks/queries.js';
import { takeOverTasksSchema } from '../domain/tasks/schemas.js';

/** Makes the caller the author of every task that `authorId` wrote for a class that they no longer manage. */
export const takeOverTasks = defineCallable(
    { schema: takeOverTasksSchema, roles: STAFF_ROLES },
    ({ input: { classId, authorId }, membership, store }) => {
        requireClassAccess(membership, classId);
        return store.runTransaction(async (transaction) => {
            const author = await transaction.get('memberships', authorId);
            const isAuthorPresent = author?.status === 'active' && canManageClass(author, classId);
            if (isAuthorPresent) {
                throw createPreconditionError(
                    `authorId "${authorId}" still manages classId "${classId}"`,
                    'tasks.errors.authorPresent',
                );
            }
            const tasks = await transaction.query(tasksByClassAndAuthor, { classId, authorId });
            tasks.forEach((task) => transaction.update('tasks', task.id, { createdBy: membership.userId }));
            return { taskCount: tasks.length };
        });
    },
);
