import { DAY_MS, HOUR_MS } from '@rehal/functions/domain/time';
import fc from 'fast-check';
import {
    buildDueAssignment,
    buildPrayerMonth,
    PRAYER_TIMES,
} from '../../../../test/screens/support/notificationRecords';
import { NOW } from '../../../../test/screens/support/records';
import { planReminders } from '../planReminders';
import { DEFAULT_PREFERENCES } from '../preferences';

function buildSnapshot({ institutionId = 'school', timezone = 'Europe/London', ...fields }) {
    return {
        membership: {
            institutionId,
            userId: 'student',
            role: 'student',
            displayName: 'Maryam Khan',
            studentIds: ['maryam'],
        },
        institution: { id: institutionId, name: 'Al-Noor', timezone },
        students: [{ id: 'maryam', name: 'Maryam Khan', classIds: [] }],
        assignments: [],
        prayerMonths: [],
        ...fields,
    };
}

function planWith({ preferences, now = NOW, otherSnapshots = [], ...snapshotFields }) {
    return planReminders({
        snapshots: [snapshotFields, ...otherSnapshots].map(buildSnapshot),
        preferences: { ...DEFAULT_PREFERENCES, ...preferences },
        now,
    });
}

const describeReminder = ({ at, title }) => `${new Date(at).toISOString().slice(0, 16)}Z ${title}`;

describe('prayers', () => {
    const preferences = { prayer: true, prayerOffsetMin: 10 };

    test('only those still ahead, on days that have a row, are planned', () => {
        expect(planWith({ preferences, prayerMonths: [buildPrayerMonth(2)] }).map(describeReminder)).toEqual([
            '2027-01-07T17:39Z Isha in 10 minutes',
            '2027-01-08T06:15Z Fajr in 10 minutes',
            '2027-01-08T12:02Z Dhuhr in 10 minutes',
            '2027-01-08T13:42Z Asr in 10 minutes',
            '2027-01-08T16:02Z Maghrib in 10 minutes',
            '2027-01-08T17:39Z Isha in 10 minutes',
        ]);
    });

    test.each([
        [0, '2027-01-07T17:49Z It’s time for Isha'],
        [1, '2027-01-07T17:48Z Isha in 1 minute'],
        [30, '2027-01-07T17:19Z Isha in 30 minutes'],
    ])('an offset of %i gives "%s"', (prayerOffsetMin, expectedReminder) => {
        const reminders = planWith({
            preferences: { prayer: true, prayerOffsetMin },
            prayerMonths: [buildPrayerMonth(1)],
        });
        expect(reminders.map(describeReminder)).toEqual([expectedReminder]);
    });

    test('none is planned while the preference is off', () => {
        expect(planWith({ prayerMonths: [buildPrayerMonth(2)] })).toEqual([]);
    });

    test('last night’s Isha is still planned just after midnight in summer time', () => {
        const prayerMonths = [
            { days: { '2027-06-30': { ...PRAYER_TIMES, maghrib: '22:10', isha: '00:30' } } },
        ];
        const reminders = planWith({
            preferences,
            prayerMonths,
            now: Date.parse('2027-07-01T00:05:00+01:00'),
        });
        expect(reminders.map(describeReminder)).toEqual(['2027-06-30T23:20Z Isha in 10 minutes']);
    });

    test('a second institution’s timetable adds only the days that the first lacks', () => {
        const reminders = planWith({
            preferences,
            prayerMonths: [buildPrayerMonth(1)],
            otherSnapshots: [{ institutionId: 'other', prayerMonths: [buildPrayerMonth(2)] }],
        });
        expect(reminders.map(({ id }) => id).filter((id) => id.includes('isha'))).toEqual([
            'school/isha_2027-01-07',
            'other/isha_2027-01-08',
        ]);
    });
});

describe('due work', () => {
    test.each([
        [{}, ['2027-01-08T17:05Z Due within a day', '2027-01-09T16:05Z Due within the hour']],
        [{ due24h: false }, ['2027-01-09T16:05Z Due within the hour']],
        [{ due1h: false }, ['2027-01-08T17:05Z Due within a day']],
    ])('follows the preferences %j', (preferences, expectedReminders) => {
        expect(planWith({ preferences, assignments: [buildDueAssignment()] }).map(describeReminder)).toEqual(
            expectedReminders,
        );
    });

    test.each([{ status: 'submitted' }, { status: 'approved' }, { dueAt: null }, { dueAt: NOW + HOUR_MS }])(
        'with %j has no reminder',
        (fields) => expect(planWith({ assignments: [buildDueAssignment(fields)] })).toEqual([]),
    );

    test.each([
        ['20:00', [false, false]],
        ['22:30', [true, false]],
        ['23:59', [true, true]],
    ])('at %s has silent reminders only during quiet hours', (dueTime, expectedSilences) => {
        const assignments = [buildDueAssignment({ dueAt: Date.parse(`2027-01-09T${dueTime}:00Z`) })];
        expect(planWith({ assignments }).map(({ isSilent }) => isSilent)).toEqual(expectedSilences);
    });

    test('of a child in another institution names that child, and opens for them', () => {
        const [reminder] = planWith({
            otherSnapshots: [
                {
                    institutionId: 'other',
                    students: [{ id: 'sara', name: 'Sara Khan', classIds: [] }],
                    assignments: [buildDueAssignment({ studentId: 'sara' })],
                },
            ],
        });
        expect(reminder).toMatchObject({
            title: 'Sara · Due within a day',
            body: '“Pillars of salah” is due at 17:05.',
            target: {
                viewerKeys: ['other/sara'],
                route: { name: 'TaskDetail', params: { taskId: 'task-a' } },
            },
        });
    });
});

test('a remembrance reminder keeps its wall-clock time across a clock change', () => {
    const reminders = planWith({
        preferences: { remMorning: '07:00' },
        now: Date.parse('2027-03-27T00:00:00Z'),
    });
    expect(reminders.slice(0, 2).map(describeReminder)).toEqual([
        '2027-03-27T07:00Z Morning remembrance',
        '2027-03-28T06:00Z Morning remembrance',
    ]);
});

describe('the limit of 60', () => {
    const listRefillIndexes = (reminders) =>
        reminders.flatMap(({ body }, index) => (body.includes('Open Rehal') ? [index] : []));

    test.each([{ prayer: true }, { remMorning: '07:00' }, { remMorning: '07:00', remEvening: '16:00' }])(
        'with %j, the last reminder asks to open the app',
        (preferences) => {
            expect(
                listRefillIndexes(planWith({ preferences, prayerMonths: [buildPrayerMonth(25)] })),
            ).toEqual([59]);
        },
    );

    test('the plan is the soonest 60 future times, and asks to open the app only if more follow', () => {
        const dueTimesArbitrary = fc.array(fc.integer({ min: NOW - DAY_MS, max: NOW + 30 * DAY_MS }), {
            maxLength: 50,
            size: 'max',
        });
        const property = fc.property(dueTimesArbitrary, (dueTimes) => {
            const assignments = dueTimes.map((dueAt, index) =>
                buildDueAssignment({ id: `task-${index}_maryam`, dueAt }),
            );
            const futureTimes = dueTimes
                .flatMap((dueAt) => [dueAt - DAY_MS, dueAt - HOUR_MS])
                .filter((at) => at > NOW)
                .sort((first, second) => first - second);
            const reminders = planWith({ assignments });
            expect(reminders.map(({ at }) => at)).toEqual(futureTimes.slice(0, 60));
            expect(listRefillIndexes(reminders)).toEqual(futureTimes.length > 60 ? [59] : []);
        });
        fc.assert(property, { seed: 8, numRuns: 50 });
    });
});
