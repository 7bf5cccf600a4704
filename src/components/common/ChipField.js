import { toggleItem } from '@rehal/functions/domain/arrays';
import { StyleSheet } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Row from './Row';
import Touchable from './Touchable';

/** `options` is a list of { value, label }. With `isMultiple`, `value` is an array. */
export default function ChipField({ options, value, onChange, isMultiple = false, ...frameProps }) {
    const styles = useStyles(createStyles);
    const selectedValues = isMultiple ? value : [value];
    const selectOption = (optionValue) => onChange(isMultiple ? toggleItem(value, optionValue) : optionValue);

    return (
        <FieldFrame {...frameProps}>
            <Row gap="sm" isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={frameProps.label}>
                {options.map((option) => {
                    const isSelected = selectedValues.includes(option.value);
                    return (
                        <Touchable
                            key={String(option.value)}
                            role={isMultiple ? 'checkbox' : 'radio'}
                            aria-checked={isSelected}
                            onPress={() => selectOption(option.value)}
                            style={[styles.chip, isSelected && styles.selectedChip]}
                        >
                            <AppText
                                variant="captionStrong"
                                isCentered
                                style={isSelected && styles.selectedLabel}
                            >
                                {option.label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </Row>
        </FieldFrame>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        chip: {
            minWidth: LAYOUT.touchTarget,
            maxWidth: '100%',
            minHeight: LAYOUT.touchTarget,
            justifyContent: 'center',
            paddingHorizontal: SPACING.md,
            borderWidth: 1,
            borderColor: colors.fieldBorder,
            borderRadius: RADIUS.control,
            backgroundColor: colors.card,
        },
        selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
        selectedLabel: { color: colors.onPrimary },
    });
