import { allAnnouncements, announcementsByAudiences } from '@rehal/functions/domain/announcements/queries';
import { EVERYONE_AUDIENCE, getClassAudience } from '@rehal/functions/domain/people/access';
import { DAY_MS } from '@rehal/functions/domain/time';
import { useCallback, useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { splitByAudiences } from '../utils/notifications/audiences';
import { useCurrentMinute } from './useClock';
import { useDeviceRecord } from './useDeviceRecord';
import { useFetchedData, useInvalidateFetchedData } from './useFetchedData';
import { useLiveDocument, useLiveSources } from './useLiveData';
import { useNoticeFeed } from './useNoticeFeed';
import { usePageLimit, useRetainedData } from './usePaging';

const PAGE_SIZE = allAnnouncements.limit;
const LATEST_COUNT = 3;
const LATEST_STALE_TIME_MS = 7 * DAY_MS;
const RECENT_MAX_AGE_MS = 30 * DAY_MS;
const READ_IDS_MAX_COUNT = 500;

const isRecent = (announcement, now) => now - announcement.publishedAt < RECENT_MAX_AGE_MS;

function selectNewestFirst(results) {
    return results.flat().sort((first, second) => second.publishedAt - first.publishedAt);
}

/** The queries for the viewer's newest announcements, or null until the child's classes are known. */
function useAnnouncementSources(limit) {
    const { view, institutionId, studentId, membership } = useViewer();
    const student = useLiveDocument('students', studentId, { retention: 'permanent' }).data;
    if (view === 'admin') return [{ institutionId, definition: allAnnouncements, parameters: { limit } }];
    const classIds = view === 'student' ? student?.classIds : membership.classIds;
    if (!classIds) return null;
    // The student and the membership update separately, and one audience too many denies the whole query.
    const audiences = [EVERYONE_AUDIENCE, ...classIds.map(getClassAudience)].filter((audience) =>
        membership.audiences.includes(audience),
    );
    return splitByAudiences({
        institutionId,
        definition: announcementsByAudiences,
        parameters: { audiences, limit },
    });
}

/** The viewer's announcements, live and newest first. `showMore` is null once the list is complete. */
export function useAnnouncements() {
    const { limit, showMore } = usePageLimit(PAGE_SIZE);
    const sources = useAnnouncementSources(limit);
    const result = useRetainedData(useLiveSources(sources ?? [], selectNewestFirst), sources?.length);
    const announcements = sources ? result.data?.slice(0, limit) : undefined;
    return {
        result: { ...result, data: announcements },
        showMore: announcements?.length === limit ? showMore : null,
    };
}

/** The last few recent announcements. They come from the device until the notice feed reports a change. */
export function useLatestAnnouncements() {
    const { backend } = useServices();
    const now = useCurrentMinute();
    const sources = useAnnouncementSources(LATEST_COUNT);
    const version = useNoticeFeed().data?.announcementsVersion;
    const invalidate = useInvalidateFetchedData();

    async function loadLatest() {
        const results = await Promise.all(sources.map((source) => backend.fetch(source)));
        return { version, announcements: selectNewestFirst(results).slice(0, LATEST_COUNT) };
    }

    const { data } = useFetchedData(['latestAnnouncements', sources], loadLatest, {
        staleTimeMs: LATEST_STALE_TIME_MS,
        retention: 'recent',
        isEnabled: sources !== null && version !== undefined,
    });
    const loadedVersion = data?.version;
    useEffect(() => {
        if (loadedVersion < version) invalidate('latestAnnouncements');
    }, [loadedVersion, version, invalidate]);

    return data?.announcements.filter((announcement) => isRecent(announcement, now)) ?? [];
}

/** An announcement is unread if it is recent, someone else's, and has not been opened on this device. */
export function useAnnouncementReadMarks() {
    const { userId } = useViewer();
    const now = useCurrentMinute();
    const [readIds = [], setReadIds] = useDeviceRecord('readAnnouncementIds');
    const markRead = useCallback(
        (id) => setReadIds((ids = []) => (ids.includes(id) ? ids : [...ids, id].slice(-READ_IDS_MAX_COUNT))),
        [setReadIds],
    );
    const isUnread = (announcement) =>
        announcement.authorId !== userId && isRecent(announcement, now) && !readIds.includes(announcement.id);
    return { isUnread, markRead };
}
