import { deriveId } from '../core/ids.js';
import { getClassAudience, getStudentAudience } from '../domain/people/access.js';
import { createPushGateway } from '../notifications/pushGateway.js';

const getNoticeId = (kind, ...parts) => `task-${kind}-${deriveId(...parts)}`;

function buildNotice(kind, { id, audience, taskId, values }) {
    return {
        id,
        audience,
        titleKey: `tasks.notices.${kind}Title`,
        bodyKey: `tasks.notices.${kind}Body`,
        values,
        route: { name: 'TaskDetail', params: { taskId } },
    };
}

export function createTaskNotifier(transaction, now) {
    const gateway = createPushGateway(transaction, now);

    // Cancelling writes a tombstone, which an id that was never sent does not need.
    async function cancelIfSent(id) {
        if (await transaction.get('notices', id)) gateway.cancel(id);
    }

    function announceReview(kind, { studentId, taskId, title, points }, id) {
        const audience = getStudentAudience(studentId);
        return gateway.schedule(
            buildNotice(kind, { id, audience, taskId, values: { title, count: points } }),
        );
    }

    return {
        /** Notifies each of `studentIds`, or the whole class with one notice if that is null. */
        announceTask(task, schoolClass, studentIds) {
            const audiences = studentIds?.map(getStudentAudience) ?? [getClassAudience(task.classId)];
            const values = { title: task.title, className: schoolClass.name };
            const scheduleNotice = (audience) => {
                const id = getNoticeId('new', task.id, audience);
                return gateway.schedule(buildNotice('new', { id, audience, taskId: task.id, values }));
            };
            return Promise.all(audiences.map(scheduleNotice));
        },

        cancelClassNotice({ taskId, classId }) {
            return cancelIfSent(getNoticeId('new', taskId, getClassAudience(classId)));
        },

        cancelStudentNotice({ taskId, studentId }) {
            return cancelIfSent(getNoticeId('new', taskId, getStudentAudience(studentId)));
        },

        announceApproval(assignment) {
            return announceReview('approved', assignment, getNoticeId('approved', assignment.id));
        },

        cancelApprovalNotice(assignment) {
            return cancelIfSent(getNoticeId('approved', assignment.id));
        },

        announceReturn(assignment) {
            const id = getNoticeId('returned', assignment.id, assignment.returnCount);
            return announceReview('returned', assignment, id);
        },
    };
}
