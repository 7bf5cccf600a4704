import {
    collection,
    doc,
    getDocFromServer,
    getDocsFromServer,
    query,
    serverTimestamp,
    setDoc,
    where,
} from 'firebase/firestore';
import { IN_FILTER_MAX_VALUES } from '../../functions/src/domain/queryDefinition.js';
import { saveVerseClaim } from '../../src/services/senders/memorisation.js';
import { MEMBERSHIPS_BY_ACTOR } from '../support/actors.js';
import { listSurahVerses } from '../support/memorisation.js';
import { getDatabase, getPath, INSTITUTION_ID, isAllowed, storeDocument } from './environment.js';

const RETURN_TIME = Date.parse('2027-01-07T17:00:00Z');

const REVIEWED_RECORD = {
    studentId: 'student-a',
    surah: 112,
    claims: { 4: 'learning' },
    verifiedVerses: [1],
    returns: [{ verses: [2], comment: 'Again', heardAt: RETURN_TIME }],
    lastReturnTime: RETURN_TIME,
};

const getRef = (id, actor = 'holder') => doc(getDatabase(actor), getPath('verseProgress'), id);
const getStoredClaims = async () => (await getDocFromServer(getRef('student-a_112'))).data().claims;

/** Runs the app's outbox sender against the rules. */
function sendClaim(fields, actor) {
    const backend = {
        serverTime: serverTimestamp(),
        commit: (institutionId, [{ id, data }]) => setDoc(getRef(id, actor), data, { merge: true }),
        fetch: async ({ id }) => (await getDocFromServer(getRef(id, actor))).data() ?? null,
    };
    const payload = {
        claimId: 'claim-a',
        studentId: 'student-a',
        surah: 112,
        status: 'self_marked',
        seenReturnTime: 0,
        ...fields,
    };
    return saveVerseClaim({ backend, institutionId: INSTITUTION_ID, payload });
}

beforeEach(() => storeDocument(`${getPath('verseProgress')}/student-a_112`, REVIEWED_RECORD));

test.each([1, 2, 114])('every verse of surah %i can be claimed in one write', async (surah) => {
    expect(await isAllowed(sendClaim({ surah, verses: listSurahVerses(surah) }))).toBe(true);
});

test.each([
    [2, 287],
    [114, 7],
    [115, 1],
    [0, 1],
])('a claim on surah %i, verse %i is denied', async (surah, verse) => {
    expect(await isAllowed(sendClaim({ surah, verses: [verse] }))).toBe(false);
});

test('a replayed claim leaves out the verse that was returned since, and keeps the rest', async () => {
    await sendClaim({ verses: [2, 3] });
    expect(await getStoredClaims()).toEqual({ 3: 'self_marked', 4: 'learning' });
});

test('a replayed claim whose verses were all returned changes nothing', async () => {
    await sendClaim({ verses: [2] });
    expect(await getStoredClaims()).toEqual(REVIEWED_RECORD.claims);
});

test('a claim made after seeing the return re-opens the verse', async () => {
    await sendClaim({ verses: [2], seenReturnTime: RETURN_TIME });
    expect(await getStoredClaims()).toEqual({ 2: 'self_marked', 4: 'learning' });
});

test('the sender reports a denial that no return explains', async () => {
    expect(await isAllowed(sendClaim({ verses: [3] }, 'teacher'))).toBe(false);
});

test('replacing the document, which would drop its verdicts, is denied', async () => {
    const data = { studentId: 'student-a', surah: 112, claims: {}, updatedAt: serverTimestamp() };
    expect(await isAllowed(setDoc(getRef('student-a_112'), data))).toBe(false);
});

test.each(['verseProgress', 'memorisationSummaries'])(
    'a teacher can query %s for 30 pupils at once',
    async (name) => {
        const pupilIds = Array.from({ length: IN_FILTER_MAX_VALUES }, (_, index) => `pupil-${index}`);
        const userId = 'largeClassTeacher';
        await storeDocument(`${getPath('memberships')}/${userId}`, {
            ...MEMBERSHIPS_BY_ACTOR.teacher,
            userId,
            pupilIds,
        });
        const pupilsQuery = query(
            collection(getDatabase(userId), getPath(name)),
            where('studentId', 'in', pupilIds),
        );
        expect(await isAllowed(getDocsFromServer(pupilsQuery))).toBe(true);
    },
);
