import { getSurahPassage, SURAHS } from '@rehal/functions/domain/memorisation/quran';
import { listSurahStatuses } from '@rehal/functions/domain/memorisation/summary';
import { formatPercent } from '../format';

/** The number of verses of `passages` in each status, and their `total`. */
export function countStatuses(summary, passages) {
    const counts = { total: 0, not_started: 0, learning: 0, self_marked: 0, verified: 0, returned: 0 };
    for (const { surah, fromVerse, toVerse } of passages) {
        for (const status of listSurahStatuses(summary, surah).slice(fromVerse - 1, toVerse)) {
            counts[status] += 1;
            counts.total += 1;
        }
    }
    return counts;
}

export function countSurahStatuses(summary, surah) {
    return countStatuses(summary, [getSurahPassage(surah)]);
}

export function countQuranStatuses(summary) {
    return countStatuses(
        summary,
        SURAHS.map(({ number }) => getSurahPassage(number)),
    );
}

/** Shows 100% only when every verse is verified: 285 of 286 would round up to it. */
export function formatVerifiedPercent({ verified, total }) {
    return formatPercent(verified === total ? 1 : Math.min(verified / total, 0.99));
}

export function listBarSegments({ verified, self_marked: claimed, total }) {
    return [
        { fraction: verified / total, tone: 'green' },
        { fraction: claimed / total, tone: 'blue' },
    ];
}
