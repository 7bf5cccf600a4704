import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { chooseLanguageMode } from '../../context/appLanguage';
import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import Button from '../common/Button';

/** Offers each other language by its own name, on the screens that come before Profile. */
export default function LanguageButtons() {
    const { i18n } = useTranslation();
    return LANGUAGE_CODES.filter((language) => language !== i18n.language).map((language) => (
        <Button
            key={language}
            icon={Languages}
            label={LANGUAGES[language].name}
            variant="plain"
            isCompact
            onPress={() => chooseLanguageMode(language)}
        />
    ));
}
