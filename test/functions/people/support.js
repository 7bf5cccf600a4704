import { getDatabase } from '../../../functions/src/core/store.js';
import { createClassroom, createUserId, FUNCTIONS } from '../../support/school.js';

export const START_TIME = Date.parse('2027-01-07T17:00:00Z');

/** A class with its teacher, and Maryam Khan, who has her own login. The clock stands at START_TIME. */
export async function createFixture() {
    const classroom = await createClassroom({ clockTime: START_TIME });
    return { ...classroom, classroom, maryam: classroom.students[0] };
}

/** `reason` is a key of the i18n group people. */
export function expectRefusal(call, reason) {
    return expect(call).rejects.toMatchObject({ details: { reason: `people.${reason}` } });
}

/** Runs the calls at once, and counts how many ended as 'ok', or with each error's reason or code. */
export async function countOutcomes(calls) {
    const counts = {};
    for (const { status, reason: error } of await Promise.allSettled(calls)) {
        const outcome = status === 'fulfilled' ? 'ok' : (error.details?.reason ?? error.code);
        counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    return counts;
}

/** Joins as a new login whose ID token has the claims `token`. Resolves to its userId. */
export async function joinWithToken(school, code, token) {
    const uid = createUserId();
    await FUNCTIONS.joinWithInvite.execute(
        { auth: { uid, token }, data: { code, displayName: 'Sami' } },
        school.now,
    );
    return uid;
}

export const getMembership = (school, userId) => school.store.get('memberships', userId);
export const getStudent = (school, studentId) => school.store.get('students', studentId);
export const getClass = (school, classId) => school.store.get('classes', classId);
export const getInvite = (school, code) => school.store.get('/invites', code);

/** The paths of the institution's documents and invites whose JSON matches `pattern`. */
export async function listPathsContaining({ institutionId }, pattern) {
    const institutionRef = getDatabase().collection('institutions').doc(institutionId);
    const queries = [
        getDatabase().collection('invites').where('institutionId', '==', institutionId),
        ...(await institutionRef.listCollections()),
    ];
    const results = await Promise.all(queries.map((query) => query.get()));
    return [await institutionRef.get(), ...results.flatMap((result) => result.docs)]
        .filter((snapshot) => snapshot.exists && pattern.test(JSON.stringify(snapshot.data())))
        .map((snapshot) => snapshot.ref.path);
}
