import { createHash } from 'node:crypto';
import { findJuz, JUZ_NUMBERS, listJuzPassages, SURAHS } from '@rehal/functions/domain/memorisation/quran';
import QURAN_TEXT from '../../../data/quranText.generated.json';
import { searchSurahs } from '../searchSurahs';
import { getVerseKey, listVerseReferences } from '../verseReferences';

// The verses of Tanzil's Uthmani text 1.1, without their basmala prefixes, joined by line feeds.
const TANZIL_SHA256 = '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66';

describe('the generated data', () => {
    test('the text has every verse of the 114 surahs', () => {
        expect(SURAHS).toHaveLength(114);
        expect(QURAN_TEXT.map((verses) => verses.length)).toEqual(SURAHS.map(({ verseCount }) => verseCount));
    });

    test('the text is Tanzil’s, unchanged', () => {
        expect(createHash('sha256').update(QURAN_TEXT.flat().join('\n')).digest('hex')).toBe(TANZIL_SHA256);
    });

    test('the 30 juz cover each of the 6,236 verses once', () => {
        const verseKeys = listVerseReferences(JUZ_NUMBERS.flatMap(listJuzPassages)).map(getVerseKey);
        expect([verseKeys.length, new Set(verseKeys).size]).toEqual([6236, 6236]);
    });

    test.each([
        [2, 141, 1],
        [2, 142, 2],
        [78, 1, 30],
    ])('%i:%i is in juz %i', (surah, verse, expectedJuz) => {
        expect(findJuz(surah, verse)).toBe(expectedJuz);
    });
});

describe('searchSurahs', () => {
    const SPELLINGS_BY_SURAH = {
        1: ['Fatihah', 'al-faatiha', 'Fateha', 'Alfatiha', 'الفاتحه'],
        2: ['Baqarah', 'Surah al-Baqarah', 'Bakara', 'سورة البقرة', 'cow'],
        3: ['Ali Imran', 'Aal-e-Imran', 'ال عمران'],
        14: ['إبراهيم', 'ابراهيم', 'Ibraheem'],
        20: ['Taha'],
        36: ['36', '٣٦', 'surah 36', 'Yaseen', 'Ya-Sin', 'yasin', 'يس'],
        56: ['Waqiah', 'Waaqi’ah'],
        62: ['Jumuah', 'Jumah'],
        93: ['Duha', 'Dhuha', 'الضحي'],
        105: ['Feel'],
        108: ['Kausar', 'Kauthar'],
        111: ['Lahab', 'al-Masad'],
        112: ['الإخلاص', 'اخلاص', 'Ikhlaas'],
        114: ['Nas', 'al-Naas', 'an nas'],
    };
    const cases = Object.entries(SPELLINGS_BY_SURAH).flatMap(([surah, spellings]) =>
        spellings.map((spelling) => [spelling, Number(surah)]),
    );

    test.each(cases)('"%s" finds surah %i first', (searchText, expectedSurah) => {
        expect(searchSurahs(searchText)[0]?.number).toBe(expectedSurah);
    });

    test.each(['name', 'phoneticName', 'arabicName'])('every surah is first for its own %s', (field) => {
        expect(SURAHS.filter((surah) => searchSurahs(surah[field])[0] !== surah)).toEqual([]);
    });

    test('every prefix of a name still lists its surah', () => {
        const missedPrefixes = SURAHS.flatMap((surah) =>
            Array.from(surah.name, (_, index) => surah.name.slice(0, index + 1)).filter(
                (prefix) => !searchSurahs(prefix).includes(surah),
            ),
        );
        expect(missedPrefixes).toEqual([]);
    });

    test.each(['115', '0', 'xxv'])('"%s" finds nothing', (searchText) => {
        expect(searchSurahs(searchText)).toEqual([]);
    });

    test('an empty search lists every surah in order', () => {
        expect(searchSurahs('')).toEqual(SURAHS);
    });
});
