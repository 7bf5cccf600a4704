export { deleteHearing } from './deleteHearing.js';
export { recordHearing, verifyVerse } from './hearingCalls.js';
export { saveStartingRecord } from './saveStartingRecord.js';
export { onVerseProgressWritten } from './triggers.js';
