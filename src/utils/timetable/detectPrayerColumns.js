import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { listTopScoring } from '../imports/cells.js';
import { createColumnConfirmation, createMessage, createQuestion } from '../imports/messages.js';
import { guessPrayerColumns } from './guessPrayerColumns.js';
import { getPrayerRelation, isPrayerHeading } from './headings.js';
import { isTime, parsePrayerMinutes } from './parseTime.js';
import { areRoundedTimes } from './timetableWarnings.js';

const RELATION_RANKS = { start: 3, named: 2, substitute: 1, congregation: 1 };

function listCandidates(columns, prayer) {
    return columns.flatMap((column) => {
        const relation = getPrayerRelation(column.heading, prayer);
        if (relation === null) return [];
        const minutesList = column.cells
            .map((cell) => parsePrayerMinutes(cell, prayer))
            .filter((minutes) => minutes !== null);
        return minutesList.length > 0 ? [{ column, relation, minutesList }] : [];
    });
}

function getMean(numbers) {
    return numbers.reduce((sum, number) => sum + number, 0) / numbers.length;
}

/** The distinct columns that may hold the prayer's start, earliest first. */
function listBestCandidates(columns, prayer) {
    // "Asr begins" does not rule out the "Hanafi Asr" beside it.
    const maxRank = prayer === 'asr' ? RELATION_RANKS.named : RELATION_RANKS.start;
    const bestNamed = listTopScoring(listCandidates(columns, prayer), ({ relation }) =>
        Math.min(RELATION_RANKS[relation], maxRank),
    );
    return listTopScoring(bestNamed, ({ minutesList }) => (areRoundedTimes(minutesList) ? 0 : 1))
        .sort((first, second) => getMean(first.minutesList) - getMean(second.minutesList))
        .filter(
            ({ minutesList }, index, sorted) => minutesList.join() !== sorted[index - 1]?.minutesList.join(),
        );
}

function getQuestionReason(prayer, candidates) {
    if (candidates.length === 0) return null;
    if (candidates.every(({ relation }) => relation === 'congregation'))
        return 'timetable.questions.onlyCongregation';
    if (candidates.length === 1) return null;
    return prayer === 'asr' ? 'timetable.questions.whichAsr' : 'timetable.questions.whichStart';
}

function detectByHeadings(columns) {
    const mapping = {};
    const questions = [];
    for (const prayer of PRAYERS) {
        const candidates = listBestCandidates(columns, prayer);
        const reason = getQuestionReason(prayer, candidates);
        const options = candidates.map(({ column }) => ({ value: column.index, column }));
        mapping[prayer] = candidates[0]?.column.index ?? null;
        if (reason) questions.push(createQuestion(prayer, createMessage(reason, { prayer }), options));
    }
    return { mapping, questions };
}

/** Returns { mapping, questions }. While a question is open, the mapping holds its first option. */
export function detectPrayerColumns(columns) {
    if (columns.some((column) => isPrayerHeading(column.heading))) return detectByHeadings(columns);
    const { mapping, isCertain } = guessPrayerColumns(columns.filter((column) => isTime(column.sample)));
    return { mapping, questions: isCertain ? [] : [createColumnConfirmation()] };
}
