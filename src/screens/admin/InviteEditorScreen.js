import { ROLES } from '@rehal/functions/domain/people/access';
import { createInviteSchema, INVITE_MAX_DAYS, INVITE_MAX_USES } from '@rehal/functions/domain/people/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ChipField from '../../components/common/ChipField';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import SelectField from '../../components/common/SelectField';
import StepperField from '../../components/common/StepperField';
import SubmitFooter from '../../components/common/SubmitFooter';
import InviteCodeCard from '../../components/people/InviteCodeCard';
import { useCall } from '../../hooks/useCall';
import { useClasses } from '../../hooks/useClasses';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toOptions } from '../../utils/people/describePeople';

const DEFAULT_DAYS = 7;
const DEFAULT_USES_BY_ROLE = { student: 30, teacher: 1, admin: 1 };

export default function InviteEditorScreen({ route, navigation }) {
    const { t } = useTranslation();
    const classes = useClasses().data ?? [];
    const initialRole = route.params?.role === 'teacher' ? 'teacher' : 'student';
    const form = useSchemaForm(createInviteSchema, {
        role: initialRole,
        classId: route.params?.classId ?? null,
        days: DEFAULT_DAYS,
        uses: DEFAULT_USES_BY_ROLE[initialRole],
    });
    const role = useWatch({ control: form.control, name: 'role' });
    const creation = useCall('createInvite');
    const [invite, setInvite] = useState(null);

    function changeRole(newRole) {
        form.setValue('role', newRole);
        form.setValue('uses', DEFAULT_USES_BY_ROLE[newRole]);
    }

    if (invite) {
        return (
            <Screen
                title={t('people.invites.code')}
                footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
            >
                <InviteCodeCard code={invite.code} caption={t('people.invites.instruction')} />
            </Screen>
        );
    }
    const classOptions = [{ value: null, label: t('people.noClass') }, ...toOptions(classes)];
    const createInvite = form.handleSubmit(async (values) => setInvite(await creation.run(values)));
    return (
        <Screen
            title={t('people.invites.new')}
            footer={
                <SubmitFooter action={creation} label={t('people.invites.create')} onPress={createInvite} />
            }
        >
            <Card>
                <FormField
                    form={form}
                    name="role"
                    as={ChipField}
                    label={t('people.role')}
                    hint={t(`people.member.roleHints.${role}`)}
                    options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
                    onChange={changeRole}
                />
                <FormField
                    form={form}
                    name="classId"
                    as={SelectField}
                    label={t('people.class')}
                    options={classOptions}
                />
                <FormField
                    form={form}
                    name="days"
                    as={StepperField}
                    min={1}
                    max={INVITE_MAX_DAYS}
                    label={t('people.invites.days')}
                />
                <FormField
                    form={form}
                    name="uses"
                    as={StepperField}
                    min={1}
                    max={INVITE_MAX_USES}
                    label={t('people.invites.uses')}
                />
            </Card>
        </Screen>
    );
}
