import { listMissedRegisters } from '@rehal/functions/domain/reports/dashboard';
import { useTranslation } from 'react-i18next';
import NoClasses from '../../components/attendance/NoClasses';
import DataBoundary from '../../components/common/DataBoundary';
import Screen from '../../components/common/Screen';
import SplitColumns from '../../components/common/SplitColumns';
import Absentees from '../../components/dashboard/Absentees';
import DashboardLinks from '../../components/dashboard/DashboardLinks';
import NeedsAttention from '../../components/dashboard/NeedsAttention';
import OpenSessions from '../../components/dashboard/OpenSessions';
import SetupChecklist from '../../components/dashboard/SetupChecklist';
import TodayCard from '../../components/dashboard/TodayCard';
import DuplicatesNotice from '../../components/people/DuplicatesNotice';
import ViewerSwitchButton from '../../components/people/ViewerSwitchButton';
import TimetableExpiryNotice from '../../components/timetable/TimetableExpiryNotice';
import { useViewer } from '../../context/ViewerContext';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useRecentAttendance } from '../../hooks/useDashboard';
import { combineResults } from '../../hooks/useLiveData';
import { useClassSummaries } from '../../hooks/useSessions';
import { formatDay } from '../../utils/format';
import { listSetupSteps } from '../../utils/reports/setupSteps';

function Overview({ summaries, attendance }) {
    const { institution, timezone } = useViewer();
    const today = useToday();
    const currentMinute = useCurrentMinute();
    // A saved summary cannot tell whether the registers that fell due after it were taken.
    const now = attendance.savedAt ?? currentMinute;
    const classes = summaries.map((summary) => summary.schoolClass);
    const setupSteps = listSetupSteps({
        institution,
        classes,
        hasRegister: attendance.sessions.length > 0,
        now,
    });
    if (setupSteps.length > 0) return <SetupChecklist steps={setupSteps} />;

    const currentSessions = summaries.flatMap(({ openSession, closedSession }) => [
        openSession,
        closedSession,
    ]);
    const sessions = [...attendance.sessions, ...currentSessions.filter(Boolean)];
    return (
        <>
            <TodayCard attendance={attendance} summaries={summaries} />
            <NeedsAttention
                missedRegisters={listMissedRegisters({ classes, sessions, today, now, timezone })}
                flaggedStudents={attendance.flaggedStudents}
            />
        </>
    );
}

function DashboardColumns({ summaries, attendanceResult }) {
    const openSummaries = summaries.filter((summary) => summary.openSession);
    const absentees = attendanceResult.data?.absentees ?? [];
    const first = (
        <>
            {summaries.length === 0 && <NoClasses />}
            <DataBoundary result={attendanceResult}>
                {(attendance) => <Overview summaries={summaries} attendance={attendance} />}
            </DataBoundary>
        </>
    );
    const second = (
        <>
            {openSummaries.length > 0 && <OpenSessions summaries={openSummaries} />}
            {absentees.length > 0 && <Absentees students={absentees} />}
            <DashboardLinks />
        </>
    );
    return <SplitColumns first={first} second={second} />;
}

export default function DashboardScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const summariesResult = useClassSummaries();
    const attendanceResult = useRecentAttendance();
    return (
        <Screen
            title={t('dashboard.title')}
            subtitle={formatDay(today)}
            action={<ViewerSwitchButton />}
            result={
                attendanceResult.data
                    ? combineResults({ summariesResult, attendanceResult })
                    : summariesResult
            }
            isWide
        >
            {() => (
                <>
                    <TimetableExpiryNotice />
                    <DuplicatesNotice />
                    <DashboardColumns summaries={summariesResult.data} attendanceResult={attendanceResult} />
                </>
            )}
        </Screen>
    );
}
