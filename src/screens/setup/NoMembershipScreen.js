import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import ButtonRow from '../../components/common/ButtonRow';
import Column from '../../components/common/Column';
import EmptyState from '../../components/common/EmptyState';
import ScreenFrame from '../../components/common/ScreenFrame';
import SubmitFooter from '../../components/common/SubmitFooter';
import LanguageButtons from '../../components/language/LanguageButtons';
import JoinOrCreateFields from '../../components/people/JoinOrCreateFields';
import PrivacyButton from '../../components/privacy/PrivacyButton';
import AccountButtons from '../../components/profile/AccountButtons';
import { selectViewer, useAuthStore } from '../../context/authStore';
import { useJoinOrCreate } from '../../hooks/useJoinOrCreate';
import { LAYOUT } from '../../theme/theme';
import { getRemovalNotice } from '../../utils/people/accessChanges';
import { describeAccessNotice } from '../../utils/people/describePeople';

function Welcome() {
    const { t } = useTranslation();
    const email = useAuthStore((state) => state.user?.email);
    const setup = useJoinOrCreate();
    const footer = (
        <SubmitFooter
            action={setup.call}
            label={t(`people.setup.${setup.mode}`)}
            onPress={() => setup.submit(selectViewer)}
        />
    );
    return (
        <ScreenFrame isCentered maxWidth={LAYOUT.formWidth} footer={footer}>
            <Column gap="xs" isCentered>
                <BrandMark size={56} />
                <AppText role="heading" aria-level={1} variant="title" isCentered>
                    {t('people.setup.title')}
                </AppText>
                <AppText variant="caption" isCentered>
                    {t('people.setup.signedInAs', { email })}
                </AppText>
            </Column>
            <JoinOrCreateFields setup={setup} />
            <ButtonRow>
                <LanguageButtons />
                <PrivacyButton />
            </ButtonRow>
            <AccountButtons signOutVariant="plain" />
        </ScreenFrame>
    );
}

export default function NoMembershipScreen({ memberships }) {
    const { t } = useTranslation();
    const [isRemovalRead, setIsRemovalRead] = useState(false);
    const [latestRemoval] = memberships
        .filter((membership) => membership.status === 'removed')
        .sort((first, second) => second.removedAt - first.removedAt);
    if (!latestRemoval || isRemovalRead) return <Welcome />;
    return (
        <ScreenFrame isCentered maxWidth={LAYOUT.formWidth}>
            <EmptyState
                icon={DoorOpen}
                tone="amber"
                {...describeAccessNotice(getRemovalNotice(latestRemoval))}
                actionLabel={t('people.setup.joinTab')}
                onAction={() => setIsRemovalRead(true)}
            />
            <AccountButtons signOutVariant="plain" />
        </ScreenFrame>
    );
}
