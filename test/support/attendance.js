// A teacher's actions on a register. `classroom` is { school, classId, teacherId }.
import { randomUUID } from 'node:crypto';
import { attendanceBySession } from '../../functions/src/domain/attendance/queries.js';
import { getAttendanceId } from '../../functions/src/domain/attendance/session.js';

let markCount = 0;

function createMarkId() {
    markCount += 1;
    return `${String(markCount).padStart(8, '0')}-${randomUUID()}`;
}

export class Register {
    constructor({ school, classId, teacherId }, sessionId) {
        Object.assign(this, { school, classId, teacherId, sessionId });
    }

    call(name, data = {}) {
        return this.school.call(name, this.teacherId, { sessionId: this.sessionId, ...data });
    }

    /** Stores marks in one commit, without running their trigger. */
    async writeMarks(entries) {
        const { school, sessionId, classId, teacherId } = this;
        const marks = entries.map((entry) => ({
            id: createMarkId(),
            sessionId,
            classId,
            markedBy: teacherId,
            markedAt: school.now,
            ...entry,
        }));
        await school.writeRecords('marks', marks);
        return marks;
    }

    runMarkTrigger(mark) {
        return this.school.runTrigger('onMarkCreated', { after: mark });
    }

    async markStudent(studentId, status, fields = {}) {
        const [mark] = await this.writeMarks([{ studentId, status, ...fields }]);
        await this.runMarkTrigger(mark);
        return mark;
    }

    async scanStudent(student) {
        return this.call('scanQr', { nonce: await issueNonce(this.school, student) });
    }

    getSession() {
        return this.school.store.get('sessions', this.sessionId);
    }

    getRecord(studentId) {
        return this.school.store.get('attendance', getAttendanceId(this.sessionId, studentId));
    }

    async getStatus(studentId) {
        return (await this.getRecord(studentId))?.status ?? 'unmarked';
    }

    listRecords() {
        return this.school.store.query(attendanceBySession, {
            classId: this.classId,
            sessionId: this.sessionId,
        });
    }
}

export async function issueNonce(school, { userId, studentId }) {
    return (await school.call('issueQrToken', userId, { studentId })).nonce;
}

export async function startSession(classroom, { runsTrigger = true, ...fields } = {}) {
    const { school, classId, teacherId } = classroom;
    const session = {
        id: randomUUID(),
        classId,
        startedBy: teacherId,
        startedAt: school.now,
        lateAfterMin: 10,
        state: 'open',
        ...fields,
    };
    await school.writeRecords('sessions', [session]);
    if (runsTrigger) await school.runTrigger('onSessionCreated', { after: session });
    return new Register(classroom, session.id);
}

/** Starts, marks and ends a session. A student missing from `statusesByStudent` ends up absent. */
export async function takeRegister(classroom, statusesByStudent) {
    const register = await startSession(classroom, { runsTrigger: false });
    await register.writeMarks(
        Object.entries(statusesByStudent).map(([studentId, status]) => ({ studentId, status })),
    );
    await register.call('endSession');
    return register;
}
