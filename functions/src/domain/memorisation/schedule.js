// A surah's revision schedule lists its verified verses as ascending ranges, each
// { fromVerse, toVerse, level, dueDay }. `level` is an index into INTERVAL_DAYS.
import { addDays } from '../time.js';
import { findJuz, JUZ_NUMBERS, listPassageVerses, sortVerses } from './quran.js';

const INTERVAL_DAYS = [1, 3, 7, 14, 30, 60];
const LEVEL_GAINS = { good: 1, excellent: 2 };

/** From this level, a passage is old revision (manzil). */
export const ESTABLISHED_LEVEL = 3;

/** Sets each of `verses` to getState(state, verse). `state` is undefined for a verse not in the schedule. */
export function updateSchedule(schedule, verses, getState) {
    const statesByVerse = new Map(
        schedule.flatMap((range) => listPassageVerses(range).map((verse) => [verse, range])),
    );
    for (const verse of verses) {
        const state = getState(statesByVerse.get(verse), verse);
        if (state) statesByVerse.set(verse, state);
    }

    const ranges = [];
    for (const verse of sortVerses([...statesByVerse.keys()])) {
        const { level, dueDay } = statesByVerse.get(verse);
        const lastRange = ranges.at(-1);
        const extendsLastRange =
            lastRange?.toVerse === verse - 1 && lastRange.level === level && lastRange.dueDay === dueDay;
        if (extendsLastRange) lastRange.toVerse = verse;
        else ranges.push({ fromVerse: verse, toVerse: verse, level, dueDay });
    }
    return ranges;
}

export function getInitialState(day) {
    return { level: 0, dueDay: addDays(day, INTERVAL_DAYS[0]) };
}

/** A starting record falls due one juz a day, from the last juz backwards. */
export function getStartingState(surah, verse, day) {
    return { level: ESTABLISHED_LEVEL, dueDay: addDays(day, JUZ_NUMBERS.length + 1 - findJuz(surah, verse)) };
}

export function getRevisedState({ level, dueDay }, grade, day) {
    if (grade === 'repeat') return getInitialState(day);
    if (grade === 'weak') return { ...getInitialState(day), level: Math.floor(level / 2) };
    // A hearing before `dueDay` does not show that the passage survives a longer interval.
    const levelGain = dueDay <= day ? LEVEL_GAINS[grade] : 0;
    const nextLevel = Math.min(level + levelGain, INTERVAL_DAYS.length - 1);
    return { level: nextLevel, dueDay: addDays(day, INTERVAL_DAYS[nextLevel]) };
}
