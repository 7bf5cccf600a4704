// Settling derives an attendance record, its points and its totals from the marks and scans stored now.
// Scans, mark triggers and End session all settle through this module, so they may run in any order.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { groupBy, listUnique } from '../domain/arrays.js';
import { mergeHistories, resolveStatus, toHistoryEntry } from '../domain/attendance/history.js';
import {
    attendanceBySession,
    marksBySession,
    marksBySessionAndStudent,
} from '../domain/attendance/queries.js';
import {
    getAttendanceId,
    listExpectedStudentIds,
    listMarkableStudentIds,
} from '../domain/attendance/session.js';
import { getAttendancePoints } from '../domain/attendance/statuses.js';
import { sumCounters } from '../domain/progress/counters.js';
import { addProgress, mergeClassMonth, setPointsEvent } from '../progress/ledger.js';
import { loadRoster } from './loadSession.js';

function buildRow(studentId, record, marks) {
    return { studentId, record, history: mergeHistories(record?.history ?? [], marks.map(toHistoryEntry)) };
}

/** One student's row: { studentId, record, history }. The history includes marks not yet settled. */
export async function loadRow(transaction, session, studentId) {
    const [record, marks] = await Promise.all([
        transaction.get('attendance', getAttendanceId(session.id, studentId)),
        transaction.query(marksBySessionAndStudent, {
            classId: session.classId,
            sessionId: session.id,
            studentId,
        }),
    ]);
    return buildRow(studentId, record, marks);
}

export async function loadAllRows(transaction, session) {
    const parameters = { classId: session.classId, sessionId: session.id };
    const [roster, records, marks] = await Promise.all([
        loadRoster(transaction, session.classId),
        transaction.query(attendanceBySession, parameters),
        transaction.query(marksBySession, parameters),
    ]);
    const recordsByStudent = new Map(records.map((record) => [record.studentId, record]));
    const marksByStudent = groupBy(marks, (mark) => mark.studentId);
    return listUnique([...listMarkableStudentIds(roster, session), ...recordsByStudent.keys()]).map(
        (studentId) =>
            buildRow(studentId, recordsByStudent.get(studentId) ?? null, marksByStudent.get(studentId) ?? []),
    );
}

function countStatus(status, sign) {
    return status === 'unmarked' ? {} : { [status]: sign, points: sign * getAttendancePoints(status) };
}

/** Writes one row's record, points event and progress where they changed. Returns its status. */
export function writeRow(transaction, { session, row, isExpected, progressFields, now }) {
    const { studentId, record: storedRecord, history } = row;
    const { id: sessionId, classId, day, startedAt } = session;
    const statusFields = resolveStatus(history, session, isExpected);
    const { status } = statusFields;
    const id = getAttendanceId(sessionId, studentId);
    const record = { id, sessionId, classId, studentId, day, startedAt, ...statusFields, history };
    const isEmpty = !storedRecord && history.length === 0 && status === 'unmarked';
    if (isEmpty || isDeepStrictEqual(record, storedRecord)) return status;

    transaction.set('attendance', id, record);
    const counters = sumCounters([
        countStatus(storedRecord?.status ?? 'unmarked', -1),
        countStatus(status, 1),
    ]);
    if (counters.points) {
        const amount = getAttendancePoints(status);
        const detail = { classId, status };
        setPointsEvent(transaction, {
            studentId,
            reason: 'attendance',
            refId: sessionId,
            amount,
            day,
            detail,
            now,
        });
    }
    addProgress(transaction, { studentId, day, counters, fields: progressFields });
    return status;
}

/** classMonths.sessions holds closed sessions only, and no unmarked student. */
function writeMonthSummary(transaction, session, statusesByStudent) {
    const statusEntries = Object.entries(statusesByStudent).map(([studentId, status]) => [
        studentId,
        status === 'unmarked' ? FieldValue.delete() : status,
    ]);
    const summary =
        session.state === 'closed'
            ? { day: session.day, statuses: Object.fromEntries(statusEntries) }
            : FieldValue.delete();
    const fields = { sessions: { [session.id]: summary } };
    mergeClassMonth(transaction, { classId: session.classId, day: session.day, fields });
}

export async function settleRows(transaction, session, rows, now) {
    const expectedIds = listExpectedStudentIds(await loadRoster(transaction, session.classId), session);
    const statusesByStudent = {};
    for (const row of rows) {
        const isExpected = expectedIds.includes(row.studentId);
        statusesByStudent[row.studentId] = writeRow(transaction, { session, row, isExpected, now });
    }
    if (session.state !== 'open') writeMonthSummary(transaction, session, statusesByStudent);
}

/** Stores the session in its new state, and settles every row against it. */
export async function saveSession(transaction, session, rows, now) {
    transaction.set('sessions', session.id, session);
    await settleRows(transaction, session, rows, now);
}
