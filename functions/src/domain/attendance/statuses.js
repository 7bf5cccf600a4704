export const MARKED_STATUSES = ['present', 'late', 'absent', 'excused'];

const POINTS_BY_STATUS = { present: 5, late: 2 };

// Absent follows present, so after "mark the rest present" each absentee takes one tap.
const NEXT_STATUS = {
    unmarked: 'present',
    present: 'absent',
    absent: 'late',
    late: 'present',
    excused: 'present',
};

export function getAttendancePoints(status) {
    return POINTS_BY_STATUS[status] ?? 0;
}

export function getNextStatus(status) {
    return NEXT_STATUS[status];
}

export function isAttending(status) {
    return status === 'present' || status === 'late';
}

export function countStatuses(statuses) {
    const counts = { present: 0, late: 0, absent: 0, excused: 0, unmarked: 0 };
    for (const status of statuses) counts[status] += 1;
    return counts;
}

/** A fraction from 0 to 1, or null with no records. Excused and unmarked do not count. */
export function getAttendanceRate({ present = 0, late = 0, absent = 0 } = {}) {
    const expectedCount = present + late + absent;
    return expectedCount === 0 ? null : (present + late) / expectedCount;
}

/** Sessions attended since the last day with an absence, from progress.days. */
export function countAttendanceStreak(days = {}) {
    let streak = 0;
    for (const day of Object.keys(days).sort().reverse()) {
        const { present = 0, late = 0, absent = 0 } = days[day];
        if (absent > 0) break;
        streak += present + late;
    }
    return streak;
}
