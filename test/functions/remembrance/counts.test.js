import { pointsEventsByStudent } from '../../../functions/src/domain/progress/queries.js';
import { countsPageByStudent } from '../../../functions/src/domain/remembrance/queries.js';
import { addDays } from '../../../functions/src/domain/time.js';
import { rebuildProgress } from '../../../functions/src/progress/rebuild.js';
import { eraseStudent, mergeStudent } from '../../../functions/src/remembrance/lifecycle.js';
import { MIDNIGHTS } from '../../support/midnights.js';
import { completeItems, syncCounts, writeCounts } from '../../support/remembrance.js';
import { createSchool } from '../../support/school.js';

const TODAY = '2027-03-04';
const studentId = 'maryam';
const [FIRST_ID, SECOND_ID, THIRD_ID] = ['morning-al-ikhlas', 'morning-al-falaq', 'morning-an-nas'];

let school;

const listEvents = (id = studentId) => school.store.query(pointsEventsByStudent, { studentId: id });
const listCounts = (id = studentId) => school.store.query(countsPageByStudent, { studentId: id });
const runTrigger = (change) => school.runTrigger('onRemembranceCountsWritten', change);

beforeEach(async () => {
    school = await createSchool({ clockTime: Date.parse(`${TODAY}T08:00:00Z`) });
});

describe('points', () => {
    test.each([
        ['below the target', { [FIRST_ID]: 2 }, 0],
        ['at the target', { [FIRST_ID]: 3 }, 1],
        ['far above the target', { [FIRST_ID]: 300 }, 1],
        ['of two items', { [FIRST_ID]: 3, [SECOND_ID]: 3 }, 2],
        ['of an unknown item', { invented: 100 }, 0],
        ['that are not integers', { [FIRST_ID]: '3', [SECOND_ID]: 3.5, [THIRD_ID]: [3] }, 0],
    ])('for counts %s', async (name, counts, expectedPoints) => {
        await syncCounts(school, { studentId, day: TODAY, counts });
        expect(await school.getPoints(studentId)).toBe(expectedPoints);
    });

    test.each([
        ['tomorrow', addDays(TODAY, 1)],
        ['8 days ago', addDays(TODAY, -8)],
        ['a day that does not exist', '2027-02-30'],
    ])('counts for %s earn nothing', async (name, day) => {
        await completeItems(school, { studentId, day });
        expect(await listEvents()).toEqual([]);
    });

    test('counts synced 7 days late are credited to the day they were made', async () => {
        const day = addDays(TODAY, -7);
        await completeItems(school, { studentId, day });
        expect((await school.store.get('progress', studentId)).days).toEqual({
            [day]: { points: 1, remembrances: 1 },
        });
    });

    test('repeated, reordered and concurrent triggers award each item once', async () => {
        const first = await writeCounts(school, { studentId, day: TODAY, counts: { [FIRST_ID]: 3 } });
        const second = await writeCounts(school, { studentId, day: TODAY, counts: { [SECOND_ID]: 3 } });
        await Promise.all([second, first].map(runTrigger));
        await runTrigger(first);
        expect(await school.getPoints(studentId)).toBe(2);
    });

    test('a count that is lowered and raised again keeps its one point', async () => {
        for (const count of [3, 0, 3]) {
            await syncCounts(school, { studentId, day: TODAY, counts: { [FIRST_ID]: count } });
            expect(await school.getPoints(studentId)).toBe(1);
        }
    });

    test('the day’s one event names no item', async () => {
        await completeItems(school, { studentId, day: TODAY, itemIds: [FIRST_ID] });
        await completeItems(school, { studentId, day: TODAY, itemIds: [SECOND_ID] });
        expect(await listEvents()).toEqual([
            {
                id: `maryam_remembrance_${TODAY}`,
                studentId,
                reason: 'remembrance',
                refId: TODAY,
                day: TODAY,
                amount: 2,
                detail: {},
                createdAt: school.now,
            },
        ]);
    });
});

describe.each(MIDNIGHTS)('the start of $day in $timezone', ({ timezone, day, startsAt }) => {
    async function getPointsAt(clockTime, countedDay) {
        const zonedSchool = await createSchool({ timezone, clockTime });
        await completeItems(zonedSchool, { studentId, day: countedDay });
        return zonedSchool.getPoints(studentId);
    }

    test('opens that day', async () => {
        expect([await getPointsAt(startsAt - 1, day), await getPointsAt(startsAt, day)]).toEqual([0, 1]);
    });

    test('closes the day 8 days earlier', async () => {
        const oldDay = addDays(day, -8);
        expect([await getPointsAt(startsAt - 1, oldDay), await getPointsAt(startsAt, oldDay)]).toEqual([
            1, 0,
        ]);
    });
});

describe('lifecycle', () => {
    const mergeDuplicate = () =>
        mergeStudent(school.store, { sourceId: 'duplicate', targetId: studentId, now: school.now });

    test('a merge credits an item that both students completed once, however often it runs', async () => {
        await completeItems(school, { studentId, day: TODAY, itemIds: [FIRST_ID, SECOND_ID] });
        await completeItems(school, { studentId: 'duplicate', day: TODAY, itemIds: [SECOND_ID, THIRD_ID] });
        await mergeDuplicate();
        await mergeDuplicate();
        await rebuildProgress(school.store, studentId);
        expect(await school.getPoints(studentId)).toBe(3);
    });

    test('a merge leaves nothing with the source', async () => {
        await completeItems(school, { studentId: 'duplicate', day: TODAY });
        await mergeDuplicate();
        expect([...(await listEvents('duplicate')), ...(await listCounts('duplicate'))]).toEqual([]);
    });

    test('erasing deletes the counts and keeps the totals', async () => {
        await completeItems(school, { studentId, day: TODAY });
        await eraseStudent(school.store, { studentId });
        await rebuildProgress(school.store, studentId);
        expect(await listCounts()).toEqual([]);
        expect(await school.store.get('progress', studentId)).toMatchObject({
            points: 1,
            totals: { remembrances: 1 },
        });
    });
});
