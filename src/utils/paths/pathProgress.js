import { groupBy } from '@rehal/functions/domain/arrays';
import { compareByName } from '@rehal/functions/domain/text';

/** Every step in the student's order, with the `state` 'done', 'current' or 'locked'. */
export function listEnrolmentSteps({ releasedSteps, lockedSteps }) {
    return [
        ...releasedSteps.map((step) => ({ ...step, state: step.isApproved ? 'done' : 'current' })),
        ...lockedSteps.map((step) => ({ ...step, state: 'locked' })),
    ];
}

export function countEnrolmentSteps(enrolment) {
    const steps = listEnrolmentSteps(enrolment);
    return { doneCount: steps.filter(({ state }) => state === 'done').length, stepCount: steps.length };
}

/**
 * Who is on which step: a { key, step, number, enrolments } for each step of the path, then a
 * { key, enrolments } for 'removedStep', 'completed' and 'stopped' if anyone is in them.
 */
export function groupEnrolmentsByStep(path, enrolments) {
    function getGroupKey({ status, releasedSteps }) {
        if (status !== 'active') return status;
        const { id } = releasedSteps.find((step) => !step.isApproved);
        return path.steps.some((step) => step.id === id) ? id : 'removedStep';
    }

    const enrolmentsByKey = groupBy([...enrolments].sort(compareByName), getGroupKey);
    const buildGroup = (key) => ({ key, enrolments: enrolmentsByKey.get(key) ?? [] });
    return [
        ...path.steps.map((step, index) => ({ ...buildGroup(step.id), step, number: index + 1 })),
        ...['removedStep', 'completed', 'stopped'].filter((key) => enrolmentsByKey.has(key)).map(buildGroup),
    ];
}
