import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import PrivacyText from './PrivacyText';

/** For the screens before sign-in and joining, which are outside the navigator. */
export default function PrivacyButton() {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button label={t('privacy.title')} variant="plain" isCompact onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet
                    title={t('privacy.title')}
                    subtitle={t('privacy.hint')}
                    onClose={() => setIsOpen(false)}
                >
                    <PrivacyText />
                </Sheet>
            )}
        </>
    );
}
