import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SegmentedControl from '../../components/common/SegmentedControl';
import ProfileNotificationLinks from '../../components/notifications/ProfileNotificationLinks';
import NameSheet from '../../components/profile/NameSheet';
import { setThemeMode, THEME_MODES, usePreferencesStore } from '../../context/preferencesStore';
import { useViewer } from '../../context/ViewerContext';
import { useSignOut } from '../../hooks/useSignOut';
import { joinDetails } from '../../utils/format';

export default function ProfileScreen() {
    const { t } = useTranslation();
    const { membership, institution } = useViewer();
    const themeMode = usePreferencesStore((state) => state.themeMode);
    const signOut = useSignOut();
    const [isEditingName, setIsEditingName] = useState(false);
    return (
        <Screen
            title={t('profile.title')}
            subtitle={joinDetails(t(`common.roles.${membership.role}`), institution.name)}
        >
            <RowGroup>
                <ListRow
                    title={membership.displayName}
                    subtitle={membership.email}
                    leading={<Avatar name={membership.displayName} isLarge />}
                    action={
                        <IconButton
                            icon={Pencil}
                            variant="plain"
                            label={t('profile.editName')}
                            onPress={() => setIsEditingName(true)}
                        />
                    }
                />
            </RowGroup>
            <ProfileNotificationLinks />
            <SectionHeader title={t('profile.appearance')} />
            <SegmentedControl
                label={t('profile.theme')}
                options={THEME_MODES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
                value={themeMode}
                onChange={setThemeMode}
            />
            <Button
                label={t('profile.signOut')}
                icon={LogOut}
                variant="secondary"
                isBusy={signOut.isPending}
                onPress={signOut.run}
            />
            {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
        </Screen>
    );
}
