import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { TEXT_SCALES, useReadingPreferencesStore } from '../../context/readingPreferencesStore';
import { isArabic } from '../../i18n/i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import RowGroup from '../common/RowGroup';
import SegmentedControl from '../common/SegmentedControl';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';

export default function CounterOptionsSheet({ canReset, onReset, onClose }) {
    const { t } = useTranslation();
    const preferences = useReadingPreferencesStore();

    function resetAndClose() {
        onClose();
        onReset();
    }

    return (
        <Sheet
            title={t('remembrance.options.title')}
            onClose={onClose}
            footer={
                <Button
                    label={t('remembrance.counter.reset')}
                    icon={RotateCcw}
                    variant="secondary"
                    disabled={!canReset}
                    onPress={resetAndClose}
                />
            }
        >
            <AppText variant="label">{t('remembrance.options.textSize')}</AppText>
            <SegmentedControl
                label={t('remembrance.options.textSize')}
                options={Object.keys(TEXT_SCALES).map((value) => ({
                    value,
                    label: t(`remembrance.options.sizes.${value}`),
                }))}
                value={preferences.textSize}
                onChange={(textSize) => useReadingPreferencesStore.setState({ textSize })}
            />
            {!isArabic() && (
                <RowGroup>
                    <SwitchRow
                        title={t('remembrance.options.transliteration')}
                        value={preferences.showsTransliteration}
                        onChange={(showsTransliteration) =>
                            useReadingPreferencesStore.setState({ showsTransliteration })
                        }
                    />
                </RowGroup>
            )}
        </Sheet>
    );
}
