import { defineQuery } from '../queryDefinition.js';

export const allInstitutions = defineQuery({ collection: '/institutions' });

export const membershipsByUser = defineQuery({
    collection: 'memberships',
    isCollectionGroup: true,
    where: [['userId', '==', 'userId']],
});

export const membershipsByRoles = defineQuery({
    collection: 'memberships',
    where: [
        ['status', '==', 'status'],
        ['role', 'in', 'roles'],
    ],
    limit: 200,
});

export const allClasses = defineQuery({ collection: 'classes' });

export const classesByTeacher = defineQuery({
    collection: 'classes',
    where: [['teacherIds', 'array-contains', 'userId']],
});

export const studentsByHolder = defineQuery({
    collection: 'students',
    where: [['holderId', '==', 'userId']],
});

export const unexpiredInvites = defineQuery({
    collection: '/invites',
    where: [
        ['institutionId', '==', 'institutionId'],
        ['expiresAt', '>', 'after'],
    ],
    orderBy: [['expiresAt', 'desc']],
    limit: 50,
});

export const invitesByRequest = defineQuery({
    collection: '/invites',
    where: [['requestKey', '==', 'requestKey']],
    limit: 1,
});

export const unindexedFields = {
    institutions: ['staffNames'],
    classes: ['roster'],
    students: ['enrolments'],
    memberships: ['pupilIds', 'audiences'],
};
