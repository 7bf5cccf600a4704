import { buildClass } from '@rehal/functions/domain/people/records';
import { DAY_MS } from '@rehal/functions/domain/time';
import { BASE_RECORDS, CLASS_ID, NOW, TODAY } from './records';

const enrolledAt = NOW - 90 * DAY_MS;

/** Meets on Thursdays, and has no register today. The test teacher does not teach it. */
export const OTHER_CLASS = {
    ...buildClass({ id: 'class-b', name: 'Qaida 1', now: enrolledAt }),
    meetingDays: [4],
    meetingTime: '16:30',
    studentIds: ['sara'],
    roster: { sara: { name: 'Sara Farouk', periods: [{ joinedAt: enrolledAt, leftAt: null }] } },
};

const buildClassMonth = (classId, month, fields) => ({
    id: `${classId}_${month}`,
    classId,
    month,
    ...fields,
});
const buildSession = (day, [bilal, maryam, yusuf]) => ({ day, statuses: { bilal, maryam, yusuf } });

export const DECEMBER = buildClassMonth(CLASS_ID, '2026-12', {
    sessions: {
        'session-1': buildSession('2026-12-29', ['present', 'present', 'absent']),
        'session-2': buildSession('2026-12-31', ['absent', 'present', 'absent']),
    },
});

export const JANUARY = buildClassMonth(CLASS_ID, '2027-01', {
    sessions: {
        'session-3': buildSession('2027-01-05', ['absent', 'late', 'present']),
        'session-a': buildSession(TODAY, ['absent', 'present', 'present']),
    },
    students: {
        bilal: { '2027-01-05': { tasksAssigned: 2 } },
        maryam: { '2027-01-05': { tasksAssigned: 2, tasksApproved: 1, versesVerified: 7 } },
    },
});

const OTHER_DECEMBER = buildClassMonth(OTHER_CLASS.id, '2026-12', {
    sessions: { 'session-4': { day: '2026-12-31', statuses: { sara: 'present' } } },
});

export const REPORT_RECORDS = {
    classes: [...BASE_RECORDS.classes, OTHER_CLASS],
    classMonths: [DECEMBER, JANUARY, OTHER_DECEMBER],
    progress: [
        {
            id: 'maryam',
            studentId: 'maryam',
            points: 120,
            totals: { versesVerified: 7 },
            days: { '2026-06-01': { points: 89 }, '2027-01-05': { points: 31 } },
        },
    ],
};
