import { attendanceByStudentAndPeriod } from '@rehal/functions/domain/attendance/queries';
import { countStatuses } from '@rehal/functions/domain/attendance/statuses';
import { listMonthDays } from '@rehal/functions/domain/time';
import { useTranslation } from 'react-i18next';
import AttendanceCalendar from '../../components/attendance/AttendanceCalendar';
import AttendanceRateCard from '../../components/attendance/AttendanceRateCard';
import StatusCounts from '../../components/attendance/StatusCounts';
import StatusPill from '../../components/attendance/StatusPill';
import DataBoundary from '../../components/common/DataBoundary';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import { useViewer } from '../../context/ViewerContext';
import { useCalendar } from '../../hooks/useCalendar';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useHeldStudent } from '../../hooks/useViewers';
import { describeMethod } from '../../utils/attendance/describeAttendance';
import { formatDay, formatMonth } from '../../utils/format';

function DayRecords({ records, student }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    if (records.length === 0) return <Notice tone="grey" message={t('attendance.mine.noLesson')} />;
    const getClassName = (classId) =>
        student?.enrolments.find((enrolment) => enrolment.classId === classId)?.className;
    return (
        <RowGroup>
            {records.map((record) => (
                <ListRow
                    key={record.id}
                    title={getClassName(record.classId)}
                    subtitle={describeMethod(record, timezone)}
                    trailing={<StatusPill status={record.status} />}
                />
            ))}
        </RowGroup>
    );
}

export default function MyAttendanceScreen() {
    const { t } = useTranslation();
    const viewer = useViewer();
    const student = useHeldStudent(viewer).data;
    const calendar = useCalendar();
    const days = listMonthDays(calendar.month);
    const result = useLiveQuery(attendanceByStudentAndPeriod, {
        studentId: viewer.studentId,
        fromDay: days[0],
        toDay: days.at(-1),
    });
    const records = (result.data ?? []).filter((record) => record.status !== 'unmarked');
    const counts = countStatuses(records.map((record) => record.status));
    return (
        <Screen title={t('attendance.mine.title')} subtitle={student?.name}>
            <AttendanceCalendar calendar={calendar} records={records} />
            <DataBoundary result={result} skeletonRowCount={2}>
                {() => (
                    <>
                        <SectionHeader title={formatDay(calendar.selectedDay)} />
                        <DayRecords
                            records={records.filter((record) => record.day === calendar.selectedDay)}
                            student={student}
                        />
                        <SectionHeader title={formatMonth(calendar.month)} />
                        <AttendanceRateCard counts={counts} />
                        <StatusCounts counts={counts} />
                    </>
                )}
            </DataBoundary>
        </Screen>
    );
}
