import fc from 'fast-check';
import { buildSearchKeys, listSearchTerms, matchesSearchTerms } from '../searchKeys.js';

/** The server filters by the first term, and the app by all of them. */
function isFound(name, searchText) {
    const searchKeys = buildSearchKeys(name);
    const terms = listSearchTerms(searchText);
    return searchKeys.includes(terms[0]) && matchesSearchTerms(searchKeys, terms);
}

test.each([
    ['Maryam Khan', 'MAR'],
    ['Maryam Khan', 'khan mary'],
    ['Muhammad Ali Khan', 'muhammad khan'],
    ['Ayşe Yılmaz', 'ayse yilmaz'],
    ['Idris O’Neill', "o'neill"],
    ['Omar Al-Hassan', 'hassan'],
    ['Abdul Rahman', 'abdulrahman'],
    ['Abdulrahman', 'abdul rahman'],
    ['عَائِشَة', 'عايشه'],
    ['أحمد', 'احمد'],
    ['ابراهيم', 'إِبْرَاهِيم'],
    ['عبد الله الحسن', 'عبدالله'],
    ['عبد الله الحسن', 'حسن'],
])('%s is found by "%s"', (name, searchText) => {
    expect(isFound(name, searchText)).toBe(true);
});

test('every word of the search must match', () => {
    expect(isFound('Maryam Khan', 'maryam ali')).toBe(false);
});

test('any name with a letter or digit is found by itself', () => {
    const names = fc
        .string({ unit: 'grapheme', maxLength: 80 })
        .filter((name) => listSearchTerms(name).length > 0);
    fc.assert(
        fc.property(names, (name) => expect(isFound(name, name)).toBe(true)),
        { seed: 1 },
    );
});
