import i18n from '../../i18n/i18n';
import { formatList, joinDetails } from '../format';
import { getSurahName } from '../memorisation/getSurahName';
import { getFirstName } from '../names';
import { getViewerKey } from '../viewers';
import { listStudentAudiences } from './audiences';

/** The server does not know the reader's language, so it sends a surah as `surahNumber`. */
function localizeValues(values) {
    return values?.surahNumber ? { ...values, surah: getSurahName(values.surahNumber) } : values;
}

export function describeNotice({ titleKey, bodyKey, values: storedValues }) {
    const values = localizeValues(storedValues);
    // A newer server may send a key that this release lacks.
    const translate = (key, fallbackKey) =>
        i18n.t(key && i18n.exists(key, values) ? key : fallbackKey, values);
    return {
        title: translate(titleKey, 'common.appName'),
        body: translate(bodyKey, 'notifications.unknownNotice'),
    };
}

export function getNotificationId(institutionId, localId) {
    return `${institutionId}/${localId}`;
}

/**
 * The notification for a notice, or null if the notice is not meant for this login. A class's audience
 * includes its teachers, who get its announcements but not its tasks.
 */
export function buildNotification(notice, { membership, students }) {
    const { institutionId, userId, role } = membership;
    const isAnnouncement = notice.kind === 'announcement';
    const recipients = students.filter((student) => listStudentAudiences(student).includes(notice.audience));
    const viewerKeys = recipients.map((student) => getViewerKey(institutionId, student.id));
    if (isAnnouncement && role !== 'student') viewerKeys.push(getViewerKey(institutionId, null));
    if (viewerKeys.length === 0 || notice.authorId === userId) return null;

    const { title, body } = describeNotice(notice);
    const isForSelf = students.length === 1 && students[0].name === membership.displayName;
    const names = isAnnouncement || isForSelf ? [] : recipients.map((student) => getFirstName(student.name));
    return {
        id: getNotificationId(institutionId, notice.id),
        title: joinDetails(formatList(names), title),
        body,
        at: null,
        channelId: notice.kind ?? 'activity',
        target: { viewerKeys, route: notice.route },
    };
}
