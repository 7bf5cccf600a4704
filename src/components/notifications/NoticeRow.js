import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { openTarget } from '../../context/navigationTargetStore';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { describeNotice } from '../../utils/notifications/describeNotice';
import { formatSentTime } from '../../utils/notifications/formatSentTime';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';

const DUE_TILE = { icon: AlarmClock, tone: 'amber' };
const DEFAULT_TILE = { icon: Bell, tone: 'blue' };
const TILES_BY_ROUTE_NAME = {
    Announcement: { icon: Megaphone, tone: 'violet' },
    Progress: { icon: Award, tone: 'gold' },
    Surah: { icon: BookOpen, tone: 'green' },
    TaskDetail: { icon: ListChecks, tone: 'blue' },
};

export default function NoticeRow({ notice, isNew }) {
    const { t } = useTranslation();
    const { key: viewerKey, timezone } = useViewer();
    const today = useToday();
    const { title, body } = describeNotice(notice);
    const tile = notice.kind === 'due' ? DUE_TILE : (TILES_BY_ROUTE_NAME[notice.route.name] ?? DEFAULT_TILE);
    return (
        <ListRow
            title={title}
            subtitle={`${body}\n${formatSentTime(notice.createdAt, timezone, today)}`}
            leading={<IconTile {...tile} />}
            trailing={isNew ? <Pill label={t('notifications.new')} tone="blue" /> : undefined}
            onPress={() => openTarget({ viewerKeys: [viewerKey], route: notice.route })}
        />
    );
}
