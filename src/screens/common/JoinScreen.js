import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import SubmitFooter from '../../components/common/SubmitFooter';
import JoinOrCreateFields from '../../components/people/JoinOrCreateFields';
import { useViewer } from '../../context/ViewerContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useJoinOrCreate } from '../../hooks/useJoinOrCreate';
import { useSwitchViewer } from '../../hooks/useViewers';

export default function JoinScreen({ navigation }) {
    const { t } = useTranslation();
    const { key, membership } = useViewer();
    const switchViewer = useSwitchViewer();
    const setup = useJoinOrCreate({ displayName: membership.displayName, startsForChild: true });
    const allowLeaving = useDiscardGuard(setup.isDirty);

    function showViewer(viewerKey) {
        allowLeaving();
        if (viewerKey === key) navigation.goBack();
        else switchViewer(viewerKey);
    }

    return (
        <Screen
            title={t('profile.join')}
            footer={
                <SubmitFooter
                    action={setup.call}
                    label={t(`people.setup.${setup.mode}`)}
                    onPress={() => setup.submit(showViewer)}
                />
            }
        >
            <JoinOrCreateFields setup={setup} />
        </Screen>
    );
}
