import { getSurahPassage, listSpanPassages } from '../../../functions/src/domain/memorisation/quran.js';
import { getWeekday, toTimestamp } from '../../../functions/src/domain/time.js';
import {
    claimVerses,
    listVerses,
    recordHearing,
    saveStartingRecord,
    verifyVerses,
} from '../../../test/support/memorisation.js';

const MULK = 67;
const LESSON_COUNT = 4;
const MEETINGS_BETWEEN_LESSONS = 4;
const GRADES = ['excellent', 'good', 'good', 'weak'];
const CURRENT_SURAHS = [MULK, 68, 69, 74, 75, 77];
const LAST_TEN_SURAHS = listSpanPassages({ fromSurah: 105, fromVerse: 1, toSurah: 114, toVerse: 6 });

/** Sets the clock to the class's `meetingIndex`th most recent meeting, counting from 0. */
function setMeetingClock({ school, meetingDays, meetingTime }, pastDays, meetingIndex) {
    const days = pastDays.filter((day) => meetingDays.includes(getWeekday(day)));
    school.setClock(toTimestamp(days.at(-1 - meetingIndex), meetingTime, school.timezone));
}

async function addHifzLessons(classroom, { pastDays, random }) {
    const { studentIds } = classroom;
    for (const [studentIndex, studentId] of studentIds.entries()) {
        const surah = CURRENT_SURAHS[studentIndex % CURRENT_SURAHS.length];
        const lessonLength = 3 + (studentIndex % 4);
        // The last two pupils have not been heard lately.
        const lessonCount = studentIndex < studentIds.length - 2 ? LESSON_COUNT : 2;
        for (let index = 0; index < lessonCount; index += 1) {
            setMeetingClock(classroom, pastDays, (LESSON_COUNT - 1 - index) * MEETINGS_BETWEEN_LESSONS + 1);
            const passage = {
                surah,
                fromVerse: index * lessonLength + 1,
                toVerse: (index + 1) * lessonLength,
            };
            const grade = random.pickItem(GRADES);
            const stumbles = grade === 'weak' ? [{ surah, verse: passage.toVerse }] : [];
            await recordHearing(classroom, { studentId, grade, passages: [passage], stumbles });
        }
    }
}

/** The sample student and the sample parent's son have every verse status between them. */
async function addClaims(classroom, pastDays) {
    const [studentId, siblingId] = classroom.studentIds;
    setMeetingClock(classroom, pastDays, 0);
    await recordHearing(classroom, {
        studentId,
        kind: 'manzil',
        grade: 'excellent',
        passages: LAST_TEN_SURAHS,
    });
    await verifyVerses(classroom, {
        studentId,
        surah: MULK,
        verses: [],
        returnedVerses: [13],
        comment: 'Hold the madd a little longer',
    });
    await claimVerses(classroom, { studentId, surah: MULK, verses: listVerses(14, 18) });
    await claimVerses(classroom, { studentId, surah: MULK, verses: listVerses(19, 22), status: 'learning' });
    await claimVerses(classroom, { studentId: siblingId, surah: 1 });
    await claimVerses(classroom, { studentId: siblingId, surah: 68, verses: listVerses(17, 24) });
}

async function addBeginnerLessons(classroom, pastDays) {
    for (const [index, surah] of [1, 114].entries()) {
        setMeetingClock(classroom, pastDays, index === 0 ? MEETINGS_BETWEEN_LESSONS : 0);
        for (const studentId of classroom.studentIds.slice(0, 4)) {
            await recordHearing(classroom, { studentId, passages: [getSurahPassage(surah)] });
        }
    }
}

export async function addSampleData({ classrooms, pastDays, random }) {
    const findClassroom = (className) => classrooms.find(({ name }) => name === className);
    const hifzClassroom = findClassroom('Hifz 2');
    const [studentId] = hifzClassroom.studentIds;

    setMeetingClock(hifzClassroom, pastDays, LESSON_COUNT * MEETINGS_BETWEEN_LESSONS);
    await saveStartingRecord(hifzClassroom, { studentId, juzNumbers: [30] });
    await recordHearing(hifzClassroom, { studentId, grade: 'excellent', passages: [getSurahPassage(1)] });
    await addHifzLessons(hifzClassroom, { pastDays, random });
    await addClaims(hifzClassroom, pastDays);
    await addBeginnerLessons(findClassroom('Qaida 1'), pastDays);
}
