import { getWeekday, toTimestamp } from '../../../functions/src/domain/time.js';
import { takeRegister } from '../../../test/support/attendance.js';
import { generateStatus } from '../../../test/support/random.js';

const FREQUENT_ABSENCE_RATE = 0.4;

export async function addSampleData({ school, classrooms, pastDays, random }) {
    for (const classroom of classrooms) {
        const { studentIds, meetingDays, meetingTime } = classroom;
        // The last pupil of each class is often absent, so that someone needs attention.
        const pickStatus = (studentId) =>
            generateStatus(random, studentId === studentIds.at(-1) ? FREQUENT_ABSENCE_RATE : undefined);
        for (const day of pastDays.filter((pastDay) => meetingDays.includes(getWeekday(pastDay)))) {
            school.setClock(toTimestamp(day, meetingTime, school.timezone));
            await takeRegister(
                classroom,
                Object.fromEntries(studentIds.map((studentId) => [studentId, pickStatus(studentId)])),
            );
        }
    }
}
