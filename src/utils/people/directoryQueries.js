// A directory query is { definition, parameters, matches }. Firestore allows one array filter a query, so a
// search sends only its first word, and `matches` applies the other words and the filter to the result.
import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import {
    DIRECTORY_PAGE_SIZE,
    memberDirectory,
    memberDirectoryBySearch,
    studentDirectory,
    studentDirectoryByClass,
    studentDirectoryByClassList,
    studentDirectoryByHolder,
    studentDirectoryBySearch,
} from '@rehal/functions/domain/people/queries';
import { isEditableStudent } from '@rehal/functions/domain/people/removal';
import { listSearchTerms, matchesSearchTerms } from '@rehal/functions/domain/people/searchKeys';

export const DEFAULT_FILTER = 'current';

// Most matches of a common first name fail on the next word, so small pages would be read over and over.
const MULTI_WORD_PAGE_SIZE = 200;

const GROUPS = {
    students: {
        definition: studentDirectory,
        searchDefinition: studentDirectoryBySearch,
        filters: {
            current: {},
            noLogin: {
                definition: studentDirectoryByHolder,
                parameters: { holderId: null },
                matches: (student) => !student.holderId,
            },
            noClass: {
                definition: studentDirectoryByClassList,
                parameters: { classIds: [] },
                matches: (student) => student.classIds.length === 0,
            },
            removed: { parameters: { status: 'removed' }, matches: isEditableStudent },
        },
    },
    staff: {
        definition: memberDirectory,
        searchDefinition: memberDirectoryBySearch,
        filters: {
            current: { parameters: { roles: STAFF_ROLES } },
            teachers: { parameters: { roles: ['teacher'] } },
            admins: { parameters: { roles: ['admin'] } },
            removed: { parameters: { roles: STAFF_ROLES, status: 'removed' } },
        },
    },
    families: {
        definition: memberDirectory,
        searchDefinition: memberDirectoryBySearch,
        filters: {
            current: { parameters: { roles: ['student'] } },
            removed: { parameters: { roles: ['student'], status: 'removed' } },
        },
    },
};

export const GROUP_NAMES = Object.keys(GROUPS);

export function listFilterNames(group) {
    return Object.keys(GROUPS[group].filters);
}

function buildClassFilter(classId) {
    return {
        definition: studentDirectoryByClass,
        parameters: { classId },
        matches: (student) => student.classIds.includes(classId),
    };
}

/** `filter` is one of the group's filter names, or a classId. */
export function buildDirectoryQuery({ group, filter = DEFAULT_FILTER, searchText = '' }) {
    const { definition: groupDefinition, searchDefinition, filters } = GROUPS[group];
    const {
        definition = groupDefinition,
        parameters: filterParameters,
        matches = () => true,
    } = filters[filter] ?? buildClassFilter(filter);
    const parameters = { status: 'active', limit: DIRECTORY_PAGE_SIZE, ...filterParameters };
    const terms = listSearchTerms(searchText);
    if (terms.length === 0) return { definition, parameters, matches };
    return {
        definition: searchDefinition,
        parameters: {
            ...parameters,
            searchTerm: terms[0],
            limit: terms.length > 1 ? MULTI_WORD_PAGE_SIZE : DIRECTORY_PAGE_SIZE,
        },
        matches: (record) => matches(record) && matchesSearchTerms(record.searchKeys, terms),
    };
}
