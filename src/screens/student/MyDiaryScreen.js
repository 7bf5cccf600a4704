import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import Diary from '../../components/memorisation/Diary';
import { useViewer } from '../../context/ViewerContext';

export default function MyDiaryScreen() {
    const { t } = useTranslation();
    const { studentId } = useViewer();
    return (
        <Screen
            title={t('memorisation.diary.title')}
            subtitle={t('memorisation.diary.subtitle')}
            isScrollable={false}
        >
            <Diary studentId={studentId} />
        </Screen>
    );
}
