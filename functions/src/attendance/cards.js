import { randomBytes } from 'node:crypto';
import { defineCallable } from '../core/defineFunction.js';
import { createPreconditionError } from '../core/errors.js';
import { hashText } from '../core/ids.js';
import { listUnique, splitIntoChunks } from '../domain/arrays.js';
import { cardsByStudents } from '../domain/attendance/queries.js';
import { issueCardsSchema } from '../domain/attendance/schemas.js';
import { ADMIN_ROLES } from '../domain/people/access.js';
import { IN_FILTER_MAX_VALUES } from '../domain/queryDefinition.js';
import { savePeople } from '../people/savePeople.js';

const SECRET_BYTE_COUNT = 24;

export async function deleteCards(transaction, studentIds) {
    const { institutionId } = transaction;
    for (const chunk of splitIntoChunks(studentIds, IN_FILTER_MAX_VALUES)) {
        const cards = await transaction.query(cardsByStudents, { institutionId, studentIds: chunk });
        cards.forEach((card) => transaction.delete('/cards', card.id));
    }
}

/** Replaces each student's card. Only hashes are stored, so this response is the one copy of the secrets. */
export const issueCards = defineCallable(
    { schema: issueCardsSchema, roles: ADMIN_ROLES },
    ({ input, store, now }) =>
        store.runTransaction(async (transaction) => {
            const studentIds = listUnique(input.studentIds);
            const students = await transaction.getMany('students', studentIds);
            if (!students.every((student) => student?.status === 'active')) {
                throw createPreconditionError(
                    'studentIds must all name active students',
                    'attendance.errors.studentInactive',
                );
            }
            await deleteCards(transaction, studentIds);
            await savePeople(transaction, {
                students: students.map((student) => ({ ...student, cardIssuedAt: now })),
            });

            const cards = students.map(({ id, name }) => ({
                studentId: id,
                name,
                secret: randomBytes(SECRET_BYTE_COUNT).toString('hex'),
            }));
            for (const { studentId, secret } of cards) {
                transaction.set('/cards', hashText(secret), {
                    institutionId: store.institutionId,
                    studentId,
                    issuedAt: now,
                });
            }
            return { cards };
        }),
);
