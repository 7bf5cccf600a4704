import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import { STEP_MAX_DAYS_ALLOWED } from '@rehal/functions/domain/paths/schemas';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeStep } from '../../utils/paths/describeStep';
import Button from '../common/Button';
import Card from '../common/Card';
import FormField from '../common/FormField';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import StepperField from '../common/StepperField';
import ContentFields from '../tasks/ContentFields';

export default function StepEditorCard({ form, index, stepCount, onMove, onRemove }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const name = `steps.${index}`;
    const number = index + 1;
    const step = useWatch({ control: form.control, name });
    const errors = useFormState({ control: form.control }).errors.steps?.[index] ?? {};
    // Expanding is stored, so that the fields stay open while their error is being corrected.
    if (!isExpanded && Object.keys(errors).some((field) => field !== 'title')) setIsExpanded(true);

    return (
        <Card>
            <FormField
                form={form}
                name={`${name}.title`}
                label={t('paths.step', { number })}
                placeholder={t('paths.editor.stepPlaceholder')}
                hint={step && !isExpanded && describeStep(step)}
            />
            {isExpanded && (
                <>
                    <ContentFields form={form} namePrefix={`${name}.`} />
                    <FormField
                        form={form}
                        name={`${name}.daysAllowed`}
                        as={StepperField}
                        max={STEP_MAX_DAYS_ALLOWED}
                        label={t('paths.editor.daysAllowed')}
                        hint={t('paths.editor.daysAllowedHint')}
                    />
                </>
            )}
            <Row gap="sm" isWrapping>
                <Button
                    label={t('paths.editor.details')}
                    accessibilityLabel={t(
                        isExpanded ? 'paths.editor.hideDetails' : 'paths.editor.showDetails',
                        { number },
                    )}
                    icon={isExpanded ? ChevronUp : ChevronDown}
                    variant="secondary"
                    isCompact
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={styles.detailsButton}
                />
                <IconButton
                    icon={ArrowUp}
                    variant="tinted"
                    label={t('paths.editor.moveUp', { number })}
                    disabled={index === 0}
                    onPress={() => onMove(index - 1)}
                />
                <IconButton
                    icon={ArrowDown}
                    variant="tinted"
                    label={t('paths.editor.moveDown', { number })}
                    disabled={number === stepCount}
                    onPress={() => onMove(index + 1)}
                />
                <IconButton
                    icon={Trash}
                    variant="tinted"
                    tone="red"
                    label={t('paths.editor.removeStep', { number })}
                    disabled={stepCount === 1}
                    onPress={onRemove}
                />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    detailsButton: { marginEnd: 'auto' },
});
