import { ACTIVE_STATUSES } from '@rehal/functions/domain/tasks/assignments';
import { DAY_MS, HOUR_MS } from '@rehal/functions/domain/time';
import fc from 'fast-check';
import { buildTodaySections } from '../todaySections';

// 22:00 in Karachi, so the institution's day ends before the UTC day.
const NOW = Date.parse('2027-01-07T17:00:00Z');
const CLOCK = { now: NOW, today: '2027-01-07', timezone: 'Asia/Karachi' };

const CASES = [
    ['overdue', 'started', NOW - 1],
    ['dueToday', 'assigned', NOW],
    ['returned', 'returned', NOW - DAY_MS],
    ['upcoming', 'assigned', NOW + 3 * HOUR_MS],
    ['undated', 'assigned', null],
    ['submitted', 'submitted', NOW - DAY_MS],
];

test.each(CASES)('the section "%s" holds a %s assignment with dueAt %s', (name, status, dueAt) => {
    expect(buildTodaySections([{ status, dueAt }], CLOCK)).toMatchObject([{ name }]);
});

test('sections are ordered by urgency', () => {
    const assignments = CASES.map(([, status, dueAt]) => ({ status, dueAt })).reverse();

    expect(buildTodaySections(assignments, CLOCK).map(({ name }) => name)).toEqual(
        CASES.map(([name]) => name),
    );
});

test('every assignment appears exactly once', () => {
    const assignmentArbitrary = fc.record({
        id: fc.uuid(),
        status: fc.constantFrom(...ACTIVE_STATUSES),
        dueAt: fc.option(fc.integer({ min: NOW - 3 * DAY_MS, max: NOW + 3 * DAY_MS })),
        seriesId: fc.constantFrom('series', null),
    });
    const listSortedIds = (assignments) => assignments.map(({ id }) => id).sort();

    const property = fc.property(fc.array(assignmentArbitrary), (assignments) => {
        const shownAssignments = buildTodaySections(assignments, CLOCK).flatMap((section) => [
            ...section.assignments,
            ...section.missedCopies,
        ]);
        expect(listSortedIds(shownAssignments)).toEqual(listSortedIds(assignments));
    });
    fc.assert(property, { seed: 5 });
});
