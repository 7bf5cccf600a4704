import { DAY_MS, getClockTime, HOUR_MS, MINUTE_MS } from '../../../functions/src/domain/time.js';
import { getCopyId } from '../../../functions/src/tasks/syncSeries.js';
import {
    approveTask,
    createTask,
    deleteTask,
    editTask,
    listStudentAssignments,
    submitTask,
    writeChange,
} from '../../support/tasks.js';
import { createTaskClassroom, joinClass, listNotices, listRecords } from './support.js';

const DAILY = { weekdays: [1, 2, 3, 4, 5, 6, 7], untilDay: '2027-12-31', dueTime: '20:00' };

let classroom, school, maryam, bilal, seriesId;

async function createSeries(repeat, schoolOptions) {
    classroom = await createTaskClassroom(schoolOptions);
    ({ school, maryam, bilal } = classroom);
    seriesId = (await createTask(classroom, { repeat: { ...DAILY, ...repeat } })).id;
}

async function runScheduleRepeatedly(runCount, intervalMs = DAY_MS) {
    for (let index = 0; index < runCount; index += 1) {
        school.advanceClock(intervalMs);
        await school.runSchedule('updateRepeatingTasks');
    }
}

/** Oldest day first. */
async function listValues(field, studentId = maryam) {
    const assignments = await listStudentAssignments(classroom, studentId);
    return assignments.map((assignment) => assignment[field]).reverse();
}

// The schedule spans institutions, so a series left behind would slow every later test.
afterEach(() => writeChange(classroom, 'tasks', seriesId, null));

test('copies appear on the chosen weekdays, up to and including the last day', async () => {
    await createSeries({ weekdays: [1, 5], untilDay: '2027-01-15' });

    await runScheduleRepeatedly(12);

    expect(await listValues('day')).toEqual(['2027-01-08', '2027-01-11', '2027-01-15']);
});

test('a copy appears at the institution’s midnight and not before', async () => {
    await createSeries({}, { timezone: 'Asia/Kathmandu', clockTime: Date.parse('2027-01-07T18:13:00Z') });

    await runScheduleRepeatedly(1, MINUTE_MS);
    expect(await listValues('day')).toEqual(['2027-01-07']);

    await runScheduleRepeatedly(1, MINUTE_MS);
    expect(await listValues('day')).toEqual(['2027-01-07', '2027-01-08']);
});

test.each([
    ['Europe/London', '2027-03-27T12:00:00Z', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['Europe/London', '2027-10-30T12:00:00Z', ['2027-10-30', '2027-10-31', '2027-11-01']],
    // Clocks go forward at midnight here, so 28 March has no 00:00.
    ['Asia/Beirut', '2027-03-27T12:00:00Z', ['2027-03-27', '2027-03-28', '2027-03-29']],
])(
    'across the clock change in %s after %s, each day has one copy due at 20:00',
    async (timezone, startTime, expectedDays) => {
        await createSeries({}, { timezone, clockTime: Date.parse(startTime) });

        await runScheduleRepeatedly(48, HOUR_MS);

        expect(await listValues('day')).toEqual(expectedDays);
        expect((await listValues('dueAt')).map((dueAt) => getClockTime(dueAt, timezone))).toEqual([
            '20:00',
            '20:00',
            '20:00',
        ]);
    },
);

test('two runs at once make one copy', async () => {
    await createSeries();
    school.advanceClock(DAY_MS);

    await Promise.all([1, 2].map(() => school.runSchedule('updateRepeatingTasks')));

    expect((await school.store.get('progress', maryam)).totals.tasksAssigned).toBe(2);
});

test('a series created after its due time gives until the end of that day', async () => {
    await createSeries({ dueTime: '08:00' });

    expect(await listValues('dueAt')).toEqual([Date.parse('2027-01-07T23:59:00Z')]);
});

test('only the first copy is announced', async () => {
    await createSeries();

    await runScheduleRepeatedly(2);

    expect(await listNotices(classroom, 'new')).toMatchObject([
        { route: { params: { taskId: getCopyId(seriesId, '2027-01-07') } } },
    ]);
});

test('a copy that is not handed in within a week becomes missed', async () => {
    await createSeries({ untilDay: '2027-01-08' });
    await submitTask(classroom, getCopyId(seriesId, '2027-01-07'), [bilal]);

    await runScheduleRepeatedly(8);

    expect(await listValues('status', maryam)).toEqual(['missed', 'assigned']);
    expect(await listValues('status', bilal)).toEqual(['submitted', 'assigned']);
});

test('an edit changes today’s copy and no earlier one', async () => {
    await createSeries();
    await runScheduleRepeatedly(1);

    await editTask(classroom, seriesId, { points: 1 });

    expect(await listValues('points')).toEqual([20, 1]);
});

test('removing today’s weekday withdraws today’s copy', async () => {
    await createSeries();

    await editTask(classroom, seriesId, { repeat: { ...DAILY, weekdays: [1] } });

    expect(await listValues('day')).toEqual([]);
});

test('a student who is no longer a target loses every open copy', async () => {
    await createSeries();
    await runScheduleRepeatedly(2);

    await editTask(classroom, seriesId, { studentIds: [bilal] });

    expect(await listValues('day', maryam)).toEqual([]);
    expect(await listValues('day', bilal)).toHaveLength(3);
});

test('a student who joins gets today’s copy and no earlier one', async () => {
    await createSeries();
    await runScheduleRepeatedly(2);

    expect(await listValues('day', await joinClass(classroom))).toEqual(['2027-01-09']);
});

test('an archived class gets no further copies', async () => {
    await createSeries();
    await school.call('archiveClass', school.adminId, { classId: classroom.classId });

    await runScheduleRepeatedly(1);

    expect(await school.store.get('tasks', getCopyId(seriesId, '2027-01-08'))).toBeNull();
});

test('deleting a series removes its copies and keeps approved work', async () => {
    await createSeries();
    await approveTask(classroom, getCopyId(seriesId, '2027-01-07'), [maryam]);
    await runScheduleRepeatedly(2);

    await deleteTask(classroom, seriesId);
    await runScheduleRepeatedly(1);

    expect(await listValues('status')).toEqual(['approved']);
    expect(await listRecords(classroom, 'tasks')).toEqual([]);
});

describe('deleteDailyCopy', () => {
    const deleteCopy = (taskId) => school.call('deleteDailyCopy', classroom.teacherId, { taskId });
    const deleteDay = (day) => deleteCopy(getCopyId(seriesId, day));

    test('removes today’s copy for good, and later days continue', async () => {
        await createSeries();

        await deleteDay('2027-01-07');
        await editTask(classroom, seriesId, { points: 1 });
        await runScheduleRepeatedly(1);

        expect(await listValues('day')).toEqual(['2027-01-08']);
    });

    test('of an earlier day does not bring back today’s deleted copy', async () => {
        await createSeries();
        await runScheduleRepeatedly(1);

        await deleteDay('2027-01-08');
        await deleteDay('2027-01-07');
        await editTask(classroom, seriesId, { points: 1 });

        expect(await listValues('day')).toEqual([]);
    });

    test('takes missed work out of the totals once, even if it is retried', async () => {
        await createSeries({ untilDay: '2027-01-07' });
        await runScheduleRepeatedly(1, 8 * DAY_MS);

        await deleteDay('2027-01-07');
        await deleteDay('2027-01-07');

        expect((await school.store.get('progress', maryam)).totals.tasksAssigned).toBe(0);
    });

    test('keeps submitted and approved work', async () => {
        await createSeries();
        await approveTask(classroom, getCopyId(seriesId, '2027-01-07'), [maryam]);
        await submitTask(classroom, getCopyId(seriesId, '2027-01-07'), [bilal]);

        await deleteDay('2027-01-07');

        expect(await listValues('status', maryam)).toEqual(['approved']);
        expect(await listValues('status', bilal)).toEqual(['submitted']);
    });

    test('refuses a task that is not a daily copy', async () => {
        await createSeries();

        await expect(deleteCopy(seriesId)).rejects.toMatchObject({ code: 'invalid-argument' });
    });
});
