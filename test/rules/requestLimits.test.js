// The largest requests that the app sends, against the rules' limits on look-ups and expressions.
import {
    collection,
    doc,
    getDocsFromServer,
    query,
    serverTimestamp,
    where,
    writeBatch,
} from 'firebase/firestore';
import { CLASS_MAX_STUDENTS } from '../../functions/src/domain/people/limits.js';
import { IN_FILTER_MAX_VALUES } from '../../functions/src/domain/queryDefinition.js';
import { MEMBERSHIPS_BY_ACTOR } from '../support/actors.js';
import { getDatabase, getPath, isAllowed, storeDocument } from './environment.js';

const USER_ID = 'teacherOfManyClasses';
const FILTER_IDS = Array.from({ length: IN_FILTER_MAX_VALUES }, (_, index) => `id-${index}`);

beforeAll(() =>
    storeDocument(`${getPath('memberships')}/${USER_ID}`, {
        ...MEMBERSHIPS_BY_ACTOR.teacher,
        userId: USER_ID,
        classIds: FILTER_IDS,
        pupilIds: FILTER_IDS,
        audiences: FILTER_IDS,
    }),
);

test.each([
    ['sessions', 'classId'],
    ['tasks', 'classId'],
    ['assignments', 'classId'],
    ['pathEnrolments', 'classId'],
    ['students', 'studentId'],
    ['progress', 'studentId'],
    ['announcements', 'audience'],
    ['notices', 'audience'],
])('a teacher can list %s with a full `in` filter on %s', async (collectionName, field) => {
    const collectionRef = collection(getDatabase(USER_ID), getPath(collectionName));
    expect(await isAllowed(getDocsFromServer(query(collectionRef, where(field, 'in', FILTER_IDS))))).toBe(
        true,
    );
});

test('a teacher can mark the largest class present in one commit', async () => {
    const database = getDatabase(USER_ID);
    const batch = writeBatch(database);
    for (let index = 0; index < CLASS_MAX_STUDENTS; index += 1) {
        batch.set(doc(database, getPath('marks'), `mark-${index}`), {
            sessionId: 'session-a',
            classId: FILTER_IDS[0],
            studentId: `student-${index}`,
            status: 'present',
            isBulk: true,
            markedBy: USER_ID,
            markedAt: serverTimestamp(),
        });
    }
    expect(await isAllowed(batch.commit())).toBe(true);
});
