import { defineUserCallable } from '../core/defineFunction.js';
import { requireMembership } from '../core/guards.js';
import { hashText } from '../core/ids.js';
import { openStore } from '../core/store.js';
import { findEffectiveEntry } from '../domain/attendance/history.js';
import { scanCardSchema, scanQrSchema } from '../domain/attendance/schemas.js';
import { acceptsScans, getScanStatus, listMarkableStudentIds } from '../domain/attendance/session.js';
import { getAttendancePoints, isAttending } from '../domain/attendance/statuses.js';
import { STAFF_ROLES } from '../domain/people/access.js';
import { idSchema } from '../domain/schemas.js';
import { loadRoster, requireManagedSession } from './loadSession.js';
import { loadRow, writeRow } from './settle.js';

async function isOnRegister(transaction, session, studentId) {
    if (session.initialStudentIds.includes(studentId)) return true;
    return listMarkableStudentIds(await loadRoster(transaction, session.classId), session).includes(
        studentId,
    );
}

async function recordScan(transaction, { session, studentId, method, nonce = null, userId, now }) {
    if (!(await isOnRegister(transaction, session, studentId))) return { result: 'foreign' };

    const row = await loadRow(transaction, session, studentId);
    const currentStatus = findEffectiveEntry(row.history)?.status;
    if (isAttending(currentStatus)) return { result: 'already_marked', studentId, status: currentStatus };

    const status = getScanStatus(session, now);
    // Marks carry Firestore's clock and scans carry this server's; the scan must sort after what it saw.
    const at = Math.max(now, ...row.history.map((entry) => entry.at + 1));
    const entry = { id: `scan-${at}`, status, method, by: userId, at };
    const progressFields = { lastScan: { nonce, classId: session.classId, status, at } };
    writeRow(transaction, {
        session,
        row: { ...row, history: [...row.history, entry] },
        isExpected: true,
        progressFields,
        now,
    });
    return { result: 'ok', studentId, status, points: getAttendancePoints(status), entry };
}

/** `locateCredential` names the token or card. `redeem` runs only for one of this institution, in an open session. */
function defineScanCallable(schema, { locateCredential, redeem }) {
    return defineUserCallable(
        { schema: schema.extend({ institutionId: idSchema }) },
        ({ input, user, now }) =>
            openStore(input.institutionId).runTransaction(async (transaction) => {
                // One round trip: the transaction caches the membership and the session for the two guards.
                const [credential] = await transaction.getAll([
                    locateCredential(input),
                    ['memberships', user.userId],
                    ['sessions', input.sessionId],
                ]);
                const membership = await requireMembership(transaction, user.userId, STAFF_ROLES);
                const session = await requireManagedSession(transaction, {
                    sessionId: input.sessionId,
                    membership,
                    now,
                });
                if (!acceptsScans(session, now)) return { result: 'session_closed' };
                if (credential?.institutionId !== input.institutionId) return { result: 'foreign' };
                const scan = { session, studentId: credential.studentId, userId: membership.userId, now };
                return redeem(transaction, credential, scan);
            }),
    );
}

export const scanQr = defineScanCallable(scanQrSchema, {
    locateCredential: (input) => ['/qrTokens', input.nonce],
    async redeem(transaction, token, scan) {
        if (token.usedInSessionId === scan.session.id)
            return { result: 'already_marked', studentId: token.studentId };
        if (token.usedInSessionId || scan.now > token.expiresAt) return { result: 'expired' };
        const outcome = await recordScan(transaction, { ...scan, method: 'qr', nonce: token.id });
        if (outcome.result === 'ok')
            transaction.update('/qrTokens', token.id, { usedInSessionId: scan.session.id });
        return outcome;
    },
});

export const scanCard = defineScanCallable(scanCardSchema, {
    locateCredential: (input) => ['/cards', hashText(input.secret)],
    redeem: (transaction, card, scan) => recordScan(transaction, { ...scan, method: 'card' }),
});
