import { toTimestamp } from '../../../functions/src/domain/time.js';
import { publishAnnouncement } from '../../../test/support/announcements.js';

const ANNOUNCEMENTS = [
    {
        ageDays: 66,
        title: 'Welcome to the new term',
        body: 'Assalamu alaikum. Classes begin this week at their usual times. Please arrive five minutes early, with wudu, and bring your own Qur’an or Qaida.',
    },
    {
        ageDays: 38,
        title: 'Please keep the side road clear',
        body: 'Our neighbours have had trouble reaching their driveways at home time. Please use the car park behind the library, two minutes’ walk away.',
    },
    {
        ageDays: 12,
        className: 'Fiqh 1',
        title: 'Wudu practice this weekend',
        body: 'We will practise in the wudu area. Please send your child with a small towel and sleeves that roll up easily.',
    },
    {
        ageDays: 6,
        className: 'Qaida 1',
        title: 'New reading books have arrived',
        body: 'Each child will bring one home this week. Five minutes of reading together each evening makes a real difference.',
    },
    {
        ageDays: 3,
        className: 'Hifz 2',
        title: 'Revision week starts on Monday',
        body: 'There will be no new verses next week. Each pupil will recite two surahs of my choosing from what they have already memorised.',
    },
    {
        ageDays: 1,
        title: 'Parents’ morning on Saturday',
        body: 'From 10:00 in the main hall. Come and meet your child’s teacher and hear how the term has gone.\n\nThere is no need to book. Tea will be served, and younger brothers and sisters are welcome.',
    },
];

export async function addSampleData({ school, classrooms, pastDays }) {
    for (const { ageDays, className, title, body } of ANNOUNCEMENTS) {
        const classroom = classrooms.find(({ name }) => name === className);
        const classFields = classroom && { classId: classroom.classId, authorId: classroom.teacherId };
        school.setClock(toTimestamp(pastDays.at(-ageDays), '18:40', school.timezone));
        await publishAnnouncement(school, { title, body, ...classFields });
    }
}
