import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/i18n/languages';
import { requireDirectory } from '../jest/requireDirectory';
import { setSavedLanguage } from './support/language';
import { BASE_RECORDS } from './support/records';
import { renderApp } from './support/renderApp';

const ROWS = requireDirectory(__dirname, 'subjects').flatMap((subject) => subject.default);

const ARABIC_WORD_PATTERN = /[\u0621-\u064A]{2,}/;
const LATIN_WORD_PATTERN = /[A-Za-z]{2,}/g;
const TEXT_PROP_NAMES = ['aria-label', 'accessibilityLabel', 'placeholder'];
const PRODUCT_NAMES = ['CSV', 'Excel', 'xlsx', 'PDF', 'ZIP', 'Firebase', 'Google'];
const CREDITED_NAMES = 'CC BY Quranic Universal Library quran validator meta Quran Center tanzil net'.split(
    ' ',
);

const listLatinWords = (text) => text.match(LATIN_WORD_PATTERN) ?? [];

/** The text that is displayed or read aloud. `node` is a result of screen.toJSON(). */
function listTexts(node) {
    if (typeof node === 'string') return [node];
    if (Array.isArray(node)) return node.flatMap(listTexts);
    return [...TEXT_PROP_NAMES.flatMap((name) => node.props[name] ?? []), ...listTexts(node.children ?? [])];
}

test.each(ROWS)(
    '$route renders in Arabic for $userId, with English only in its records',
    async ({ route, expectedText, ...options }) => {
        setSavedLanguage('ar');
        await renderApp(options);

        const screenText = listTexts(screen.toJSON()).join(' ');
        const recordWords = listLatinWords(JSON.stringify([BASE_RECORDS, options]));
        const allowedWords = new Set([
            ...recordWords,
            ...PRODUCT_NAMES,
            ...CREDITED_NAMES,
            LANGUAGES.en.name,
        ]);
        expect(screenText).toMatch(ARABIC_WORD_PATTERN);
        expect(
            listLatinWords(screenText)
                .filter((word) => !allowedWords.has(word))
                .join(' '),
        ).toBe('');
    },
);
