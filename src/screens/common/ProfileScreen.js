import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/common/Avatar';
import IconButton from '../../components/common/IconButton';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SegmentedControl from '../../components/common/SegmentedControl';
import LanguageControl from '../../components/language/LanguageControl';
import ProfileNotificationLinks from '../../components/notifications/ProfileNotificationLinks';
import ViewerRow from '../../components/people/ViewerRow';
import AccountButtons from '../../components/profile/AccountButtons';
import NameSheet from '../../components/profile/NameSheet';
import { setThemeMode, THEME_MODES, usePreferencesStore } from '../../context/preferencesStore';
import { useViewer } from '../../context/ViewerContext';
import { useViewers } from '../../hooks/useViewers';
import { joinDetails } from '../../utils/format';

export default function ProfileScreen({ navigation }) {
    const { t } = useTranslation();
    const { view, membership, institution } = useViewer();
    const themeMode = usePreferencesStore((state) => state.themeMode);
    const viewers = useViewers().data?.viewers ?? [];
    const [isEditingName, setIsEditingName] = useState(false);
    // A parent's login has the role `student` too, so only a staff role is named.
    const roleName = membership.role === 'student' ? null : t(`common.roles.${membership.role}`);
    return (
        <Screen title={t('profile.title')} subtitle={joinDetails(roleName, institution.name)}>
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
            {viewers.length > 1 && (
                <>
                    <SectionHeader title={t('profile.switch')} />
                    <RowGroup>
                        {viewers.map((viewer) => (
                            <ViewerRow key={viewer.key} viewer={viewer} />
                        ))}
                    </RowGroup>
                </>
            )}
            <RowGroup>
                {view === 'admin' && (
                    <ListRow
                        title={t(`people.institution.titles.${institution.type}`)}
                        subtitle={t('people.institution.hint')}
                        leading={<IconTile icon={Settings} />}
                        onPress={() => navigation.navigate('InstitutionSettings')}
                    />
                )}
                <ListRow
                    title={t('profile.join')}
                    subtitle={t('profile.joinHint')}
                    leading={<IconTile icon={UserPlus} />}
                    onPress={() => navigation.navigate('Join')}
                />
                <ListRow
                    title={t('privacy.title')}
                    subtitle={t('privacy.hint')}
                    leading={<IconTile icon={ShieldCheck} />}
                    onPress={() => navigation.navigate('Privacy')}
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
            <SectionHeader title={t('language.title')} />
            <LanguageControl />
            <SectionHeader title={t('profile.account')} />
            <AccountButtons />
            {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
        </Screen>
    );
}
