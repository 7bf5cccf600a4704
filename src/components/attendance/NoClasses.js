import { useNavigation } from '@react-navigation/native';
import School from 'lucide-react-native/icons/school';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import EmptyState from '../common/EmptyState';

export default function NoClasses() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (useViewer().view !== 'admin') {
        return (
            <EmptyState
                icon={School}
                title={t('attendance.classes.noneTaught')}
                message={t('attendance.classes.noneTaughtHint')}
            />
        );
    }
    return (
        <EmptyState
            icon={School}
            title={t('attendance.classes.none')}
            message={t('attendance.classes.noneHint')}
            actionLabel={t('attendance.classes.create')}
            onAction={() => navigation.navigate('ClassEditor')}
        />
    );
}
