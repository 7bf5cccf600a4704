// Builds a school by running the real functions in this process, against the Firestore emulator.
import { randomUUID } from 'node:crypto';
import { openStore } from '../../functions/src/core/store.js';
import {
    buildMembership,
    buildStudent,
    setStudentClasses,
} from '../../functions/src/domain/people/records.js';
import * as exportedFunctions from '../../functions/src/index.js';
import { savePeople } from '../../functions/src/people/savePeople.js';

export const FUNCTIONS = { ...exportedFunctions };

export const createUserId = () => randomUUID();
export const getEmail = (userId) => `${userId}@example.com`;

/** Runs a callable as `userId`, or signed out if that is null. */
export function callFunction(name, userId, data, now = Date.now()) {
    const auth = userId
        ? { uid: userId, token: { email: getEmail(userId), email_verified: true } }
        : undefined;
    return FUNCTIONS[name].execute({ auth, data }, now);
}

export class School {
    /** `clockTime` is the `now` given to every function, or null for the real time. */
    constructor({ institutionId, adminId, timezone, clockTime = null }) {
        Object.assign(this, { institutionId, adminId, timezone, clockTime, store: openStore(institutionId) });
    }

    get now() {
        return this.clockTime ?? Date.now();
    }

    setClock(timestamp) {
        this.clockTime = timestamp;
    }

    advanceClock(durationMs) {
        this.clockTime = this.now + durationMs;
    }

    call(name, userId, data = {}) {
        return callFunction(name, userId, { institutionId: this.institutionId, ...data }, this.now);
    }

    /** Stores records as a client would, but without the rules, and runs no trigger. */
    writeRecords(collection, records) {
        return this.store.runTransaction(async (transaction) => {
            records.forEach((record) => transaction.set(collection, record.id, record));
        });
    }

    runTrigger(name, { before = null, after = null }) {
        const { id } = after ?? before;
        return FUNCTIONS[name].execute({ institutionId: this.institutionId, id, before, after }, this.now);
    }

    runSchedule(name) {
        return FUNCTIONS[name].execute(this.now);
    }

    async addClass(name = 'Hifz 2', fields = {}) {
        const { classId } = await this.call('saveClass', this.adminId, { name, ...fields });
        return classId;
    }

    async addStaff({
        role = 'teacher',
        classId,
        displayName = 'Ustadh Kareem',
        userId = createUserId(),
    } = {}) {
        const { code } = await this.call('createInvite', this.adminId, { role, classId, days: 1, uses: 1 });
        await callFunction('joinWithInvite', userId, { code, displayName }, this.now);
        return userId;
    }

    /** Each entry is { name, id?, holderId?, guardianName?, guardianPhone? }. Resolves to the students' ids. */
    async addStudents(classId, entries) {
        const { institutionId, now } = this;
        const students = entries.map((entry) =>
            setStudentClasses(
                buildStudent({ id: randomUUID(), ...entry, now }),
                classId ? [classId] : [],
                now,
            ),
        );
        await this.store.runTransaction(async (transaction) => {
            const heldStudents = students.filter((student) => student.holderId);
            const storedMemberships = await transaction.getMany(
                'memberships',
                heldStudents.map((student) => student.holderId),
            );
            const memberships = heldStudents
                .filter((student, index) => !storedMemberships[index])
                .map(({ holderId: userId, name: displayName }) =>
                    buildMembership({
                        institutionId,
                        userId,
                        email: getEmail(userId),
                        displayName,
                        role: 'student',
                        now,
                    }),
                );
            await savePeople(transaction, { students, memberships });
        });
        return students.map((student) => student.id);
    }

    /** A student with a login of their own. */
    async addHeldStudent(classId, name = 'Maryam Khan') {
        const userId = createUserId();
        const [studentId] = await this.addStudents(classId, [{ name, holderId: userId }]);
        return { userId, studentId };
    }

    async getPoints(studentId) {
        return (await this.store.get('progress', studentId))?.points ?? 0;
    }
}

export async function createSchool({
    name = 'Al-Noor Madrasah',
    timezone = 'Europe/London',
    adminId = createUserId(),
    clockTime = null,
} = {}) {
    const input = { name, type: 'mosque', timezone, displayName: 'Amina Rahman' };
    const { institutionId } = await callFunction(
        'createInstitution',
        adminId,
        input,
        clockTime ?? Date.now(),
    );
    return new School({ institutionId, adminId, timezone, clockTime });
}

/** A school with one class, its teacher, and a held student for each of `studentNames`. */
export async function createClassroom({ studentNames = ['Maryam Khan'], ...schoolOptions } = {}) {
    const school = await createSchool(schoolOptions);
    const classId = await school.addClass();
    const teacherId = await school.addStaff({ classId });
    const entries = studentNames.map((name) => ({ name, holderId: createUserId() }));
    const studentIds = await school.addStudents(classId, entries);
    const students = entries.map(({ name, holderId }, index) => ({
        name,
        userId: holderId,
        studentId: studentIds[index],
    }));
    return { school, classId, teacherId, students };
}
