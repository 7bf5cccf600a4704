import { useNavigation } from '@react-navigation/native';
import { listDuplicateSessions } from '@rehal/functions/domain/attendance/session';
import { getClockTime } from '@rehal/functions/domain/time';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import RowGroup from '../common/RowGroup';
import { getSessionMarker } from './sessionMarker';

export default function DaySessions({ sessions }) {
    const { t } = useTranslation();
    const { institution, timezone } = useViewer();
    const navigation = useNavigation();

    function renderSession(session) {
        const { id: sessionId, classId, state, startedAt, startedBy } = session;
        const marker = getSessionMarker(session);
        return (
            <ListRow
                key={sessionId}
                title={t('attendance.registers.startedAt', { time: getClockTime(startedAt, timezone) })}
                subtitle={institution.staffNames?.[startedBy]}
                leading={<IconTile icon={ClipboardList} tone={marker.tone} />}
                trailing={<Pill {...marker} />}
                onPress={() =>
                    navigation.navigate(state === 'open' ? 'Session' : 'SessionReport', {
                        classId,
                        sessionId,
                    })
                }
            />
        );
    }

    return (
        <>
            {listDuplicateSessions(sessions).length > 0 && (
                <Notice tone="amber" icon={Copy} message={t('attendance.registers.duplicatesAdvice')} />
            )}
            <RowGroup>{sessions.map(renderSession)}</RowGroup>
        </>
    );
}
