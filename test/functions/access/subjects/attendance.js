import { CLASS_STAFF } from '../../../support/actors.js';
import { startSession } from '../../../support/attendance.js';

function defineSessionRow(fields = {}) {
    return {
        allowed: CLASS_STAFF,
        buildInput: async (classroom) => ({
            sessionId: (await startSession(classroom)).sessionId,
            ...fields,
        }),
    };
}

export default {
    issueQrToken: { allowed: ['holder'], buildInput: () => ({ studentId: 'student-a' }) },
    issueCards: { allowed: ['admin'], buildInput: () => ({ studentIds: ['student-a'] }) },
    scanQr: defineSessionRow({ nonce: 'abc' }),
    scanCard: defineSessionRow({ secret: 'abc' }),
    endSession: defineSessionRow(),
    voidSession: defineSessionRow(),
    restoreSession: defineSessionRow(),
};
