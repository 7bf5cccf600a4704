import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';

export default function Divider() {
    return <View style={useStyles(createStyles).divider} />;
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.line },
    });
