import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getSurahName } from '../../utils/memorisation/getSurahName';
import { countSurahStatuses } from '../../utils/memorisation/verseCounts';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import { VERSE_STATUS_STYLES } from './statusStyles';

const MAX_ROW_COUNT = 2;

/** Shortcuts to the surahs with returned verses, then to those being learnt. */
export default function CurrentSurahs({ summary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const entries = Object.keys(summary.surahs).map((key) => {
        const counts = countSurahStatuses(summary, Number(key));
        const status = counts.returned > 0 ? 'returned' : 'learning';
        return { surah: Number(key), status, count: counts[status] };
    });
    const listEntries = (status) => entries.filter((entry) => entry.status === status && entry.count > 0);

    return [...listEntries('returned'), ...listEntries('learning')]
        .slice(0, MAX_ROW_COUNT)
        .map(({ surah, status, count }) => (
            <RowGroup key={surah} edgeTone={VERSE_STATUS_STYLES[status].tone}>
                <ListRow
                    title={t('memorisation.list.continueSurah', { surah: getSurahName(surah) })}
                    subtitle={t(`memorisation.list.${status}`, { count })}
                    leading={<IconTile {...VERSE_STATUS_STYLES[status]} />}
                    onPress={() => navigation.navigate('Surah', { surah })}
                />
            </RowGroup>
        ));
}
