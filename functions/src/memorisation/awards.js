import { isDeepStrictEqual } from 'node:util';
import { POINTS_PER_VERSE } from '../domain/memorisation/hearings.js';
import { replayHistory } from '../domain/memorisation/replay.js';
import { getWeekStart } from '../domain/memorisation/summary.js';
import { sumCounters, dropZeroCounters } from '../domain/progress/counters.js';
import { addClassMonthCounters, addProgress, getPointsEventId, setPointsEvent } from '../progress/ledger.js';
import { loadVerseProgress, saveMemorisation } from './records.js';

/** Makes the hearing's points event match its award. A hearing that earned nothing has none. */
export function savePointsEvent(transaction, { id, studentId, surahs, award, day, heardAt }) {
    const key = { studentId, reason: 'verse', refId: id };
    const { verseCount } = award;
    if (verseCount === 0) {
        transaction.delete('pointsEvents', getPointsEventId(key));
        return;
    }
    const detail = { surah: surahs[0], verseCount };
    setPointsEvent(transaction, { ...key, amount: verseCount * POINTS_PER_VERSE, day, detail, now: heardAt });
}

export function addWeeklyVerses(summary, day, verseCount) {
    const versesByWeek = dropZeroCounters(
        sumCounters([summary.versesByWeek, { [getWeekStart(day)]: verseCount }]),
    );
    return { ...summary, versesByWeek };
}

/** Moves the points and counters from `previousAward` to the hearing's award. Returns the updated summary. */
export function settleAward(transaction, { summary, hearing, previousAward }) {
    const { studentId, classId, day, award } = hearing;
    if (isDeepStrictEqual(award, previousAward)) return summary;

    const versesVerified = award.verseCount - previousAward.verseCount;
    const surahsVerified = award.surahCount - previousAward.surahCount;
    const counters = { points: versesVerified * POINTS_PER_VERSE, versesVerified, surahsVerified };
    savePointsEvent(transaction, hearing);
    addProgress(transaction, { studentId, day, counters });
    if (classId)
        addClassMonthCounters(transaction, {
            classId,
            day,
            countersByStudent: { [studentId]: { versesVerified } },
        });
    return addWeeklyVerses(summary, day, versesVerified);
}

async function settleStartingVerses(transaction, studentId, verseProgressRecords) {
    const storedRecords = await loadVerseProgress(
        transaction,
        studentId,
        verseProgressRecords.map(({ surah }) => surah),
    );
    const listEntries = (records) => records.flatMap(({ startingEntries }) => startingEntries);
    const deltasByDay = sumCounters([
        ...listEntries(storedRecords).map(({ day, verseCount }) => ({ [day]: -verseCount })),
        ...listEntries(verseProgressRecords).map(({ day, verseCount }) => ({ [day]: verseCount })),
    ]);
    for (const [day, startingVerses] of Object.entries(deltasByDay)) {
        addProgress(transaction, { studentId, day, counters: { startingVerses } });
    }
}

/** Replays an edited history, and saves the result with every counter that it changes. */
export async function saveReplayedHistory(transaction, history, now) {
    const { hearings, verseProgressRecords, summary: replayedSummary } = replayHistory(history);
    let summary = replayedSummary;
    for (const [index, hearing] of hearings.entries()) {
        const previousAward = history.hearings[index].award;
        if (isDeepStrictEqual(hearing.award, previousAward)) continue;
        transaction.set('hearings', hearing.id, hearing);
        summary = settleAward(transaction, { summary, hearing, previousAward });
    }
    await saveMemorisation(transaction, { summary, verseProgressRecords, now });
    await settleStartingVerses(transaction, summary.studentId, verseProgressRecords);
}
