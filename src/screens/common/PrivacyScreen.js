import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import PrivacyText from '../../components/privacy/PrivacyText';

export default function PrivacyScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('privacy.title')} subtitle={t('privacy.hint')} showsOfflineNotice={false}>
            <PrivacyText />
        </Screen>
    );
}
