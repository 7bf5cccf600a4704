import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useSignOut } from '../../hooks/useSignOut';
import Button from '../common/Button';
import Column from '../common/Column';
import { SignOutIcon } from '../common/directionalIcons';
import SubmitFooter from '../common/SubmitFooter';

export default function AccountButtons({ signOutVariant = 'secondary' }) {
    const { t } = useTranslation();
    const signOut = useSignOut();
    const deletion = useDeleteAccount();
    return (
        <Column gap="sm">
            <Button
                label={t('profile.signOut')}
                icon={SignOutIcon}
                variant={signOutVariant}
                isCompact
                isBusy={signOut.isPending}
                onPress={signOut.run}
            />
            <SubmitFooter
                action={deletion}
                label={t('profile.deleteAccount.label')}
                variant="plainDanger"
                isCompact
                onPress={deletion.run}
            />
        </Column>
    );
}
