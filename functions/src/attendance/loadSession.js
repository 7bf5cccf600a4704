import { requireClassAccess, requireRecord } from '../core/guards.js';
import {
    getSessionBounds,
    listEnrolledStudentIds,
    MIN_OPEN_DURATION_MS,
} from '../domain/attendance/session.js';

/** The rules let an administrator name any classId, so the class may not exist. */
export async function loadRoster(reader, classId) {
    return (await reader.get('classes', classId))?.roster ?? {};
}

/**
 * The session with its server-derived fields. onSessionCreated stores them, so that a scan need not read
 * the institution or the class; a call that overtakes the trigger computes the same values here.
 */
export async function loadSession(reader, sessionId, now) {
    const session = await reader.get('sessions', sessionId);
    if (!session || session.day) return session;
    const [institution, roster] = await Promise.all([
        reader.getInstitution(),
        loadRoster(reader, session.classId),
    ]);
    const bounds = getSessionBounds(session.startedAt, institution.timezone);
    return {
        ...session,
        ...bounds,
        // A register for a past day must stay open while the teacher fills it in.
        autoCloseAt: Math.max(bounds.maxEndedAt, now + MIN_OPEN_DURATION_MS),
        initialStudentIds: listEnrolledStudentIds(roster, session.startedAt, session.startedAt),
    };
}

export async function requireManagedSession(reader, { sessionId, membership, now }) {
    const { classId } = await requireRecord(reader, 'sessions', sessionId);
    requireClassAccess(membership, classId);
    return loadSession(reader, sessionId, now);
}
