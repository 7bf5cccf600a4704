import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import Notice from '../common/Notice';

/** Says what stops notifications from arriving on this device, if anything does. */
export default function PermissionBanner() {
    const { t } = useTranslation();
    const { backgroundTask, links } = useServices();
    const { status, request } = useNotificationPermission();

    switch (status) {
        case 'prompt':
            return (
                <Notice
                    icon={BellOff}
                    message={t('notifications.permission.prompt')}
                    actionLabel={t('notifications.permission.turnOn')}
                    onAction={request}
                />
            );
        case 'denied':
            return (
                <Notice
                    tone="amber"
                    icon={BellOff}
                    message={t(
                        links.openSystemSettings
                            ? 'notifications.permission.denied'
                            : 'notifications.permission.deniedInBrowser',
                    )}
                    actionLabel={t('common.openSettings')}
                    onAction={links.openSystemSettings}
                />
            );
        case 'unsupported':
            return <Notice tone="amber" icon={BellOff} message={t('notifications.permission.unsupported')} />;
        case 'granted':
            return backgroundTask ? null : (
                <Notice tone="grey" message={t('notifications.permission.needsOpenTab')} />
            );
        default:
            return null;
    }
}
