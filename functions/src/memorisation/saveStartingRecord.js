import { isDeepStrictEqual } from 'node:util';
import { defineCallable } from '../core/defineFunction.js';
import { listUnique } from '../domain/arrays.js';
import { saveStartingRecordSchema } from '../domain/memorisation/schemas.js';
import { mapStartingVerses, setStartingVerses } from '../domain/memorisation/startingRecord.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { saveReplayedHistory } from './awards.js';
import { getEventTime, loadHearings, loadSummary, loadVerseProgress, requireActivePupil } from './records.js';

/** Replaces the surahs and juz that the student knew on arrival. They are verified, and earn nothing. */
export const saveStartingRecord = defineCallable(
    { schema: saveStartingRecordSchema, roles: STAFF_ROLES },
    ({ input, membership, store, now }) =>
        store.runTransaction(async (transaction) => {
            const { id: studentId } = await requireActivePupil(transaction, membership, input.studentId);
            const summary = await loadSummary(transaction, studentId);
            const startingRecord = {
                surahs: listUnique(input.surahs),
                juzNumbers: listUnique(input.juzNumbers),
            };
            const previousVersesBySurah = mapStartingVerses(summary.startingRecord);
            const versesBySurah = mapStartingVerses(startingRecord);
            const changedSurahs = [...versesBySurah.keys()].filter(
                (surah) => !isDeepStrictEqual(versesBySurah.get(surah), previousVersesBySurah.get(surah)),
            );

            const eventTime = await getEventTime(transaction, summary, now);
            const storedRecords = await loadVerseProgress(transaction, studentId, changedSurahs);
            const history = {
                summary: { ...summary, startingRecord, lastEventTime: eventTime.heardAt },
                verseProgressRecords: storedRecords.map((record) =>
                    setStartingVerses(record, { verses: versesBySurah.get(record.surah), ...eventTime }),
                ),
                hearings: await loadHearings(transaction, studentId, changedSurahs),
            };
            await saveReplayedHistory(transaction, history, now);
        }),
);
