import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Card from './Card';

/** `stats` is a list of { label, value, tone }. */
export default function StatStrip({ stats }) {
    const styles = useStyles(createStyles);
    return (
        <Card isPadded={false} style={styles.strip}>
            {stats.map(({ label, value, tone }, index) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={[styles.stat, index > 0 && styles.divided]}
                >
                    <AppText variant="stat" tone={tone} isCentered>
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
        stat: { flex: 1, paddingHorizontal: 2 },
        divided: { borderStartWidth: 1, borderStartColor: colors.line },
    });
