import { SCHEMA_VERSION } from '../../functions/src/domain/documents.js';
import { requireDirectory } from '../jest/requireDirectory.js';
import { startSession } from '../support/attendance.js';
import { verifyVerses } from '../support/memorisation.js';
import { callAsAdmin, joinWithCode } from '../support/people.js';
import { getProgressCounters } from '../support/progress.js';
import { restoreStoredSample } from '../support/storedSample.js';
import { STORED_SAMPLE } from '../support/storedSampleFiles.js';
import { approveCurrentSteps, approveTask, listStudentAssignments } from '../support/tasks.js';

const { classId, taskId, pathId, cardSecret, inviteCode } = STORED_SAMPLE;
const [maryamId, bilalId] = STORED_SAMPLE.students.map(({ studentId }) => studentId);

// Maryam was present, has al-Fatiha verified and completed one remembrance. Bilal was late.
const MARYAM_POINTS = 5 + 14 + 1;
const BILAL_POINTS = 2;

let classroom;
let school;

beforeEach(async () => {
    classroom = await restoreStoredSample(STORED_SAMPLE);
    school = classroom.school;
});

// test/rules/access.test.js proves that its rows name every collection.
test('every collection has a sample', () => {
    const rows = requireDirectory(__dirname, '../rules/subjects').flatMap((subject) => subject.default);
    const allNames = rows.map(({ collection }) => collection.split('/').at(-1));
    const sampledNames = Object.keys(STORED_SAMPLE.documentsByPath).map((path) => path.split('/').at(-2));
    expect(allNames.filter((name) => !sampledNames.includes(name))).toEqual([]);
});

test('the institution carries the current schema version', async () => {
    expect((await school.store.getInstitution()).schemaVersion).toBe(SCHEMA_VERSION);
});

test('totals rebuilt from the records equal the stored ones', async () => {
    const storedCounters = await getProgressCounters(school, maryamId);
    await school.writeRecords('progress', [{ id: maryamId, studentId: maryamId }]);
    await callAsAdmin(school, 'rebuildTotals', { classId });
    expect(await getProgressCounters(school, maryamId)).toEqual({ ...storedCounters, points: MARYAM_POINTS });
});

test('a stored submission is approved for its 20 points', async () => {
    await approveTask(classroom, taskId, [bilalId]);
    expect(await school.getPoints(bilalId)).toBe(BILAL_POINTS + 20);
});

test('a stored enrolment releases its next step', async () => {
    await approveCurrentSteps(classroom, pathId, [bilalId]);
    expect(await listStudentAssignments(classroom, bilalId)).toContainEqual(
        expect.objectContaining({ title: 'The positions', status: 'assigned' }),
    );
});

test('only the verses that were never verified earn points', async () => {
    await verifyVerses(classroom, { studentId: maryamId, surah: 1 });
    await verifyVerses(classroom, { studentId: maryamId, surah: 112 });
    expect(await school.getPoints(maryamId)).toBe(MARYAM_POINTS + 8);
});

test('a printed card still scans', async () => {
    const register = await startSession(classroom);
    await register.call('scanCard', { secret: cardSecret });
    expect(await register.getStatus(bilalId)).toBe('present');
});

test('a stored invite still enrols a student in its class', async () => {
    const { studentId } = await joinWithCode(school, inviteCode);
    expect((await school.store.get('classes', classId)).studentIds).toContain(studentId);
});
