import { queryAllInstitutions } from '../../../../functions/src/core/store.js';
import { membershipsByUser } from '../../../../functions/src/domain/people/queries.js';
import { MEMBERS, SIGNED_IN } from '../../../support/actors.js';
import { archiveClass, createInviteCode, removeMember, removeStudent } from '../../../support/people.js';
import { createSchool } from '../../../support/school.js';

const listMemberships = (userId) => queryAllInstitutions(membershipsByUser, { userId });

const INVITE_INPUT = { role: 'student', classId: 'class-a', days: 7, uses: 5 };
const STUDENT_INPUT = { studentId: 'student-a' };
const NOT_REMOVED = SIGNED_IN.filter((actor) => actor !== 'removed');

const defineAdminRow = (buildInput) => ({ allowed: ['admin'], buildInput });
const buildCodeInput = async ({ school }) => ({ code: await createInviteCode(school, INVITE_INPUT) });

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
    updateInstitution: defineAdminRow(() => ({ name: 'Darul Ilm', timezone: 'Asia/Karachi' })),

    createInvite: defineAdminRow(() => INVITE_INPUT),
    revokeInvite: defineAdminRow(buildCodeInput),
    issueCodeSlips: defineAdminRow(() => ({ classId: 'class-b' })),
    previewInvite: { allowed: NOT_REMOVED, buildInput: buildCodeInput },
    joinWithInvite: {
        allowed: NOT_REMOVED,
        buildInput: async (classroom) => ({ ...(await buildCodeInput(classroom)), displayName: 'Sami' }),
    },

    saveClass: defineAdminRow(({ classId }) => ({ classId, name: 'Hifz 3' })),
    archiveClass: defineAdminRow(({ classId }) => ({ classId })),
    restoreClass: defineAdminRow(async ({ school, classId }) => {
        await archiveClass(school, classId);
        return { classId };
    }),

    saveStudent: defineAdminRow(() => ({ ...STUDENT_INPUT, name: 'Maryam Khan' })),
    moveStudents: defineAdminRow(() => ({
        studentIds: ['student-a'],
        fromClassId: 'class-a',
        toClassId: 'class-b',
    })),
    unlinkStudent: defineAdminRow(() => STUDENT_INPUT),
    dismissDuplicate: defineAdminRow(() => STUDENT_INPUT),
    mergeStudents: defineAdminRow(() => ({ sourceId: 'student-a', targetId: 'student-d' })),
    removeStudent: defineAdminRow(() => STUDENT_INPUT),
    eraseStudent: defineAdminRow(() => STUDENT_INPUT),
    restoreStudent: defineAdminRow(async ({ school }) => {
        await removeStudent(school, STUDENT_INPUT.studentId);
        return STUDENT_INPUT;
    }),

    changeRole: defineAdminRow(() => ({ userId: 'teacher', role: 'admin' })),
    assignClasses: defineAdminRow(() => ({ userId: 'otherTeacher', classIds: ['class-a'] })),
    removeMember: defineAdminRow(() => ({ userId: 'holder' })),
    restoreMember: defineAdminRow(async ({ school }) => {
        const userId = await school.addStaff();
        await removeMember(school, userId);
        return { userId };
    }),

    updateProfile: { allowed: MEMBERS, buildInput: () => ({ displayName: 'Sami' }) },
    deleteAccount: {
        allowed: SIGNED_IN,
        async buildInput({ school }) {
            await school.addStaff({ role: 'admin' });
            // Deleting otherAdmin deletes its institution, which the later rows need.
            if ((await listMemberships('otherAdmin')).length === 0)
                await createSchool({ adminId: 'otherAdmin' });
            return { deletesInstitutions: true };
        },
    },
};
