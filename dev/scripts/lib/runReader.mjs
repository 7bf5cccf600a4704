import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { assertFileSize, ImportError } from '../../../src/utils/imports/importErrors.js';
import { describeMessage } from '../../../src/utils/imports/messages.js';
import { readFileTable } from '../../../src/utils/imports/readTable.js';

const NOT_READ_EXIT_CODE = 2;

const loadStrings = (subject) =>
    JSON.parse(readFileSync(new URL(`../../../src/i18n/en/${subject}.json`, import.meta.url), 'utf8'));

const translation = Object.fromEntries(
    ['imports', 'roster', 'timetable'].map((subject) => [subject, loadStrings(subject)]),
);
const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation } },
    interpolation: { escapeValue: false },
});

const formatMessage = (message) => describeMessage(message, { t, formatDay: (day) => day });

function formatQuestion({ message, options }) {
    const labels = options.map(({ column, reason }) =>
        column ? `${column.heading} (${column.sample})` : t(reason),
    );
    return [formatMessage(message), ...labels].join('\n  - ');
}

export function exitWithError(text) {
    console.error(text);
    process.exit(NOT_READ_EXIT_CODE);
}

/** Prints the result of `readRows` through `formatResult`, or exits with the questions and problems. */
export async function runReader(fileArgument, readRows, formatResult) {
    // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
    try {
        assertFileSize(statSync(filePath).size);
        const result = readRows(await readFileTable(readFileSync(filePath)));
        const faults = [...result.questions.map(formatQuestion), ...result.problems.map(formatMessage)];
        if (faults.length > 0) exitWithError(faults.join('\n'));
        result.warnings.forEach((warning) => console.error(formatMessage(warning)));
        console.log(formatResult(result));
    } catch (error) {
        if (error instanceof ImportError) exitWithError(t(error.details.reason, error.details.values));
        if (error.syscall) exitWithError(error.message);
        throw error;
    }
}
