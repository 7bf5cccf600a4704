import { defineQuery } from '../queryDefinition.js';

const INSTITUTION_FILTER = ['institutionId', '==', 'institutionId'];
const STATUS_FILTER = ['status', '==', 'status'];
const ROLES_FILTER = ['role', 'in', 'roles'];
const SEARCH_FILTER = ['searchKeys', 'array-contains', 'searchTerm'];

export const allInstitutions = defineQuery({ collection: '/institutions' });

export const cardsByInstitution = defineQuery({ collection: '/cards', where: [INSTITUTION_FILTER] });

export const membershipsByUser = defineQuery({
    collection: 'memberships',
    isCollectionGroup: true,
    where: [['userId', '==', 'userId']],
});

export const membershipsByRoles = defineQuery({
    collection: 'memberships',
    where: [STATUS_FILTER, ROLES_FILTER],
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

export const studentsByNameKey = defineQuery({
    collection: 'students',
    where: [STATUS_FILTER, ['nameKey', '==', 'nameKey']],
    limit: 10,
});

export const studentsByMergeTarget = defineQuery({
    collection: 'students',
    where: [['mergedIntoId', '==', 'studentId']],
});

export const studentsByDuplicateOf = defineQuery({
    collection: 'students',
    where: [['duplicateOfId', '==', 'studentId']],
});

/** Pass an empty `afterId` to match every student who has a `duplicateOfId`. */
export const likelyDuplicates = defineQuery({
    collection: 'students',
    where: [['duplicateOfId', '>', 'afterId']],
    limit: 3,
});

export const studentsNeedingCleanup = defineQuery({
    collection: 'students',
    isCollectionGroup: true,
    where: [['needsCleanup', '==', 'needsCleanup']],
    limit: 50,
});

export const DIRECTORY_PAGE_SIZE = 25;

const defineDirectoryQuery = (collection, ...filters) =>
    defineQuery({
        collection,
        where: [STATUS_FILTER, ...filters],
        orderBy: [['nameKey', 'asc']],
        limit: DIRECTORY_PAGE_SIZE,
    });

export const studentDirectory = defineDirectoryQuery('students');
export const studentDirectoryBySearch = defineDirectoryQuery('students', SEARCH_FILTER);
export const studentDirectoryByHolder = defineDirectoryQuery('students', ['holderId', '==', 'holderId']);
export const studentDirectoryByClass = defineDirectoryQuery('students', [
    'classIds',
    'array-contains',
    'classId',
]);
export const studentDirectoryByClassList = defineDirectoryQuery('students', ['classIds', '==', 'classIds']);
export const memberDirectory = defineDirectoryQuery('memberships', ROLES_FILTER);
export const memberDirectoryBySearch = defineDirectoryQuery('memberships', ROLES_FILTER, SEARCH_FILTER);

const defineInviteQuery = (...filters) =>
    defineQuery({ collection: '/invites', where: [INSTITUTION_FILTER, STATUS_FILTER, ...filters] });

export const openInvites = defineInviteQuery();
export const openInvitesByClass = defineInviteQuery(['classId', '==', 'classId']);
export const openInvitesByStudents = defineInviteQuery(['studentId', 'in', 'studentIds']);

/** One student's personal codes, or the class and staff codes if `studentId` is null. */
export const unexpiredInvites = defineQuery({
    collection: '/invites',
    where: [INSTITUTION_FILTER, STATUS_FILTER, ['studentId', '==', 'studentId'], ['expiresAt', '>', 'after']],
    orderBy: [['expiresAt', 'desc']],
    limit: 500,
});

export const invitesByRequest = defineQuery({
    collection: '/invites',
    where: [['requestKey', '==', 'requestKey']],
    limit: 1,
});

export const unindexedFields = {
    institutions: ['staffNames'],
    invites: ['redemptions'],
    classes: ['roster'],
    students: ['enrolments'],
    memberships: ['pupilIds', 'audiences', 'studentNames', 'classNames'],
};

export const ttlFields = { invites: 'deleteAt', inviteGuesses: 'deleteAt' };
