import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirmAction } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { SPACING } from '../../theme/theme';
import Button from '../common/Button';
import Column from '../common/Column';
import EmptyState from '../common/EmptyState';
import ErrorNotice from '../common/ErrorNotice';

export default function VoidedSession({ session }) {
    const { t } = useTranslation();
    const restoration = useCall('restoreSession');

    async function restoreSession() {
        const question = {
            title: t('attendance.void.restoreTitle'),
            message: t('attendance.void.restoreMessage'),
            confirmLabel: t('attendance.void.restoreConfirm'),
        };
        if (await confirmAction(question)) await restoration.run({ sessionId: session.id });
    }

    return (
        <Column style={styles.gutter}>
            <EmptyState
                icon={Ban}
                tone="grey"
                title={t('attendance.void.voidedTitle')}
                message={t(
                    session.voidedBy
                        ? 'attendance.void.voidedByStaff'
                        : 'attendance.void.voidedAutomatically',
                )}
            />
            <ErrorNotice error={restoration.error} />
            <Button
                label={t('attendance.void.restore')}
                variant="secondary"
                requiresConnection
                isBusy={restoration.isPending}
                onPress={restoreSession}
            />
        </Column>
    );
}

const styles = StyleSheet.create({
    gutter: { paddingHorizontal: SPACING.gutter },
});
