import { updateInstitutionSchema } from '@rehal/functions/domain/people/schemas';
import { useTranslation } from 'react-i18next';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SubmitFooter from '../../components/common/SubmitFooter';
import InstitutionFields from '../../components/people/InstitutionFields';
import RecountTotalsCard from '../../components/people/RecountTotalsCard';
import { showToast } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export default function InstitutionSettingsScreen({ navigation }) {
    const { t } = useTranslation();
    const { name, timezone, type } = useViewer().institution;
    const form = useSchemaForm(updateInstitutionSchema, { name, timezone });
    const saving = useCall('updateInstitution');
    const allowLeaving = useDiscardGuard(form.formState.isDirty);

    const saveInstitution = form.handleSubmit(async (values) => {
        if (!(await saving.run(values))) return;
        showToast(t('people.institution.saved'));
        allowLeaving();
        navigation.goBack();
    });

    return (
        <Screen
            title={t(`people.institution.titles.${type}`)}
            footer={<SubmitFooter action={saving} label={t('common.save')} onPress={saveInstitution} />}
        >
            <Card>
                <InstitutionFields form={form} timezoneHint={t('people.institution.timezoneHint')} />
            </Card>
            <SectionHeader title={t('people.recount.title')} tone="grey" />
            <RecountTotalsCard />
        </Screen>
    );
}
