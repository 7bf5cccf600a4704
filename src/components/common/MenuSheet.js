import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/deviceStore';
import { showErrorToast } from '../../context/feedbackStore';
import { useAction } from '../../hooks/useAction';
import IconTile from './IconTile';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** `actions` is a list of { label, description, icon, tone, requiresConnection, onPress }; falsy ones are skipped. */
export default function MenuSheet({ title, actions, onClose }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    // iOS drops an alert or a share sheet that is presented while a modal is closing, so the action runs first.
    const selection = useAction(
        async (action) => {
            await action.onPress();
            onClose();
        },
        { onError: showErrorToast },
    );

    return (
        <Sheet title={title} onClose={onClose}>
            <RowGroup>
                {actions.filter(Boolean).map((action) => {
                    const isBlockedOffline = Boolean(action.requiresConnection) && !isOnline;
                    return (
                        <ListRow
                            key={action.label}
                            title={action.label}
                            subtitle={isBlockedOffline ? t('common.needsConnection') : action.description}
                            leading={<IconTile icon={action.icon} tone={action.tone} />}
                            trailing={null}
                            disabled={isBlockedOffline || selection.isPending}
                            onPress={() => selection.run(action)}
                        />
                    );
                })}
            </RowGroup>
        </Sheet>
    );
}
