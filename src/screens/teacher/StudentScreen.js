import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import DataBoundary from '../../components/common/DataBoundary';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SplitColumns from '../../components/common/SplitColumns';
import StudentMemorisationSummary from '../../components/memorisation/StudentMemorisationSummary';
import GuardianCard from '../../components/reports/GuardianCard';
import PeriodField from '../../components/reports/PeriodField';
import StudentCalendar from '../../components/reports/StudentCalendar';
import StudentFigures from '../../components/reports/StudentFigures';
import StudentTaskSummary from '../../components/tasks/StudentTaskSummary';
import { useViewer } from '../../context/ViewerContext';
import { usePeriod } from '../../hooks/usePeriod';
import { usePupil, useStudentReports } from '../../hooks/useStudentReports';
import { formatList, joinDetails } from '../../utils/format';
import { localizeStudentName } from '../../utils/people/localizeStudentName';
import { listClassNames } from '../../utils/roster';

function StudentStatus({ record }) {
    const { t } = useTranslation();
    if (!record) return <Notice tone="grey" message={t('reports.student.leftYourClasses')} />;
    if (record.status !== 'active') return <Notice tone="grey" message={t('reports.student.removed')} />;
    return <GuardianCard student={record} />;
}

function StudentWork({ studentId }) {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('reports.student.allTasks')} />
            <StudentTaskSummary studentId={studentId} />
            <SectionHeader title={t('reports.metrics.memorisation')} />
            <StudentMemorisationSummary studentId={studentId} />
        </>
    );
}

export default function StudentScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { studentId } = route.params;
    const isAdmin = useViewer().view === 'admin';
    const periodState = usePeriod('last90Days', route.params);
    const result = usePupil(studentId);
    const student = result.data;
    const reportsResult = useStudentReports({
        students: student ? [student] : [],
        classes: student?.classes ?? [],
        range: periodState.range,
    });
    const progress = reportsResult.data?.[0]?.progress;

    const subtitle = joinDetails(
        student?.record && formatList(listClassNames(student.record)),
        progress && t('reports.student.totalPoints', { count: progress.totalPoints }),
    );
    const editButton = (
        <IconButton
            icon={Pencil}
            label={t('reports.student.edit')}
            onPress={() => navigation.navigate('StudentDetails', { studentId }, { pop: true })}
        />
    );
    const printButton = (
        <Button
            label={t('reports.student.parentReport')}
            icon={Printer}
            onPress={() => navigation.navigate('ParentReports', { studentId, ...periodState.period })}
        />
    );
    const renderOverview = () => (
        <>
            <StudentStatus record={student.record} />
            <PeriodField {...periodState} />
            <DataBoundary result={reportsResult}>
                {([report]) => <StudentFigures report={report} />}
            </DataBoundary>
            <SectionHeader title={t('reports.student.calendar')} />
            <StudentCalendar student={student} />
        </>
    );
    return (
        <Screen
            title={localizeStudentName(student?.name) ?? t('reports.columns.student')}
            subtitle={subtitle}
            action={student && isAdmin && editButton}
            footer={student && printButton}
            result={result}
            isWide
        >
            {() => (
                <SplitColumns
                    first={renderOverview()}
                    second={student.record && <StudentWork studentId={studentId} />}
                />
            )}
        </Screen>
    );
}
