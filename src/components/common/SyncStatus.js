import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/deviceStore';
import { useOutboxState } from '../../hooks/useOutbox';
import { SPACING } from '../../theme/theme';
import Column from './Column';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';

function OfflineNotice() {
    const { t } = useTranslation();
    const count = useOutboxState((state) => state.pendingItems.filter((item) => item.label).length);
    const message = count > 0 ? t('common.changesWaiting', { count }) : t('common.offlineShowingSaved');
    return <Notice tone={count > 0 ? 'amber' : 'grey'} icon={WifiOff} message={message} />;
}

function RejectionNotice({ items }) {
    const { t } = useTranslation();
    const { outbox } = useAccount();
    const values = { label: items[0].label, cause: t(items[0].errorKey), count: items.length };
    return (
        <Notice
            tone="red"
            icon={CircleAlert}
            message={t(items.length === 1 ? 'common.changeRejected' : 'common.changesRejected', values)}
            actionLabel={t('common.dismiss')}
            onAction={() => outbox.discardItems((item) => Boolean(item.errorKey))}
        />
    );
}

export default function SyncStatus({ showsOfflineNotice, refreshError, onRetry }) {
    const isOfflineShown = !useIsOnline() && showsOfflineNotice;
    const rejectedItems = useOutboxState((state) => state.rejectedItems);
    if (!isOfflineShown && !refreshError && rejectedItems.length === 0) return null;
    return (
        <Column gap="sm" style={styles.notices}>
            {isOfflineShown ? <OfflineNotice /> : <ErrorNotice error={refreshError} onRetry={onRetry} />}
            {rejectedItems.length > 0 && <RejectionNotice items={rejectedItems} />}
        </Column>
    );
}

const styles = StyleSheet.create({
    notices: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
