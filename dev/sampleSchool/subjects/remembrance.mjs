import { toTimestamp } from '../../../functions/src/domain/time.js';
import { completeItems, listItemIds } from '../../../test/support/remembrance.js';

const HISTORY_DAY_COUNT = 30;
const PRACTICE_RATE = 0.85;
// Missing every seventh day leaves a streak of 6, so the first item counted today earns the badge.
const MISSED_DAY_INTERVAL = 7;

export async function addSampleData({ school, classrooms, pastDays, random }) {
    const students = await school.store.getMany(
        'students',
        classrooms.flatMap(({ studentIds }) => studentIds),
    );
    const heldStudents = students.filter((student) => student?.holderId);
    for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
        if (daysAgo % MISSED_DAY_INTERVAL === 0) continue;
        const day = pastDays.at(-daysAgo);
        school.setClock(toTimestamp(day, '07:30', school.timezone));
        const entries = heldStudents
            .filter(() => daysAgo < MISSED_DAY_INTERVAL || random.nextFraction() < PRACTICE_RATE)
            .map(({ id }) => ({
                studentId: id,
                day,
                itemIds: listItemIds('morning').slice(0, random.nextInteger(1, 9)),
            }));
        await Promise.all(entries.map((entry) => completeItems(school, entry)));
    }
}
