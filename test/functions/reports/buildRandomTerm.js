// A term of random activity, made through the real functions.
import { allClasses } from '../../../functions/src/domain/people/queries.js';
import { listDays, toTimestamp } from '../../../functions/src/domain/time.js';
import { startSession, takeRegister } from '../../support/attendance.js';
import { listVerses, verifyVerses } from '../../support/memorisation.js';
import { addStudent, moveStudent, removeStudent } from '../../support/people.js';
import { generateStatus } from '../../support/random.js';
import { createSchool } from '../../support/school.js';
import { approveTask, createTask, deleteTask, listTaskAssignments, submitTask } from '../../support/tasks.js';

// Far from UTC, and its clocks change during the term.
export const TIMEZONE = 'Pacific/Auckland';
export const TERM_DAYS = listDays('2025-08-25', '2025-10-24');

// These fall on different UTC days.
const ACTION_CLOCK_TIMES = ['00:10', '23:30'];
const CLASS_NAMES = ['Fiqh 1', 'Hifz 2', 'Qaida 1'];
const CLASS_SIZE = 5;

async function pickClass({ school, random }) {
    const classes = await school.store.query(allClasses);
    const candidates = CLASS_NAMES.map((className) => classes.find(({ name }) => name === className));
    const {
        id: classId,
        studentIds,
        roster,
    } = random.pickItem(candidates.filter((candidate) => candidate.studentIds.length > 0));
    // Ids are random, so only an order by name keeps a seed repeatable.
    const compareNames = (first, second) => roster[first].name.localeCompare(roster[second].name);
    return { school, classId, teacherId: school.adminId, studentIds: [...studentIds].sort(compareNames) };
}

async function changeRosters({ school }, applyChange) {
    const classesBefore = await school.store.query(allClasses);
    await applyChange();
    for (const before of classesBefore) {
        await school.runTrigger('onClassRosterChanged', {
            before,
            after: await school.store.get('classes', before.id),
        });
    }
}

function enrolStudent(term, classId) {
    term.studentCount += 1;
    return addStudent(term.school, `Student ${term.studentCount}`, { classIds: [classId] });
}

const ACTIONS = {
    async takeRegister(term) {
        const classroom = await pickClass(term);
        const statuses = classroom.studentIds.map((id) => [id, generateStatus(term.random, 0.25)]);
        // The first student is left unmarked, and so becomes absent.
        const register = await takeRegister(classroom, Object.fromEntries(statuses.slice(1)));
        term.registers.push({ register, studentIds: classroom.studentIds });
    },
    async correctRegister({ registers, random }) {
        const { register, studentIds } = random.pickItem(registers);
        await register.markStudent(
            random.pickItem(studentIds),
            random.pickItem(['present', 'late', 'absent', 'excused']),
        );
    },
    async voidRegister({ registers, random }) {
        const { register } = random.pickItem(registers);
        await register.call('voidSession');
        if (random.nextFraction() < 0.3) await register.call('restoreSession');
    },
    async leaveRegisterOpen(term) {
        const classroom = await pickClass(term);
        const register = await startSession(classroom);
        await register.markStudent(classroom.studentIds[0], 'present');
    },
    async setTask(term) {
        const classroom = await pickClass(term);
        const { id: taskId } = await createTask(classroom);
        term.tasks.push({ classroom, taskId });
    },
    async approveTask({ tasks, random }) {
        const { classroom, taskId } = random.pickItem(tasks);
        const assignments = await listTaskAssignments(classroom, taskId);
        const isOpen = (id) =>
            assignments.some(({ studentId, status }) => studentId === id && status === 'assigned');
        const studentIds = classroom.studentIds.filter((id) => random.nextFraction() < 0.6 && isOpen(id));
        if (studentIds.length === 0) return;
        await submitTask(classroom, taskId, studentIds);
        await approveTask(classroom, taskId, studentIds);
    },
    async deleteTask({ tasks, random }) {
        if (tasks.length < 2) return;
        const [{ classroom, taskId }] = tasks.splice(random.nextInteger(0, tasks.length - 1), 1);
        await deleteTask(classroom, taskId);
    },
    async verifyVerses(term) {
        const classroom = await pickClass(term);
        const fromVerse = term.random.nextInteger(1, 10);
        const studentId = term.random.pickItem(classroom.studentIds);
        await verifyVerses(classroom, { studentId, surah: 67, verses: listVerses(fromVerse, fromVerse + 5) });
    },
    async moveStudent(term) {
        const { classId: fromClassId, studentIds } = await pickClass(term);
        const toClassId = term.random.pickItem(term.classIds.filter((id) => id !== fromClassId));
        const studentId = term.random.pickItem(studentIds);
        await changeRosters(term, () => moveStudent(term.school, studentId, { fromClassId, toClassId }));
    },
    async removeStudent(term) {
        const studentId = term.random.pickItem((await pickClass(term)).studentIds);
        await changeRosters(term, () => removeStudent(term.school, studentId));
    },
    addStudent: (term) => changeRosters(term, () => enrolStudent(term, term.random.pickItem(term.classIds))),
};

/** How often each action runs. With the two opening actions, the counts fill every slot of the term. */
const ACTION_COUNTS = {
    takeRegister: 40,
    correctRegister: 14,
    voidRegister: 6,
    leaveRegisterOpen: 2,
    setTask: 14,
    approveTask: 14,
    deleteTask: 5,
    verifyVerses: 15,
    moveStudent: 5,
    removeStudent: 3,
    addStudent: 2,
};

function listActionNames(random) {
    const shuffledNames = Object.entries(ACTION_COUNTS)
        .flatMap(([name, count]) =>
            Array.from({ length: count }, () => ({ name, sortKey: random.nextFraction() })),
        )
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ name }) => name);
    return ['takeRegister', 'setTask', ...shuffledNames];
}

/** Resolves to the School. */
export async function buildRandomTerm(random) {
    const school = await createSchool({
        timezone: TIMEZONE,
        clockTime: toTimestamp(TERM_DAYS[0], '00:00', TIMEZONE),
    });
    const term = { school, random, classIds: [], registers: [], tasks: [], studentCount: 0 };
    for (const className of CLASS_NAMES) {
        const classId = await school.addClass(className);
        term.classIds.push(classId);
        for (let index = 0; index < CLASS_SIZE; index += 1) await enrolStudent(term, classId);
    }
    await addStudent(school, 'Student in two classes', { classIds: term.classIds.slice(0, 2) });

    const times = TERM_DAYS.flatMap((day) =>
        ACTION_CLOCK_TIMES.map((clockTime) => toTimestamp(day, clockTime, TIMEZONE)),
    );
    for (const [index, actionName] of listActionNames(random).entries()) {
        school.setClock(times[index]);
        await ACTIONS[actionName](term);
    }
    return school;
}
