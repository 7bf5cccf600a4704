import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { RADIUS, SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { formatList } from '../../utils/format';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import { STATUS_STYLES } from './statusStyles';

const STYLES_BY_KIND = {
    present: STATUS_STYLES.present,
    late: STATUS_STYLES.late,
    already_marked: { tone: 'blue', icon: CheckCheck },
    expired: { tone: 'red', icon: TimerOff },
    foreign: { tone: 'red', icon: CircleAlert },
    session_closed: { tone: 'red', icon: Lock },
    failed: { tone: 'red', icon: WifiOff },
};

/** `name` is missing for a code that was refused. */
export default function ScanBanner({ outcome, name }) {
    const { t } = useTranslation();
    const { tone, icon: Icon } = STYLES_BY_KIND[outcome.kind];
    const { text, tint } = useTheme().tones[tone];
    const result = t(`attendance.scan.results.${outcome.kind}`, { points: outcome.points });
    const advice = tone === 'red' && t(`attendance.scan.advice.${outcome.kind}`);
    const lines = [name, result, advice].filter(Boolean);
    useScreenReaderMessage(formatList(lines));

    return (
        <Row role="alert" style={[styles.banner, { backgroundColor: tint }]}>
            <Icon size={24} color={text} />
            <Column gap="none" isFlexible>
                {lines.map((line, index) => (
                    <AppText
                        key={index}
                        variant={index === 0 ? 'stat' : 'captionStrong'}
                        tone={tone}
                        numberOfLines={index + 1}
                        maxFontSizeMultiplier={1.4}
                    >
                        {line}
                    </AppText>
                ))}
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({
    banner: {
        position: 'absolute',
        start: SPACING.sm,
        end: SPACING.sm,
        bottom: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingVertical: 6,
        borderRadius: RADIUS.control,
    },
});
