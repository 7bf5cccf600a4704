import { allPaths, enrolmentsByStudent } from '@rehal/functions/domain/paths/queries';
import { isValidPath } from '@rehal/functions/domain/paths/schemas';
import { useLiveDocument, useLiveQuery } from './useLiveData';
import { usePageLimit, useRetainedData } from './usePaging';

const PATH_PAGE_SIZE = 50;

/** The institution's paths, newest first. */
export function usePaths() {
    const { limit, showMore } = usePageLimit(PATH_PAGE_SIZE);
    const result = useRetainedData(useLiveQuery(allPaths, { limit }));
    return {
        ...result,
        data: result.data?.filter(isValidPath),
        hasMore: result.data?.length >= limit,
        showMore,
    };
}

export function usePath(pathId) {
    const result = useLiveDocument('paths', pathId);
    return result.data && !isValidPath(result.data) ? { ...result, data: null } : result;
}

/** The paths that a student is following or has finished. */
export function useStudentEnrolments(studentId) {
    const result = useLiveQuery(enrolmentsByStudent, { studentId });
    return { ...result, data: result.data?.filter(({ status }) => status !== 'stopped') };
}
