// Firestore has no text search, so a record stores every prefix that should find it.
import { listUnique } from '../arrays.js';
import { toSearchKey } from '../text.js';

const PREFIX_MAX_LENGTH = 12;
const ARABIC_ARTICLE_PATTERN = /^ال/;

export function listWords(text) {
    return toSearchKey(text).split(' ').filter(Boolean);
}

function listPrefixes(text) {
    const characters = [...text].slice(0, PREFIX_MAX_LENGTH);
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** A prefix runs on into the next words, so that "Abdulrahman" finds "Abdul Rahman". */
export function buildSearchKeys(text) {
    const words = listWords(text);
    const suffixes = words.map((_, index) => words.slice(index).join(''));
    const suffixesWithoutArticle = suffixes.map((suffix) => suffix.replace(ARABIC_ARTICLE_PATTERN, ''));
    return listUnique([...suffixes, ...suffixesWithoutArticle].flatMap(listPrefixes));
}

/** One search key for each word of `searchText`. */
export function listSearchTerms(searchText) {
    return listWords(searchText).map((word) => listPrefixes(word).at(-1));
}

/** The terms match in any order, or as one word, so that "Abdul Rahman" finds "Abdulrahman". */
export function matchesSearchTerms(searchKeys, terms) {
    return (
        terms.every((term) => searchKeys.includes(term)) ||
        searchKeys.includes(listPrefixes(terms.join('')).at(-1))
    );
}
