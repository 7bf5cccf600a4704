import { splitIntoChunks } from '@rehal/functions/domain/arrays';
import { IN_FILTER_MAX_VALUES } from '@rehal/functions/domain/queryDefinition';
import { classMonthsByMonth } from '@rehal/functions/domain/reports/queries';
import { useViewer } from '../context/ViewerContext';
import { useLiveQueries } from './useLiveData';

/** A school's year runs to megabytes, and would fill the device storage that the outbox depends on. */
export const UNPERSISTED = { retention: null };

/**
 * The form of a defineStaffQuery query that covers `classIds`, as { definition, filterSets }.
 * Null `classIds` means every class that the viewer manages.
 */
export function useClassQuery({ forInstitution, forClasses }, classIds) {
    const { membership } = useViewer();
    if (classIds === null && membership.role === 'admin')
        return { definition: forInstitution, filterSets: [{}] };
    const chunks = splitIntoChunks(classIds ?? membership.classIds, IN_FILTER_MAX_VALUES);
    return { definition: forClasses, filterSets: chunks.map((chunk) => ({ classIds: chunk })) };
}

/** Each month has its own listener, so a new range reads only the months that are not yet open. */
export function useClassMonths(classIds, months) {
    const { definition, filterSets } = useClassQuery(classMonthsByMonth, classIds);
    const parameterSets = months.flatMap((month) => filterSets.map((filters) => ({ ...filters, month })));
    return useLiveQueries(definition, parameterSets, UNPERSISTED);
}
