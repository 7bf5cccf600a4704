import { PRAYERS } from '../../functions/src/domain/timetable/prayers.js';
import { readTimetable } from '../../src/utils/timetable/readTimetable.js';
import { exitWithError, runReader } from './lib/runReader.mjs';

const [filePath, visibleMonth] = process.argv.slice(2);
if (!/^20\d\d-(0[1-9]|1[0-2])$/.test(visibleMonth))
    exitWithError('Usage: npm run -s read:timetable -- FILE YYYY-MM');

/** While the question about Asr is open, the reader has already mapped the earlier column. */
function readWithEarlierAsr(rows) {
    const result = readTimetable(rows, { visibleMonth });
    const questions = result.questions.filter(
        ({ message }) => message.reason !== 'timetable.questions.whichAsr',
    );
    return { ...result, questions };
}

function formatDays({ days }) {
    return days
        .map(({ day, times }) => [day, ...PRAYERS.map((prayer) => times[prayer])].join(','))
        .join('\n');
}

await runReader(filePath, readWithEarlierAsr, formatDays);
