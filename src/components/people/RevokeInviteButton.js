import { formatInviteCode } from '@rehal/functions/domain/people/inviteCode';
import { useTranslation } from 'react-i18next';
import { useConfirmedCall } from '../../hooks/useConfirmedCall';
import Button from '../common/Button';

const TEXT_KEY = 'people.actions.revokeInvite';

export default function RevokeInviteButton({ code }) {
    const { t } = useTranslation();
    const revocation = useConfirmedCall('revokeInvite', { textKey: TEXT_KEY });
    return (
        <Button
            label={t(`${TEXT_KEY}.label`)}
            variant="plain"
            isCompact
            requiresConnection
            isBusy={revocation.isPending}
            onPress={() => revocation.run({ code }, { code: formatInviteCode(code) })}
        />
    );
}
