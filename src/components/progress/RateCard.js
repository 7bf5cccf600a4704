import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { formatList, formatPercent } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import ProgressRing from '../common/ProgressRing';

/** `rate` is a fraction, or null with no records. */
export default function RateCard({ title, detail, rate, tone, onPress }) {
    return (
        <Card
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={formatList([title, formatPercent(rate), detail])}
            onPress={onPress}
            style={styles.card}
        >
            <ProgressRing fraction={rate ?? 0} size={78} thickness={8} tone={tone}>
                <AppText variant="label" maxFontSizeMultiplier={1.3}>
                    {formatPercent(rate)}
                </AppText>
            </ProgressRing>
            <Column gap="none">
                <AppText variant="label" isCentered maxFontSizeMultiplier={1.4}>
                    {title}
                </AppText>
                <AppText variant="caption" isCentered>
                    {detail}
                </AppText>
            </Column>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
});
