import { FieldValue } from 'firebase-admin/firestore';
import { createPreconditionError, createRateLimitError } from '../core/errors.js';
import { openStore } from '../core/store.js';
import { WRONG_GUESS_MAX_COUNT, WRONG_GUESS_WINDOW_MS } from '../domain/people/limits.js';

/**
 * The invite that a user's `code` names. A guess is counted before the look-up and refunded unless it was
 * wrong, so concurrent guesses cannot all pass the check before any of them is counted.
 */
export async function lookUpInvite({ code, userId, now }) {
    const store = openStore(null);
    const counterId = `${userId}_${Math.floor(now / WRONG_GUESS_WINDOW_MS)}`;
    const addGuesses = (amount) =>
        store.runTransaction(async (transaction) => {
            transaction.merge('/inviteGuesses', counterId, {
                guessCount: FieldValue.increment(amount),
                deleteAt: now + WRONG_GUESS_WINDOW_MS,
            });
        });

    await addGuesses(1);
    const { guessCount } = await store.get('/inviteGuesses', counterId);
    if (guessCount > WRONG_GUESS_MAX_COUNT) {
        throw createRateLimitError(
            `userId "${userId}" exceeded ${WRONG_GUESS_MAX_COUNT} wrong codes in ${WRONG_GUESS_WINDOW_MS} ms`,
            'people.errors.tooManyGuesses',
        );
    }

    const invite = await store.get('/invites', code);
    if (!invite) throw createPreconditionError('code matches no invite', 'people.errors.inviteUnknown');
    await addGuesses(-1);
    return invite;
}
