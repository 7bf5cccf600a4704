import { groupBy } from '@rehal/functions/domain/arrays';
import { isOverdue } from '@rehal/functions/domain/tasks/assignments';
import { getDay } from '@rehal/functions/domain/time';

const SECTION_NAMES = ['overdue', 'dueToday', 'returned', 'upcoming', 'undated', 'submitted'];

function getSectionName(assignment, { now, today, timezone }) {
    if (assignment.status === 'returned') return 'returned';
    if (isOverdue(assignment, now)) return 'overdue';
    if (assignment.dueAt === null) return 'undated';
    const dueDay = getDay(assignment.dueAt, timezone);
    if (dueDay === today) return 'dueToday';
    return dueDay > today ? 'upcoming' : 'submitted';
}

function compareByUrgency(first, second) {
    const isSubmitted = (assignment) => Number(assignment.status === 'submitted');
    return isSubmitted(first) - isSubmitted(second) || first.dueAt - second.dueAt;
}

/** The non-empty sections of Today, as { name, assignments, missedCopies }. */
export function buildTodaySections(assignments, clock) {
    const isMissedCopy = (assignment) => Boolean(assignment.seriesId) && isOverdue(assignment, clock.now);
    const assignmentsBySection = groupBy([...assignments].sort(compareByUrgency), (assignment) =>
        getSectionName(assignment, clock),
    );
    return SECTION_NAMES.filter((name) => assignmentsBySection.has(name)).map((name) => {
        const sectionAssignments = assignmentsBySection.get(name);
        const copies = sectionAssignments.filter(isMissedCopy);
        // A single missed copy already takes one line.
        const missedCopies = copies.length > 1 ? copies : [];
        return {
            name,
            assignments: sectionAssignments.filter((assignment) => !missedCopies.includes(assignment)),
            missedCopies,
        };
    });
}
