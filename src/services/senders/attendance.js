import { createOnce } from './createOnce';
import { isSentPromptly, writeWithActionTime, writeWithTime } from './writeWithActionTime';

export function startSession(context) {
    const { payload } = context;
    const { sessionId, classId, lateAfterMin } = payload;
    const createSession = (startedAt) =>
        createOnce(context, {
            collection: 'sessions',
            ownerField: 'startedBy',
            records: [{ id: sessionId, classId, startedAt, lateAfterMin, state: 'open' }],
        });

    return payload.isBackdated
        ? writeWithTime(context, payload.startedAt, createSession)
        : writeWithActionTime(context, createSession);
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
