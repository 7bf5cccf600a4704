import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Card from './Card';

/** `stats` is a list of { label, value, tone }. */
export default function StatStrip({ stats }) {
    const styles = useStyles(createStyles);
    const hasLargeText = useHasLargeText();
    return (
        <Card isPadded={false} style={[styles.strip, hasLargeText && styles.wrapping]}>
            {stats.map(({ label, value, tone }, index) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={hasLargeText ? styles.largeStat : [styles.stat, index > 0 && styles.divided]}
                >
                    <AppText variant="stat" tone={tone} isCentered maxFontSizeMultiplier={1.4}>
                        {value}
                    </AppText>
                    <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
                        {label}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        strip: { flexDirection: 'row', paddingVertical: SPACING.md },
        wrapping: { flexWrap: 'wrap', rowGap: SPACING.sm },
        stat: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
        largeStat: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
        divided: { borderStartWidth: 1, borderStartColor: colors.line },
    });
