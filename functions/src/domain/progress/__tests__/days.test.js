import { listDays } from '../../time.js';
import { countCurrentStreak, pruneDays } from '../days.js';

function buildProgress(firstDay, lastDay) {
    return { days: Object.fromEntries(listDays(firstDay, lastDay).map((day) => [day, { remembrances: 1 }])) };
}

test.each([
    ['ends today', '2027-01-07', 7],
    ['ended yesterday', '2027-01-06', 6],
    ['ended two days ago', '2027-01-05', 0],
])('the current streak of a run that %s', (name, lastDay, expectedStreak) => {
    expect(countCurrentStreak(buildProgress('2027-01-01', lastDay), '2027-01-07')).toBe(expectedStreak);
});

test('a streak keeps its length through repeated pruning', () => {
    const progress = pruneDays(
        pruneDays(buildProgress('2025-01-01', '2026-12-31'), '2025-10-01'),
        '2025-11-01',
    );
    expect(countCurrentStreak(progress, '2026-12-31')).toBe(730);
});
