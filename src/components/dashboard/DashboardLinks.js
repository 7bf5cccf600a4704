import { useNavigation } from '@react-navigation/native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatShortDate } from '../../utils/reports/formatRange';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Row from '../common/Row';

export default function DashboardLinks() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timetableLastDay } = useViewer().institution;
    const today = useToday();
    const hasLargeText = useHasLargeText();
    const timetableHint =
        timetableLastDay >= today
            ? t('dashboard.links.timetableUntil', { day: formatShortDate(timetableLastDay) })
            : t('dashboard.links.timetableHint');
    const links = [
        {
            route: 'Reports',
            icon: ChartColumn,
            title: t('reports.title'),
            hint: t('dashboard.links.reportsHint'),
        },
        {
            route: 'Timetable',
            icon: CalendarClock,
            title: t('dashboard.links.timetable'),
            hint: timetableHint,
        },
        {
            route: 'Tasks',
            icon: ListChecks,
            title: t('reports.metrics.tasks'),
            hint: t('dashboard.links.tasksHint'),
        },
        {
            route: 'MemorisationReview',
            icon: BookOpenCheck,
            title: t('reports.metrics.memorisation'),
            hint: t('dashboard.links.memorisationHint'),
        },
    ];
    return (
        <Row isWrapping style={styles.grid}>
            {links.map(({ route, icon, title, hint }) => (
                <Card
                    key={route}
                    onPress={() => navigation.navigate(route)}
                    style={hasLargeText ? styles.whole : styles.half}
                >
                    <IconTile icon={icon} />
                    <Column gap="none">
                        <AppText variant="label">{title}</AppText>
                        <AppText variant="caption">{hint}</AppText>
                    </Column>
                </Card>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    grid: { alignItems: 'stretch' },
    half: { flexGrow: 1, flexBasis: '40%' },
    whole: { width: '100%' },
});
