import { HOUR_MS, MINUTE_MS } from '@rehal/functions/domain/time';
import { mergeMonthRecords, PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../context/deviceStore';
import { useViewer } from '../../context/ViewerContext';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useNearbyPrayerMonths } from '../../hooks/useTimetable';
import { BRAND, FONTS, RADIUS, SPACING } from '../../theme/theme';
import { findNextPrayer } from '../../utils/timetable/findNextPrayer';
import AppText from '../common/AppText';
import ErrorNotice from '../common/ErrorNotice';
import Row from '../common/Row';
import PrayerCardBackground from './PrayerCardBackground';

function describeCountdown(durationMs, t) {
    const values = { hours: Math.floor(durationMs / HOUR_MS), minutes: (durationMs % HOUR_MS) / MINUTE_MS };
    if (durationMs === 0) return t('timetable.card.now');
    if (values.hours === 0) return t('timetable.card.inMinutes', values);
    return t(values.minutes === 0 ? 'timetable.card.inHours' : 'timetable.card.inHoursAndMinutes', values);
}

function CardFrame({ label, style, children }) {
    return (
        <View style={[styles.card, style]}>
            <PrayerCardBackground />
            <AppText variant="caption" style={[styles.text, styles.label]}>
                {label}
            </AppText>
            {children}
        </View>
    );
}

function DayTimes({ times, nextPrayer }) {
    const { t } = useTranslation();
    return (
        <View style={styles.times}>
            {PRAYERS.map((prayer) => {
                const name = t(`timetable.prayers.${prayer}`);
                return (
                    <View
                        key={prayer}
                        accessible
                        role="group"
                        aria-label={t('timetable.prayerAt', { prayer: name, time: times[prayer] })}
                        style={[styles.time, prayer === nextPrayer && styles.nextTime]}
                    >
                        <AppText variant="caption" style={styles.text}>
                            {name}
                        </AppText>
                        <AppText variant="label" style={[styles.text, styles.clockTime]}>
                            {times[prayer]}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

function LoadedCard({ monthRecords }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const now = useCurrentMinute();
    const today = useToday();
    const next = findNextPrayer(monthRecords, timezone, now);
    const times = mergeMonthRecords(monthRecords)[next?.day ?? today];
    if (!next) {
        return (
            <CardFrame label={t('timetable.title')}>
                <AppText variant="label" style={styles.text}>
                    {t(times ? 'timetable.card.noTomorrow' : 'timetable.card.empty')}
                </AppText>
                {times && <DayTimes times={times} />}
            </CardFrame>
        );
    }
    return (
        <CardFrame label={t(next.day > today ? 'timetable.card.nextTomorrow' : 'timetable.card.next')}>
            <Row isWrapping style={styles.headline}>
                <AppText variant="title" style={styles.text}>
                    {t(`timetable.prayers.${next.prayer}`)}
                </AppText>
                <AppText style={styles.text}>{describeCountdown(next.at - now, t)}</AppText>
            </Row>
            <DayTimes times={times} nextPrayer={next.prayer} />
        </CardFrame>
    );
}

export default function PrayerCard() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { data: monthRecords, error, retry } = useNearbyPrayerMonths();
    if (monthRecords) return <LoadedCard monthRecords={monthRecords} />;
    if (error) return <ErrorNotice error={error} onRetry={retry} />;
    return (
        <CardFrame label={t('timetable.title')} style={isOnline && styles.loadingCard}>
            <AppText variant="label" style={styles.text}>
                {t(isOnline ? 'common.loading' : 'timetable.card.offline')}
            </AppText>
        </CardFrame>
    );
}

const styles = StyleSheet.create({
    card: { gap: 2, padding: SPACING.lg, overflow: 'hidden', borderRadius: RADIUS.card },
    // As tall as the loaded card, so that My QR does not move under a thumb.
    loadingCard: { minHeight: 145 },
    text: { color: BRAND.white },
    label: { textTransform: 'uppercase', opacity: 0.9 },
    headline: { alignItems: 'baseline' },
    times: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.sm, marginHorizontal: -SPACING.xs },
    time: {
        flexGrow: 1,
        alignItems: 'center',
        paddingVertical: 6,
        paddingHorizontal: 2,
        borderRadius: RADIUS.control,
    },
    nextTime: { backgroundColor: `${BRAND.navy}73` },
    clockTime: { fontFamily: FONTS.bold },
});
