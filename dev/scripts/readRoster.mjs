import { readRoster } from '../../src/utils/rosterImport/readRoster.js';
import { exitWithError, runReader } from './lib/runReader.mjs';

const [filePath] = process.argv.slice(2);
if (!filePath) exitWithError('Usage: npm run -s read:roster -- FILE');

function formatEntries({ entries }) {
    const pupils = entries.map(({ name, className, guardianPhone }) => ({
        name,
        class: className,
        phone: guardianPhone,
    }));
    return JSON.stringify(pupils, null, 2);
}

await runReader(filePath, readRoster, formatEntries);
