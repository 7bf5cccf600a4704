import { getMonth } from '@rehal/functions/domain/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import ImportSteps from '../../components/imports/ImportSteps';
import TimetablePreview from '../../components/timetable/TimetablePreview';
import { showToast } from '../../context/feedbackStore';
import { useImport } from '../../hooks/useImport';
import { useVisibleMonth } from '../../hooks/useTimetable';
import { readTimetable } from '../../utils/timetable/readTimetable';

export default function TimetableImportScreen({ route, navigation }) {
    const { t } = useTranslation();
    const visibleMonth = useVisibleMonth();
    const importer = useImport((rows, choices) => readTimetable(rows, { visibleMonth, ...choices }));

    function finishImport(savedDays) {
        const savedMonths = savedDays.map(getMonth);
        showToast(t('timetable.import.saved', { count: savedDays.length }));
        importer.allowLeaving();
        const month = savedMonths.includes(visibleMonth) ? visibleMonth : savedMonths[0];
        if (navigation.isFocused()) navigation.popTo('Timetable', { month });
    }

    return (
        <ImportSteps
            importer={importer}
            title={t('timetable.import.title')}
            icon={CalendarClock}
            heading={t('timetable.import.heading')}
            description={t('timetable.import.description')}
            example={t('timetable.import.example')}
            startsWithPaste={route.params?.source === 'paste'}
        >
            <TimetablePreview importer={importer} onSaved={finishImport} />
        </ImportSteps>
    );
}
