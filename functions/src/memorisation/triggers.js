import { defineWriteTrigger } from '../core/defineFunction.js';
import { buildVerseProgress } from '../domain/memorisation/verseProgress.js';
import { loadSummary, saveMemorisation } from './records.js';

/** Carries a holder's claims to the review queue and the summary. Only a holder's write changes `updatedAt`. */
export const onVerseProgressWritten = defineWriteTrigger(
    'verseProgress',
    async ({ id, before, after, store, now }) => {
        if (!after || before?.updatedAt === after.updatedAt) return;
        await store.runTransaction(async (transaction) => {
            const record = await transaction.get('verseProgress', id);
            if (!record) return;
            const verseProgressRecords = [buildVerseProgress(record.studentId, record.surah, record)];
            const summary = await loadSummary(transaction, record.studentId);
            await saveMemorisation(transaction, { summary, verseProgressRecords, now });
        });
    },
);
