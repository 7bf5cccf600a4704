const ACCESS_LIST_NAMES = ['studentIds', 'classIds', 'pupilIds', 'audiences'];

function describeNotice(previous, current) {
    if (!current) return null;
    if (current.status === 'removed') return getRemovalNotice(current);
    return current.studentIds.length < previous.studentIds.length ? { cause: 'studentLost' } : null;
}

/** What the app tells a removed member: { cause, institution }. */
export function getRemovalNotice({ removalCause = 'administrator', institutionName }) {
    return { cause: removalCause, institution: institutionName };
}

/**
 * What each previously active membership has lost: { institutionId, isEnded, hasLostAdminRole, lostIds,
 * notice }. A membership that lost nothing has no entry.
 */
export function listAccessLosses(previousMemberships, memberships) {
    return previousMemberships
        .filter((previous) => previous.status === 'active')
        .map((previous) => {
            const { institutionId } = previous;
            const current = memberships.find((membership) => membership.institutionId === institutionId);
            return {
                institutionId,
                isEnded: current?.status !== 'active',
                hasLostAdminRole: previous.role === 'admin' && current?.role !== 'admin',
                lostIds: ACCESS_LIST_NAMES.flatMap((name) =>
                    previous[name].filter((id) => !current?.[name].includes(id)),
                ),
                notice: describeNotice(previous, current),
            };
        })
        .filter(
            ({ isEnded, hasLostAdminRole, lostIds }) => isEnded || hasLostAdminRole || lostIds.length > 0,
        );
}
