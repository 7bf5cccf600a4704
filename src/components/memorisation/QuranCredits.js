import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../context/feedbackStore';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';

const TANZIL_URL = 'https://tanzil.net';

/** Tanzil's licence asks for its name and a link. */
export default function QuranCredits() {
    const { t } = useTranslation();
    const { links } = useServices();
    const openSource = useAction(() => links.openUrl(TANZIL_URL), { onError: showErrorToast });
    return (
        <Column gap="none">
            <AppText variant="caption" isCentered>
                {t('memorisation.credits.text')}
            </AppText>
            <Button
                label={t('memorisation.credits.link')}
                variant="plain"
                isCompact
                onPress={openSource.run}
            />
        </Column>
    );
}
