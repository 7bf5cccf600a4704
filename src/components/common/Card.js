import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/useTheme';
import Touchable from './Touchable';

/** `edgeTone` draws a status edge on the leading side. Pass `isPadded={false}` around a ListRow. */
export default function Card({ edgeTone, isPadded = true, onPress, style, ...props }) {
    const styles = useStyles(createStyles);
    const { tones } = useTheme();
    const cardStyle = [
        styles.card,
        isPadded && styles.padded,
        edgeTone && [styles.edge, { borderStartColor: tones[edgeTone].fill }],
        style,
    ];
    return onPress ? (
        <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
    ) : (
        <View style={cardStyle} {...props} />
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: {
            borderRadius: RADIUS.card,
            backgroundColor: colors.card,
            boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05)',
        },
        padded: { padding: SPACING.lg, gap: SPACING.md },
        edge: { borderStartWidth: 4 },
    });
