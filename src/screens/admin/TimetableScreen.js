import { mergeMonthRecords } from '@rehal/functions/domain/timetable/prayers';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Card from '../../components/common/Card';
import DataBoundary from '../../components/common/DataBoundary';
import IconButton from '../../components/common/IconButton';
import MonthSwitcher from '../../components/common/MonthSwitcher';
import Screen from '../../components/common/Screen';
import HijriSheet from '../../components/timetable/HijriSheet';
import MonthTable from '../../components/timetable/MonthTable';
import { useViewer } from '../../context/ViewerContext';
import { useLiveDocuments } from '../../hooks/useLiveData';
import { useVisibleMonth } from '../../hooks/useTimetable';
import { SPACING } from '../../theme/theme';
import { formatDay } from '../../utils/format';

export default function TimetableScreen({ navigation }) {
    const { t } = useTranslation();
    const { timetableLastDay } = useViewer().institution;
    const month = useVisibleMonth();
    const result = useLiveDocuments('prayerTimes', [month]);
    const [isEditingHijri, setIsEditingHijri] = useState(false);
    const openImport = (source) => navigation.navigate('TimetableImport', { month, source });

    return (
        <Screen
            title={t('timetable.title')}
            subtitle={
                timetableLastDay &&
                t('timetable.month.enteredUntil', { day: formatDay(timetableLastDay, 'withYear') })
            }
            action={
                <IconButton
                    icon={MoonStar}
                    label={t('timetable.hijri.title')}
                    onPress={() => setIsEditingHijri(true)}
                />
            }
            isScrollable={false}
            footer={
                <ButtonRow>
                    <Button
                        label={t('timetable.month.pasteCells')}
                        icon={ClipboardPaste}
                        variant="secondary"
                        onPress={() => openImport('paste')}
                    />
                    <Button
                        label={t('timetable.month.importFile')}
                        icon={FileUp}
                        onPress={() => openImport('file')}
                    />
                </ButtonRow>
            }
        >
            <Card isPadded={false} style={styles.monthCard}>
                <MonthSwitcher
                    month={month}
                    onMonthChange={(value) => navigation.setParams({ month: value })}
                />
            </Card>
            <DataBoundary result={result} hasGutter>
                {(records) => (
                    <MonthTable key={month} month={month} timesByDay={mergeMonthRecords(records)} />
                )}
            </DataBoundary>
            {isEditingHijri && <HijriSheet onClose={() => setIsEditingHijri(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    monthCard: { marginHorizontal: SPACING.gutter },
});
