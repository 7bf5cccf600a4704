import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { toLatinDigits } from '@rehal/functions/domain/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useStyles } from '../../theme/useTheme';
import FieldFrame, { createFieldStyles } from './FieldFrame';
import IconButton from './IconButton';
import Row from './Row';

/** A whole number that can be stepped or typed. `value` is null while the box is empty. */
export default function StepperField({ value, onChange, min = 0, max, step = 1, inputRef, ...frameProps }) {
    const { t } = useTranslation();
    const fieldStyles = useStyles(createFieldStyles);
    const { label, error } = frameProps;
    const stepBy = (amount) => onChange(Math.min(max, Math.max(min, (value ?? min) + amount)));

    function changeText(text) {
        const digits = toLatinDigits(text);
        if (/^\d{0,6}$/.test(digits)) onChange(digits === '' ? null : Number(digits));
    }

    return (
        <FieldFrame {...frameProps}>
            <Row gap="sm">
                <IconButton
                    icon={Minus}
                    variant="tinted"
                    label={t('common.decrease', { label })}
                    disabled={value <= min}
                    onPress={() => stepBy(-step)}
                />
                <TextInput
                    ref={inputRef}
                    aria-label={label}
                    maxFontSizeMultiplier={1.4}
                    inputMode="numeric"
                    selectTextOnFocus
                    value={String(value ?? '')}
                    onChangeText={changeText}
                    style={[fieldStyles.box, fieldStyles.text, styles.input, error && fieldStyles.invalid]}
                />
                <IconButton
                    icon={Plus}
                    variant="tinted"
                    label={t('common.increase', { label })}
                    disabled={value >= max}
                    onPress={() => stepBy(step)}
                />
            </Row>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: { width: 88, textAlign: 'center' },
});
