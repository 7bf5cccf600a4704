import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { formatDay } from '../../utils/format';
import { describePassages } from '../../utils/memorisation/describePassage';
import { listDuePortions } from '../../utils/memorisation/revision';
import { buildPassageParams } from '../../utils/memorisation/routeParams';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 10;

/** The portions due for revision. Renders nothing if there are none. */
export default function DueRevision({ summary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const portions = listDuePortions(summary, today);
    if (portions.length === 0) return null;

    const renderPortion = ({ passages, dueDay }) => (
        <ListRow
            key={describePassages(passages)}
            title={describePassages(passages)}
            subtitle={
                dueDay === today
                    ? t('memorisation.revision.dueToday')
                    : t('memorisation.revision.dueSince', { day: formatDay(dueDay, 'short') })
            }
            leading={<IconTile icon={Repeat} tone="amber" />}
            onPress={() => navigation.navigate('Passage', buildPassageParams(passages))}
        />
    );

    return (
        <>
            <SectionHeader title={t('memorisation.revision.title')} count={portions.length} tone="amber" />
            <RowGroup edgeTone="amber">{portions.slice(0, rowCount).map(renderPortion)}</RowGroup>
            {portions.length > rowCount && (
                <Button
                    label={t('memorisation.revision.showMore')}
                    variant="plain"
                    isCompact
                    onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
                />
            )}
        </>
    );
}
