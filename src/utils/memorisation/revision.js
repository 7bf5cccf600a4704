// A "portion" is { passages, dueDay }: consecutive verses within one juz, to be revised in one sitting.
import { findJuz, getSurah, listJuzPassages } from '@rehal/functions/domain/memorisation/quran';
import { ESTABLISHED_LEVEL } from '@rehal/functions/domain/memorisation/schedule';

function splitByJuz(range) {
    const juzPassages = listJuzPassages(findJuz(range.surah, range.fromVerse));
    const { toVerse } = juzPassages.find(({ surah }) => surah === range.surah);
    if (range.toVerse <= toVerse) return [range];
    return [{ ...range, toVerse }, ...splitByJuz({ ...range, fromVerse: toVerse + 1 })];
}

/** Every scheduled range, in the Qur'an's order: integer keys iterate in ascending order. */
function listRanges(summary) {
    return Object.entries(summary.surahs).flatMap(([surah, { schedule }]) =>
        schedule.flatMap((range) => splitByJuz({ ...range, surah: Number(surah) })),
    );
}

function continuesPortion({ passages }, { surah, fromVerse }) {
    const last = passages.at(-1);
    const endsSurah = last.toVerse === getSurah(last.surah).verseCount;
    const isNextVerse = endsSurah
        ? surah === last.surah + 1 && fromVerse === 1
        : surah === last.surah && fromVerse === last.toVerse + 1;
    return isNextVerse && findJuz(surah, fromVerse) === findJuz(passages[0].surah, passages[0].fromVerse);
}

/** The portions due by `day`, longest overdue first. */
function groupIntoPortions(ranges, day) {
    const portions = [];
    for (const { surah, fromVerse, toVerse, dueDay } of ranges.filter((range) => range.dueDay <= day)) {
        const passage = { surah, fromVerse, toVerse };
        const portion = portions.at(-1);
        if (!portion || !continuesPortion(portion, passage)) {
            portions.push({ passages: [passage], dueDay });
            continue;
        }
        if (portion.passages.at(-1).surah === surah) portion.passages.at(-1).toVerse = toVerse;
        else portion.passages.push(passage);
        if (dueDay < portion.dueDay) portion.dueDay = dueDay;
    }
    return portions.sort((first, second) => first.dueDay.localeCompare(second.dueDay));
}

export function listDuePortions(summary, today) {
    return groupIntoPortions(listRanges(summary), today);
}

/** The portions to offer for 'sabqi' or 'manzil': those due, or else the next to fall due. */
export function suggestRevision(summary, kind, today) {
    const allRanges = listRanges(summary);
    const kindRanges = allRanges.filter(
        ({ level }) => (level >= ESTABLISHED_LEVEL ? 'manzil' : 'sabqi') === kind,
    );
    const ranges = kindRanges.length > 0 ? kindRanges : allRanges;
    const [firstDueDay] = ranges.map(({ dueDay }) => dueDay).sort();
    return groupIntoPortions(ranges, firstDueDay > today ? firstDueDay : today);
}
