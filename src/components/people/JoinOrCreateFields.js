import { INSTITUTION_TYPES } from '@rehal/functions/domain/people/schemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import { joinDetails } from '../../utils/format';
import Card from '../common/Card';
import ChipField from '../common/ChipField';
import FormField from '../common/FormField';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import InstitutionFields from './InstitutionFields';

const MODES = ['join', 'create'];

function NameFields({ form, preview, isClassCode, isForChild, setIsForChild }) {
    const { t } = useTranslation();
    const { institutionName, className, studentName, role, isMember } = preview.data;
    const isPupil = isClassCode && !isForChild;
    const roleName = role !== 'student' && t(`common.roles.${role}`);
    return (
        <>
            <Notice
                tone="green"
                icon={CircleCheck}
                message={joinDetails(studentName, roleName, className, institutionName)}
            />
            {isClassCode && (
                <ChipField
                    label={t('people.setup.pupil')}
                    options={[
                        { value: false, label: t('people.setup.pupilIsMe') },
                        { value: true, label: t('people.setup.pupilIsChild') },
                    ]}
                    value={isForChild}
                    onChange={setIsForChild}
                />
            )}
            {isClassCode && isForChild && (
                <FormField
                    form={form}
                    name="studentName"
                    label={t('people.setup.childName')}
                    autoCapitalize="words"
                />
            )}
            {(isPupil || !isMember) && (
                <FormField
                    form={form}
                    name="displayName"
                    label={t(role === 'student' && !isPupil ? 'profile.name' : 'people.fullName')}
                    hint={isPupil ? t('people.setup.pupilNameHint') : undefined}
                    autoComplete="name"
                    autoCapitalize="words"
                />
            )}
        </>
    );
}

function JoinFields({ join }) {
    const { t } = useTranslation();
    const { codeForm, preview } = join;
    return (
        <Card>
            <FormField
                form={codeForm}
                name="code"
                label={t('people.invites.code')}
                hint={preview.data ? undefined : t('people.setup.codeHint')}
                autoCapitalize="characters"
                autoCorrect={false}
                {...(preview.error && { error: describeError(preview.error) })}
            />
            {preview.data && <NameFields {...join} />}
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
            <InstitutionFields form={form} />
            <FormField
                form={form}
                name="type"
                as={ChipField}
                label={t('people.setup.type')}
                options={typeOptions}
            />
        </Card>
    );
}

/** `setup` comes from useJoinOrCreate. */
export default function JoinOrCreateFields({ setup }) {
    const { t } = useTranslation();
    return (
        <>
            <SegmentedControl
                label={t('people.setup.mode')}
                options={MODES.map((value) => ({ value, label: t(`people.setup.${value}Tab`) }))}
                value={setup.mode}
                onChange={setup.setMode}
            />
            {setup.mode === 'join' ? (
                <JoinFields join={setup.join} />
            ) : (
                <CreateFields form={setup.create.form} />
            )}
        </>
    );
}
