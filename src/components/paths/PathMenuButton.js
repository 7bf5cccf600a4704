import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { confirmAction, showErrorToast, showToast } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useAuthoredDocument } from '../../hooks/useAuthoredDocument';
import { useCall } from '../../hooks/useCall';
import ActionsMenuButton from '../tasks/ActionsMenuButton';

export default function PathMenuButton({ path, hasOwnPupils }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId, view } = useViewer();
    const { id: pathId, title } = path;
    const { deleteDocument } = useAuthoredDocument('paths', pathId);
    const takeover = useCall('takeOverPath', { onError: showErrorToast });
    const isAuthor = path.createdBy === userId;
    const mayTakeOver = !isAuthor && (hasOwnPupils || view === 'admin');

    async function deletePath() {
        const isConfirmed = await confirmAction({
            title: t('tasks.menu.deleteTitle', { title }),
            message: t('paths.menu.deleteMessage'),
            confirmLabel: t('paths.menu.deleteConfirm'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await deleteDocument();
        showToast(t('paths.menu.deleted'));
        navigation.goBack();
    }

    async function takeOverPath() {
        if (await takeover.run({ pathId })) showToast(t('paths.menu.takenOver'));
    }

    const actions = [
        isAuthor && {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('PathEditor', { pathId }),
        },
        {
            label: t('tasks.menu.duplicate'),
            icon: Copy,
            onPress: () => navigation.navigate('PathEditor', { sourceId: pathId }),
        },
        mayTakeOver && {
            label: t('tasks.menu.takeOver'),
            description: t('paths.menu.takeOverHint'),
            icon: UserCheck,
            requiresConnection: true,
            onPress: takeOverPath,
        },
        isAuthor && {
            label: t('common.delete'),
            icon: Trash,
            tone: 'red',
            requiresConnection: true,
            onPress: deletePath,
        },
    ];
    return <ActionsMenuButton title={title} actions={actions} />;
}
