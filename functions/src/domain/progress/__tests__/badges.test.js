import { addDays, listDays } from '../../time.js';
import { listDueBadgeCodes, listLockedBadges } from '../badges.js';

const TODAY = '2027-01-07';
const NOW = Date.parse('2027-01-07T17:00:00Z');

const buildPracticeDays = (days) => Object.fromEntries(days.map((day) => [day, { remembrances: 1 }]));
const buildStreak = (firstDay, dayCount) =>
    buildPracticeDays(listDays(firstDay, addDays(firstDay, dayCount - 1)));
const findLockedBadge = (progress, kind) =>
    listLockedBadges(progress, TODAY).find((badge) => badge.kind === kind);

describe('listDueBadgeCodes', () => {
    test.each([
        ['an empty document', {}, []],
        ['499 points', { points: 499 }, []],
        ['500 points', { points: 500 }, ['points_500']],
        ['500 points and the badge', { points: 500, badges: { points_500: 1 } }, []],
        ['verses but no whole surah', { totals: { versesVerified: 6, surahsVerified: 0 } }, []],
        ['one surah', { totals: { versesVerified: 7, surahsVerified: 1 } }, ['first_surah']],
        ['49 verses', { totals: { versesVerified: 49 } }, []],
        ['50 verses', { totals: { versesVerified: 50 } }, ['verses_50']],
        ['99 verses', { totals: { versesVerified: 99 } }, ['verses_50']],
        ['100 verses at once', { totals: { versesVerified: 100 } }, ['verses_50', 'verses_100']],
        ['a starting record of 564 verses', { totals: { startingVerses: 564 } }, []],
        ['6 days in a row', { days: buildStreak('2027-01-01', 6) }, []],
        ['7 days in a row', { days: buildStreak('2027-01-01', 7) }, ['streak_7']],
        ['7 days across a new year', { days: buildStreak('2025-12-28', 7) }, ['streak_7']],
        [
            '7 days with a gap',
            { days: { ...buildStreak('2026-12-30', 3), ...buildStreak('2027-01-03', 4) } },
            [],
        ],
        [
            'a seventh day with other points only',
            { days: { ...buildStreak('2027-01-01', 6), [TODAY]: { points: 5 } } },
            [],
        ],
        [
            'a finished month with one attendance',
            { days: { '2026-12-31': { present: 1 } } },
            ['perfect_month'],
        ],
        [
            'a finished month, late and excused',
            { days: { '2026-12-01': { late: 1 }, '2026-12-02': { excused: 1 } } },
            ['perfect_month'],
        ],
        [
            'a finished month with a corrected absence',
            { days: { '2026-12-01': { present: 1, absent: 0 } } },
            ['perfect_month'],
        ],
        [
            'a finished month with an absence',
            { days: { '2026-12-01': { present: 1 }, '2026-12-31': { absent: 1 } } },
            [],
        ],
        ['a finished month, only excused', { days: { '2026-12-01': { excused: 1 } } }, []],
        ['an unfinished month', { days: { '2027-01-01': { present: 1 } } }, []],
        [
            'a correction to a pruned month',
            { firstDay: '2025-12-01', days: { '2025-03-04': { present: 1 } } },
            [],
        ],
    ])('%s', (name, progress, expectedCodes) => {
        expect(listDueBadgeCodes(progress, NOW)).toEqual(expectedCodes);
    });

    test('a month is finished once it has ended in every time zone', () => {
        const progress = { days: { '2026-12-31': { present: 1 } } };
        const monthEnd = Date.parse('2027-01-01T00:00:00-12:00');
        expect(listDueBadgeCodes(progress, monthEnd - 1)).toEqual([]);
        expect(listDueBadgeCodes(progress, monthEnd)).toEqual(['perfect_month']);
    });
});

describe('listLockedBadges', () => {
    test('the streak counts from the current streak, not from the longest', () => {
        const days = { ...buildStreak('2026-12-01', 6), ...buildStreak('2027-01-05', 2) };
        expect(findLockedBadge({ days }, 'streak').remaining).toBe(5);
    });

    test('an absence rules out this month', () => {
        expect(findLockedBadge({ days: { '2027-01-05': { absent: 1 } } }, 'month').remaining).toBeNull();
    });

    test('a badge that is due but not yet awarded has nothing remaining', () => {
        expect(findLockedBadge({ points: 510 }, 'points')).toMatchObject({ remaining: 0, fraction: 1 });
    });

    test('the next milestone follows the last one earned, even if verses were taken back', () => {
        const progress = { totals: { versesVerified: 45 }, badges: { verses_50: 1 } };
        expect(findLockedBadge(progress, 'verses')).toMatchObject({ code: 'verses_100', remaining: 55 });
    });
});
