import { buildGradedFields } from '@rehal/functions/domain/memorisation/hearings';
import { JUZ_NUMBERS } from '@rehal/functions/domain/memorisation/quran';
import { replayHistory } from '@rehal/functions/domain/memorisation/replay';
import { mapStartingVerses, setStartingVerses } from '@rehal/functions/domain/memorisation/startingRecord';
import { buildSummary, copyVerseProgress } from '@rehal/functions/domain/memorisation/summary';
import { buildVerseProgress } from '@rehal/functions/domain/memorisation/verseProgress';
import { addDays } from '@rehal/functions/domain/time';
import { describePassage, describePassages } from '../describePassage';
import { suggestLesson } from '../nextLesson';
import { describeLastHeard, isUnheardLately } from '../pupilActivity';
import { listDuePortions, suggestRevision } from '../revision';
import { selectVerse } from '../selection';
import { formatVerifiedPercent } from '../verseCounts';

const DAY = '2027-01-04';

/** The summary after a starting record of `juzNumbers`, then `lessons` of [surah, fromVerse, toVerse, grade]. */
function buildHistory({ juzNumbers = [], lessons = [] }) {
    const { summary, verseProgressRecords } = replayHistory({
        summary: buildSummary('student-a'),
        verseProgressRecords: Array.from(mapStartingVerses({ surahs: [], juzNumbers }), ([surah, verses]) =>
            setStartingVerses(buildVerseProgress('student-a', surah), { verses, day: DAY, heardAt: 0 }),
        ),
        hearings: lessons.map(([surah, fromVerse, toVerse, grade = 'good'], index) => ({
            ...buildGradedFields({ kind: 'sabaq', grade, passages: [{ surah, fromVerse, toVerse }] }),
            surahs: [surah],
            day: DAY,
            heardAt: index + 1,
        })),
    });
    return verseProgressRecords.reduce(copyVerseProgress, summary);
}

const describePortions = (portions) => portions.map(({ passages }) => describePassages(passages));

describe('suggestLesson', () => {
    test.each([
        ['a beginner', {}, 'Al-Fatiha, verses 1–7'],
        ['al-Fatiha', { lessons: [[1, 1, 7]] }, 'An-Nas, verses 1–6'],
        ['part of a surah', { lessons: [[67, 1, 8]] }, 'Al-Mulk, verses 9–16'],
        ['a lesson to repeat', { lessons: [[67, 1, 8, 'repeat']] }, 'Al-Mulk, verses 1–8'],
        ['a lesson near the surah’s end', { lessons: [[67, 1, 14]] }, 'Al-Mulk, verses 15–30'],
        ['a surah with a gap', { lessons: [[67, 4, 30]] }, 'Al-Mulk, verses 1–3'],
        ['a whole surah', { lessons: [[114, 1, 6]] }, 'Al-Falaq, verses 1–5'],
        [
            'two surahs in ascending order',
            {
                lessons: [
                    [78, 1, 40],
                    [79, 1, 46],
                ],
            },
            'Abasa, verses 1–20',
        ],
        [
            'the end of juz 30 in ascending order',
            {
                juzNumbers: [30],
                lessons: [
                    [113, 1, 5],
                    [114, 1, 6],
                ],
            },
            'Al-Mulk, verses 1–6',
        ],
        ['a starting record of juz 30', { juzNumbers: [30] }, 'Al-Mursalat, verses 1–5'],
        ['a starting record that ends inside a surah', { juzNumbers: [1] }, 'Al-Baqara, verses 142–146'],
    ])('after %s', (name, history, expectedPassage) => {
        expect(describePassage(suggestLesson(buildHistory(history)))).toBe(expectedPassage);
    });

    test('is null for a hafiz', () => {
        expect(suggestLesson(buildHistory({ juzNumbers: JUZ_NUMBERS }))).toBeNull();
    });
});

describe('revision', () => {
    const summary = buildHistory({
        juzNumbers: [30, 3],
        lessons: [
            [67, 1, 5],
            [67, 6, 9],
            [67, 20, 21],
        ],
    });

    test('nothing is due on the day that it was verified', () => {
        expect(listDuePortions(summary, DAY)).toEqual([]);
    });

    test('adjacent due verses form one portion, across surahs too', () => {
        expect(describePortions(listDuePortions(summary, addDays(DAY, 30)))).toEqual([
            'Al-Mulk, verses 1–9',
            'Al-Mulk, verses 20–21',
            'An-Naba to An-Nas',
            'Al-Baqara 253–286 to Aal-i-Imran 1–92',
        ]);
    });

    test('a range that was verified at once is split at each juz', () => {
        const portions = listDuePortions(buildHistory({ lessons: [[2, 1, 286]] }), addDays(DAY, 1));
        expect(describePortions(portions)).toEqual([
            'Al-Baqara, verses 1–141',
            'Al-Baqara, verses 142–252',
            'Al-Baqara, verses 253–286',
        ]);
    });

    test.each([1, 2, 30])('a hafiz’s starting record has %i juz due after as many days', (dayCount) => {
        expect(
            listDuePortions(buildHistory({ juzNumbers: JUZ_NUMBERS }), addDays(DAY, dayCount)),
        ).toHaveLength(dayCount);
    });

    test.each([
        ['sabqi', 'Al-Mulk, verses 1–9'],
        ['manzil', 'An-Naba to An-Nas'],
    ])('%s offers the next portion of its kind when none is due', (kind, expectedPassage) => {
        expect(describePortions(suggestRevision(summary, kind, DAY))[0]).toBe(expectedPassage);
    });
});

test.each([
    [[5], { fromVerse: 5, toVerse: 5 }],
    [[5, 5], null],
    [[5, 2], { fromVerse: 2, toVerse: 5 }],
    [[5, 2, 9], { fromVerse: 9, toVerse: 9 }],
])('tapping verses %j selects %j', (verses, expectedSelection) => {
    expect(verses.reduce(selectVerse, null)).toEqual(expectedSelection);
});

test('285 of 286 verses is not shown as 100%', () => {
    expect(formatVerifiedPercent({ verified: 285, total: 286 })).toBe('99%');
});

test.each([
    [0, 'Last heard today'],
    [1, 'Last heard yesterday'],
    [6, 'Last heard on Monday'],
    [7, 'Last heard on 4 Jan'],
])('a hearing %i days ago is "%s"', (dayCount, expectedText) => {
    expect(describeLastHeard(DAY, addDays(DAY, dayCount))).toBe(expectedText);
});

test('a pupil counts as not heard lately from the eighth day', () => {
    expect([7, 8].map((dayCount) => isUnheardLately(DAY, addDays(DAY, dayCount)))).toEqual([false, true]);
});
