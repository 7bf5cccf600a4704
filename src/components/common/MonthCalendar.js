import { getWeekday, listMonthDays } from '@rehal/functions/domain/time';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { formatDay, formatList, formatWeekday, WEEKDAYS } from '../../utils/format';
import AppText from './AppText';
import Card from './Card';
import MonthSwitcher from './MonthSwitcher';
import Touchable from './Touchable';

function DayCell({ day, marker, isToday, isSelected, onPress }) {
    const { colors, tones } = useTheme();
    const { tone, icon: Icon, label } = marker ?? {};
    const squareStyle = {
        backgroundColor: tone ? tones[tone].tint : 'transparent',
        borderColor: (isSelected && colors.primary) || (isToday && colors.fieldBorder) || 'transparent',
    };
    return (
        <Touchable
            aria-label={formatList([formatDay(day), label].filter(Boolean))}
            onPress={onPress}
            style={styles.cell}
        >
            <View style={[styles.square, squareStyle]}>
                <AppText variant={tone ? 'captionStrong' : 'caption'} tone={tone} maxFontSizeMultiplier={1.4}>
                    {Number(day.slice(8))}
                </AppText>
                {Icon && <Icon size={12} strokeWidth={2.5} color={tones[tone].text} />}
            </View>
        </Touchable>
    );
}

/** `getMarker(day)` returns { tone, icon, label } for a tinted square, or null. */
export default function MonthCalendar({
    month,
    onMonthChange,
    maxMonth,
    selectedDay,
    onSelectDay,
    getMarker,
}) {
    const today = useToday();
    const days = listMonthDays(month);
    return (
        <Card style={styles.card}>
            <MonthSwitcher month={month} maxMonth={maxMonth} onMonthChange={onMonthChange} />
            <View style={styles.grid}>
                {WEEKDAYS.map((weekday) => (
                    <AppText
                        key={weekday}
                        aria-hidden
                        variant="pill"
                        tone="secondary"
                        isCentered
                        maxFontSizeMultiplier={1.4}
                        style={styles.cell}
                    >
                        {formatWeekday(weekday, 'weekdayNarrow')}
                    </AppText>
                ))}
                {WEEKDAYS.slice(1, getWeekday(days[0])).map((weekday) => (
                    <View key={weekday} style={styles.cell} />
                ))}
                {days.map((day) => (
                    <DayCell
                        key={day}
                        day={day}
                        marker={getMarker(day)}
                        isToday={day === today}
                        isSelected={day === selectedDay}
                        onPress={() => onSelectDay(day)}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 6, paddingBottom: SPACING.md, gap: SPACING.xs },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '14.28%', padding: 2 },
    square: {
        minHeight: LAYOUT.touchTarget - 4,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADIUS.control - 2,
    },
});
