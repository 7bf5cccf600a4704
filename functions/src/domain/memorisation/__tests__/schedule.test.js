import fc from 'fast-check';
import { countDaysBetween } from '../../time.js';
import { groupIntoRanges, listPassageVerses, sortVerses } from '../quran.js';
import { getInitialState, getRevisedState, updateSchedule } from '../schedule.js';

const DAY = '2027-01-04';

function listIntervals(grade, hearingCount) {
    let state = getInitialState(DAY);
    return Array.from({ length: hearingCount }, () => {
        const day = state.dueDay;
        state = getRevisedState(state, grade, day);
        return countDaysBetween(day, state.dueDay);
    });
}

test.each([
    ['good', [3, 7, 14, 30, 60, 60]],
    ['excellent', [7, 30, 60]],
])('%s hearings on each due day give intervals of %j days', (grade, expectedIntervals) => {
    expect(listIntervals(grade, expectedIntervals.length)).toEqual(expectedIntervals);
});

test('a hearing before the due day restarts the interval without lengthening it', () => {
    expect(getRevisedState({ level: 2, dueDay: '2027-01-06' }, 'excellent', DAY)).toEqual({
        level: 2,
        dueDay: '2027-01-11',
    });
});

test.each([
    ['weak', 2],
    ['repeat', 0],
])('a %s hearing makes the passage due the next day, at level %i', (grade, level) => {
    expect(getRevisedState({ level: 5, dueDay: '2027-03-01' }, grade, DAY)).toEqual({
        level,
        dueDay: '2027-01-05',
    });
});

test('revising part of a range splits it', () => {
    const oldState = { level: 3, dueDay: DAY };
    expect(
        updateSchedule([{ fromVerse: 1, toVerse: 9, ...oldState }], [4, 5], () => getInitialState(DAY)),
    ).toEqual([
        { fromVerse: 1, toVerse: 3, ...oldState },
        { fromVerse: 4, toVerse: 5, ...getInitialState(DAY) },
        { fromVerse: 6, toVerse: 9, ...oldState },
    ]);
});

test('ranges expand to exactly the verses that were grouped', () => {
    const property = fc.property(fc.array(fc.integer({ min: 1, max: 20 })), (verses) => {
        expect(groupIntoRanges(verses).flatMap(listPassageVerses)).toEqual(sortVerses(verses));
    });
    fc.assert(property, { seed: 1 });
});
