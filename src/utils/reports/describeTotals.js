import i18n from '../../i18n/i18n';

export function describeAttendanceTotals({ present, late, absent }) {
    const expectedCount = present + late + absent;
    if (expectedCount === 0) return i18n.t('attendance.noRecords');
    return i18n.t('attendance.attended', { attendedCount: present + late, expectedCount });
}

export function describeTaskTotals({ tasksApproved, tasksAssigned }) {
    if (tasksAssigned === 0) return i18n.t('reports.summary.noTasks');
    return i18n.t('reports.summary.approved', { tasksApproved, tasksAssigned });
}
