import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';
import { useFeedbackStore } from '../../context/feedbackStore';

/** Shows confirmAction's question in the system alert, which can appear above an open sheet. */
export default function DialogHost() {
    const { t } = useTranslation();
    const dialog = useFeedbackStore((state) => state.dialog);

    useEffect(() => {
        if (!dialog) return;
        const cancel = () => dialog.answer(false);
        const buttons = [
            { text: t('common.cancel'), style: 'cancel', onPress: cancel },
            {
                text: dialog.confirmLabel,
                style: dialog.isDestructive ? 'destructive' : 'default',
                onPress: () => dialog.answer(true),
            },
        ];
        Alert.alert(dialog.title, dialog.message, buttons, { cancelable: true, onDismiss: cancel });
    }, [dialog, t]);

    return null;
}
