// A feed is the device's copy of one institution's latest notices:
// { audiences, cursor, notices, announcementsVersion }. `cursor` is the greatest `updatedAt` that it has seen.
import { indexById } from '@rehal/functions/domain/arrays';
import { noticesChangedAfter } from '@rehal/functions/domain/notifications/queries';
import { DAY_MS } from '@rehal/functions/domain/time';
import { listStudentAudiences, splitByAudiences } from './audiences';

export const FEED_MAX_LENGTH = noticesChangedAfter.limit;

const LISTED_MAX_AGE_MS = 30 * DAY_MS;
const EMPTY_FEED = { audiences: [], cursor: 0, notices: [], announcementsVersion: 0 };

const getUpdatedAt = (notice) => notice.updatedAt;

/** The queries for whatever `feed` lacks. */
export function listFeedSources({ institutionId, audiences }, feed = EMPTY_FEED) {
    const hasNewAudience = audiences.some((audience) => !feed.audiences.includes(audience));
    const after = new Date(hasNewAudience ? 0 : feed.cursor);
    return splitByAudiences({
        institutionId,
        definition: noticesChangedAfter,
        parameters: { audiences, after },
    });
}

/** A number that rises whenever an announcement may have been published, edited or withdrawn. */
function getAnnouncementsVersion(feed, changes) {
    const isTruncated = changes.filter((notice) => notice.updatedAt > feed.cursor).length >= FEED_MAX_LENGTH;
    const relevantChanges = isTruncated
        ? changes
        : changes.filter((notice) => notice.kind === 'announcement');
    return Math.max(feed.announcementsVersion, ...relevantChanges.map(getUpdatedAt));
}

/** `changes` are the results of listFeedSources. Notices older than the device's access get `isBacklog`. */
export function mergeFeed({ audiences }, changes, feed = EMPTY_FEED) {
    const noticesById = indexById(feed.notices);
    for (const notice of changes) {
        const isBacklog = noticesById.get(notice.id)?.isBacklog ?? !feed.audiences.includes(notice.audience);
        noticesById.set(notice.id, { ...notice, isBacklog });
    }
    return {
        audiences,
        cursor: Math.max(feed.cursor, ...changes.map(getUpdatedAt)),
        notices: [...noticesById.values()]
            .filter((notice) => audiences.includes(notice.audience))
            .sort((first, second) => second.updatedAt - first.updatedAt)
            .slice(0, FEED_MAX_LENGTH),
        announcementsVersion: getAnnouncementsVersion(feed, changes),
    };
}

/** What the bell lists for one child, newest first. */
export function listStudentNotices(feed, student, now) {
    const audiences = listStudentAudiences(student);
    return feed.notices
        .filter((notice) => audiences.includes(notice.audience))
        .filter(
            (notice) =>
                !notice.isCancelled && (notice.expiresAt ?? notice.createdAt + LISTED_MAX_AGE_MS) > now,
        )
        .sort((first, second) => second.createdAt - first.createdAt);
}
