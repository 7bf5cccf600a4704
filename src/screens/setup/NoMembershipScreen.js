import {
    createInstitutionSchema,
    INSTITUTION_TYPES,
    joinWithInviteSchema,
} from '@rehal/functions/domain/people/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ChipField from '../../components/common/ChipField';
import Column from '../../components/common/Column';
import FormField from '../../components/common/FormField';
import Notice from '../../components/common/Notice';
import ScreenFrame from '../../components/common/ScreenFrame';
import SegmentedControl from '../../components/common/SegmentedControl';
import SubmitFooter from '../../components/common/SubmitFooter';
import TimeZoneField from '../../components/people/TimeZoneField';
import { useAuthStore } from '../../context/authStore';
import { useServices } from '../../context/ServicesContext';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/useSignOut';
import { LAYOUT } from '../../theme/theme';

function JoinFields({ form }) {
    const { t } = useTranslation();
    return (
        <Card>
            <FormField
                form={form}
                name="code"
                label={t('people.setup.code')}
                hint={t('people.setup.codeHint')}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <FormField
                form={form}
                name="displayName"
                label={t('people.setup.joinName')}
                hint={t('people.setup.joinNameHint')}
                autoCapitalize="words"
            />
        </Card>
    );
}

function CreateFields({ form }) {
    const { t } = useTranslation();
    const typeOptions = INSTITUTION_TYPES.map((value) => ({
        value,
        label: t(`people.setup.types.${value}`),
    }));
    return (
        <Card>
            <FormField
                form={form}
                name="displayName"
                label={t('profile.name')}
                autoComplete="name"
                autoCapitalize="words"
            />
            <FormField
                form={form}
                name="name"
                label={t('people.setup.institutionName')}
                autoCapitalize="words"
            />
            <FormField
                form={form}
                name="type"
                as={ChipField}
                label={t('people.setup.type')}
                options={typeOptions}
            />
            <FormField form={form} name="timezone" as={TimeZoneField} label={t('people.setup.timezone')} />
        </Card>
    );
}

export default function NoMembershipScreen({ memberships }) {
    const { t } = useTranslation();
    const { locale } = useServices();
    const email = useAuthStore((state) => state.user?.email);
    const signOut = useSignOut();
    const [mode, setMode] = useState('join');
    const modes = {
        join: {
            form: useSchemaForm(joinWithInviteSchema, { code: '', displayName: '' }),
            call: useCall('joinWithInvite'),
        },
        create: {
            form: useSchemaForm(createInstitutionSchema, {
                displayName: '',
                name: '',
                type: 'mosque',
                timezone: locale.getDeviceTimeZone(),
            }),
            call: useCall('createInstitution'),
        },
    };
    const { form, call } = modes[mode];

    const footer = (
        <SubmitFooter
            action={call}
            label={t(`people.setup.${mode}`)}
            onPress={form.handleSubmit((values) => call.run(values))}
        />
    );
    return (
        <ScreenFrame isCentered maxWidth={LAYOUT.formWidth} footer={footer}>
            <Column gap="xs" isCentered>
                <BrandMark size={56} />
                <AppText role="heading" variant="title" isCentered>
                    {t('people.setup.title')}
                </AppText>
                <AppText variant="caption" isCentered>
                    {t('people.setup.signedInAs', { email })}
                </AppText>
            </Column>
            {memberships.length > 0 && <Notice tone="amber" message={t('people.setup.removed')} />}
            <SegmentedControl
                label={t('people.setup.mode')}
                options={Object.keys(modes).map((value) => ({ value, label: t(`people.setup.${value}Tab`) }))}
                value={mode}
                onChange={setMode}
            />
            {mode === 'join' ? <JoinFields form={form} /> : <CreateFields form={form} />}
            <Button label={t('profile.signOut')} variant="plain" isCompact onPress={signOut.run} />
        </ScreenFrame>
    );
}
