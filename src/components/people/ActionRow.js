import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../context/deviceStore';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** A row whose action needs a connection. `textKey` is an i18n group with `label` and `hint`. */
export default function ActionRow({ textKey, icon, tone, isBusy = false, onPress }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <ListRow
            title={t(`${textKey}.label`)}
            titleTone={tone}
            subtitle={t(isOnline ? `${textKey}.hint` : 'common.needsConnection')}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={isBusy ? <ActivityIndicator aria-hidden /> : null}
            aria-busy={isBusy}
            disabled={!isOnline || isBusy}
            onPress={onPress}
        />
    );
}
