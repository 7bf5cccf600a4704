import {
    buildClaims,
    getVerseProgressId,
    listCurrentClaimVerses,
} from '@rehal/functions/domain/memorisation/verseProgress';
import { getErrorCode } from '../../utils/describeError';

/** `payload` is { claimId, studentId, surah, verses, status, seenReturnTime }. */
export async function saveVerseClaim({ backend, institutionId, payload }) {
    const { verses, status, ...fields } = payload;
    // Merging an empty map would replace the stored claims.
    if (verses.length === 0) return;

    const target = { collection: 'verseProgress', id: getVerseProgressId(fields.studentId, fields.surah) };
    const data = { ...fields, claims: buildClaims(verses, status), updatedAt: backend.serverTime };
    try {
        await backend.commit(institutionId, [{ operation: 'merge', ...target, data }]);
    } catch (error) {
        if (getErrorCode(error) !== 'permission-denied') throw error;
        const { returns = [], lastReturnTime = 0 } =
            (await backend.fetch({ institutionId, ...target })) ?? {};
        if (lastReturnTime === payload.seenReturnTime) throw error;

        // The rules deny a claim that predates a return. Its other verses are still claimed.
        const currentPayload = {
            ...payload,
            verses: listCurrentClaimVerses(payload, returns),
            seenReturnTime: lastReturnTime,
        };
        await saveVerseClaim({ backend, institutionId, payload: currentPayload });
    }
}
