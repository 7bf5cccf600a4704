import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { formatDay, formatList } from '../../utils/format';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

// Six columns share a phone's width.
const MAX_FONT_SCALE = 1.2;

function CellText({ style, ...textProps }) {
    return (
        <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.figures, style]}
            {...textProps}
        />
    );
}

function TimeCell({ time, storedTime = time }) {
    const isReplaced = storedTime !== time;
    return (
        <View style={styles.timeCell}>
            <CellText
                variant={isReplaced ? 'captionStrong' : 'caption'}
                tone={isReplaced ? 'amber' : 'primary'}
            >
                {time}
            </CellText>
            {isReplaced && <CellText style={styles.replacedTime}>{storedTime}</CellText>}
        </View>
    );
}

export function TimetableHeadings() {
    const { t } = useTranslation();
    return (
        <View aria-hidden style={styles.columns}>
            <View style={styles.dayCell} />
            {PRAYERS.map((prayer) => (
                <View key={prayer} style={styles.timeCell}>
                    <AppText
                        variant="pill"
                        tone="secondary"
                        allowFontScaling={false}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {t(`timetable.prayers.${prayer}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

/** One day. `times` may be missing, and `storedTimes` are struck through where they differ. */
export default function TimetableRow({ day, times, storedTimes, isToday = false, onPress }) {
    const { t } = useTranslation();
    const { tones } = useTheme();

    function describeTime(prayer) {
        const values = {
            prayer: t(`timetable.prayers.${prayer}`),
            time: times[prayer],
            storedTime: storedTimes?.[prayer],
        };
        return t(
            storedTimes && values.storedTime !== values.time
                ? 'timetable.prayerReplaced'
                : 'timetable.prayerAt',
            values,
        );
    }

    const Container = onPress ? Touchable : View;
    return (
        <Container
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={formatList([
                formatDay(day),
                ...(times ? PRAYERS.map(describeTime) : [t('timetable.month.addTimes')]),
            ])}
            onPress={onPress}
            style={[styles.columns, styles.row, isToday && { backgroundColor: tones.blue.tint }]}
        >
            <View style={styles.dayCell}>
                <CellText variant="captionStrong" tone={isToday ? 'blue' : 'primary'}>
                    {formatDay(day, 'short')}
                </CellText>
                <CellText>{isToday ? t('common.today') : formatDay(day, 'weekdayShort')}</CellText>
            </View>
            {times ? (
                PRAYERS.map((prayer) => (
                    <TimeCell key={prayer} time={times[prayer]} storedTime={storedTimes?.[prayer]} />
                ))
            ) : (
                <View style={styles.timeCell}>
                    <CellText variant="captionStrong" tone="blue">
                        {t('timetable.month.addTimes')}
                    </CellText>
                </View>
            )}
        </Container>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.md, paddingEnd: SPACING.xs },
    row: { minHeight: LAYOUT.touchTarget, paddingVertical: 6 },
    dayCell: { width: 52 },
    timeCell: { flex: 1, alignItems: 'center' },
    figures: { fontVariant: ['tabular-nums'] },
    replacedTime: { textDecorationLine: 'line-through' },
});
