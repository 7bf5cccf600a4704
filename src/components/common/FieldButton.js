import { useTranslation } from 'react-i18next';
import { useStyles, useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import FieldFrame, { createFieldStyles } from './FieldFrame';
import Touchable from './Touchable';

/** A field that shows `text` and opens a picker. */
export default function FieldButton({ text, icon: Icon, onPress, ...frameProps }) {
    const { t } = useTranslation();
    const fieldStyles = useStyles(createFieldStyles);
    const { colors } = useTheme();
    const shownText = text || t('common.choose');
    return (
        <FieldFrame {...frameProps}>
            <Touchable
                aria-label={`${frameProps.label}: ${shownText}`}
                onPress={() => onPress()}
                style={[fieldStyles.box, fieldStyles.row, frameProps.error && fieldStyles.invalid]}
            >
                <AppText tone={text ? 'primary' : 'secondary'} numberOfLines={2} style={fieldStyles.flexible}>
                    {shownText}
                </AppText>
                <Icon size={18} color={colors.secondaryText} />
            </Touchable>
        </FieldFrame>
    );
}
