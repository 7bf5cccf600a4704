import { addDays, listMonthDays } from '@rehal/functions/domain/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useClearPrayerTimes } from '../../hooks/useTimetable';
import { SPACING } from '../../theme/theme';
import { formatMonth } from '../../utils/format';
import Button from '../common/Button';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import DaySheet from './DaySheet';
import TimetableRow, { TimetableHeadings } from './TimetableRow';

export default function MonthTable({ month, timesByDay }) {
    const { t } = useTranslation();
    const today = useToday();
    const [editedDay, setEditedDay] = useState(null);
    const [showsPastDays, setShowsPastDays] = useState(false);
    const clearDays = useClearPrayerTimes();
    const days = listMonthDays(month);
    const hasTimes = days.some((day) => timesByDay[day]);
    const hiddenDayCount = hasTimes && !showsPastDays ? Math.max(0, days.indexOf(today)) : 0;

    const earlierDaysButton = hiddenDayCount > 0 && (
        <Button
            label={t('timetable.month.showEarlier')}
            variant="plain"
            isCompact
            onPress={() => setShowsPastDays(true)}
        />
    );
    const emptyState = (
        <EmptyState
            icon={CalendarClock}
            title={t('timetable.month.emptyTitle', { month: formatMonth(month) })}
            message={t('timetable.month.emptyMessage')}
        />
    );
    const footer = hasTimes ? (
        <Button
            label={t('timetable.month.clear')}
            variant="danger"
            requiresConnection
            onPress={() => clearDays(days, formatMonth(month))}
        />
    ) : (
        <Button
            label={t('timetable.month.enterByHand')}
            variant="plain"
            onPress={() => setEditedDay(days.includes(today) ? today : days[0])}
        />
    );
    return (
        <>
            {earlierDaysButton}
            {hasTimes && (
                <View style={styles.headings}>
                    <TimetableHeadings />
                </View>
            )}
            <CardList
                items={hasTimes ? days.slice(hiddenDayCount) : []}
                getKey={(day) => day}
                initialNumToRender={days.length}
                renderRow={(day) => (
                    <TimetableRow
                        day={day}
                        times={timesByDay[day]}
                        isToday={day === today}
                        onPress={() => setEditedDay(day)}
                    />
                )}
                empty={emptyState}
                footer={footer}
            />
            {editedDay && (
                <DaySheet
                    day={editedDay}
                    times={timesByDay[editedDay]}
                    previousTimes={timesByDay[addDays(editedDay, -1)]}
                    onClose={() => setEditedDay(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    headings: { paddingHorizontal: SPACING.gutter, marginBottom: -SPACING.xs },
});
