import { dropZeroCounters } from '../../functions/src/domain/progress/counters.js';

/** Runs the badge trigger for the student's progress document as it is now. */
export async function runProgressTrigger(school, studentId) {
    const after = await school.store.get('progress', studentId);
    if (after) await school.runTrigger('onProgressWritten', { after });
}

/** The fields that a rebuild recomputes, without zero counters. */
export async function getProgressCounters(school, studentId) {
    const { points = 0, totals = {}, days = {} } = (await school.store.get('progress', studentId)) ?? {};
    return dropZeroCounters({ points, totals, days });
}
