import { useTranslation } from 'react-i18next';
import BrandMark from './BrandMark';
import Column from './Column';

export default function LoadingScreen() {
    const { t } = useTranslation();
    return (
        <Column isFlexible isCentered accessible role="progressbar" aria-label={t('common.loading')}>
            <BrandMark />
        </Column>
    );
}
