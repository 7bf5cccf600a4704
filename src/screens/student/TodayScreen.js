import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import TodayAnnouncements from '../../components/announcements/TodayAnnouncements';
import Button from '../../components/common/Button';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import TodayRevision from '../../components/memorisation/TodayRevision';
import NoticeBell from '../../components/notifications/NoticeBell';
import ViewerSwitchButton from '../../components/people/ViewerSwitchButton';
import TodayTasks from '../../components/tasks/TodayTasks';
import PrayerCard from '../../components/timetable/PrayerCard';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useHijriDate } from '../../hooks/useHijriDate';
import { useHeldStudent } from '../../hooks/useViewers';
import { formatDay, joinDetails } from '../../utils/format';
import { getFirstName } from '../../utils/names';

export default function TodayScreen({ navigation }) {
    const { t } = useTranslation();
    const studentResult = useHeldStudent(useViewer());
    const student = studentResult.data;
    const today = useToday();
    const hijriDate = useHijriDate();
    const actions = (
        <Row gap="sm">
            <ViewerSwitchButton />
            <NoticeBell />
        </Row>
    );
    return (
        <Screen
            title={student ? t('today.greeting', { name: getFirstName(student.name) }) : t('today.title')}
            subtitle={joinDetails(formatDay(today), hijriDate)}
            action={actions}
            headerResult={studentResult}
        >
            <PrayerCard />
            <Button
                label={t('attendance.myQr.title')}
                icon={QrCode}
                onPress={() => navigation.navigate('MyQr')}
            />
            <TodayTasks />
            <TodayRevision />
            <TodayAnnouncements />
        </Screen>
    );
}
