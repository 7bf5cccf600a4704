import { useNavigation } from '@react-navigation/native';
import { getClockTime } from '@rehal/functions/domain/time';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useArrivalCount } from '../../hooks/useDashboard';
import { joinDetails } from '../../utils/format';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import SectionHeader from '../common/SectionHeader';
import TruncatedList from './TruncatedList';

/** `summaries` are those of the classes with an open session. */
export default function OpenSessions({ summaries }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { institution, timezone } = useViewer();
    const arrivalCount = useArrivalCount(summaries.map((summary) => summary.openSession.id));

    const renderRow = ({ schoolClass, openSession }) => (
        <ListRow
            title={schoolClass.name}
            subtitle={joinDetails(
                t('dashboard.started', { time: getClockTime(openSession.startedAt, timezone) }),
                institution.staffNames?.[openSession.startedBy],
            )}
            leading={<IconTile icon={Radio} />}
            onPress={() =>
                navigation.navigate('Session', { classId: schoolClass.id, sessionId: openSession.id })
            }
        />
    );
    return (
        <>
            <SectionHeader
                title={t('dashboard.inProgress')}
                count={summaries.length}
                action={
                    arrivalCount > 0 && (
                        <Pill label={t('dashboard.arrived', { count: arrivalCount })} tone="green" />
                    )
                }
            />
            <TruncatedList
                title={t('dashboard.inProgress')}
                items={summaries}
                renderRow={renderRow}
                getText={(summary) => summary.schoolClass.name}
                maxRowCount={3}
            />
        </>
    );
}
