import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '../../../functions/src/domain/time.js';
import { FUNCTIONS } from '../../../test/support/school.js';

/** The emulator does not fire scheduled functions, so this runs each of them every minute. */
export async function runScheduledFunctions() {
    const jobEntries = Object.entries(FUNCTIONS).filter(([, definition]) => definition.kind === 'schedule');
    while (true) {
        for (const [name, job] of jobEntries) {
            await job
                .execute(Date.now())
                .catch((error) => console.error(`Scheduled function ${name} failed:`, error));
        }
        await sleep(MINUTE_MS);
    }
}
