import { findItem } from '../catalogue';
import { formatArabic } from '../formatArabic';

test('each verse of a passage ends with its number', () => {
    const text = formatArabic(findItem('sleep-end-of-al-baqarah'));
    expect(text.match(/\u06dd\S*/g)).toEqual(['\u06dd٢٨٥', '\u06dd٢٨٦']);
});
