import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listTimeZoneOptions } from '../../utils/people/timeZoneOptions';
import SelectField from '../common/SelectField';

export default function TimeZoneField({ value, ...fieldProps }) {
    const { language } = useTranslation().i18n;
    const options = useMemo(() => listTimeZoneOptions(value, language), [value, language]);
    return <SelectField options={options} value={value} {...fieldProps} />;
}
