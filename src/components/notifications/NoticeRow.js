import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openTarget } from '../../context/navigationTargetStore';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { SPACING } from '../../theme/theme';
import { describeNotice } from '../../utils/notifications/describeNotice';
import { formatSentTime } from '../../utils/notifications/formatSentTime';
import AppText from '../common/AppText';
import Column from '../common/Column';
import { UndoIcon } from '../common/directionalIcons';
import IconTile from '../common/IconTile';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

const DUE_TILE = { icon: AlarmClock, tone: 'amber' };
const DEFAULT_TILE = { icon: Bell, tone: 'blue' };
const TILES_BY_ROUTE_NAME = {
    Announcement: { icon: Megaphone, tone: 'violet' },
    Surah: { icon: BookOpen, tone: 'green' },
    TaskDetail: { icon: ListChecks, tone: 'blue' },
};
const RETURNED_TILE = { icon: UndoIcon, tone: 'red' };
const RETURNED_BODY_KEYS = ['tasks.notices.returnedBody', 'memorisation.notices.returned'];

function getTile({ kind, bodyKey, route }) {
    if (kind === 'due') return DUE_TILE;
    if (RETURNED_BODY_KEYS.includes(bodyKey)) return RETURNED_TILE;
    return TILES_BY_ROUTE_NAME[route.name] ?? DEFAULT_TILE;
}

export default function NoticeRow({ notice, isNew }) {
    const { t } = useTranslation();
    const { key: viewerKey, timezone } = useViewer();
    const today = useToday();
    const { title, body } = describeNotice(notice);
    return (
        <Touchable
            onPress={() => openTarget({ viewerKeys: [viewerKey], route: notice.route })}
            style={styles.row}
        >
            <IconTile {...getTile(notice)} />
            <Column gap="xs" isFlexible>
                <AppText variant="label" numberOfLines={2}>
                    {title}
                </AppText>
                <AppText variant="caption" tone="primary" numberOfLines={2}>
                    {body}
                </AppText>
                <Row gap="sm" isWrapping>
                    <AppText variant="caption">{formatSentTime(notice.createdAt, timezone, today)}</AppText>
                    {isNew && <Pill label={t('notifications.new')} tone="blue" />}
                </Row>
            </Column>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
});
