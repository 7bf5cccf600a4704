import { GrpcStatus } from 'firebase-admin/firestore';
import { openStore } from '../../functions/src/core/store.js';

/** Resolves to the number of attempts of a transaction whose first attempt fails with `message`. */
function countAttempts(message) {
    let attemptCount = 0;
    return openStore('school').runTransaction(async (transaction) => {
        await transaction.getInstitution();
        attemptCount += 1;
        if (attemptCount === 1)
            throw Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
        return attemptCount;
    });
}

test('a transaction that contention closed during a query is retried', async () => {
    expect(await countAttempts('3 INVALID_ARGUMENT: Transaction is invalid or closed.')).toBe(2);
});

test('any other invalid argument is not retried', async () => {
    await expect(countAttempts('3 INVALID_ARGUMENT: Too many values.')).rejects.toThrow('Too many values');
});
