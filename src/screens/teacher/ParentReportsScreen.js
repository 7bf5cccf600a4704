import { getAttendanceRate } from '@rehal/functions/domain/attendance/statuses';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoClasses from '../../components/attendance/NoClasses';
import Avatar from '../../components/common/Avatar';
import CardList from '../../components/common/CardList';
import DataBoundary from '../../components/common/DataBoundary';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SelectField from '../../components/common/SelectField';
import PeriodField from '../../components/reports/PeriodField';
import PrintButtons from '../../components/reports/PrintButtons';
import { useViewer } from '../../context/ViewerContext';
import { useClasses } from '../../hooks/useClasses';
import { combineResults } from '../../hooks/useLiveData';
import { usePeriod } from '../../hooks/usePeriod';
import { usePupil, useStudentReports } from '../../hooks/useStudentReports';
import i18n from '../../i18n/i18n';
import { formatPercent, joinDetails } from '../../utils/format';
import { describeAttendanceTotals } from '../../utils/reports/describeTotals';
import { formatRange } from '../../utils/reports/formatRange';
import { renderParentReports } from '../../utils/reports/parentReport';
import { listPupils } from '../../utils/roster';

/** The options of "Reports for", each with the `students` and `classes` that its pages cover. */
function listScopes({ student, allClasses }) {
    const classScopes = allClasses
        .filter(({ studentIds }) => (student ? studentIds.includes(student.id) : studentIds.length > 0))
        .map((schoolClass) => ({
            value: schoolClass.id,
            label: i18n.t('reports.parents.wholeClass', { name: schoolClass.name }),
            name: schoolClass.name,
            students: listPupils(schoolClass),
            classes: [schoolClass],
        }));
    if (!student) return classScopes;
    const { id, name, classes } = student;
    return [{ value: id, label: name, name, students: [student], classes }, ...classScopes];
}

function PageRow({ report: { name, totals } }) {
    const { t } = useTranslation();
    const rate = getAttendanceRate(totals);
    const subtitle = joinDetails(
        rate === null
            ? describeAttendanceTotals(totals)
            : t('reports.parents.attendanceRate', { rate: formatPercent(rate) }),
        totals.tasksAssigned > 0 &&
            t('reports.parents.taskCount', {
                tasksApproved: totals.tasksApproved,
                count: totals.tasksAssigned,
            }),
        totals.versesVerified > 0 && t('reports.parents.verseCount', { count: totals.versesVerified }),
    );
    return <ListRow title={name} subtitle={subtitle} leading={<Avatar name={name} />} />;
}

export default function ParentReportsScreen({ route }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const { studentId = null, classId } = route.params ?? {};
    const [selectedId, setSelectedId] = useState(studentId ?? classId);
    const periodState = usePeriod('last90Days', route.params);
    const { range } = periodState;
    const result = combineResults({
        student: usePupil(studentId),
        allClasses: useClasses({ includesArchived: true }),
    });
    const scopes = result.data ? listScopes(result.data) : [];
    const scope = scopes.find(({ value }) => value === selectedId) ?? scopes[0];
    const reportsResult = useStudentReports({
        students: scope?.students ?? [],
        classes: scope?.classes ?? [],
        range,
    });
    const studentReports = reportsResult.data ?? [];

    const title = t('reports.parents.documentTitle', { name: scope?.name, day: range.toDay });
    const renderHtml = () =>
        renderParentReports({ title, institutionName: institution.name, studentReports });
    const header = scope && (
        <>
            <SelectField
                label={t('reports.parents.scope')}
                isLabelHidden
                options={scopes}
                value={scope.value}
                onChange={setSelectedId}
            />
            <PeriodField {...periodState} />
            <SectionHeader title={t('reports.parents.pages')} count={scope.students.length} />
        </>
    );
    const empty = (
        <DataBoundary result={reportsResult}>
            {() => (
                <EmptyState
                    icon={Users}
                    title={t('attendance.class.noPupils')}
                    message={t('reports.parents.noPupilsHint')}
                />
            )}
        </DataBoundary>
    );
    return (
        <Screen
            title={t('reports.parents.title')}
            subtitle={formatRange(range)}
            result={result}
            isScrollable={false}
            footer={studentReports.length > 0 && <PrintButtons title={title} renderHtml={renderHtml} />}
        >
            {() => (
                <CardList
                    items={studentReports}
                    renderRow={(report) => <PageRow report={report} />}
                    header={header}
                    empty={result.data.allClasses.length === 0 ? <NoClasses /> : empty}
                />
            )}
        </Screen>
    );
}
