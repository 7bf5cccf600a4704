import { getSessionBounds } from '@rehal/functions/domain/attendance/session';
import { MINUTE_MS } from '@rehal/functions/domain/time';
import { CLASS_ID, NOW, STUDENT_ID, TODAY } from './records';

const startedAt = NOW - 5 * MINUTE_MS;

export const OPEN_SESSION = {
    id: 'session-a',
    classId: CLASS_ID,
    startedBy: 'teacher',
    startedAt,
    lateAfterMin: 10,
    state: 'open',
    ...getSessionBounds(startedAt, 'Europe/London'),
};
export const CLOSED_SESSION = {
    ...OPEN_SESSION,
    state: 'closed',
    endedAt: NOW,
    closedAt: NOW,
    endedBy: 'teacher',
};
export const SESSION_PATH = `classes/${CLASS_ID}/sessions/${OPEN_SESSION.id}`;

export const SCAN_ENTRY = {
    id: 'scan-1',
    status: 'present',
    method: 'qr',
    by: 'teacher',
    at: startedAt + 2 * MINUTE_MS,
};

export const SCANNED_RECORD = {
    id: `${OPEN_SESSION.id}_${STUDENT_ID}`,
    sessionId: OPEN_SESSION.id,
    classId: CLASS_ID,
    studentId: STUDENT_ID,
    day: TODAY,
    status: 'present',
    method: 'qr',
    markedAt: SCAN_ENTRY.at,
    history: [SCAN_ENTRY],
};
