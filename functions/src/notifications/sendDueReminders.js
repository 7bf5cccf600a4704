import { defineSchedule } from '../core/defineFunction.js';
import { runEach } from '../core/runEach.js';
import { openStore, queryAllInstitutions } from '../core/store.js';
import { groupBy } from '../domain/arrays.js';
import { getCollectionPath } from '../domain/documents.js';
import {
    DUE_LEAD_TIMES_MS,
    DUE_REMINDER_MAX_DELAY_MS,
    isReminderCurrent,
    listDueReminders,
} from '../domain/notifications/dueReminders.js';
import { assignmentsDueBetween } from '../domain/notifications/queries.js';
import { OPEN_STATUSES } from '../domain/tasks/assignments.js';
import { createPushGateway } from './pushGateway.js';

function getCursor({ dueAt, institutionId, id }) {
    return [new Date(dueAt), `${getCollectionPath(institutionId, 'assignments')}/${id}`];
}

async function sendReminders(store, assignments, now) {
    const { timezone } = await store.getInstitution();
    const reminders = assignments
        .flatMap((assignment) => listDueReminders(assignment, timezone))
        .filter((reminder) => isReminderCurrent(reminder, now));
    await store.runTransaction(async (transaction) => {
        const pushGateway = createPushGateway(transaction, now);
        await Promise.all(reminders.map(({ notice }) => pushGateway.schedule(notice)));
    });
}

async function listAssignmentPages(dueUntil) {
    const parameters = {
        statuses: OPEN_STATUSES,
        after: new Date(dueUntil - DUE_REMINDER_MAX_DELAY_MS),
        until: new Date(dueUntil),
    };
    const pages = [await queryAllInstitutions(assignmentsDueBetween, parameters)];
    while (pages.at(-1).length === assignmentsDueBetween.limit) {
        const startAfter = getCursor(pages.at(-1).at(-1));
        pages.push(await queryAllInstitutions(assignmentsDueBetween, { ...parameters, startAfter }));
    }
    return pages;
}

export const sendDueReminders = defineSchedule('every 15 minutes', async ({ now }) => {
    const pagesByLeadTime = await Promise.all(
        Object.values(DUE_LEAD_TIMES_MS).map((leadTimeMs) => listAssignmentPages(now + leadTimeMs)),
    );
    const batches = pagesByLeadTime
        .flat()
        .flatMap((page) => [...groupBy(page, (assignment) => assignment.institutionId)]);
    await runEach(batches, ([institutionId, assignments]) =>
        sendReminders(openStore(institutionId), assignments, now),
    );
});
