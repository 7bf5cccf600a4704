import { useTranslation } from 'react-i18next';
import SegmentedControl from '../common/SegmentedControl';

const LABEL_KEYS_BY_MODE = {
    diary: 'memorisation.diary.title',
    juz: 'memorisation.list.juz',
    surahs: 'memorisation.list.surahs',
};

export default function ListModeControl({ modes, value, onChange }) {
    const { t } = useTranslation();
    return (
        <SegmentedControl
            label={t('memorisation.list.mode')}
            options={modes.map((mode) => ({ value: mode, label: t(LABEL_KEYS_BY_MODE[mode]) }))}
            value={value}
            onChange={onChange}
        />
    );
}
