import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { prayerTimesSchema } from '@rehal/functions/domain/timetable/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useClearPrayerTimes } from '../../hooks/useTimetable';
import { formatDay } from '../../utils/format';
import Button from '../common/Button';
import FormField from '../common/FormField';
import DateTimeField from '../common/DateTimeField';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import SubmitFooter from '../common/SubmitFooter';

const EMPTY_TIMES = Object.fromEntries(PRAYERS.map((prayer) => [prayer, null]));

/** Edits one day. A day without `times` starts from `previousTimes`, since they differ by a minute or two. */
export default function DaySheet({ day, times, previousTimes, onClose }) {
    const { t } = useTranslation();
    const form = useSchemaForm(prayerTimesSchema, times ?? previousTimes ?? EMPTY_TIMES);
    const { isDirty } = form.formState;
    const saving = useCall('savePrayerTimes');
    const clearDays = useClearPrayerTimes();
    const title = formatDay(day);

    const saveDay = form.handleSubmit(async (values) => {
        if (!(await saving.run({ days: { [day]: values } }))) return;
        showToast(t('timetable.day.saved', { day: title }));
        onClose();
    });

    async function clearDay() {
        if (await clearDays([day], title)) onClose();
    }

    async function closeSheet() {
        if (!isDirty || (await confirmDiscard())) onClose();
    }

    return (
        <Sheet
            title={title}
            subtitle={t('timetable.day.startTimes')}
            onClose={closeSheet}
            footer={<SubmitFooter action={saving} label={t('common.save')} onPress={saveDay} />}
        >
            {!times && previousTimes && <Notice message={t('timetable.day.copied')} />}
            <Row isWrapping style={styles.fields}>
                {PRAYERS.map((prayer) => (
                    <View key={prayer} style={styles.field}>
                        <FormField
                            form={form}
                            name={prayer}
                            as={DateTimeField}
                            mode="time"
                            label={t(`timetable.prayers.${prayer}`)}
                        />
                    </View>
                ))}
            </Row>
            {times && (
                <Button label={t('timetable.day.clear')} variant="danger" isCompact onPress={clearDay} />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fields: { alignItems: 'flex-start' },
    field: { flexGrow: 1, flexBasis: 140 },
});
