import { useTranslation } from 'react-i18next';
import Button from '../common/Button';

export default function ShowMoreButton({ onPress }) {
    const { t } = useTranslation();
    return <Button label={t('common.showMore')} variant="plain" isCompact onPress={onPress} />;
}
