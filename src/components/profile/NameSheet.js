import { updateProfileSchema } from '@rehal/functions/domain/people/schemas';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveUserName } from '../../hooks/useUserName';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import SubmitFooter from '../common/SubmitFooter';

export default function NameSheet({ onClose }) {
    const { t } = useTranslation();
    const { displayName } = useViewer().membership;
    const form = useSchemaForm(updateProfileSchema, { displayName });
    const saving = useCall('updateProfile');
    const saveUserName = useSaveUserName();
    const saveName = form.handleSubmit(async (values) => {
        if (!(await saving.run(values))) return;
        saveUserName(values.displayName);
        onClose();
    });
    return (
        <Sheet
            title={t('profile.editName')}
            onClose={onClose}
            footer={<SubmitFooter action={saving} label={t('common.save')} onPress={saveName} />}
        >
            <FormField
                form={form}
                name="displayName"
                label={t('profile.name')}
                autoComplete="name"
                autoCapitalize="words"
                autoFocus
            />
        </Sheet>
    );
}
