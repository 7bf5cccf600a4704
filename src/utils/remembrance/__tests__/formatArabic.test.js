import { findItem } from '../catalogue';
import items from '../../../data/remembrances.json';
import { formatArabic, formatArabicPreview } from '../formatArabic';

test('each verse of a passage ends with its number', () => {
    const text = formatArabic(findItem('sleep-end-of-al-baqarah'));
    expect(text.match(/\u06dd\S*/g)).toEqual(['\u06dd٢٨٥', '\u06dd٢٨٦']);
});

describe('formatArabicPreview', () => {
    test('shows only whole words of each bundled item', () => {
        const listWords = (text) => text.match(/[\p{L}\p{M}]+/gu);
        const listCutWords = (item) =>
            listWords(formatArabicPreview(item)).filter((word) => !listWords(item.arabic).includes(word));
        expect(items.flatMap(listCutWords)).toEqual([]);
    });

    test.each([
        ['سبحان الله', 'سبحان الله'],
        ['قل هو الله أحد\u00a0\u06dd الله الصمد', 'قل هو الله أحد…'],
        ['الله لا إله إلا هو الحي القيوم', 'الله لا إله إلا هو…'],
        ['أشهد أن لا إله إلا الله وحده', 'أشهد أن لا إله إلا الله…'],
    ])('shortens %s to %s', (arabic, expectedPreview) => {
        expect(formatArabicPreview({ arabic })).toBe(expectedPreview);
    });
});
