import { deriveAccessLists } from '@rehal/functions/domain/people/accessLists';
import {
    buildClass,
    buildMembership,
    buildStudent,
    updateRoster,
} from '@rehal/functions/domain/people/records';
import { toSearchKey } from '@rehal/functions/domain/text';
import { DAY_MS } from '@rehal/functions/domain/time';

/** Screen tests run on fake timers that start here: Thursday 7 January 2027, 17:05 in London. */
export const NOW = Date.parse('2027-01-07T17:05:00Z');
export const TODAY = '2027-01-07';
export const INSTITUTION_ID = 'school';
export const CLASS_ID = 'class-a';
export const STUDENT_ID = 'maryam';

const createdAt = NOW - 90 * DAY_MS;

// A login's id is the name of its role.
const NAMES_BY_ROLE = { admin: 'Amina Rahman', teacher: 'Ustadh Kareem', student: 'Maryam Khan' };

const students = [
    { id: 'bilal', name: 'Bilal Osman', guardianPhone: '07700 900123' },
    { id: STUDENT_ID, name: 'Maryam Khan', holderId: 'student' },
    { id: 'yusuf', name: 'Yusuf Ali' },
].map((fields) => ({
    ...buildStudent({ ...fields, now: createdAt }),
    studentId: fields.id,
    nameKey: toSearchKey(fields.name),
    classIds: [CLASS_ID],
    enrolments: [{ classId: CLASS_ID, className: 'Hifz 2', joinedAt: createdAt, leftAt: null }],
}));

const classes = [
    updateRoster(
        {
            ...buildClass({ id: CLASS_ID, name: 'Hifz 2', now: createdAt }),
            teacherIds: ['teacher'],
            meetingDays: [2, 4],
            meetingTime: '17:00',
        },
        students,
    ),
];

const memberships = Object.entries(NAMES_BY_ROLE)
    .map(([role, displayName]) =>
        buildMembership({
            institutionId: INSTITUTION_ID,
            userId: role,
            email: `${role}@example.com`,
            displayName,
            role,
            now: createdAt,
        }),
    )
    .map((membership) => ({ ...membership, ...deriveAccessLists(membership, classes, students) }));

const institution = {
    id: INSTITUTION_ID,
    name: 'Al-Noor Madrasah',
    type: 'mosque',
    timezone: 'Europe/London',
    createdAt,
    staffNames: { admin: NAMES_BY_ROLE.admin, teacher: NAMES_BY_ROLE.teacher },
};

export const BASE_RECORDS = { '/institutions': [institution], memberships, classes, students };
