import { addMonths } from '@rehal/functions/domain/time';
import { mergeMonthRecords } from '@rehal/functions/domain/timetable/prayers';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Card from '../../components/common/Card';
import DataBoundary from '../../components/common/DataBoundary';
import { BackIcon, ForwardIcon } from '../../components/common/directionalIcons';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import HijriSheet from '../../components/timetable/HijriSheet';
import MonthTable from '../../components/timetable/MonthTable';
import { useViewer } from '../../context/ViewerContext';
import { useLiveDocuments } from '../../hooks/useLiveData';
import { useVisibleMonth } from '../../hooks/useTimetable';
import { SPACING } from '../../theme/theme';
import { formatDay, formatMonth } from '../../utils/format';

export default function TimetableScreen({ navigation }) {
    const { t } = useTranslation();
    const { timetableLastDay } = useViewer().institution;
    const month = useVisibleMonth();
    const result = useLiveDocuments('prayerTimes', [month]);
    const [isEditingHijri, setIsEditingHijri] = useState(false);
    const changeMonth = (monthCount) => navigation.setParams({ month: addMonths(month, monthCount) });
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
            <Card isPadded={false} style={styles.monthBar}>
                <IconButton
                    icon={BackIcon}
                    variant="plain"
                    label={t('common.previousMonth')}
                    onPress={() => changeMonth(-1)}
                />
                <AppText variant="label" isCentered style={styles.monthTitle}>
                    {formatMonth(month)}
                </AppText>
                <IconButton
                    icon={ForwardIcon}
                    variant="plain"
                    label={t('common.nextMonth')}
                    onPress={() => changeMonth(1)}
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
    monthBar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: SPACING.gutter },
    monthTitle: { flex: 1 },
});
