import { indexById } from '@rehal/functions/domain/arrays';
import { canManageStudent } from '@rehal/functions/domain/people/access';
import { listRangeMonths } from '@rehal/functions/domain/reports/ranges';
import { buildStudentReport } from '@rehal/functions/domain/reports/studentReport';
import { useViewer } from '../context/ViewerContext';
import { useClasses } from './useClasses';
import { UNPERSISTED, useClassMonths } from './useClassMonths';
import { combineResults, useLiveDocument, useLiveDocuments } from './useLiveData';

/**
 * A student as staff see them: { id, name, classes, record }, or null if unknown. `classes` are the viewer's
 * classes that the student was ever in. `record` is null for a teacher whose classes the student has left.
 */
export function usePupil(studentId) {
    const { membership } = useViewer();
    const result = combineResults({
        allClasses: useClasses({ includesArchived: true }),
        record: useLiveDocument('students', canManageStudent(membership, studentId) ? studentId : null),
    });
    if (!result.data) return result;
    const { allClasses, record } = result.data;
    const classes = allClasses.filter(({ roster }) => Object.hasOwn(roster, studentId));
    const name = record?.name ?? classes[0]?.roster[studentId].name;
    return { ...result, data: name === undefined ? null : { id: studentId, name, classes, record } };
}

/** A live buildStudentReport result for each of `students`, { id, name }, over `classes` and `range`. */
export function useStudentReports({ students, classes, range }) {
    const { membership, timezone } = useViewer();
    const readableIds = students.map(({ id }) => id).filter((id) => canManageStudent(membership, id));
    const classIds = classes.map(({ id }) => id);
    const result = combineResults({
        classMonths: useClassMonths(classIds, listRangeMonths(range)),
        progressRecords: useLiveDocuments('progress', readableIds, UNPERSISTED),
    });
    if (!result.data) return result;
    const { classMonths, progressRecords } = result.data;
    const progressById = indexById(progressRecords);
    const data = students.map((student) => {
        const progress = readableIds.includes(student.id) ? (progressById.get(student.id) ?? {}) : null;
        return buildStudentReport({ student, progress, classes, classMonths, range, timezone });
    });
    return { ...result, data };
}
