import { getAttendancePoints } from '@rehal/functions/domain/attendance/statuses';
import { getClockTime } from '@rehal/functions/domain/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useViewer } from '../../context/ViewerContext';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Star from '../common/Star';
import { STATUS_STYLES } from './statusStyles';

export default function ScanConfirmation({ scan }) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const { timezone } = useViewer();
    const { tone, icon: Icon } = STATUS_STYLES[scan.status];
    const { text, tint } = useTheme().tones[tone];
    const title = t(`attendance.myQr.confirmations.${scan.status}`);

    useScreenReaderMessage(title);
    useEffect(() => {
        haptics.playHaptic('success');
    }, [haptics, title]);

    return (
        <Column gap="sm" isCentered role="alert" style={styles.confirmation}>
            <Star size={132} color={tint}>
                <Icon size={56} color={text} />
            </Star>
            <AppText variant="title" tone={tone} isCentered>
                {title}
            </AppText>
            <AppText variant="stat" tone="gold">
                {t('attendance.myQr.pointsEarned', { count: getAttendancePoints(scan.status) })}
            </AppText>
            <AppText variant="caption">
                {t('attendance.methodDetails.qr', { time: getClockTime(scan.at, timezone) })}
            </AppText>
        </Column>
    );
}

const styles = StyleSheet.create({
    confirmation: { paddingVertical: SPACING.lg },
});
