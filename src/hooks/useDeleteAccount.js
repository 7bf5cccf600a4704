import { useTranslation } from 'react-i18next';
import { useAccount } from '../context/AccountContext';
import { confirmAction, showToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { formatList } from '../utils/format';
import { useAction } from './useAction';
import { useSignOut } from './useSignOut';

const CALL_TIMEOUT_MS = 540_000;

export function useDeleteAccount() {
    const { t } = useTranslation();
    const { backend } = useServices();
    const { outbox } = useAccount();
    const signOut = useSignOut();

    const confirmDeletion = (textKey, values) =>
        confirmAction({
            title: t(`${textKey}.title`, values),
            message: t(`${textKey}.message`, values),
            confirmLabel: t(`${textKey}.confirm`),
            isDestructive: true,
        });
    const callDeleteAccount = (input) => backend.call('deleteAccount', input, { timeoutMs: CALL_TIMEOUT_MS });

    /** Resolves to false if the user chose to keep an institution of which they are the only member. */
    async function deleteOnServer() {
        try {
            await callDeleteAccount({});
        } catch (error) {
            const names = error.details?.soleMemberInstitutionNames;
            if (!names) throw error;
            if (!(await confirmDeletion('profile.deleteInstitution', { names: formatList(names) })))
                return false;
            await callDeleteAccount({ deletesInstitutions: true });
        }
        return true;
    }

    return useAction(async () => {
        if (!(await confirmDeletion('profile.deleteAccount')) || !(await deleteOnServer())) return;
        await outbox.discardItems(() => true);
        await signOut.run();
        showToast(t('profile.deleteAccount.done'));
    });
}
