import { buildTokenPayload, QR_ROTATION_MS } from '@rehal/functions/domain/attendance/qrPayload';
import { SECOND_MS } from '@rehal/functions/domain/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../../context/ServicesContext';
import { useQrToken } from '../../hooks/useQrToken';
import { BRAND, RADIUS } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ErrorNotice from '../common/ErrorNotice';
import Row from '../common/Row';

const MAX_FRAME_SIZE = 288;

// The code has 29 modules a side, and a decoder needs 4 more of white on each.
const CODE_SIZE_RATIO = 29 / 37;

/** Fetches codes, and keeps the screen awake and bright, for as long as it is mounted. */
export default function RotatingQrCode({ onIssued }) {
    const { t } = useTranslation();
    const { colors, tones } = useTheme();
    const { display } = useServices();
    const { width, height } = useWindowDimensions();
    const { nonce, error } = useQrToken(onIssued);
    const frameSize = Math.min(MAX_FRAME_SIZE, width * 0.75, height * 0.42);

    useEffect(() => display.keepScreenBright(), [display]);

    if (error && !nonce) return <ErrorNotice error={error} />;
    return (
        <Column isCentered>
            <Column
                isCentered
                accessible
                role="img"
                aria-label={t(nonce ? 'attendance.myQr.code' : 'common.loading')}
                style={[styles.frame, { width: frameSize, height: frameSize }]}
            >
                {nonce ? (
                    <QRCode
                        value={buildTokenPayload(nonce)}
                        size={frameSize * CODE_SIZE_RATIO}
                        color={BRAND.navy}
                        backgroundColor={BRAND.white}
                    />
                ) : (
                    <ActivityIndicator aria-hidden size="large" color={BRAND.blue} />
                )}
            </Column>
            <Row>
                <CountdownCircleTimer
                    key={nonce}
                    isPlaying={Boolean(nonce)}
                    duration={QR_ROTATION_MS / SECOND_MS}
                    updateInterval={0.25}
                    size={52}
                    strokeWidth={5}
                    colors={tones.blue.fill}
                    trailColor={colors.line}
                >
                    {({ remainingTime }) => (
                        <AppText role="timer" variant="label" allowFontScaling={false}>
                            {remainingTime}
                        </AppText>
                    )}
                </CountdownCircleTimer>
                <Column gap="none" style={styles.instruction}>
                    <AppText variant="label">
                        {t(nonce ? 'attendance.myQr.instruction' : 'attendance.myQr.loading')}
                    </AppText>
                    <AppText variant="caption">{t('attendance.myQr.rotation')}</AppText>
                </Column>
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: RADIUS.card, backgroundColor: BRAND.white },
    instruction: { flexShrink: 1 },
});
