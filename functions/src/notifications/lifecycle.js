// The notifications hooks described in ../subjects.js.
import { noticesByAudience } from '../domain/notifications/queries.js';
import { getStudentAudience } from '../domain/people/access.js';

/** A student's notices may quote a teacher's feedback. */
export async function eraseStudent(store, { studentId }) {
    const notices = await store.query(noticesByAudience, { audience: getStudentAudience(studentId) });
    await store.runTransaction(async (transaction) => {
        notices.forEach((notice) => transaction.delete('notices', notice.id));
    });
    if (notices.length === noticesByAudience.limit) await eraseStudent(store, { studentId });
}

/** The source's notices are deleted: moving them would notify the target's holder of old events. */
export function mergeStudent(store, { sourceId }) {
    return eraseStudent(store, { studentId: sourceId });
}
