import { addDays } from '../../time.js';
import { isBelowThreshold, listStudentsNeedingAttention } from '../attention.js';

const TODAY = '2027-03-01';
const STATUSES = { P: 'present', L: 'late', A: 'absent', E: 'excused' };

const buildClass = (id, studentIds = ['idris']) => ({
    id,
    name: id,
    studentIds,
    roster: { idris: { name: 'Idris' } },
});

/** Each history has one character a day, ending today. A dot is a day without a session. */
function listSessions(historiesByClass) {
    return Object.entries(historiesByClass)
        .flatMap(([classId, history]) =>
            [...history].map((letter, index) => ({
                classId,
                day: addDays(TODAY, index + 1 - history.length),
                statuses: { idris: STATUSES[letter] },
            })),
        )
        .filter((session) => session.statuses.idris)
        .sort((first, second) => first.day.localeCompare(second.day));
}

function findFlaggedStudent(historiesByClass, { attentionPercent = 0, studentIds } = {}) {
    const classes = Object.keys(historiesByClass).map((id) => buildClass(id, studentIds));
    const sessions = listSessions(historiesByClass);
    return listStudentsNeedingAttention({ classes, sessions, today: TODAY, attentionPercent })[0];
}

test.each([
    ['three absences in a row are flagged', { hifz: 'PAAA' }, 3],
    ['two absences in a row are not flagged', { hifz: 'APAA' }, undefined],
    ['a late arrival ends a streak', { hifz: 'AAAL' }, undefined],
    ['an excused absence does not end a streak', { hifz: 'AAEA' }, 3],
    ['an excused absence does not extend a streak', { hifz: 'PAEA' }, undefined],
    [
        'a streak in one class is flagged although another class is attended',
        { hifz: 'P.P.P', fiqh: 'A.A.A.' },
        3,
    ],
    ['a streak may run across classes', { hifz: 'PA.A', fiqh: 'A.' }, 3],
])('%s', (name, historiesByClass, expectedStreak) => {
    expect(findFlaggedStudent(historiesByClass)?.absenceStreak).toBe(expectedStreak);
});

test.each([
    ['a rate under the threshold is flagged', 'APAP', 0.5],
    ['a rate at the threshold is not flagged', 'APPP', undefined],
    ['two sessions are too few for a rate', 'PA', undefined],
    ['the rate includes the 28th day back', `A${'.'.repeat(25)}PP`, 2 / 3],
    ['the rate excludes the 29th day back', `AA${'.'.repeat(25)}PPP`, undefined],
])('%s', (name, history, expectedRate) => {
    expect(findFlaggedStudent({ hifz: history }, { attentionPercent: 75 })?.rate).toBe(expectedRate);
});

test('a student who has left is not flagged', () => {
    expect(findFlaggedStudent({ hifz: 'AAAA' }, { studentIds: [] })).toBeUndefined();
});

test('a rate that rounds up to the threshold is not below it', () => {
    expect(isBelowThreshold(0.746, 75)).toBe(false);
});
