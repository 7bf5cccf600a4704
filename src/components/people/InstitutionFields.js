import { useTranslation } from 'react-i18next';
import FormField from '../common/FormField';
import TimeZoneField from './TimeZoneField';

export default function InstitutionFields({ form, timezoneHint }) {
    const { t } = useTranslation();
    return (
        <>
            <FormField form={form} name="name" label={t('people.institution.name')} autoCapitalize="words" />
            <FormField
                form={form}
                name="timezone"
                as={TimeZoneField}
                label={t('people.institution.timezone')}
                hint={timezoneHint}
            />
        </>
    );
}
