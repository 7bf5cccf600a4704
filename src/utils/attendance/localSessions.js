import { clampEndTime, getSessionBounds } from '@rehal/functions/domain/attendance/session';

/**
 * The stored sessions with this device's startSession and endSession outbox items applied. A session that
 * an item changed has `isLocal`, and `isPending` until the server has answered.
 */
export function applySessionItems(storedSessions, outboxItems, timezone) {
    // The server adds the bounds a moment after a session is created.
    const addBounds = (session) =>
        session.day ? session : { ...session, ...getSessionBounds(session.startedAt, timezone) };
    const sessionsById = new Map(storedSessions.map((session) => [session.id, addBounds(session)]));

    for (const { type, payload, isPending } of outboxItems) {
        const { sessionId: id, classId, startedAt, lateAfterMin } = payload;
        const session = sessionsById.get(id);
        if (type === 'startSession' && !session) {
            sessionsById.set(
                id,
                addBounds({ id, classId, startedAt, lateAfterMin, state: 'open', isLocal: true, isPending }),
            );
        } else if (type === 'endSession' && session?.state === 'open') {
            const endedAt = clampEndTime(session, payload.endedAt);
            sessionsById.set(id, {
                ...session,
                state: 'closed',
                endedAt,
                closedAt: payload.endedAt,
                isLocal: true,
                isPending,
            });
        }
    }
    return [...sessionsById.values()].sort((first, second) => first.startedAt - second.startedAt);
}
