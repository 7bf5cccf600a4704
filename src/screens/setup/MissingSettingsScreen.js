import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import ScreenFrame from '../../components/common/ScreenFrame';

export default function MissingSettingsScreen({ missingNames }) {
    const { t } = useTranslation();
    return (
        <ScreenFrame isCentered>
            <EmptyState
                icon={Settings}
                tone="amber"
                title={t('errors.settingsTitle')}
                message={t('errors.settingsMessage')}
            />
            <Card>
                {missingNames.map((name) => (
                    <AppText key={name} variant="captionStrong" selectable>
                        {name}
                    </AppText>
                ))}
            </Card>
        </ScreenFrame>
    );
}
