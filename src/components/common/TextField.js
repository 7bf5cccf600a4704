import { StyleSheet, TextInput } from 'react-native';
import { SPACING } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/useTheme';
import { MAX_FONT_SCALE } from './AppText';
import FieldFrame, { createFieldStyles, getInputAlignment } from './FieldFrame';

export default function TextField({
    label,
    isLabelHidden,
    value,
    onChange,
    error,
    hint,
    inputRef,
    style,
    ...inputProps
}) {
    const fieldStyles = useStyles(createFieldStyles);
    const { colors } = useTheme();
    return (
        <FieldFrame label={label} isLabelHidden={isLabelHidden} error={error} hint={hint}>
            <TextInput
                ref={inputRef}
                aria-label={label}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                aria-invalid={Boolean(error)}
                value={value ?? ''}
                onChangeText={onChange}
                placeholderTextColor={colors.secondaryText}
                style={[
                    fieldStyles.box,
                    fieldStyles.text,
                    getInputAlignment(),
                    inputProps.multiline && styles.multiline,
                    error && fieldStyles.invalid,
                    style,
                ]}
                {...inputProps}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
