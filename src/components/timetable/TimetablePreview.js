import { listUnique } from '@rehal/functions/domain/arrays';
import { getMonth } from '@rehal/functions/domain/time';
import { mergeMonthRecords } from '@rehal/functions/domain/timetable/prayers';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/useCall';
import { useLiveDocuments } from '../../hooks/useLiveData';
import { compareDays } from '../../utils/timetable/compareDays';
import CardList from '../common/CardList';
import ErrorNotice from '../common/ErrorNotice';
import SubmitFooter from '../common/SubmitFooter';
import ImportPreviewScreen from '../imports/ImportPreviewScreen';
import TimetableRow from './TimetableRow';
import TimetableSummary from './TimetableSummary';

/** The i18n key of the reason that saving must wait, or null. */
function getBlockingReason({ questions, isComparing, changedDays }) {
    if (questions.length > 0) return 'imports.questions.answerFirst';
    if (isComparing) return 'timetable.import.comparing';
    return changedDays.length === 0 ? 'timetable.import.nothingToSave' : null;
}

export default function TimetablePreview({ importer, onSaved }) {
    const { t } = useTranslation();
    const { days: importedDays, questions } = importer.reading;
    const stored = useLiveDocuments('prayerTimes', listUnique(importedDays.map(({ day }) => getMonth(day))));
    const saving = useCall('savePrayerTimes');
    const days = compareDays(importedDays, mergeMonthRecords(stored.data ?? []));
    const changedDays = days.filter(({ status }) => status !== 'unchanged');
    const blockingReason = getBlockingReason({ questions, isComparing: stored.isStale, changedDays });

    async function saveDays() {
        const timesByDay = Object.fromEntries(changedDays.map(({ day, times }) => [day, times]));
        if (await saving.run({ days: timesByDay })) onSaved(Object.keys(timesByDay));
    }

    const footer = (
        <>
            <ErrorNotice error={stored.error} onRetry={stored.retry} />
            <SubmitFooter
                action={saving}
                label={t(blockingReason ?? 'timetable.import.save', { count: changedDays.length })}
                disabled={blockingReason !== null}
                onPress={saveDays}
            />
        </>
    );
    return (
        <ImportPreviewScreen importer={importer} isScrollable={false} footer={footer}>
            <CardList
                items={days}
                getKey={({ day }) => day}
                renderRow={({ day, times, storedTimes }) => (
                    <TimetableRow day={day} times={times} storedTimes={storedTimes} />
                )}
                header={<TimetableSummary importer={importer} days={days} />}
            />
        </ImportPreviewScreen>
    );
}
