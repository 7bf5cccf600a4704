import { getSurah } from '@rehal/functions/domain/memorisation/quran';
import i18n from '../../i18n/i18n';

/** For example "Al-Mulk, verses 1–10". */
export function describePassage({ surah, fromVerse, toVerse }) {
    const key = fromVerse === toVerse ? 'memorisation.passage.verse' : 'memorisation.passage.range';
    return i18n.t(key, { surah: getSurah(surah).name, fromVerse, toVerse });
}
