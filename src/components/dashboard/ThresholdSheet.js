import { getAttentionPercent } from '@rehal/functions/domain/reports/attention';
import { ATTENTION_MAX_PERCENT, setAttentionThresholdSchema } from '@rehal/functions/domain/reports/schemas';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import StepperField from '../common/StepperField';
import SubmitFooter from '../common/SubmitFooter';

export default function ThresholdSheet({ onClose }) {
    const { t } = useTranslation();
    const attentionPercent = getAttentionPercent(useViewer().institution);
    const form = useSchemaForm(setAttentionThresholdSchema, { attentionPercent });
    const saving = useCall('setAttentionThreshold');
    const saveThreshold = form.handleSubmit(async (values) => {
        if (await saving.run(values)) onClose();
    });
    return (
        <Sheet
            title={t('dashboard.threshold.title')}
            onClose={onClose}
            footer={<SubmitFooter action={saving} label={t('common.save')} onPress={saveThreshold} />}
        >
            <FormField
                form={form}
                name="attentionPercent"
                as={StepperField}
                label={t('dashboard.threshold.label')}
                hint={t('dashboard.threshold.hint')}
                max={ATTENTION_MAX_PERCENT}
                step={5}
            />
        </Sheet>
    );
}
