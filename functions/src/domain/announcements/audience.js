import { EVERYONE_AUDIENCE, getClassAudience } from '../people/access.js';

export function getAnnouncementAudience({ classId }) {
    return classId ? getClassAudience(classId) : EVERYONE_AUDIENCE;
}
