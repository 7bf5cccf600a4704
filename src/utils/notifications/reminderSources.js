import { listUnique } from '@rehal/functions/domain/arrays';
import { addDays, getMonth } from '@rehal/functions/domain/time';
import { getOpenAssignmentsSource } from '../tasks/assignmentSources';

// Thirteen whole days hold more prayers than a phone can keep pending.
const PRAYER_HORIZON_DAY_COUNT = 13;

/** The range starts yesterday, whose Isha may fall after midnight. */
export function getPrayerDayRange(today) {
    return { fromDay: addDays(today, -1), toDay: addDays(today, PRAYER_HORIZON_DAY_COUNT) };
}

// These sources equal Today's, so the two share their listeners.

export function listStudentSources({ institutionId, studentIds }) {
    return studentIds.map((id) => ({ institutionId, collection: 'students', id }));
}

export function listAssignmentSources({ institutionId, studentIds }, preferences) {
    if (!preferences.due24h && !preferences.due1h) return [];
    return studentIds.map((studentId) => getOpenAssignmentsSource({ institutionId, studentId }));
}

export function listPrayerSources({ institutionId }, preferences, today) {
    if (!preferences.prayer) return [];
    const months = listUnique(Object.values(getPrayerDayRange(today)).map(getMonth));
    return months.map((id) => ({ institutionId, collection: 'prayerTimes', id }));
}
