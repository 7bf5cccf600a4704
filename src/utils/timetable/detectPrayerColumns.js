import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { listTopScoring } from '../imports/cells.js';
import { createColumnConfirmation, createMessage, createQuestion } from '../imports/messages.js';
import { guessPrayerColumns } from './guessPrayerColumns.js';
import { getPrayerRelation, isPrayerHeading } from './headings.js';
import { isTime, parsePrayerMinutes } from './parseTime.js';
import { areRoundedTimes } from './timetableWarnings.js';

const RELATION_RANKS = { start: 4, named: 3, shared: 2, substitute: 1, congregation: 1, unheaded: 0 };

// Two columns that never differ by more than this are one time, rounded differently.
const ROUNDING_MAX_MINUTES = 1;

/** As getPrayerRelation. A column without a heading may lie under the merged heading to its left. */
function getColumnRelation(columns, index, prayer) {
    if (columns[index].heading) return getPrayerRelation(columns[index].heading, prayer);
    const mergedHeading = columns.slice(0, index).findLast(({ heading }) => heading)?.heading ?? '';
    if (!['start', 'named'].includes(getPrayerRelation(mergedHeading, prayer))) return null;
    return prayer === 'asr' ? 'named' : 'unheaded';
}

function listCandidates(columns, rows, prayer) {
    return columns.flatMap((column, index) => {
        const relation = getColumnRelation(columns, index, prayer);
        if (relation === null) return [];
        const minutesByRow = rows.map(({ cells }) => parsePrayerMinutes(cells[column.index], prayer));
        const knownMinutes = minutesByRow.filter((minutes) => minutes !== null);
        return knownMinutes.length > 0 ? [{ column, relation, minutesByRow, knownMinutes }] : [];
    });
}

/** For each row, the minutes by which `first` is later than `second`; 0 if either has no time. */
function listDifferences(first, second) {
    return first.minutesByRow.map((minutes, index) => {
        const otherMinutes = second.minutesByRow[index];
        return minutes === null || otherMinutes === null ? 0 : minutes - otherMinutes;
    });
}

/** The median difference, so that one mistyped day cannot make a column the earlier one. */
function compareByTime(first, second) {
    const differences = listDifferences(first, second).sort((one, other) => one - other);
    return differences[Math.floor(differences.length / 2)];
}

const areEquivalent = (first, second) =>
    listDifferences(first, second).every((difference) => Math.abs(difference) <= ROUNDING_MAX_MINUTES);

/** Congregation times are round, and are often given only on the days that they change. */
const resemblesStart = ({ column, knownMinutes }) => !column.isSparse && !areRoundedTimes(knownMinutes);

/** None of a prayer's times precedes its start, so an earlier column suggests misplaced headings. */
function contradictsStart(candidate, start) {
    return (
        ['named', 'congregation', 'unheaded'].includes(candidate.relation) &&
        resemblesStart(candidate) &&
        compareByTime(candidate, start) < -ROUNDING_MAX_MINUTES
    );
}

/** The distinct columns that may hold the prayer's start, earliest first. */
function listBestCandidates(columns, rows, prayer) {
    const candidates = listCandidates(columns, rows, prayer);
    // "Asr begins" does not rule out the "Hanafi Asr" beside it.
    const maxRank = prayer === 'asr' ? RELATION_RANKS.named : RELATION_RANKS.start;
    const bestNamed = listTopScoring(candidates, ({ relation }) =>
        Math.min(RELATION_RANKS[relation], maxRank),
    );
    const starts = listTopScoring(bestNamed, (candidate) => Number(resemblesStart(candidate)))
        .filter(
            (candidate, index, others) =>
                others.findIndex((other) => areEquivalent(candidate, other)) === index,
        )
        .sort(compareByTime);
    return [...candidates.filter((candidate) => contradictsStart(candidate, starts[0])), ...starts];
}

/** Each option's sample comes from the first row in which the columns differ. */
function listOptions(candidates, rows) {
    const differences = listDifferences(candidates.at(-1), candidates[0]);
    const { cells } =
        rows.find((row, index) => Math.abs(differences[index]) > ROUNDING_MAX_MINUTES) ?? rows[0];
    return candidates.map(({ column }) => ({
        value: column.index,
        column: { ...column, sample: cells[column.index] },
    }));
}

function getQuestionReason(prayer, candidates) {
    if (candidates.length === 0) return null;
    if (candidates.every(({ relation }) => relation === 'congregation'))
        return 'timetable.questions.onlyCongregation';
    if (candidates.length === 1 && candidates[0].relation !== 'unheaded') return null;
    return prayer === 'asr' ? 'timetable.questions.whichAsr' : 'timetable.questions.whichStart';
}

function detectByHeadings(columns, rows) {
    const mapping = {};
    const questions = [];
    for (const prayer of PRAYERS) {
        const candidates = listBestCandidates(columns, rows, prayer);
        const reason = getQuestionReason(prayer, candidates);
        mapping[prayer] = candidates[0]?.column.index ?? null;
        if (reason)
            questions.push(
                createQuestion(prayer, createMessage(reason, { prayer }), listOptions(candidates, rows)),
            );
    }
    return { mapping, questions };
}

/** Returns { mapping, questions }. While a question is open, the mapping holds its first option. */
export function detectPrayerColumns(columns, rows) {
    if (columns.some((column) => isPrayerHeading(column.heading))) return detectByHeadings(columns, rows);
    const { mapping, isCertain } = guessPrayerColumns(
        columns.filter((column) => !column.isSparse && isTime(column.sample)),
    );
    return { mapping, questions: isCertain ? [] : [createColumnConfirmation()] };
}
