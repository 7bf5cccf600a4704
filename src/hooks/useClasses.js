import { allClasses } from '@rehal/functions/domain/people/queries';
import { compareByName } from '@rehal/functions/domain/text';
import { useViewer } from '../context/ViewerContext';
import { useLiveSources } from './useLiveData';

const selectAllClasses = (results) => results.flat().filter(Boolean).sort(compareByName);
const selectActiveClasses = (results) =>
    selectAllClasses(results).filter((schoolClass) => !schoolClass.isArchived);

/** The classes that the viewer manages, with their rosters, by name. They are kept for offline use. */
export function useClasses({ includesArchived = false } = {}) {
    const { institutionId, membership } = useViewer();
    const sources =
        membership.role === 'admin'
            ? [{ institutionId, definition: allClasses }]
            : membership.classIds.map((id) => ({ institutionId, collection: 'classes', id }));
    return useLiveSources(sources, includesArchived ? selectAllClasses : selectActiveClasses, {
        retention: 'permanent',
    });
}

/** `data` is null if the viewer manages no such class. */
export function useClass(classId) {
    const classes = useClasses({ includesArchived: true });
    return { ...classes, data: classes.data && (classes.data.find(({ id }) => id === classId) ?? null) };
}
