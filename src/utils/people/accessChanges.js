import { canManageClass, canManageStudent, holdsStudent } from '@rehal/functions/domain/people/access';

/** A former pupil is not lost if the login holds them, and an administrator loses no class or pupil. */
function listLostIds(previous, current) {
    return [
        ...previous.studentIds.filter((id) => !holdsStudent(current, id)),
        ...previous.pupilIds.filter((id) => !canManageStudent(current, id) && !holdsStudent(current, id)),
        ...previous.classIds.filter((id) => !canManageClass(current, id)),
        ...previous.audiences.filter((audience) => !current.audiences.includes(audience)),
    ];
}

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
                lostIds: current ? listLostIds(previous, current) : [],
                notice: describeNotice(previous, current),
            };
        })
        .filter(
            ({ isEnded, hasLostAdminRole, lostIds }) => isEnded || hasLostAdminRole || lostIds.length > 0,
        );
}
