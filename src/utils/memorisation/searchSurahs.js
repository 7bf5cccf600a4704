import { SURAHS } from '@rehal/functions/domain/memorisation/quran';
import { toLatinDigits, toSearchKey } from '@rehal/functions/domain/text';

/** Other names in common use, by surah number. */
const ALTERNATIVE_NAMES = {
    1: ['Al-Hamd', 'الحمد'],
    3: ['Ali Imran', 'Al-Imran'],
    9: ['Bara’a', 'براءة'],
    17: ['Bani Isra’il', 'بني إسرائيل'],
    40: ['Al-Mu’min', 'المؤمن'],
    41: ['Ha-Mim Sajda', 'حم السجدة'],
    58: ['Al-Mujadala'],
    62: ['Al-Juma'],
    67: ['Tabarak', 'تبارك'],
    76: ['Ad-Dahr', 'الدهر'],
    78: ['Amma', 'عم'],
    83: ['At-Tatfif', 'التطفيف'],
    94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح'],
    96: ['Iqra', 'اقرأ'],
    99: ['Az-Zilzal', 'الزلزال'],
    111: ['Al-Lahab', 'Tabbat', 'اللهب'],
    112: ['At-Tawhid', 'التوحيد'],
};

const SURAH_WORD_PATTERN = /^(s(u|oo)ra[ht]?|سوره) /;
const ARTICLE_PATTERN = /^((a[ldnrstz]|a[dst]h|[eu]l) |ال(?=\S))/;

/** Applied in order, these map the usual transliterations of a name to one key. */
const SPELLING_FOLDS = [
    [/ /g, ''],
    [/[ey]/g, 'i'],
    [/[ow]/g, 'u'],
    [/q/g, 'k'],
    [/th/g, 's'],
    [/dh/g, 'z'],
    [/([a-z])\1+/g, '$1'],
];

function toNameKey(text) {
    const words = toSearchKey(text).replace(SURAH_WORD_PATTERN, '');
    const foldSpelling = (name) =>
        SPELLING_FOLDS.reduce((key, [pattern, letter]) => key.replace(pattern, letter), name);
    return { full: foldSpelling(words), bare: foldSpelling(words.replace(ARTICLE_PATTERN, '')) };
}

let searchEntries = null;

function getSearchEntries() {
    searchEntries ??= SURAHS.map((surah) => {
        const names = [
            surah.name,
            surah.phoneticName,
            surah.arabicName,
            ...(ALTERNATIVE_NAMES[surah.number] ?? []),
        ];
        const nameKeys = names.map(toNameKey).flatMap(({ full, bare }) => [full, bare]);
        return { surah, nameKeys, plainKey: toSearchKey(`${surah.name} ${surah.meaning}`) };
    });
    return searchEntries;
}

/** The surahs that match a number, an Arabic or Latin name, or an English meaning, best match first. */
export function searchSurahs(searchText) {
    const searchKey = toSearchKey(toLatinDigits(searchText)).replace(SURAH_WORD_PATTERN, '');
    if (/^\d+$/.test(searchKey)) return SURAHS.filter(({ number }) => number === Number(searchKey));

    // "Baqarah" and "Baqara" are the same name.
    const nameKey = toNameKey(searchText).bare.replace(/ah$/, 'a');
    const matchers = [
        ({ nameKeys }) => nameKeys.includes(nameKey),
        ({ nameKeys }) => nameKeys.some((key) => key.startsWith(nameKey)),
        ({ nameKeys }) => nameKeys.some((key) => key.includes(nameKey)),
        ({ plainKey }) => plainKey.includes(searchKey),
    ];
    const matches = matchers.flatMap((isMatch) => getSearchEntries().filter(isMatch));
    return [...new Set(matches)].map(({ surah }) => surah);
}
