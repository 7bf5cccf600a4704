import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import { ForwardIcon } from './directionalIcons';
import ProgressBar from './ProgressBar';
import Row from './Row';

/** One big figure beside its explanation, over a ProgressBar's `segments` or over `children`. */
export default function FigureCard({
    figure,
    figureTestID,
    tone = 'green',
    title,
    subtitle,
    segments,
    onPress,
    children,
}) {
    const { colors } = useTheme();
    const hasLargeText = useHasLargeText();
    return (
        <Card onPress={onPress}>
            <Row isWrapping={hasLargeText}>
                <AppText testID={figureTestID} variant="figure" tone={tone} maxFontSizeMultiplier={1.3}>
                    {figure}
                </AppText>
                <Column gap="none" isFlexible style={hasLargeText && styles.largeText}>
                    <AppText variant="label">{title}</AppText>
                    {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                </Column>
                {onPress ? <ForwardIcon size={20} color={colors.secondaryText} /> : null}
            </Row>
            {segments ? <ProgressBar label={title} segments={segments} /> : null}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    largeText: { minWidth: '80%' },
});
