import { groupBy } from '@rehal/functions/domain/arrays';
import { listDuplicateSessions, listEnrolledStudentIds } from '@rehal/functions/domain/attendance/session';
import { getDayEnd, getDayStart, getWeekday } from '@rehal/functions/domain/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DaySessions from '../../components/attendance/DaySessions';
import PastRegisterSheet from '../../components/attendance/PastRegisterSheet';
import { getSessionMarker } from '../../components/attendance/sessionMarker';
import Button from '../../components/common/Button';
import DataBoundary from '../../components/common/DataBoundary';
import MonthCalendar from '../../components/common/MonthCalendar';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SplitColumns from '../../components/common/SplitColumns';
import { useViewer } from '../../context/ViewerContext';
import { useCalendar } from '../../hooks/useCalendar';
import { useClass } from '../../hooks/useClasses';
import { useToday } from '../../hooks/useClock';
import { useMonthSessions } from '../../hooks/useSessions';
import { formatDay } from '../../utils/format';

export default function RegistersScreen({ route }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const today = useToday();
    const calendar = useCalendar();
    const classResult = useClass(route.params.classId);
    const monthResult = useMonthSessions(route.params.classId, calendar.month);
    const [isTakingRegister, setIsTakingRegister] = useState(false);
    const schoolClass = classResult.data;
    const { selectedDay } = calendar;

    const sessionsByDay = groupBy(monthResult.sessions, (session) => session.day);
    const findCountedSession = (day) =>
        sessionsByDay.get(day)?.findLast((session) => session.state !== 'void');
    const hadPupils = (day) =>
        listEnrolledStudentIds(schoolClass.roster, getDayStart(day, timezone), getDayEnd(day, timezone) - 1)
            .length > 0;

    function getMarker(day) {
        const session = findCountedSession(day);
        if (listDuplicateSessions(sessionsByDay.get(day) ?? []).length > 0) {
            return { tone: 'amber', icon: Copy, label: t('attendance.registers.duplicates') };
        }
        if (sessionsByDay.has(day)) return getSessionMarker(session ?? sessionsByDay.get(day)[0]);
        const wasMissed =
            monthResult.data &&
            day < today &&
            schoolClass.meetingDays.includes(getWeekday(day)) &&
            hadPupils(day);
        return wasMissed ? { tone: 'red', icon: CircleAlert, label: t('attendance.registers.none') } : null;
    }

    function describeEmptyDay() {
        if (selectedDay > today) return t('attendance.registers.future');
        return t(
            hadPupils(selectedDay) ? 'attendance.registers.none' : 'attendance.registers.nobodyEnrolled',
        );
    }

    const dayDetails = (
        <>
            <SectionHeader title={formatDay(selectedDay)} />
            {sessionsByDay.has(selectedDay) ? (
                <DaySessions sessions={sessionsByDay.get(selectedDay)} />
            ) : (
                <DataBoundary result={monthResult} skeletonRowCount={1}>
                    {() => <Notice tone="grey" message={describeEmptyDay()} />}
                </DataBoundary>
            )}
        </>
    );
    const canTakeRegister =
        schoolClass && selectedDay <= today && !findCountedSession(selectedDay) && hadPupils(selectedDay);
    return (
        <Screen
            title={t('attendance.registers.title')}
            subtitle={schoolClass?.name}
            result={classResult}
            isWide
            footer={
                canTakeRegister && (
                    <Button
                        label={t('attendance.registers.take', { day: formatDay(selectedDay, 'short') })}
                        onPress={() => setIsTakingRegister(true)}
                    />
                )
            }
        >
            {() => (
                <>
                    <SplitColumns
                        first={<MonthCalendar {...calendar} getMarker={getMarker} />}
                        second={dayDetails}
                    />
                    {isTakingRegister && (
                        <PastRegisterSheet
                            schoolClass={schoolClass}
                            day={selectedDay}
                            onClose={() => setIsTakingRegister(false)}
                        />
                    )}
                </>
            )}
        </Screen>
    );
}
