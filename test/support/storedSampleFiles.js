import { readFileSync } from 'node:fs';

const readSampleFile = (name) =>
    JSON.parse(readFileSync(`test/storedSamples/v1/${name}.generated.json`, 'utf8'));

/** The data that version 1 stored. dev/scripts/writeStoredSample.mjs shows how it was made. */
export const STORED_SAMPLE = {
    ...readSampleFile('manifest'),
    documentsByPath: readSampleFile('firestore'),
    teacherDevice: readSampleFile('teacherDevice'),
    studentDevice: readSampleFile('studentDevice'),
};
