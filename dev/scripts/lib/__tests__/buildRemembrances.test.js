import { TARGETS_BY_ITEM_ID } from '../../../../functions/src/domain/remembrance/targets.generated.js';
import quranText from '../../../../src/data/quranText.generated.json';
import items from '../../../../src/data/remembrances.json';
import categories from '../../../remembrances/categories.json';
import phrases from '../../../remembrances/phrases.json';
import { buildRemembrances } from '../buildRemembrances.mjs';

const TEXT_FIELDS = [
    'title',
    'arabic',
    'transliteration',
    'translation',
    'reference',
    'arabicTitle',
    'arabicReference',
];
const VOWEL_PATTERN = /[\u064b-\u0652]/;

const listIdsWhere = (predicate) => items.filter(predicate).map(({ id }) => id);

test('the bundled items match their sources', () => {
    expect(items).toEqual(buildRemembrances({ phrases, categories, quranText }));
});

test('the server has each item’s id and target exactly once', () => {
    expect(Object.entries(TARGETS_BY_ITEM_ID)).toEqual(items.map(({ id, target }) => [id, target]));
});

test('every item has all of its text', () => {
    expect(listIdsWhere((item) => TEXT_FIELDS.some((field) => !item[field]))).toEqual([]);
});

test('the Arabic holds no digits, brackets or Latin letters', () => {
    expect(listIdsWhere(({ arabic }) => /[\w()[\]{}\u0660-\u0669]/.test(arabic))).toEqual([]);
});

test('every word outside the Qur’an is vowelled', () => {
    const hasUnvowelledWord = ({ arabic }) => arabic.split(' ').some((word) => !VOWEL_PATTERN.test(word));
    expect(listIdsWhere((item) => !item.verses && hasUnvowelledWord(item))).toEqual([]);
});

test('an unknown phrase is an error', () => {
    const input = { phrases, quranText, categories: { morning: [{ phrase: 'missing', target: 1 }] } };
    expect(() => buildRemembrances(input)).toThrow('unknown phrase "missing"');
});
