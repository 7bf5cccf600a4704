// Route parameters are strings when they come from a link.
import { getSurah, listSpanPassages } from '@rehal/functions/domain/memorisation/quran';
import { passageSchema } from '@rehal/functions/domain/memorisation/schemas';

/** The passages that { surah, fromVerse, toSurah?, toVerse } names, or null if it names none. */
export function parsePassageParams({ surah, fromVerse, toSurah = surah, toVerse }) {
    if (!getSurah(surah) || !getSurah(toSurah)) return null;
    const passages = listSpanPassages({
        fromSurah: Number(surah),
        fromVerse: Number(fromVerse),
        toSurah: Number(toSurah),
        toVerse: Number(toVerse),
    });
    return passageSchema.array().min(1).safeParse(passages).data ?? null;
}

export function buildPassageParams(passages) {
    const { surah, fromVerse } = passages[0];
    const { surah: toSurah, toVerse } = passages.at(-1);
    return { surah, fromVerse, toSurah, toVerse };
}
