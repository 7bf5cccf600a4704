import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../context/deviceStore';
import { SPACING } from '../../theme/theme';
import { describeError } from '../../utils/describeError';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

// A listener on a stalled connection never fails, so the skeleton would show for ever.
const LOADING_TIMEOUT_MS = 15_000;

function Fallback({ result, skeletonRowCount }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [hasTimedOut, setHasTimedOut] = useState(false);

    useEffect(() => {
        if (hasTimedOut || !isOnline) return undefined;
        const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [hasTimedOut, isOnline]);

    function retry() {
        setHasTimedOut(false);
        result.retry();
    }

    if (result.data === null)
        return (
            <EmptyState
                icon={SearchX}
                tone="grey"
                title={t('common.missingTitle')}
                message={t('common.missingHint')}
            />
        );
    if (!isOnline) {
        return (
            <EmptyState
                icon={WifiOff}
                tone="grey"
                title={t('common.offlineTitle')}
                message={t('common.offlineNotSaved')}
            />
        );
    }
    if (!result.error && !hasTimedOut) return <Skeleton rowCount={skeletonRowCount} />;
    return (
        <EmptyState
            icon={CircleAlert}
            tone="red"
            title={t('errors.loadTitle')}
            message={result.error ? describeError(result.error) : t('errors.network')}
            actionLabel={t('common.retry')}
            onAction={retry}
        />
    );
}

/**
 * Calls `children` with a data hook's `result.data`, or shows its loading, offline, missing or error state.
 * `hasGutter` pads those states, for a parent that leaves the gutter to its list.
 */
export default function DataBoundary({ result, hasGutter = false, skeletonRowCount, children }) {
    if (result.data !== undefined && result.data !== null) return children(result.data);
    return (
        <View style={hasGutter && styles.gutter}>
            <Fallback result={result} skeletonRowCount={skeletonRowCount} />
        </View>
    );
}

const styles = StyleSheet.create({
    gutter: { paddingHorizontal: SPACING.gutter },
});
