import { StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../../theme/useTheme';
import FieldFrame, { createFieldStyles } from './FieldFrame';

export default function DateTimeField({ mode, value, onChange, min, max, inputRef, ...frameProps }) {
    const fieldStyles = useStyles(createFieldStyles);
    const { isDark } = useTheme();
    const { paddingHorizontal, ...boxStyle } = StyleSheet.flatten([
        fieldStyles.box,
        fieldStyles.text,
        frameProps.error && fieldStyles.invalid,
    ]);
    const style = {
        ...boxStyle,
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        paddingInline: paddingHorizontal,
        colorScheme: isDark ? 'dark' : 'light',
    };
    return (
        <FieldFrame {...frameProps}>
            <input
                ref={inputRef}
                type={mode}
                aria-label={frameProps.label}
                value={value ?? ''}
                min={min}
                max={max}
                onChange={(event) => onChange(event.target.value || null)}
                style={style}
            />
        </FieldFrame>
    );
}
