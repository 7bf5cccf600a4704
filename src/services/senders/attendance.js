import { getErrorCode } from '../../utils/describeError';
import { createOnce } from './createOnce';

// An item sent this soon after it was queued takes the server's time, whatever the phone's clock says.
const ONLINE_SEND_WINDOW_MS = 20_000;

function isSentPromptly({ payload, queuedAt }) {
    return !payload.isBackdated && Math.abs(Date.now() - queuedAt) < ONLINE_SEND_WINDOW_MS;
}

export async function startSession(context) {
    const { backend, payload } = context;
    const { sessionId, classId, lateAfterMin } = payload;
    const createSession = (startedAt) =>
        createOnce(context, {
            collection: 'sessions',
            ownerField: 'startedBy',
            records: [{ id: sessionId, classId, startedAt, lateAfterMin, state: 'open' }],
        });

    try {
        await createSession(isSentPromptly(context) ? backend.serverTime : payload.startedAt);
    } catch (error) {
        if (getErrorCode(error) !== 'permission-denied') throw error;
        // The rules deny a startedAt in the future, which a phone with a fast clock produces.
        await createSession(backend.serverTime);
    }
}

export function saveMarks(context) {
    const { sessionId, classId, marks } = context.payload;
    return createOnce(context, {
        collection: 'marks',
        ownerField: 'markedBy',
        records: marks.map((mark) => ({ ...mark, sessionId, classId, markedAt: context.backend.serverTime })),
    });
}

export function endSession(context) {
    const { backend, institutionId, payload } = context;
    const endedAt = isSentPromptly(context) ? undefined : payload.endedAt;
    return backend.call('endSession', { institutionId, sessionId: payload.sessionId, endedAt });
}
