import { saveStudentSchema } from '@rehal/functions/domain/people/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import SelectField from '../../components/common/SelectField';
import SubmitFooter from '../../components/common/SubmitFooter';
import { showToast } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { useClasses } from '../../hooks/useClasses';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLiveDocument } from '../../hooks/useLiveData';
import { pickChangedValues, useSchemaForm } from '../../hooks/useSchemaForm';
import { findClassWithPupil, toOptions } from '../../utils/people/describePeople';

const EMPTY_FIELDS = { name: '', guardianName: '', guardianPhone: '' };

function StudentForm({ title, student, onSaved }) {
    const { t } = useTranslation();
    const { id: studentId, name, guardianName, guardianPhone, classIds } = student;
    const form = useSchemaForm(saveStudentSchema, { studentId, name, guardianName, guardianPhone, classIds });
    const classes = useClasses().data ?? [];
    const namesakeClass = findClassWithPupil(classes, useWatch({ control: form.control }));
    const saving = useCall('saveStudent');
    const allowLeaving = useDiscardGuard(form.formState.isDirty);

    async function saveStudent(values) {
        const input = studentId ? { studentId, name, ...pickChangedValues(form, values) } : values;
        const response = await saving.run(input);
        if (response && !studentId) showToast(t('people.student.added', { name: values.name }));
        return response;
    }

    const saveAndLeave = form.handleSubmit(async (values) => {
        if (!(await saveStudent(values))) return;
        allowLeaving();
        onSaved();
    });
    const saveAndContinue = form.handleSubmit(async (values) => {
        if (!(await saveStudent(values))) return;
        form.setFocus('name');
        form.reset({ ...values, ...EMPTY_FIELDS });
    });

    const footer = (
        <>
            <SubmitFooter action={saving} label={t('people.student.save')} onPress={saveAndLeave} />
            {!studentId && (
                <Button
                    label={t('people.student.saveAndAdd')}
                    variant="plain"
                    isCompact
                    requiresConnection
                    disabled={saving.isPending}
                    onPress={saveAndContinue}
                />
            )}
        </>
    );
    return (
        <Screen title={title} footer={footer}>
            <Card>
                <FormField
                    form={form}
                    name="name"
                    label={t('people.fullName')}
                    hint={namesakeClass && t('people.student.namesake', { className: namesakeClass.name })}
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <FormField
                    form={form}
                    name="classIds"
                    as={SelectField}
                    isMultiple
                    label={t('people.student.optionalClasses')}
                    hint={studentId && t('people.move.historyHint')}
                    options={toOptions(classes)}
                />
            </Card>
            <Card>
                <FormField
                    form={form}
                    name="guardianName"
                    label={t('people.student.guardianName')}
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <FormField
                    form={form}
                    name="guardianPhone"
                    label={t('people.student.guardianPhone')}
                    inputMode="tel"
                />
            </Card>
        </Screen>
    );
}

export default function StudentEditorScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { studentId, classId } = route.params ?? {};
    const result = useLiveDocument('students', studentId);
    const title = t(studentId ? 'people.student.edit' : 'people.student.new');
    if (studentId && !result.data) return <Screen title={title} result={result} />;
    const student = result.data ?? { ...EMPTY_FIELDS, id: null, classIds: classId ? [classId] : [] };
    return <StudentForm title={title} student={student} onSaved={navigation.goBack} />;
}
