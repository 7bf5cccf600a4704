import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { LAYOUT } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/useTheme';
import { createFieldStyles, getInputAlignment } from './FieldFrame';
import IconButton from './IconButton';

function SearchField({ label, value, onChange }) {
    const { t } = useTranslation();
    const fieldStyles = useStyles(createFieldStyles);
    const { colors } = useTheme();
    return (
        <View style={styles.container}>
            <TextInput
                role="searchbox"
                aria-label={label}
                maxFontSizeMultiplier={1.4}
                placeholder={label}
                placeholderTextColor={colors.secondaryText}
                value={value}
                onChangeText={onChange}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                style={[fieldStyles.box, fieldStyles.text, getInputAlignment(), styles.input]}
            />
            <View aria-hidden style={styles.icon}>
                <Search size={18} color={colors.secondaryText} />
            </View>
            {value !== '' && (
                <IconButton
                    icon={X}
                    variant="plain"
                    tone="grey"
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
                    style={styles.clearButton}
                />
            )}
        </View>
    );
}

export default memo(SearchField);

const styles = StyleSheet.create({
    container: { justifyContent: 'center' },
    input: { paddingHorizontal: LAYOUT.touchTarget },
    icon: { position: 'absolute', start: 14, pointerEvents: 'none' },
    clearButton: { position: 'absolute', end: 0 },
});
