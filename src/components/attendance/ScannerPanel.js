import CameraOff from 'lucide-react-native/icons/camera-off';
import Lock from 'lucide-react-native/icons/lock';
import Scan from 'lucide-react-native/icons/scan';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../context/deviceStore';
import { useServices } from '../../context/ServicesContext';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useKeepAwakeUntilIdle } from '../../hooks/useKeepAwake';
import { useScanner } from '../../hooks/useScanner';
import { RADIUS, SPACING, THEMES } from '../../theme/theme';
import { ThemeContext } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import Notice from '../common/Notice';
import ScanBanner from './ScanBanner';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function PanelMessage({ icon: Icon, title, message, children }) {
    return (
        <ThemeContext value={THEMES.dark}>
            <Column gap="sm" isCentered role="status" style={styles.message}>
                <Icon size={28} color={THEMES.dark.colors.secondaryText} />
                <AppText variant="label" isCentered maxFontSizeMultiplier={1.3}>
                    {title}
                </AppText>
                <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3}>
                    {message}
                </AppText>
                {children}
            </Column>
        </ThemeContext>
    );
}

function CameraPreview({ outcome, onBarcode }) {
    const { t } = useTranslation();
    const { camera, links } = useServices();
    const isVisible = useIsVisible();
    const { status, reportFailure } = useCameraStatus(isVisible);
    // A teacher who scans a queue does not touch the screen, which may lock after 30 s.
    useKeepAwakeUntilIdle(outcome);

    if (status === 'unavailable') {
        return (
            <PanelMessage
                icon={CameraOff}
                title={t('attendance.scan.noCamera')}
                message={t('attendance.scan.noCameraHint')}
            >
                {links.openSystemSettings && (
                    <Button
                        label={t('common.openSettings')}
                        variant="secondary"
                        isCompact
                        onPress={links.openSystemSettings}
                    />
                )}
            </PanelMessage>
        );
    }
    // Only one preview can be active, so the camera is unmounted while another screen covers this one.
    return (
        <>
            {status === 'ready' && isVisible && (
                <camera.CameraView
                    facing="back"
                    barcodeScannerSettings={SCANNER_SETTINGS}
                    onBarcodeScanned={onBarcode}
                    onMountError={reportFailure}
                    style={StyleSheet.absoluteFill}
                />
            )}
            <Column
                accessible
                role="img"
                aria-label={t('attendance.scan.viewfinder')}
                style={styles.viewfinder}
            >
                <Scan size={136} strokeWidth={0.5} color={THEMES.dark.colors.text} />
            </Column>
        </>
    );
}

/** Its height changes only when the teacher asks, so a dropped connection moves no row. */
function ScannerPanel({ sessionId, roster, isOpen, onScanned }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [isExpanded, setIsExpanded] = useState(isOnline);
    const { outcome, handleBarcode } = useScanner(sessionId, onScanned);

    if (!isExpanded) {
        return isOnline ? (
            <Notice
                icon={Scan}
                message={t('attendance.scan.backOnline')}
                actionLabel={t('attendance.scan.start')}
                onAction={() => setIsExpanded(true)}
            />
        ) : (
            <Notice tone="amber" icon={WifiOff} message={t('attendance.scan.offline')} />
        );
    }
    return (
        <Column isCentered style={styles.panel}>
            {!isOpen && (
                <PanelMessage
                    icon={Lock}
                    title={t('attendance.scan.results.session_closed')}
                    message={t('attendance.scan.advice.session_closed')}
                />
            )}
            {isOpen && !isOnline && (
                <PanelMessage
                    icon={WifiOff}
                    title={t('attendance.scan.offline')}
                    message={t('attendance.scan.offlineHint')}
                />
            )}
            {isOpen && isOnline && <CameraPreview outcome={outcome} onBarcode={handleBarcode} />}
            {/* The key remounts the alert, so that a result with unchanged text is announced again. */}
            {outcome && (
                <ScanBanner key={outcome.index} outcome={outcome} name={roster[outcome.studentId]?.name} />
            )}
        </Column>
    );
}

export default memo(ScannerPanel);

const styles = StyleSheet.create({
    panel: {
        height: 208,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: THEMES.dark.colors.card,
    },
    message: { paddingHorizontal: SPACING.lg },
    viewfinder: { marginBottom: 44 },
});
