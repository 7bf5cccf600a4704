import { MEMBERS, MEMBERSHIPS_BY_ACTOR, CLASS_STAFF, STUDENT_READERS } from '../../support/actors.js';

const invalidUsers = {
    'an oversized displayName': { displayName: 'x'.repeat(81) },
    'a displayName that is not text': { displayName: 7 },
    'a role': { role: 'admin' },
};

export default [
    {
        collection: '/users',
        id: 'holder',
        owner: 'holder',
        buildData: () => ({
            email: 'holder@example.com',
            displayName: 'Maryam Khan',
            createdAt: new Date(0),
        }),
        changes: { displayName: 'Maryam K' },
        allowed: { get: ['holder'], create: ['holder'], update: ['holder'], delete: ['holder'] },
        invalidCreates: invalidUsers,
        invalidUpdates: invalidUsers,
    },
    {
        collection: '/users/holder/quotas',
        id: 'institutions',
        buildData: () => ({ createdCount: 0 }),
        allowed: {},
    },
    {
        collection: '/institutions',
        id: 'school',
        buildData: () => ({ name: 'Al-Noor', createdBy: 'admin' }),
        allowed: { get: MEMBERS },
    },
    {
        collection: '/invites',
        id: 'ACDEFGHJ',
        buildData: () => ({ institutionId: 'school', role: 'admin', usesLeft: 1 }),
        filters: [['institutionId', '==', 'school']],
        allowed: { get: ['admin'], list: ['admin'] },
    },
    {
        collection: '/inviteGuesses',
        id: 'holder_1',
        buildData: () => ({ guessCount: 0 }),
        allowed: {},
    },
    {
        collection: 'memberships',
        id: 'holder',
        buildData: () => ({ userId: 'holder', ...MEMBERSHIPS_BY_ACTOR.holder }),
        filters: [['userId', '==', 'holder']],
        changes: { role: 'admin' },
        allowed: { get: ['holder', 'admin'], list: ['holder', 'admin'], listAll: ['admin'] },
    },
    {
        collection: 'students',
        id: 'student-a',
        buildData: () => ({ studentId: 'student-a', name: 'Maryam Khan', holderId: 'holder' }),
        filters: [['studentId', 'in', ['student-a']]],
        allowed: { get: STUDENT_READERS, list: STUDENT_READERS, listAll: ['admin'] },
    },
    {
        collection: 'classes',
        id: 'class-a',
        buildData: () => ({ name: 'Hifz 2', teacherIds: ['teacher'] }),
        allowed: { get: CLASS_STAFF, list: ['admin'], listAll: ['admin'] },
    },
];
