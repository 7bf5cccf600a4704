// The learning path hooks described in ../subjects.js.
import { runEach } from '../core/runEach.js';
import { getEnrolmentId, mergeReleasedSteps } from '../domain/paths/enrolments.js';
import { enrolmentsByStudent } from '../domain/paths/queries.js';
import { mergeStudent as mergeAssignments } from '../tasks/lifecycle.js';
import { loadClock } from '../tasks/loadClock.js';
import { saveAssignments } from '../tasks/saveAssignments.js';
import { loadStepAssignments, withdrawSteps } from './steps.js';
import { syncEnrolment } from './syncEnrolment.js';

async function combineEnrolments(transaction, { source, target, clock }) {
    const steps = [...target.releasedSteps, ...source.releasedSteps];
    const assignments = await loadStepAssignments(transaction, steps, target.studentId);
    const { releasedSteps, duplicateSteps } = mergeReleasedSteps(steps, assignments);
    // Each record had its own task for a step, so a duplicate left behind would pay twice.
    const duplicateAssignments = await loadStepAssignments(transaction, duplicateSteps, target.studentId);
    const withdrawals = await withdrawSteps(transaction, duplicateAssignments, clock.now);
    const { classId, status } = target.status === 'stopped' ? source : target;
    const enrolment = { ...target, classId, status, releasedSteps };
    saveAssignments(transaction, [
        ...withdrawals,
        ...(await syncEnrolment(transaction, { enrolment, clock })),
    ]);
}

function mergeEnrolment(store, { pathId, sourceId, targetId, clock }) {
    return store.runTransaction(async (transaction) => {
        const enrolmentIds = [sourceId, targetId].map((studentId) => getEnrolmentId(pathId, studentId));
        const [source, target] = await transaction.getMany('pathEnrolments', enrolmentIds);
        if (!source) return;
        transaction.delete('pathEnrolments', source.id);
        if (target) await combineEnrolments(transaction, { source, target, clock });
        else transaction.set('pathEnrolments', enrolmentIds[1], { ...source, studentId: targetId });
    });
}

export async function mergeStudent(store, { sourceId, targetId, now }) {
    const enrolments = await store.query(enrolmentsByStudent, { studentId: sourceId });
    if (enrolments.length === 0) return;
    // An enrolment finds its steps' assignments under its own studentId, so those move first.
    await mergeAssignments(store, { sourceId, targetId });
    const clock = await loadClock(store, now);
    await runEach(enrolments, ({ pathId }) => mergeEnrolment(store, { pathId, sourceId, targetId, clock }));
}
