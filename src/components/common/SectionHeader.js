import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Pill from './Pill';
import Row from './Row';

export default function SectionHeader({ title, count, tone = 'blue', action }) {
    const { text } = useTheme().tones[tone];
    return (
        <Row gap="sm" isWrapping={Boolean(action)} style={styles.header}>
            <View style={[styles.dash, { backgroundColor: text }]} />
            <AppText
                role="heading"
                aria-level={2}
                variant="captionStrong"
                tone="secondary"
                maxFontSizeMultiplier={1.4}
                style={styles.title}
            >
                {title}
            </AppText>
            {count !== undefined && <Pill label={String(count)} tone={tone} />}
            {action ? <View style={styles.action}>{action}</View> : null}
        </Row>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 26, marginTop: SPACING.xs },
    dash: { width: 16, height: 2, borderRadius: 1 },
    title: { flexShrink: 1, textTransform: 'uppercase' },
    action: { marginStart: 'auto' },
});
