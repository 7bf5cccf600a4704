// Hearings and starting entries are the history. Verdicts, awards and schedules all follow from it, so a
// correction edits the history and replays it. A starting entry is { verses, day, heardAt, verseCount }.
import { getStartingState, updateSchedule } from './schedule.js';
import { applyHearing, EMPTY_SURAH_ENTRY, getSurahEntry, updateSurahEntry } from './summary.js';
import { applyVerdict, calculateAward, NO_VERDICTS } from './verseProgress.js';

function replayStartingEntry({ summary, verseProgress, awardsById }, entry) {
    const { surah, startingEntries } = verseProgress;
    const { verseCount } = calculateAward(verseProgress, entry.verses);
    const verdict = { verifiedVerses: entry.verses, returnedVerses: [] };
    const schedule = updateSchedule(
        getSurahEntry(summary, surah).schedule,
        entry.verses,
        (state, verse) => state ?? getStartingState(surah, verse, entry.day),
    );
    return {
        summary: updateSurahEntry(summary, surah, { schedule }),
        verseProgress: {
            ...applyVerdict(verseProgress, { verdict }),
            startingEntries: [...startingEntries, { ...entry, verseCount }],
        },
        awardsById,
    };
}

function replayHearing({ summary, verseProgress, awardsById }, hearing) {
    const nextSummary = applyHearing(summary, verseProgress.surah, hearing);
    if (!hearing.verdict) return { summary: nextSummary, verseProgress, awardsById };
    return {
        summary: nextSummary,
        verseProgress: applyVerdict(verseProgress, hearing),
        awardsById: {
            ...awardsById,
            [hearing.id]: calculateAward(verseProgress, hearing.verdict.verifiedVerses),
        },
    };
}

/**
 * Recomputes the surahs of `verseProgressRecords` from their starting entries and from `hearings`, which must
 * include every hearing of those surahs. Returns its three inputs, updated.
 */
export function replayHistory({ summary, verseProgressRecords, hearings }) {
    let state = { summary, awardsById: {} };
    const replayedRecords = [];
    for (const record of verseProgressRecords) {
        const surahHearings = hearings.filter(({ surahs }) => surahs.includes(record.surah));
        const events = [...record.startingEntries, ...surahHearings].sort(
            (first, second) => first.heardAt - second.heardAt,
        );
        state = {
            ...state,
            summary: updateSurahEntry(state.summary, record.surah, EMPTY_SURAH_ENTRY),
            verseProgress: { ...record, ...NO_VERDICTS, startingEntries: [] },
        };
        for (const event of events)
            state = event.kind ? replayHearing(state, event) : replayStartingEntry(state, event);
        replayedRecords.push(state.verseProgress);
    }
    return {
        summary: state.summary,
        verseProgressRecords: replayedRecords,
        hearings: hearings.map((hearing) => ({
            ...hearing,
            award: state.awardsById[hearing.id] ?? hearing.award,
        })),
    };
}
