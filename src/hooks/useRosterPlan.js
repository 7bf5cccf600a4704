import { findExceededLimit, planClasses } from '@rehal/functions/domain/roster/classPlan';
import { studentsPage } from '@rehal/functions/domain/roster/queries';
import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { buildImportedStudents, matchRoster } from '../utils/rosterImport/matchRoster';
import { useFetchedData } from './useFetchedData';

async function loadAllStudents(reader) {
    const students = [];
    let page;
    do {
        page = await reader.query(studentsPage, { startAfter: page && [page.at(-1).id] });
        students.push(...page);
    } while (page.length === studentsPage.limit);
    return students;
}

/** Read once for each preview. A reload after a failed save would change the ids that the retry sends. */
export function useStudentSnapshot() {
    const [previewId] = useState(useServices().createId);
    return useFetchedData(['rosterImport', previewId], loadAllStudents, { staleTimeMs: 'static' });
}

/** What importing `entries` would do, given the rows that the user has ticked or unticked. */
export function useRosterPlan({ entries, storedStudents, storedClasses, defaultClassName }) {
    const { institutionId } = useViewer();
    const [selectionsByKey, setSelectionsByKey] = useState({});
    const matchedRows = useMemo(
        () => matchRoster({ entries, storedStudents, institutionId, defaultClassName }),
        [entries, storedStudents, institutionId, defaultClassName],
    );
    const plan = useMemo(() => {
        const rows = matchedRows.map((row) =>
            row.key in selectionsByKey ? { ...row, isSelected: selectionsByKey[row.key] } : row,
        );
        const students = buildImportedStudents(rows, storedStudents);
        const plannedClasses = planClasses(students, storedClasses);
        return {
            rows,
            students,
            newClasses: plannedClasses.filter(({ storedClass }) => !storedClass),
            exceededLimit: findExceededLimit(plannedClasses, storedClasses),
        };
    }, [matchedRows, selectionsByKey, storedStudents, storedClasses]);
    const toggleRow = (row) => setSelectionsByKey((current) => ({ ...current, [row.key]: !row.isSelected }));
    return { ...plan, toggleRow };
}
