import { STAFF_ROLES } from '@rehal/functions/domain/people/access';
import { membershipsByRoles } from '@rehal/functions/domain/people/queries';
import { buildClass } from '@rehal/functions/domain/people/records';
import { LATE_AFTER_MAX_MIN, saveClassSchema } from '@rehal/functions/domain/people/schemas';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import Card from '../../components/common/Card';
import ChipField from '../../components/common/ChipField';
import DateTimeField from '../../components/common/DateTimeField';
import FormField from '../../components/common/FormField';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SelectField from '../../components/common/SelectField';
import StepperField from '../../components/common/StepperField';
import SubmitFooter from '../../components/common/SubmitFooter';
import ConfirmedCallRow from '../../components/people/ConfirmedCallRow';
import { useCall } from '../../hooks/useCall';
import { useClass } from '../../hooks/useClasses';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLiveQuery } from '../../hooks/useLiveData';
import { pickChangedValues, useSchemaForm } from '../../hooks/useSchemaForm';
import { formatWeekday, WEEKDAYS } from '../../utils/format';

function ClassForm({ title, schoolClass, onSaved }) {
    const { t } = useTranslation();
    const { id: classId, name, teacherIds, meetingDays, meetingTime, lateAfterMin } = schoolClass;
    const form = useSchemaForm(saveClassSchema, {
        classId,
        name,
        teacherIds,
        meetingDays,
        meetingTime,
        lateAfterMin,
    });
    const staff = useLiveQuery(membershipsByRoles, { status: 'active', roles: STAFF_ROLES }).data ?? [];
    const saving = useCall('saveClass');
    const allowLeaving = useDiscardGuard(form.formState.isDirty);

    function leaveEditor(savedClassId) {
        allowLeaving();
        onSaved(savedClassId);
    }

    async function saveClass(values) {
        const input = classId ? { classId, name, ...pickChangedValues(form, values) } : values;
        const response = await saving.run(input);
        if (response) leaveEditor(response.classId);
    }

    return (
        <Screen
            title={title}
            footer={
                <SubmitFooter
                    action={saving}
                    label={t('people.classEditor.save')}
                    onPress={form.handleSubmit(saveClass)}
                />
            }
        >
            <Card>
                <FormField
                    form={form}
                    name="name"
                    label={t('people.classEditor.name')}
                    autoCapitalize="words"
                />
                <FormField
                    form={form}
                    name="teacherIds"
                    as={SelectField}
                    isMultiple
                    label={t('people.classEditor.teachers')}
                    options={staff.map((member) => ({
                        value: member.id,
                        label: member.displayName,
                        description: member.email,
                    }))}
                />
            </Card>
            <Card>
                <FormField
                    form={form}
                    name="meetingDays"
                    as={ChipField}
                    isMultiple
                    label={t('people.classEditor.meetingDays')}
                    options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
                />
                <FormField
                    form={form}
                    name="meetingTime"
                    as={DateTimeField}
                    mode="time"
                    isClearable
                    label={t('people.classEditor.meetingTime')}
                />
                <FormField
                    form={form}
                    name="lateAfterMin"
                    as={StepperField}
                    step={5}
                    max={LATE_AFTER_MAX_MIN}
                    label={t('people.classEditor.lateAfterMin')}
                />
            </Card>
            {classId && !schoolClass.isArchived && (
                <RowGroup>
                    <ConfirmedCallRow
                        callName="archiveClass"
                        input={{ classId }}
                        values={{ name }}
                        icon={Archive}
                        tone="red"
                        onDone={() => leaveEditor(classId)}
                    />
                </RowGroup>
            )}
        </Screen>
    );
}

export default function ClassEditorScreen({ route, navigation }) {
    const { t } = useTranslation();
    const existingClassId = route.params?.classId;
    const result = useClass(existingClassId);
    const title = t(existingClassId ? 'people.classEditor.editTitle' : 'people.classEditor.newTitle');
    if (existingClassId && !result.data) return <Screen title={title} result={result} />;
    return (
        <ClassForm
            title={title}
            schoolClass={result.data ?? buildClass({ id: null, name: '' })}
            onSaved={(classId) => navigation.popTo('Class', { classId })}
        />
    );
}
