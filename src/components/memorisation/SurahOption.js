import { useTranslation } from 'react-i18next';
import { describeSurahExtent } from '../../utils/memorisation/describePassage';
import { getSurahName } from '../../utils/memorisation/getSurahName';
import CheckMark from '../common/CheckMark';
import ListRow from '../common/ListRow';

/** A surah in a list of choices. Pass the `role` 'radio' or 'checkbox'. */
export default function SurahOption({ surah, isChecked, ...rowProps }) {
    const { t } = useTranslation();
    return (
        <ListRow
            aria-checked={isChecked}
            title={t('memorisation.numberedSurah', {
                number: surah.number,
                name: getSurahName(surah.number),
            })}
            subtitle={describeSurahExtent(surah)}
            trailing={<CheckMark isChecked={isChecked} />}
            {...rowProps}
        />
    );
}
