import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { BRAND, SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { POINTER_ONLY_PROPS, SWITCH_KEY_PROPS } from './keyboardProps';
import ListRow from './ListRow';
import Row from './Row';

// react-native-web's switch is 20 px tall by default, and has its own prop for the thumb's colour when on.
const PLATFORM_PROPS = Platform.select({ web: { activeThumbColor: BRAND.white, style: { height: 26 } } });

/** A ListRow with the platform's switch. A tap on the text toggles it too. */
export default function SwitchRow({ title, subtitle, leading, value, onChange }) {
    const { tones } = useTheme();
    const hasLargeText = useHasLargeText();
    return (
        <Row gap="xs" isWrapping={hasLargeText} style={[styles.row, hasLargeText && styles.largeRow]}>
            <Pressable
                onPress={() => onChange(!value)}
                style={hasLargeText ? styles.largeLabel : styles.label}
                {...POINTER_ONLY_PROPS}
            >
                <ListRow title={title} subtitle={subtitle} leading={leading} />
            </Pressable>
            <Switch
                aria-label={title}
                value={value}
                onValueChange={onChange}
                thumbColor={BRAND.white}
                trackColor={{ false: tones.grey.fill, true: tones.blue.fill }}
                {...PLATFORM_PROPS}
                {...SWITCH_KEY_PROPS}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingEnd: SPACING.lg },
    largeRow: { justifyContent: 'flex-end', paddingBottom: SPACING.md },
    label: { flex: 1 },
    largeLabel: { width: '100%' },
});
