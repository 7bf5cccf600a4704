import { isDeepStrictEqual } from 'node:util';
import { runEach } from '../core/runEach.js';
import { listIds, splitIntoChunks } from '../domain/arrays.js';
import { listUnreleasedSteps, toStepOutline } from '../domain/paths/enrolments.js';
import { enrolmentsByStudent } from '../domain/paths/queries.js';
import { isValidPath } from '../domain/paths/schemas.js';
import { isOpen, isUnsubmitted } from '../domain/tasks/assignments.js';
import { listAssignableStudentIds } from '../domain/tasks/tasks.js';
import { loadClock } from '../tasks/loadClock.js';
import { saveAssignments } from '../tasks/saveAssignments.js';
import { loadStepAssignments, releaseStep, withdrawSteps } from './steps.js';

// A whole school on one path would pass Firestore's limit of 10 MiB for a commit.
const ENROLMENTS_PER_TRANSACTION = 50;

const isActive = (enrolment) => enrolment?.status === 'active';
const listUnapproved = (steps) => steps.filter((step) => !step.isApproved);

function applyReviews(steps, reviewedAssignments) {
    return steps.map((step) => {
        const assignment = reviewedAssignments.find(({ taskId }) => taskId === step.taskId);
        return assignment ? { ...step, isApproved: assignment.status === 'approved' } : step;
    });
}

/** A stopped enrolment loses its open steps. A revoked approval locks the later steps that are not handed in. */
async function withdrawSurplusSteps(transaction, { enrolment, reviewedAssignments, isStopped, now }) {
    const steps = applyReviews(enrolment.releasedSteps, reviewedAssignments);
    const surplusSteps = isStopped ? listUnapproved(steps) : listUnapproved(steps).slice(1);
    const storedAssignments = await loadStepAssignments(transaction, surplusSteps, enrolment.studentId);
    const assignments = storedAssignments.map(
        (stored) => reviewedAssignments.find(({ id }) => id === stored.id) ?? stored,
    );
    // Work that this review returns stays open, because its teacher has asked for it again.
    const canWithdraw = (assignment) =>
        isStopped && !reviewedAssignments.includes(assignment)
            ? isOpen(assignment)
            : isUnsubmitted(assignment);
    const changes = await withdrawSteps(transaction, assignments.filter(canWithdraw), now);
    const isWithdrawn = (step) => changes.some(({ before }) => before.taskId === step.taskId);
    return { releasedSteps: steps.filter((step) => !isWithdrawn(step)), changes };
}

/**
 * Derives and writes the enrolment's next state. `reviewedAssignments` are the step assignments that this
 * transaction changes, which its reads cannot see. Resolves to the changes to pass to saveAssignments.
 */
export async function syncEnrolment(transaction, { enrolment, reviewedAssignments = [], clock }) {
    const storedPath = await transaction.get('paths', enrolment.pathId);
    const path = isValidPath(storedPath) ? storedPath : null;
    const schoolClass = await transaction.get('classes', enrolment.classId);
    const isOnRoster = listAssignableStudentIds(schoolClass).includes(enrolment.studentId);
    const isStopped = enrolment.status === 'stopped' || !path || !isOnRoster;

    const options = { enrolment, reviewedAssignments, isStopped, now: clock.now };
    const { releasedSteps, changes } = await withdrawSurplusSteps(transaction, options);
    const lockedSteps = path ? listUnreleasedSteps(path, releasedSteps) : [];
    const approvedCount = releasedSteps.length - listUnapproved(releasedSteps).length;

    if (!isStopped && approvedCount === releasedSteps.length && lockedSteps.length > 0) {
        const step = lockedSteps.shift();
        const release = { path, step, stepOrder: approvedCount + 1, enrolment, schoolClass, clock };
        const { releasedStep, change } = await releaseStep(transaction, release);
        releasedSteps.push(releasedStep);
        changes.push(change);
    }

    const progressStatus = approvedCount === releasedSteps.length ? 'completed' : 'active';
    const nextEnrolment = {
        ...enrolment,
        pathTitle: path?.title ?? enrolment.pathTitle,
        status: isStopped ? 'stopped' : progressStatus,
        currentStep: Math.min(approvedCount + 1, releasedSteps.length),
        releasedSteps,
        lockedSteps: lockedSteps.map(toStepOutline),
    };
    if (!isDeepStrictEqual(nextEnrolment, await transaction.get('pathEnrolments', enrolment.id)))
        transaction.set('pathEnrolments', enrolment.id, nextEnrolment);
    return changes;
}

async function syncEnrolmentChunk(transaction, enrolmentIds, clock) {
    const enrolments = await transaction.getMany('pathEnrolments', enrolmentIds);
    const changes = [];
    for (const enrolment of enrolments.filter(isActive)) {
        changes.push(...(await syncEnrolment(transaction, { enrolment, clock })));
    }
    saveAssignments(transaction, changes);
}

/** Syncs the active enrolments that a query matches, after their path or their class has changed. */
export async function syncActiveEnrolments(store, { definition, parameters, now }) {
    const clock = await loadClock(store, now);
    if (!clock) return;
    const enrolments = await store.queryFields(definition, parameters, ['status']);
    const idChunks = splitIntoChunks(listIds(enrolments.filter(isActive)), ENROLMENTS_PER_TRANSACTION);
    await runEach(idChunks, (enrolmentIds) =>
        store.runTransaction((transaction) => syncEnrolmentChunk(transaction, enrolmentIds, clock)),
    );
}

export function syncStudentEnrolments(store, { studentId, now }) {
    return syncActiveEnrolments(store, { definition: enrolmentsByStudent, parameters: { studentId }, now });
}
