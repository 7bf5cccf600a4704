import { useTranslation } from 'react-i18next';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Column from '../../components/common/Column';
import DataBoundary from '../../components/common/DataBoundary';
import ScreenFrame from '../../components/common/ScreenFrame';
import { useSignOut } from '../../hooks/useSignOut';
import { LAYOUT } from '../../theme/theme';

/** Shown while the membership or the institution is not yet known. */
export default function StartupScreen({ result }) {
    const { t } = useTranslation();
    const signOut = useSignOut();
    return (
        <ScreenFrame isCentered maxWidth={LAYOUT.formWidth}>
            <Column isCentered>
                <BrandMark />
            </Column>
            <DataBoundary result={result} skeletonRowCount={1} />
            {result.error && <Button label={t('profile.signOut')} variant="plain" onPress={signOut.run} />}
        </ScreenFrame>
    );
}
