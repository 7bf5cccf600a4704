import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import Notice from './Notice';

/** Renders nothing while `error` is null. */
export default function ErrorNotice({ error, onRetry }) {
    const { t } = useTranslation();
    if (!error) return null;
    return (
        <Notice
            tone="red"
            icon={CircleAlert}
            message={describeError(error)}
            actionLabel={t('common.retry')}
            onAction={onRetry}
        />
    );
}
