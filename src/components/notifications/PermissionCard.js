import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Row from '../common/Row';

/** Offers notifications once. Render it beside something that would have caused one. */
export default function PermissionCard() {
    const { t } = useTranslation();
    const { view } = useViewer();
    const permission = useNotificationPermission();
    const [isAnswered, setIsAnswered] = useDeviceRecord('isNotificationOfferAnswered');
    if (permission.status !== 'prompt' || isAnswered) return null;

    async function acceptOffer() {
        if (await permission.request()) setIsAnswered(true);
    }

    return (
        <Card>
            <Row>
                <IconTile icon={BellRing} />
                <Column gap="none" isFlexible>
                    <AppText variant="label">{t('notifications.offer.title')}</AppText>
                    <AppText variant="caption">
                        {t(
                            view === 'student'
                                ? 'notifications.offer.forStudents'
                                : 'notifications.offer.forStaff',
                        )}
                    </AppText>
                </Column>
            </Row>
            <ButtonRow>
                <Button
                    label={t('notifications.offer.decline')}
                    variant="plain"
                    isCompact
                    onPress={() => setIsAnswered(true)}
                />
                <Button
                    label={t('notifications.permission.turnOn')}
                    variant="secondary"
                    isCompact
                    onPress={acceptOffer}
                />
            </ButtonRow>
        </Card>
    );
}
