import { localizeStudentName } from '../utils/people/localizeStudentName';
import { useClasses } from './useClasses';
import { combineResults, useLiveDocuments } from './useLiveData';

const findRosterName = (classes, studentId) =>
    classes.find(({ roster }) => roster[studentId])?.roster[studentId].name;

/** Maps ids to names, from the cached rosters. Only a student on no roster costs a read. */
export function usePupilNames(studentIds) {
    const classes = useClasses({ includesArchived: true });
    const unlistedIds = classes.data ? studentIds.filter((id) => !findRosterName(classes.data, id)) : [];
    const students = useLiveDocuments('students', unlistedIds);
    const result = combineResults({ classes, students });
    const findName = (id) =>
        findRosterName(classes.data, id) ?? students.data.find((student) => student.id === id)?.name;
    return {
        ...result,
        data: result.data && new Map(studentIds.map((id) => [id, localizeStudentName(findName(id))])),
    };
}

/** Undefined until it is known. */
export function usePupilName(studentId) {
    return usePupilNames([studentId]).data?.get(studentId);
}
