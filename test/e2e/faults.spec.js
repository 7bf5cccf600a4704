// Each write meets its faults one after another, and is then let through.
import { getDatabase } from '../../functions/src/core/store.js';
import { getCollectionPath } from '../../functions/src/domain/documents.js';
import { startSession } from '../support/attendance.js';
import { getRow, startSessionOn } from '../support/browser/attendance.js';
import {
    countOutboxItems,
    dropRequest,
    dropResponse,
    holdWrites,
    reloadBeforeResponse,
    respondUnavailable,
} from '../support/browser/faults.js';
import { chooseImportFile } from '../support/browser/imports.js';
import { tapCounter } from '../support/browser/remembrance.js';
import { recordHearing } from '../support/memorisation.js';
import { createClassroom } from '../support/school.js';
import { createTask } from '../support/tasks.js';
import { expect, test } from './fixtures.js';

test.describe.configure({ mode: 'parallel' });

const ALL_FAULTS = [dropRequest, respondUnavailable, reloadBeforeResponse, dropResponse];
// offlineRegister.spec.js and tasks.spec.js cut the network and reload for the rows that use this.
const SERVER_FAULTS = [respondUnavailable, dropResponse];

/** The server saves the first two students, as if it had crashed there, and the page reloads. */
async function reloadAfterPartialImport(route, device) {
    const { data } = route.request().postDataJSON();
    await route.fetch({ postData: { data: { ...data, students: data.students.slice(0, 2) } } });
    await device.page.reload();
}

async function createSessionPath(classroom) {
    return `/classes/${classroom.classId}/sessions/${(await startSession(classroom)).sessionId}`;
}

// `expected` maps "collection.field" to that field's sorted values in every document.
const QUEUED_WRITES = [
    {
        name: 'startSession',
        role: 'teacher',
        requestText: '/sessions/',
        faults: SERVER_FAULTS,
        write: startSessionOn,
        expected: { 'sessions.state': ['open'] },
    },
    {
        name: 'saveMarks',
        role: 'teacher',
        createPath: createSessionPath,
        requestText: '/marks/',
        faults: SERVER_FAULTS,
        write: (device) => getRow(device, 'Maryam Khan', 'Not marked').click(),
        expected: { 'marks.status': ['present'], 'progress.points': [5] },
    },
    {
        name: 'endSession',
        role: 'teacher',
        createPath: createSessionPath,
        requestText: '/endSession',
        async write(device) {
            await device.getButton('End session').click();
            await device.getButton('Mark absent and end').click();
        },
        expected: { 'sessions.state': ['closed'], 'progress.totals.absent': [1] },
    },
    {
        name: 'updateAssignment',
        role: 'student',
        createPath: async (classroom) => `/my-tasks/${(await createTask(classroom)).id}`,
        requestText: '/assignments/',
        faults: SERVER_FAULTS,
        async write(device) {
            await device.getField('Note for your teacher (optional)').fill('I found twelve');
            await device.getButton('Submit').click();
        },
        expected: { 'assignments.status': ['submitted'], 'assignments.note': ['I found twelve'] },
    },
    {
        name: 'saveVerseClaim',
        role: 'student',
        createPath: () => '/surahs/108',
        requestText: '/verseProgress/',
        async write(device) {
            await device.getButton('Select the whole surah').click();
            await device.getButton('Mark 1–3 as memorised').click();
        },
        expected: { 'verseProgress.claims': [{ 1: 'self_marked', 2: 'self_marked', 3: 'self_marked' }] },
    },
    {
        name: 'saveRemembranceCounts',
        role: 'student',
        createPath: () => '/remembrance/count/morning-al-ikhlas',
        requestText: '/remembranceCounts/',
        async write(device) {
            await tapCounter(device, 3);
            await device.getButton('Back').click();
        },
        expected: { 'progress.points': [1] },
    },
    {
        name: 'saveNotificationPreferences',
        role: 'student',
        createPath: () => '/notification-settings',
        requestText: '/notificationPrefs/',
        write: (device) => device.page.getByRole('switch', { name: 'Announcements' }).click(),
        expected: { '/users/{userId}/notificationPrefs.announcements': [false] },
    },
];

const ONLINE_WRITES = [
    {
        name: 'a task',
        role: 'teacher',
        createPath: () => '/edit-task',
        requestText: '/tasks/',
        textsByLabel: { Title: 'Pillars of salah' },
        submitLabel: 'Assign task',
        expected: { 'tasks.title': ['Pillars of salah'], 'assignments.status': ['assigned'] },
    },
    {
        name: 'an announcement',
        role: 'teacher',
        createPath: () => '/edit-announcement',
        requestText: '/announcements/',
        textsByLabel: { Title: 'No class on Tuesday', Message: 'The hall is being painted.' },
        submitLabel: 'Publish',
        expected: { 'announcements.body': ['The hall is being painted.'] },
    },
    {
        name: 'a new student',
        role: 'admin',
        createPath: () => '/edit-student',
        requestText: '/saveStudent',
        textsByLabel: { 'Full name': 'Yusuf Ali' },
        submitLabel: 'Save student',
        expected: { 'students.name': ['Maryam Khan', 'Yusuf Ali'] },
    },
    {
        name: 'a verification that pays points',
        role: 'teacher',
        async createPath(classroom) {
            const [{ studentId }] = classroom.students;
            await recordHearing(classroom, {
                studentId,
                passages: [{ surah: 67, fromVerse: 1, toVerse: 4 }],
            });
            return `/review/pupils/${studentId}/hear`;
        },
        requestText: '/recordHearing',
        // After a reload the screen offers the next lesson, so there is nothing to retry.
        faults: [dropRequest, ...SERVER_FAULTS],
        openForm: (device) => device.getButton('Add a comment').click(),
        textsByLabel: { 'Comment (optional)': 'Clear and steady' },
        submitLabel: 'Record and verify',
        expected: { 'hearings.comment': ['', 'Clear and steady'], 'progress.points': [16] },
    },
    {
        name: 'a roster import',
        role: 'admin',
        createPath: () => '/import-pupils',
        requestText: '/importRoster',
        faults: [dropRequest, respondUnavailable, reloadAfterPartialImport, dropResponse],
        openForm: (device) =>
            chooseImportFile(
                device,
                'pupils.csv',
                'Name,Class\nAisha Noor,Fiqh 1\nBilal Osman,Fiqh 1\nYusuf Ali,Fiqh 1',
            ),
        textsByLabel: {},
        submitLabel: /^Add \d students?$/,
        expected: {
            'students.name': ['Aisha Noor', 'Bilal Osman', 'Maryam Khan', 'Yusuf Ali'],
            'classes.name': ['Fiqh 1', 'Hifz 2'],
        },
    },
];

async function startScenario(openDevice, { role, createPath, requestText, expected }) {
    const classroom = await createClassroom();
    const { school, teacherId, students } = classroom;
    const userId = { admin: school.adminId, teacher: teacherId, student: students[0].userId }[role];
    const device = await openDevice({ userId, path: await createPath?.(classroom) });

    async function readValues(key) {
        const [collection, ...fieldPath] = key.replace('{userId}', userId).split('.');
        const { docs } = await getDatabase()
            .collection(getCollectionPath(school.institutionId, collection))
            .get();
        return [key, docs.map((snapshot) => snapshot.get(fieldPath.join('.'))).sort()];
    }

    return {
        device,
        takeRoute: await holdWrites(device, requestText),
        readStoredValues: async () =>
            Object.fromEntries(await Promise.all(Object.keys(expected).map(readValues))),
    };
}

for (const { name, faults = ALL_FAULTS, write, ...row } of QUEUED_WRITES) {
    test(`the outbox delivers ${name} once`, async ({ openDevice }) => {
        const { device, takeRoute, readStoredValues } = await startScenario(openDevice, row);

        await write(device);
        for (const applyFault of faults) await applyFault(await takeRoute(), device);
        await device.context.unrouteAll();

        await expect.poll(() => countOutboxItems(device)).toBe(0);
        await expect.poll(readStoredValues).toEqual(row.expected);
    });
}

for (const { name, faults = ALL_FAULTS, openForm, textsByLabel, submitLabel, ...row } of ONLINE_WRITES) {
    test(`${name} keeps its input and is saved once`, async ({ openDevice }) => {
        const { device, takeRoute, readStoredValues } = await startScenario(openDevice, row);
        const fields = Object.entries(textsByLabel).map(([label, text]) => [device.getField(label), text]);
        // Input may be lost only after the browser has asked.
        let isFormEmpty = true;
        device.page.on('dialog', (dialog) => {
            isFormEmpty = true;
            return dialog.accept();
        });

        for (const applyFault of [...faults, (route) => route.continue()]) {
            if (isFormEmpty) {
                await openForm?.(device);
                for (const [field, text] of fields) await field.fill(text);
                isFormEmpty = false;
            }
            for (const [field, text] of fields) await expect(field).toHaveValue(text);
            await device.getButton(submitLabel).click();
            await applyFault(await takeRoute(), device);
        }

        await expect(device.getButton(submitLabel)).toBeHidden();
        await expect.poll(readStoredValues).toEqual(row.expected);
    });
}
