// The attendance hooks described in ../subjects.js.
import { FieldValue } from 'firebase-admin/firestore';
import { runEach } from '../core/runEach.js';
import { groupBy, listUnique } from '../domain/arrays.js';
import { mergeDuplicateHistories } from '../domain/attendance/history.js';
import {
    attendanceByClassAndDays,
    attendanceByStudent,
    marksByStudent,
    sessionsByClassAndDays,
} from '../domain/attendance/queries.js';
import { buildProgressDelta } from '../domain/progress/counters.js';
import { savePeople } from '../people/savePeople.js';
import { getPointsEventId } from '../progress/ledger.js';
import { deleteCards } from './cards.js';
import { loadSession } from './loadSession.js';
import { loadRow, settleRows } from './settle.js';

const isMarked = (record) => record.status !== 'unmarked';

export async function listProgressDeltas(reader, studentId) {
    const records = await reader.query(attendanceByStudent, { studentId });
    return records.filter(isMarked).map((record) => buildProgressDelta(record.day, { [record.status]: 1 }));
}

export async function listClassMonthDeltas(reader, parameters) {
    const sessions = await reader.query(sessionsByClassAndDays, parameters);
    const records = await reader.query(attendanceByClassAndDays, parameters);
    const recordsBySession = groupBy(records.filter(isMarked), (record) => record.sessionId);
    return sessions
        .filter((session) => session.state === 'closed')
        .map(({ id, day }) => {
            const statusEntries = (recordsBySession.get(id) ?? []).map((record) => [
                record.studentId,
                record.status,
            ]);
            return { sessions: { [id]: { day, statuses: Object.fromEntries(statusEntries) } } };
        });
}

export function removeStudent(store, { studentId }) {
    return store.runTransaction(async (transaction) => {
        const student = await transaction.get('students', studentId);
        await deleteCards(transaction, [studentId]);
        if (student?.cardIssuedAt)
            await savePeople(transaction, { students: [{ ...student, cardIssuedAt: null }] });
    });
}

/** An excusal's reason is the only free text that attendance holds. */
export async function eraseStudent(store, { studentId }) {
    await removeStudent(store, { studentId });
    await store.runTransaction(async (transaction) => {
        for (const mark of await transaction.query(marksByStudent, { studentId })) {
            if (mark.reason) transaction.update('marks', mark.id, { reason: FieldValue.delete() });
        }
        for (const record of await transaction.query(attendanceByStudent, { studentId })) {
            if (!record.history.some((entry) => entry.reason)) continue;
            const history = record.history.map(({ reason, ...entry }) => entry);
            transaction.update('attendance', record.id, { reason: null, history });
        }
    });
}

function mergeSessionRows(store, { sessionId, sourceId, targetId, now }) {
    return store.runTransaction(async (transaction) => {
        const session = await loadSession(transaction, sessionId, now);
        if (!session) return;
        const sourceRow = await loadRow(transaction, session, sourceId);
        const targetRow = await loadRow(transaction, session, targetId);
        const history = mergeDuplicateHistories(sourceRow.history, targetRow.history);
        await settleRows(transaction, session, [{ ...targetRow, history }], now);
        if (!sourceRow.record) return;
        transaction.delete('attendance', sourceRow.record.id);
        transaction.delete(
            'pointsEvents',
            getPointsEventId({ studentId: sourceId, reason: 'attendance', refId: sessionId }),
        );
    });
}

export async function mergeStudent(store, { sourceId, targetId, now }) {
    await removeStudent(store, { studentId: sourceId });
    const records = await store.query(attendanceByStudent, { studentId: sourceId });
    const marks = await store.query(marksByStudent, { studentId: sourceId });
    const sessionIds = listUnique([...records, ...marks].map(({ sessionId }) => sessionId));
    await runEach(sessionIds, (sessionId) => mergeSessionRows(store, { sessionId, sourceId, targetId, now }));
    await store.runTransaction(async (transaction) => {
        marks.forEach((mark) => transaction.update('marks', mark.id, { studentId: targetId }));
    });
}
