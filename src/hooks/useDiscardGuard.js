import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../context/feedbackStore';

/** Asks before leaving a screen with unsaved input. Call the returned function after a save, before leaving. */
export function useDiscardGuard(hasUnsavedInput) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isSavedRef = useRef(false);

    usePreventRemove(hasUnsavedInput, async ({ data }) => {
        const question = {
            title: t('common.discardTitle'),
            message: t('common.discardMessage'),
            confirmLabel: t('common.discard'),
            isDestructive: true,
        };
        if (isSavedRef.current || (await confirmAction(question))) navigation.dispatch(data.action);
    });

    return function allowLeaving() {
        isSavedRef.current = true;
    };
}
