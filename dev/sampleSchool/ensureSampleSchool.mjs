import { readdirSync } from 'node:fs';
import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';
import { getAuth } from 'firebase-admin/auth';
import { getDatabase } from '../../functions/src/core/store.js';
import { addDays, getDay, getDayStart, listDays } from '../../functions/src/domain/time.js';
import { createRandom } from '../../test/support/random.js';
import { createSchool } from '../../test/support/school.js';
import { SAMPLE_LOGINS } from './logins.mjs';
import { addPeople } from './people.mjs';

const TERM_DAY_COUNT = 70;
const RANDOM_SEED = 12;
const SUBJECTS_URL = new URL('subjects/', import.meta.url);

/**
 * A module in subjects/ exports addSampleData({ school, classrooms, today, pastDays, random }), or
 * finishSampleData, with the same argument, if it depends on the other subjects' data.
 */
async function buildSchool(statusRef) {
    const { timeZone: timezone } = new Intl.DateTimeFormat().resolvedOptions();
    const today = getDay(Date.now(), timezone);
    const pastDays = listDays(addDays(today, -TERM_DAY_COUNT), addDays(today, -1));
    const school = await createSchool({
        timezone,
        adminId: SAMPLE_LOGINS.admin.userId,
        clockTime: getDayStart(pastDays[0], timezone),
    });
    await statusRef.set({ institutionId: school.institutionId, isComplete: false });

    const classrooms = await addPeople({ school, random: createRandom(RANDOM_SEED) });
    const fileNames = readdirSync(SUBJECTS_URL)
        .filter((name) => name.endsWith('.mjs'))
        .sort();
    for (const hookName of ['addSampleData', 'finishSampleData']) {
        for (const fileName of fileNames) {
            const subject = await import(new URL(fileName, SUBJECTS_URL));
            school.setClock(null);
            await subject[hookName]?.({
                school,
                classrooms,
                today,
                pastDays,
                random: createRandom(RANDOM_SEED),
            });
        }
    }
    await statusRef.update({ isComplete: true });
}

export async function ensureSampleSchool() {
    const database = getDatabase();
    const statusRef = database.doc('development/sampleSchool');
    const status = (await statusRef.get()).data();
    if (status?.isComplete) return;

    // An interrupted build would leave the sample logins in two schools.
    if (status) await database.recursiveDelete(database.doc(`institutions/${status.institutionId}`));
    await getAuth().importUsers(
        Object.values(SAMPLE_LOGINS).map(({ userId, email }) => ({
            uid: userId,
            email,
            emailVerified: true,
        })),
    );
    // The builders run triggers themselves, on a clock set to the past.
    await withFunctionTriggersDisabled(() => buildSchool(statusRef));
}
