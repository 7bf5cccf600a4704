import i18n from '../../i18n/i18n';
import { joinDetails } from '../format';

/** Excusals are named, because the rate leaves them out. */
export function describeAttendanceTotals({ present = 0, late = 0, absent = 0, excused = 0 }) {
    const expectedCount = present + late + absent;
    if (expectedCount + excused === 0) return i18n.t('attendance.noRecords');
    return joinDetails(
        expectedCount > 0 && i18n.t('attendance.attended', { attendedCount: present + late, expectedCount }),
        excused > 0 && i18n.t('attendance.excusedCount', { excusedCount: excused }),
    );
}

export function describeTaskTotals({ tasksApproved, tasksAssigned }) {
    if (tasksAssigned === 0) return i18n.t('reports.summary.noTasks');
    return i18n.t('reports.summary.approved', { tasksApproved, tasksAssigned });
}
