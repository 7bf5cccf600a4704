import { describeIssue } from '../../describeIssue';
import { buildInitialValues, createTaskFormSchema, getDueAt } from '../taskForm';

// Friday 26 March 2027. London's clocks go forward two days later.
const CONTEXT = {
    classes: [
        { id: 'class-a', meetingDays: [1, 5], meetingTime: '17:00' },
        { id: 'unscheduled', meetingDays: [], meetingTime: null },
    ],
    clock: { now: Date.parse('2027-03-26T17:30:00Z'), today: '2027-03-26', timezone: 'Europe/London' },
    storedTask: null,
};

const buildValues = (fields) => ({
    ...buildInitialValues({ classId: 'class-a' }, CONTEXT),
    title: 'Read',
    ...fields,
});
const parseValues = (fields) => createTaskFormSchema(CONTEXT).safeParse(buildValues(fields));

test.each([
    ['tomorrow', '2027-03-27T20:00:00Z'],
    ['nextClass', '2027-03-29T16:00:00Z'],
    ['nextWeek', '2027-04-02T16:00:00Z'],
])('the due choice "%s" gives %s', (dueChoice, expectedTime) => {
    expect(getDueAt(buildValues({ dueChoice }), CONTEXT)).toBe(Date.parse(expectedTime));
});

test.each([
    ['title', 'Fill this in', { title: '  ' }],
    ['title', 'Use at most 120 characters', { title: 'x'.repeat(121) }],
    ['points', 'Use 100 or less', { points: 101 }],
    ['points', 'Fill this in', { points: null }],
    ['classId', 'Choose a class', { classId: 'no-longer-taught' }],
    ['studentIds', 'Choose at least one', { studentIds: [] }],
    ['dueChoice', 'no meeting days', { classId: 'unscheduled', dueChoice: 'nextClass' }],
    ['dueDay', 'haven’t passed', { dueChoice: 'custom', dueDay: '2027-03-26', dueTime: '17:00' }],
    ['dueDay', 'Fill this in', { dueChoice: 'custom', dueDay: null }],
    ['dueDay', 'within a year', { dueChoice: 'custom', dueDay: '2072-03-26' }],
    ['weekdays', 'Choose at least one', { dueChoice: 'repeat', weekdays: [] }],
    ['untilDay', 'None of the chosen days', { dueChoice: 'repeat', weekdays: [1], untilDay: '2027-03-28' }],
])('%s gets the error "%s"', (field, expectedMessage, fields) => {
    const [issue] = parseValues(fields).error.issues;

    expect(issue.path).toEqual([field]);
    expect(describeIssue(issue)).toContain(expectedMessage);
});

test('an invalid passage is dropped once the type is no longer memorisation', () => {
    const { data } = parseValues({ type: 'written', passage: { surah: 1, fromVerse: 1, toVerse: 99 } });

    expect(data.passage).toBeNull();
});
