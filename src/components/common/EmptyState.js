import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Star from './Star';

export default function EmptyState({ icon: Icon, tone = 'blue', title, message, actionLabel, onAction }) {
    const { text, tint } = useTheme().tones[tone];
    return (
        <Card style={styles.card}>
            <Star size={76} color={tint}>
                <Icon size={28} color={text} />
            </Star>
            <Column gap="xs" style={styles.text}>
                <AppText variant="heading" isCentered>
                    {title}
                </AppText>
                {message ? (
                    <AppText tone="secondary" isCentered>
                        {message}
                    </AppText>
                ) : null}
            </Column>
            {onAction ? <Button label={actionLabel} isCompact onPress={onAction} /> : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingVertical: SPACING.xl },
    text: { width: '100%', maxWidth: 360 },
});
