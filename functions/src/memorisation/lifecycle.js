// The memorisation hooks described in ../subjects.js.
import { listUnique } from '../domain/arrays.js';
import { NO_AWARD } from '../domain/memorisation/hearings.js';
import {
    hearingsByClassAndDays,
    hearingsByStudent,
    verseProgressByStudent,
} from '../domain/memorisation/queries.js';
import { replayHistory } from '../domain/memorisation/replay.js';
import { buildSummary } from '../domain/memorisation/summary.js';
import { buildClaims, buildVerseProgress, listClaimedVerses } from '../domain/memorisation/verseProgress.js';
import { buildProgressDelta } from '../domain/progress/counters.js';
import { addWeeklyVerses, savePointsEvent } from './awards.js';
import { loadSummary, loadVerseProgress, saveMemorisation } from './records.js';

const hasAward = ({ award }) => award.verseCount > 0;

async function listVerseProgress(reader, studentId) {
    const records = await reader.query(verseProgressByStudent, { studentId });
    return records.map((record) => buildVerseProgress(studentId, record.surah, record));
}

export async function listProgressDeltas(reader, studentId) {
    const hearings = await reader.query(hearingsByStudent, { studentId });
    const startingEntries = (await listVerseProgress(reader, studentId)).flatMap(
        (record) => record.startingEntries,
    );
    return [
        ...hearings.map(({ day, award }) =>
            buildProgressDelta(day, { versesVerified: award.verseCount, surahsVerified: award.surahCount }),
        ),
        ...startingEntries.map(({ day, verseCount }) =>
            buildProgressDelta(day, { startingVerses: verseCount }),
        ),
    ];
}

export async function listClassMonthDeltas(reader, parameters) {
    const hearings = await reader.query(hearingsByClassAndDays, parameters);
    return hearings.filter(hasAward).map(({ studentId, day, award }) => ({
        students: { [studentId]: { [day]: { versesVerified: award.verseCount } } },
    }));
}

function updateVerseProgress(store, { studentId, now }, updateRecord) {
    return store.runTransaction(async (transaction) => {
        const verseProgressRecords = (await listVerseProgress(transaction, studentId)).map(updateRecord);
        if (verseProgressRecords.length === 0) return;
        const summary = await loadSummary(transaction, studentId);
        await saveMemorisation(transaction, { summary, verseProgressRecords, now });
    });
}

/** Takes the student's claims out of the review queue. */
export function removeStudent(store, options) {
    return updateVerseProgress(store, options, (record) => ({
        ...record,
        claims: { ...record.claims, ...buildClaims(listClaimedVerses(record), 'learning') },
    }));
}

/** Teachers' comments are the only free text that memorisation holds. */
export async function eraseStudent(store, options) {
    await removeStudent(store, options);
    await updateVerseProgress(store, options, (record) => ({
        ...record,
        returns: record.returns.map((entry) => ({ ...entry, comment: '' })),
    }));
    await store.runTransaction(async (transaction) => {
        for (const hearing of await transaction.query(hearingsByStudent, { studentId: options.studentId })) {
            if (hearing.comment) transaction.update('hearings', hearing.id, { comment: '' });
        }
    });
}

function mergeVerseProgress(source, target) {
    return {
        ...target,
        claims: {
            ...source.claims,
            ...target.claims,
            ...buildClaims(listClaimedVerses(source), 'self_marked'),
        },
        startingEntries: [...source.startingEntries, ...target.startingEntries],
    };
}

/** Leaves `surahs` and `versesByWeek` empty, for the replay to fill. */
function mergeSummaries(source, target) {
    const mergeField = (field) =>
        listUnique([...source.startingRecord[field], ...target.startingRecord[field]]);
    return buildSummary(target.studentId, {
        startingRecord: { surahs: mergeField('surahs'), juzNumbers: mergeField('juzNumbers') },
        lastEventTime: Math.max(source.lastEventTime, target.lastEventTime),
    });
}

/** Replays both histories as one, so that a verse verified on both records is paid once. */
export function mergeStudent(store, { sourceId, targetId, now }) {
    return store.runTransaction(async (transaction) => {
        const sourceRecords = await listVerseProgress(transaction, sourceId);
        const sourceHearings = await transaction.query(hearingsByStudent, { studentId: sourceId });
        if (sourceRecords.length + sourceHearings.length === 0) return;

        const storedRecords = [...sourceRecords, ...(await listVerseProgress(transaction, targetId))];
        const storedHearings = [
            ...sourceHearings,
            ...(await transaction.query(hearingsByStudent, { studentId: targetId })),
        ];
        const surahs = listUnique([
            ...storedRecords.map(({ surah }) => surah),
            ...storedHearings.flatMap((hearing) => hearing.surahs),
        ]);
        const merged = replayHistory({
            summary: mergeSummaries(
                await loadSummary(transaction, sourceId),
                await loadSummary(transaction, targetId),
            ),
            verseProgressRecords: (await loadVerseProgress(transaction, targetId, surahs)).map((target) => {
                const source = sourceRecords.find(({ surah }) => surah === target.surah);
                return source ? mergeVerseProgress(source, target) : target;
            }),
            hearings: storedHearings.map((hearing) => ({ ...hearing, studentId: targetId })),
        });

        let { summary } = merged;
        for (const hearing of merged.hearings) {
            transaction.set('hearings', hearing.id, hearing);
            if (hearing.verdict) savePointsEvent(transaction, hearing);
            summary = addWeeklyVerses(summary, hearing.day, hearing.award.verseCount);
        }
        await saveMemorisation(transaction, { ...merged, summary, now });

        sourceHearings
            .filter(hasAward)
            .forEach((hearing) => savePointsEvent(transaction, { ...hearing, award: NO_AWARD }));
        sourceRecords.forEach(({ id }) => transaction.delete('verseProgress', id));
        transaction.delete('memorisationSummaries', sourceId);
    });
}
