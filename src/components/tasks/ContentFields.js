import { TASK_MAX_POINTS, TASK_TYPES } from '@rehal/functions/domain/tasks/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipField from '../common/ChipField';
import FormField from '../common/FormField';
import StepperField from '../common/StepperField';
import PassageField from '../memorisation/PassageField';

const POINTS_STEP = 5;

/** The fields after the title that a task and a path step share. `namePrefix` locates a nested step. */
export default function ContentFields({ form, namePrefix = '' }) {
    const { t } = useTranslation();
    const type = useWatch({ control: form.control, name: `${namePrefix}type` });
    const getFieldProps = (field) => ({ form, name: namePrefix + field, label: t(`tasks.editor.${field}`) });
    return (
        <>
            <FormField
                {...getFieldProps('type')}
                as={ChipField}
                options={TASK_TYPES.map((value) => ({ value, label: t(`tasks.types.${value}`) }))}
            />
            {type === 'memorisation' && <FormField {...getFieldProps('passage')} as={PassageField} />}
            <FormField
                {...getFieldProps('points')}
                as={StepperField}
                max={TASK_MAX_POINTS}
                step={POINTS_STEP}
            />
            <FormField {...getFieldProps('description')} multiline />
        </>
    );
}
