import { useCallback } from 'react';
import { useViewer } from '../context/ViewerContext';
import { listStudentNotices } from '../utils/notifications/noticeFeed';
import { useCurrentMinute } from './useClock';
import { useDeviceRecord } from './useDeviceRecord';
import { useNoticeFeed } from './useNoticeFeed';
import { useHeldStudent } from './useViewers';

/** The current child's recent notices. Those created after `seenAt` are new. */
export function useNotices() {
    const viewer = useViewer();
    const student = useHeldStudent(viewer).data;
    const feed = useNoticeFeed();
    const now = useCurrentMinute();
    const [seenAt = 0, setSeenAt] = useDeviceRecord(`noticesSeenAt/${viewer.studentId}`);

    const notices = feed.data && student ? listStudentNotices(feed.data, student, now) : undefined;
    const latestCreatedAt = notices?.[0]?.createdAt ?? 0;
    const markAllSeen = useCallback(() => {
        if (latestCreatedAt > seenAt) setSeenAt(latestCreatedAt);
    }, [latestCreatedAt, seenAt, setSeenAt]);
    return { result: { ...feed, data: notices }, seenAt, markAllSeen };
}
