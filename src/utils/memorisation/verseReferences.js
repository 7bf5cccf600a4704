// A "reference" is { surah, verse }.
import { listPassageVerses } from '@rehal/functions/domain/memorisation/quran';

export function getVerseKey({ surah, verse }) {
    return `${surah}:${verse}`;
}

export function listVerseReferences(passages) {
    return passages.flatMap((passage) =>
        listPassageVerses(passage).map((verse) => ({ surah: passage.surah, verse })),
    );
}
