export function getViewerKey(institutionId, studentId) {
    return `${institutionId}/${studentId ?? 'staff'}`;
}

/** One viewer for each staff role and each held student of the active memberships. */
export function listViewers(memberships) {
    return memberships
        .filter((membership) => membership.status === 'active')
        .flatMap((membership) => {
            const { institutionId, userId, role, studentIds } = membership;
            const buildViewer = (view, studentId) => ({
                key: getViewerKey(institutionId, studentId),
                view,
                studentId,
                userId,
                institutionId,
                membership,
            });
            const staffViewers = role === 'student' ? [] : [buildViewer(role, null)];
            return [...staffViewers, ...studentIds.map((studentId) => buildViewer('student', studentId))];
        });
}
