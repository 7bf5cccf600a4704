import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { confirmAction, showErrorToast, showToast } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useAuthoredDocument } from '../../hooks/useAuthoredDocument';
import { useCall } from '../../hooks/useCall';
import { useConfirmedCall } from '../../hooks/useConfirmedCall';
import ActionsMenuButton from './ActionsMenuButton';

export default function TaskMenuButton({ task, schoolClass }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId, institution } = useViewer();
    const { id: taskId, classId, seriesId, createdBy } = task;
    const { deleteDocument } = useAuthoredDocument('tasks', taskId);
    const takeover = useCall('takeOverTasks', { onError: showErrorToast });
    const copyDeletion = useConfirmedCall('deleteDailyCopy', { textKey: 'tasks.deleteDay' });
    const isAuthor = createdBy === userId;
    const mayTakeOver = createdBy && !isAuthor && !schoolClass?.teacherIds.includes(createdBy);
    const authorName = institution.staffNames?.[createdBy];

    async function deleteTask() {
        const question = {
            title: t('tasks.menu.deleteTitle', { title: task.title }),
            message: t('tasks.menu.deleteMessage'),
            confirmLabel: t('tasks.menu.deleteConfirm'),
            isDestructive: true,
        };
        if (!(await confirmAction(question))) return;
        await deleteDocument();
        showToast(t('tasks.menu.deleted'));
        navigation.goBack();
    }

    async function deleteDailyCopy() {
        if (await copyDeletion.run({ taskId })) navigation.goBack();
    }

    async function takeOverTasks() {
        const response = await takeover.run({ classId, authorId: createdBy });
        if (response) showToast(t('tasks.menu.takenOver', { count: response.taskCount }));
    }

    const actions = [
        seriesId && {
            label: t('tasks.menu.openSeries'),
            description: t('tasks.menu.openSeriesHint'),
            icon: Repeat,
            onPress: () => navigation.replace('Task', { taskId: seriesId }),
        },
        isAuthor && {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('TaskEditor', { taskId }),
        },
        {
            label: t('tasks.menu.duplicate'),
            description: t('tasks.menu.duplicateHint'),
            icon: Copy,
            onPress: () => navigation.navigate('TaskEditor', { sourceId: taskId }),
        },
        mayTakeOver && {
            label: t('tasks.menu.takeOver'),
            description: t('tasks.menu.takeOverHint'),
            icon: UserCheck,
            requiresConnection: true,
            onPress: takeOverTasks,
        },
        isAuthor && {
            label: t('common.delete'),
            icon: Trash,
            tone: 'red',
            requiresConnection: true,
            onPress: deleteTask,
        },
        seriesId && {
            label: t('tasks.deleteDay.confirm'),
            description: t('tasks.deleteDay.hint'),
            icon: Trash,
            tone: 'red',
            requiresConnection: true,
            onPress: deleteDailyCopy,
        },
    ];
    const title = authorName && !isAuthor ? t('tasks.menu.setBy', { name: authorName }) : task.title;
    return <ActionsMenuButton title={title} actions={actions} />;
}
