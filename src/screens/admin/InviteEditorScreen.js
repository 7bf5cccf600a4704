import { ROLES } from '@rehal/functions/domain/people/access';
import { formatInviteCode } from '@rehal/functions/domain/people/inviteCode';
import { createInviteSchema, INVITE_MAX_DAYS, INVITE_MAX_USES } from '@rehal/functions/domain/people/schemas';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Card from '../../components/common/Card';
import ChipField from '../../components/common/ChipField';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import SelectField from '../../components/common/SelectField';
import StepperField from '../../components/common/StepperField';
import SubmitFooter from '../../components/common/SubmitFooter';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useClasses } from '../../hooks/useClasses';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useShare } from '../../hooks/useShare';

const DEFAULT_DAYS = 7;
const DEFAULT_USES_BY_ROLE = { student: 30, teacher: 1, admin: 1 };

function CreatedInvite({ code }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const { copyText, shareText } = useShare();
    return (
        <Card>
            <AppText
                testID="invite-code"
                variant="figure"
                tone="blue"
                isCentered
                selectable
                maxFontSizeMultiplier={1.2}
            >
                {code}
            </AppText>
            <AppText tone="secondary" isCentered>
                {t('people.invites.instruction')}
            </AppText>
            <ButtonRow>
                <Button
                    label={t('common.copy')}
                    icon={Copy}
                    variant="secondary"
                    onPress={() => copyText(code)}
                />
                <Button
                    label={t('common.share')}
                    icon={Share2}
                    variant="secondary"
                    onPress={() =>
                        shareText(t('people.invites.message', { institution: institution.name, code }))
                    }
                />
            </ButtonRow>
        </Card>
    );
}

export default function InviteEditorScreen({ route, navigation }) {
    const { t } = useTranslation();
    const classes = useClasses().data ?? [];
    const form = useSchemaForm(createInviteSchema, {
        role: 'student',
        classId: route.params?.classId ?? null,
        days: DEFAULT_DAYS,
        uses: DEFAULT_USES_BY_ROLE.student,
    });
    const creation = useCall('createInvite');
    const [invite, setInvite] = useState(null);

    function changeRole(role) {
        form.setValue('role', role);
        form.setValue('uses', DEFAULT_USES_BY_ROLE[role]);
    }

    if (invite) {
        return (
            <Screen
                title={t('people.invites.code')}
                footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
            >
                <CreatedInvite code={formatInviteCode(invite.code)} />
            </Screen>
        );
    }
    const classOptions = [
        { value: null, label: t('people.invites.noClass') },
        ...classes.map(({ id, name }) => ({ value: id, label: name })),
    ];
    const createInvite = form.handleSubmit(async (values) => setInvite(await creation.run(values)));
    return (
        <Screen
            title={t('people.invites.newTitle')}
            footer={
                <SubmitFooter action={creation} label={t('people.invites.create')} onPress={createInvite} />
            }
        >
            <Card>
                <FormField
                    form={form}
                    name="role"
                    as={ChipField}
                    label={t('people.invites.role')}
                    options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
                    onChange={changeRole}
                />
                <FormField
                    form={form}
                    name="classId"
                    as={SelectField}
                    label={t('people.invites.class')}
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
