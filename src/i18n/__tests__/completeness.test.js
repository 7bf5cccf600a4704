import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LANGUAGE, LANGUAGE_CODES, LANGUAGES } from '../languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{(?:- )?(\w+)[^}]*\}\}/g;

// Each of these forms stands for one number, which the sentence may spell out.
const EXACT_COUNT_PATTERN = /_(zero|one|two)$/;

const getBaseKey = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const listPlaceholders = (text) => [...text.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
const listDifference = (items, otherItems) => items.filter((item) => !otherItems.includes(item));

function flattenStrings(node, prefix = '') {
    return Object.entries(node).flatMap(([name, value]) =>
        typeof value === 'string' ? [[prefix + name, value]] : flattenStrings(value, `${prefix}${name}.`),
    );
}

async function loadNamespaces(language) {
    const bundles = await Promise.all(Object.values(LANGUAGES[language].bundleLoaders).map((load) => load()));
    return Object.assign({}, ...bundles.map((bundle) => bundle.strings));
}

async function loadStrings(language) {
    return Object.fromEntries(flattenStrings(await loadNamespaces(language)));
}

/** The English keys, with each plural expanded to the forms of `language`. */
function listExpectedKeys(englishStrings, language) {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const keys = Object.keys(englishStrings).flatMap((key) =>
        PLURAL_SUFFIX_PATTERN.test(key)
            ? pluralCategories.map((category) => `${getBaseKey(key)}_${category}`)
            : key,
    );
    return [...new Set(keys)];
}

let englishStrings;

beforeAll(async () => {
    englishStrings = await loadStrings(DEFAULT_LANGUAGE);
});

describe.each(LANGUAGE_CODES)('language %s', (language) => {
    test('every JSON file is in a bundle', async () => {
        const fileNames = readdirSync(path.join(__dirname, '..', language));
        const bundledNames = Object.keys(await loadNamespaces(language)).map((name) => `${name}.json`);
        expect(bundledNames.sort()).toEqual(fileNames.filter((name) => name.endsWith('.json')).sort());
    });

    test('no string or plural form is missing or empty', async () => {
        const strings = await loadStrings(language);
        expect(listExpectedKeys(englishStrings, language).filter((key) => !strings[key])).toEqual([]);
    });
});

describe.each(listDifference(LANGUAGE_CODES, [DEFAULT_LANGUAGE]))('translation %s', (language) => {
    let entries;

    beforeAll(async () => {
        entries = Object.entries(await loadStrings(language));
    });

    test('no key is stale', () => {
        const keys = entries.map(([key]) => key);
        expect(listDifference(keys, listExpectedKeys(englishStrings, language))).toEqual([]);
    });

    test('no string has a placeholder that English lacks', () => {
        const hasUnknownPlaceholder = ([key, text]) => {
            const knownNames = PLURAL_SUFFIX_PATTERN.test(key)
                ? ['count', ...listPlaceholders(englishStrings[`${getBaseKey(key)}_other`] ?? '')]
                : listPlaceholders(englishStrings[key] ?? '');
            return listDifference(listPlaceholders(text), knownNames).length > 0;
        };
        expect(entries.filter(hasUnknownPlaceholder)).toEqual([]);
    });

    test('no string omits a placeholder that English has', () => {
        const omitsPlaceholder = ([key, text]) => {
            const englishText = englishStrings[key] ?? englishStrings[`${getBaseKey(key)}_other`] ?? '';
            const optionalNames = EXACT_COUNT_PATTERN.test(key) ? ['count'] : [];
            const expectedNames = listDifference(listPlaceholders(englishText), optionalNames);
            return listDifference(expectedNames, listPlaceholders(text)).length > 0;
        };
        expect(entries.filter(omitsPlaceholder)).toEqual([]);
    });
});
