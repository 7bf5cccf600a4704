import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from '../context/feedbackStore';
import i18n from '../i18n/i18n';
import { useUnloadGuard } from './useUnloadGuard';

/** Resolves to whether the user agrees to lose their unsaved input. */
export function confirmDiscard() {
    return confirmAction({
        title: i18n.t('common.discardTitle'),
        message: i18n.t('common.discardMessage'),
        confirmLabel: i18n.t('common.discard'),
        isDestructive: true,
    });
}

/** Asks before leaving a screen with unsaved input. Call the returned function after a save, before leaving. */
export function useDiscardGuard(hasUnsavedInput) {
    const navigation = useNavigation();
    const isSavedRef = useRef(false);

    useUnloadGuard(hasUnsavedInput);
    usePreventRemove(hasUnsavedInput, async ({ data }) => {
        if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
    });

    return function allowLeaving() {
        isSavedRef.current = true;
    };
}
