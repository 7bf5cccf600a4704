import { useTranslation } from 'react-i18next';
import { useAccount } from '../context/AccountContext';
import { confirmAction, showErrorToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

/** Signs out and discards the outbox, asking first if work is waiting. SignedInApp clears the cache. */
export function useSignOut() {
    const { t } = useTranslation();
    const { auth, links } = useServices();
    const { outbox } = useAccount();

    async function signOut() {
        const count = outbox.store.getState().pendingItems.length;
        const question = {
            title: t('profile.unsyncedTitle'),
            message: t('profile.unsyncedMessage', { count }),
            confirmLabel: t('profile.signOutAnyway'),
            isDestructive: true,
        };
        if (count > 0 && !(await confirmAction(question))) return;
        await outbox.discardItems(() => true);
        await auth.signOut();
        links.clearLaunchUrl();
    }

    return useAction(signOut, { onError: showErrorToast });
}
