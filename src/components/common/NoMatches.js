import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoMatches() {
    const { t } = useTranslation();
    return <EmptyState icon={SearchX} tone="grey" title={t('common.noMatches')} />;
}
