import { isDeepStrictEqual } from 'node:util';
import { createPreconditionError } from '../core/errors.js';
import { requirePupilAccess, requireRecord } from '../core/guards.js';
import { indexById, splitIntoChunks } from '../domain/arrays.js';
import { hearingsByStudentAndSurahs } from '../domain/memorisation/queries.js';
import { buildSummary, copyVerseProgress } from '../domain/memorisation/summary.js';
import {
    buildVerseProgress,
    getVerseProgressId,
    listClaimedVerses,
} from '../domain/memorisation/verseProgress.js';
import { IN_FILTER_MAX_VALUES } from '../domain/queryDefinition.js';
import { getDay } from '../domain/time.js';

export async function requireActivePupil(transaction, membership, studentId) {
    requirePupilAccess(membership, studentId);
    const student = await requireRecord(transaction, 'students', studentId);
    if (student.status !== 'active') {
        throw createPreconditionError(
            `studentId "${studentId}" has status "${student.status}"`,
            'memorisation.errors.pupilLeft',
        );
    }
    return student;
}

export async function loadSummary(transaction, studentId) {
    return buildSummary(studentId, await transaction.get('memorisationSummaries', studentId));
}

export async function loadVerseProgress(transaction, studentId, surahs) {
    const records = await transaction.getMany(
        'verseProgress',
        surahs.map((surah) => getVerseProgressId(studentId, surah)),
    );
    return surahs.map((surah, index) => buildVerseProgress(studentId, surah, records[index]));
}

export async function loadHearings(transaction, studentId, allSurahs) {
    const hearings = [];
    for (const surahs of splitIntoChunks(allSurahs, IN_FILTER_MAX_VALUES)) {
        hearings.push(...(await transaction.query(hearingsByStudentAndSurahs, { studentId, surahs })));
    }
    return [...indexById(hearings).values()];
}

/** The { day, heardAt } of a new event. One student's times strictly increase, so they replay in commit order. */
export async function getEventTime(transaction, summary, now) {
    const { timezone } = await transaction.getInstitution();
    return { day: getDay(now, timezone), heardAt: Math.max(now, summary.lastEventTime + 1) };
}

async function setIfChanged(transaction, collection, record) {
    if (!isDeepStrictEqual(await transaction.get(collection, record.id), record))
        transaction.set(collection, record.id, record);
}

/** Writes the records with their review-queue fields, and the summary with their statuses. */
export async function saveMemorisation(transaction, { summary, verseProgressRecords, now }) {
    for (const record of verseProgressRecords) {
        const pending = listClaimedVerses(record).length > 0;
        const pendingAt = pending ? (record.pendingAt ?? now) : null;
        await setIfChanged(transaction, 'verseProgress', { ...record, pending, pendingAt });
    }
    await setIfChanged(
        transaction,
        'memorisationSummaries',
        verseProgressRecords.reduce(copyVerseProgress, summary),
    );
}
