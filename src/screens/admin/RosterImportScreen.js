import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import ImportSteps from '../../components/imports/ImportSteps';
import RosterPreview from '../../components/roster/RosterPreview';
import { showToast } from '../../context/feedbackStore';
import { useInvalidateFetchedData } from '../../hooks/useFetchedData';
import { useImport } from '../../hooks/useImport';
import { readRoster } from '../../utils/rosterImport/readRoster';

export default function RosterImportScreen({ route, navigation }) {
    const { t } = useTranslation();
    const importer = useImport(readRoster);
    const invalidateFetchedData = useInvalidateFetchedData();

    function finishImport(count) {
        showToast(t('roster.added', { count }));
        invalidateFetchedData();
        importer.allowLeaving();
        if (navigation.isFocused()) navigation.goBack();
    }

    return (
        <ImportSteps
            importer={importer}
            title={t('roster.title')}
            icon={Users}
            heading={t('roster.heading')}
            description={t('roster.description')}
            example={t('roster.example')}
        >
            <RosterPreview
                importer={importer}
                initialClassId={route.params?.classId ?? null}
                onSaved={finishImport}
            />
        </ImportSteps>
    );
}
