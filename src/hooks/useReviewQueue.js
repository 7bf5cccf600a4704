import { groupBy, listUnique, splitIntoChunks } from '@rehal/functions/domain/arrays';
import {
    pendingVerseProgress,
    pendingVerseProgressByStudents,
} from '@rehal/functions/domain/memorisation/queries';
import { listClaimedVerses } from '@rehal/functions/domain/memorisation/verseProgress';
import { IN_FILTER_MAX_VALUES } from '@rehal/functions/domain/queryDefinition';
import { useViewer } from '../context/ViewerContext';
import { combineResults, useLiveQueries } from './useLiveData';
import { usePupilNames } from './usePupilNames';

function groupClaimsByPupil({ records, namesById }) {
    const claims = records
        .map((record) => ({ ...record, verses: listClaimedVerses(record) }))
        .filter(({ verses }) => verses.length > 0)
        .sort((first, second) => first.pendingAt - second.pendingAt);
    return Array.from(
        groupBy(claims, ({ studentId }) => studentId),
        ([id, pupilClaims]) => ({
            id,
            name: namesById.get(id) ?? '',
            claims: pupilClaims,
        }),
    );
}

/** The pupils with claims, longest waiting first: { id, name, claims: [{ surah, verses, pendingAt }] }. */
export function useReviewQueue() {
    const { membership } = useViewer();
    const isAdmin = membership.role === 'admin';
    const parameterSets = isAdmin
        ? [{ pending: true }]
        : splitIntoChunks(membership.pupilIds, IN_FILTER_MAX_VALUES).map((studentIds) => ({
              studentIds,
              pending: true,
          }));
    const records = useLiveQueries(
        isAdmin ? pendingVerseProgress : pendingVerseProgressByStudents,
        parameterSets,
    );
    const namesById = usePupilNames(listUnique((records.data ?? []).map(({ studentId }) => studentId)));
    const result = combineResults({ records, namesById });
    return {
        ...result,
        data: result.data && groupClaimsByPupil(result.data),
        isAtLimit: records.data?.length >= pendingVerseProgress.limit,
    };
}
