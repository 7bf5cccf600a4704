// The expected figures, counted from raw documents. It shares no code with the reports.
import { getDatabase } from '../../../functions/src/core/store.js';
import { TIMEZONE } from './buildRandomTerm.js';

const dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: TIMEZONE });

/** Every collection under the institution at one instant, as lists of { id, ...fields }. */
export async function readRawRecords({ institutionId }) {
    const collections = await getDatabase().doc(`institutions/${institutionId}`).listCollections();
    async function readCollections(transaction) {
        const raw = {};
        for (const collection of collections) {
            const { docs } = await transaction.get(collection);
            raw[collection.id] = docs.map((document) => ({ ...document.data(), id: document.id }));
        }
        return raw;
    }
    return getDatabase().runTransaction(readCollections, { readOnly: true });
}

/** One { counter, classId, studentId, day } for each status, assignment, approval and verse. */
export function listEvents(raw) {
    const events = [];
    for (const { sessionId, classId, studentId, status } of raw.attendance) {
        const session = raw.sessions.find(({ id }) => id === sessionId);
        if (session.state !== 'closed' || status === 'unmarked') continue;
        events.push({
            counter: status,
            classId,
            studentId,
            day: dayFormat.format(session.startedAt.toDate()),
        });
    }
    for (const { classId, studentId, day, status } of raw.assignments) {
        events.push({ counter: 'tasksAssigned', classId, studentId, day });
        if (status === 'approved') events.push({ counter: 'tasksApproved', classId, studentId, day });
    }
    const countedVerses = new Set();
    const hearings = [...raw.hearings].sort(
        (first, second) => first.heardAt.toMillis() - second.heardAt.toMillis(),
    );
    for (const { classId, studentId, verdict, heardAt } of hearings) {
        for (const verse of verdict.verifiedVerses) {
            const key = `${studentId} ${verdict.surah} ${verse}`;
            if (countedVerses.has(key)) continue;
            countedVerses.add(key);
            events.push({
                counter: 'versesVerified',
                classId,
                studentId,
                day: dayFormat.format(heardAt.toDate()),
            });
        }
    }
    return events;
}

export function countEvents(events) {
    const counterNames = [
        'present',
        'late',
        'absent',
        'excused',
        'tasksAssigned',
        'tasksApproved',
        'versesVerified',
    ];
    return Object.fromEntries(
        counterNames.map((name) => [name, events.filter(({ counter }) => counter === name).length]),
    );
}

export function wasEnrolled(student, classId, { fromDay, toDay }) {
    return student.enrolments.some(
        (enrolment) =>
            enrolment.classId === classId &&
            dayFormat.format(enrolment.joinedAt) <= toDay &&
            (enrolment.leftAt === null || dayFormat.format(enrolment.leftAt) >= fromDay),
    );
}

const toPercentCell = (part, whole) => (whole === 0 ? null : Math.round((100 * part) / whole));

/** Maps each metric to its CSV cells, by header. */
export function buildExpectedCells(events) {
    const { present, late, absent, excused, tasksAssigned, tasksApproved, versesVerified } =
        countEvents(events);
    return {
        attendance: {
            Present: present,
            Late: late,
            Absent: absent,
            Excused: excused,
            'Attendance %': toPercentCell(present + late, present + late + absent),
        },
        tasks: {
            'Tasks set': tasksAssigned,
            'Tasks approved': tasksApproved,
            'Completion %': toPercentCell(tasksApproved, tasksAssigned),
        },
        memorisation: { 'Verses verified': versesVerified },
    };
}
