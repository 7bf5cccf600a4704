import { MEMBERS, SIGNED_IN } from '../../../support/actors.js';

const INVITE_INPUT = { role: 'student', classId: 'class-a', days: 7, uses: 5 };

export default {
    createInstitution: {
        allowed: SIGNED_IN,
        buildInput: () => ({
            name: 'Darul Ilm',
            type: 'school',
            timezone: 'Europe/London',
            displayName: 'Sami',
        }),
    },
    joinWithInvite: {
        allowed: SIGNED_IN.filter((actor) => actor !== 'removed'),
        buildInput: async ({ school }) => ({
            ...(await school.call('createInvite', 'admin', INVITE_INPUT)),
            displayName: 'Sami',
        }),
    },
    createInvite: { allowed: ['admin'], buildInput: () => INVITE_INPUT },
    saveClass: { allowed: ['admin'], buildInput: ({ classId }) => ({ classId, name: 'Hifz 3' }) },
    updateProfile: { allowed: MEMBERS, buildInput: () => ({ displayName: 'Sami' }) },
};
