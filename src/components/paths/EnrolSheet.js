import { enrolInPathSchema } from '@rehal/functions/domain/paths/schemas';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Card from '../common/Card';
import Sheet from '../common/Sheet';
import SubmitFooter from '../common/SubmitFooter';
import TargetFields from '../tasks/TargetFields';

export default function EnrolSheet({ path, classes, onClose }) {
    const { t } = useTranslation();
    const classId = classes.length === 1 ? classes[0].id : null;
    const form = useSchemaForm(enrolInPathSchema, { pathId: path.id, classId, studentIds: null });
    const enrolling = useCall('enrolInPath');

    async function enrolPupils(values) {
        const response = await enrolling.run(values);
        if (!response) return;
        showToast(t('paths.enrol.enrolled', { count: response.enrolledCount }));
        onClose();
    }

    return (
        <Sheet
            title={t('paths.enrol.title')}
            subtitle={t('paths.enrol.hint')}
            onClose={onClose}
            footer={
                <SubmitFooter
                    action={enrolling}
                    label={t('paths.enrol.confirm')}
                    onPress={form.handleSubmit(enrolPupils)}
                />
            }
        >
            <Card>
                <TargetFields form={form} classes={classes} />
            </Card>
        </Sheet>
    );
}
