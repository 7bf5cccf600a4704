import { useTranslation } from 'react-i18next';
import { chooseLanguageMode } from '../../context/appLanguage';
import { usePreferencesStore } from '../../context/preferencesStore';
import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import SegmentedControl from '../common/SegmentedControl';

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }));

export default function LanguageControl() {
    const { t } = useTranslation();
    const languageMode = usePreferencesStore((state) => state.languageMode);
    return (
        <SegmentedControl
            label={t('language.title')}
            options={[{ value: 'system', label: t('language.system') }, ...LANGUAGE_OPTIONS]}
            value={languageMode}
            onChange={chooseLanguageMode}
        />
    );
}
