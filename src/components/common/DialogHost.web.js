import { useTranslation } from 'react-i18next';
import { useFeedbackStore } from '../../context/feedbackStore';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

export default function DialogHost() {
    const { t } = useTranslation();
    const dialog = useFeedbackStore((state) => state.dialog);
    if (!dialog) return null;

    const cancel = () => dialog.answer(false);
    const footer = (
        <>
            <Button
                label={dialog.confirmLabel}
                variant={dialog.isDestructive ? 'danger' : 'primary'}
                onPress={() => dialog.answer(true)}
            />
            <Button label={t('common.cancel')} variant="plain" onPress={cancel} />
        </>
    );
    return (
        <Sheet title={dialog.title} onClose={cancel} footer={footer}>
            <AppText tone="secondary">{dialog.message}</AppText>
        </Sheet>
    );
}
