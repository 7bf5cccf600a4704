import {
    filterByStudent,
    listAttendanceRecords,
    listClosedSessions,
} from '@rehal/functions/domain/reports/classMonths';
import { useNavigation } from '@react-navigation/native';
import { useCalendar } from '../../hooks/useCalendar';
import { useClassMonths } from '../../hooks/useClassMonths';
import { formatDay } from '../../utils/format';
import AttendanceCalendar from '../attendance/AttendanceCalendar';
import StatusPill from '../attendance/StatusPill';
import DataBoundary from '../common/DataBoundary';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** A month of a student's attendance. The selected day's rows lead to their registers. */
export default function StudentCalendar({ student }) {
    const navigation = useNavigation();
    const calendar = useCalendar();
    const classIds = student.classes.map(({ id }) => id);
    const result = useClassMonths(classIds, [calendar.month]);
    const sessions = listClosedSessions(filterByStudent(result.data ?? [], student.id));
    const daySessions = sessions.filter((session) => session.day === calendar.selectedDay);

    const renderSession = ({ id: sessionId, classId, day, statuses }) => (
        <ListRow
            key={sessionId}
            title={student.classes.find(({ id }) => id === classId).name}
            subtitle={formatDay(day)}
            trailing={<StatusPill status={statuses[student.id]} />}
            onPress={() => navigation.navigate('SessionReport', { classId, sessionId })}
        />
    );
    return (
        <>
            <AttendanceCalendar calendar={calendar} records={listAttendanceRecords(sessions)} />
            <DataBoundary result={result} skeletonRowCount={1}>
                {() => daySessions.length > 0 && <RowGroup>{daySessions.map(renderSession)}</RowGroup>}
            </DataBoundary>
        </>
    );
}
