import { addDays, HOUR_MS, toTimestamp } from '../../../functions/src/domain/time.js';
import { getCopyId } from '../../../functions/src/tasks/syncSeries.js';
import {
    approveCurrentSteps,
    approveTask,
    buildStep,
    createPath,
    createTask,
    enrolInPath,
    returnTask,
    submitTask,
} from '../../../test/support/tasks.js';

const DAILY_HISTORY_DAY_COUNT = 3;
const NOTES = [null, null, 'I practised with my dad.', 'The last part was hard.', 'It is in my blue book.'];

// For each class in turn: [days from today until it is due, title, type, other fields].
const TASKS_BY_CLASS = [
    [
        [-40, 'Rules of the letter raa', 'written'],
        [-24, 'Read Surah Nuh aloud', 'reading'],
        [-17, 'Qalqalah letters', 'practice'],
        [-10, 'Kinds of madd', 'written'],
        [
            -1,
            'Stopping signs',
            'written',
            { description: 'Copy each sign and write what it tells you to do.' },
        ],
        [
            1,
            'Al-Mulk, verses 1–10',
            'memorisation',
            { points: 20, passage: { surah: 67, fromVerse: 1, toVerse: 10 } },
        ],
        [
            4,
            'Noon sakinah practice',
            'practice',
            { description: 'Find three examples of each rule in Juz 29.' },
        ],
    ],
    [
        [-20, 'What breaks wudu', 'written'],
        [-8, 'The five prayer times', 'reading'],
        [2, 'Pillars of salah', 'written', { description: 'List them in order.' }],
    ],
    [
        [-15, 'Letters alif to khaa', 'practice'],
        [-6, 'Joined letters', 'written'],
        [3, 'Qaida, lesson 6', 'reading'],
    ],
];

async function addTask(classroom, [dueDayOffset, title, type, fields], { today, random }) {
    const { school, studentIds, meetingTime } = classroom;
    const getTime = (dayOffset) => toTimestamp(addDays(today, dayOffset), meetingTime, school.timezone);
    const pickShare = (ids, share) => ids.filter(() => random.nextFraction() < share);
    const isRecent = dueDayOffset >= -1;
    const submissionTime = getTime(Math.min(dueDayOffset, -1)) - HOUR_MS;

    school.setClock(getTime(Math.min(dueDayOffset - 5, -2)));
    const task = await createTask(classroom, {
        title,
        type,
        points: 10,
        dueAt: getTime(dueDayOffset),
        ...fields,
    });

    // The first pupil of a class has finished every old task, and has every recent one left to do.
    const [firstId, secondId, thirdId, ...otherIds] = studentIds;
    const submittedIds = [secondId, thirdId, ...pickShare(otherIds, isRecent ? 0.6 : 0.85)];
    for (const studentId of isRecent ? submittedIds : []) {
        school.setClock(submissionTime - random.nextInteger(0, 6 * HOUR_MS));
        await submitTask(classroom, task.id, [studentId], { note: random.pickItem(NOTES) });
    }

    school.setClock(submissionTime + HOUR_MS);
    const approvedIds = isRecent
        ? [thirdId, ...pickShare(submittedIds.slice(2), 0.7)]
        : [firstId, ...submittedIds];
    await approveTask(classroom, task.id, approvedIds);
    if (isRecent && type === 'written')
        await returnTask(classroom, task.id, [secondId], 'A good start, but two are missing.');
}

async function addDailyActivity(classroom, { today, random }) {
    const { school, studentIds } = classroom;
    const firstDay = addDays(today, -DAILY_HISTORY_DAY_COUNT);
    const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], untilDay: addDays(today, 60), dueTime: '20:00' };
    school.setClock(toTimestamp(firstDay, '09:00', school.timezone));
    const series = await createTask(classroom, {
        title: 'Read one page',
        type: 'reading',
        points: 2,
        repeat,
    });

    for (let day = firstDay; day < today; day = addDays(day, 1)) {
        school.setClock(toTimestamp(day, '19:00', school.timezone));
        await school.runSchedule('updateRepeatingTasks');
        await approveTask(
            classroom,
            getCopyId(series.id, day),
            studentIds.slice(1).filter(() => random.nextFraction() < 0.8),
        );
    }
    school.setClock(null);
    await school.runSchedule('updateRepeatingTasks');
}

async function addPath(classroom) {
    const steps = [
        buildStep('Learn the words of the adhan', { daysAllowed: 7 }),
        buildStep('Write down what each line means', { type: 'written', daysAllowed: 7 }),
        buildStep('Learn the dua after the adhan', { daysAllowed: 14 }),
        buildStep('Call the adhan for your class', { points: 25 }),
    ];
    const path = await createPath(classroom, { title: 'Calling the adhan', steps });
    await enrolInPath(classroom, path.id, classroom.studentIds.slice(0, 6));
    for (const [startIndex, endIndex] of [
        [0, 4],
        [1, 3],
        [2, 3],
        [2, 3],
    ]) {
        await approveCurrentSteps(classroom, path.id, classroom.studentIds.slice(startIndex, endIndex));
    }
}

export async function addSampleData({ classrooms, today, random }) {
    for (const [index, tasks] of TASKS_BY_CLASS.entries()) {
        for (const task of tasks) await addTask(classrooms[index], task, { today, random });
    }
    await addDailyActivity(classrooms[0], { today, random });
    await addPath(classrooms[0]);
}
