import timeZones from '@vvo/tzdb/raw-time-zones.json';
import SelectField from '../common/SelectField';

const getCityName = (timezone) => timezone.split('/').at(-1).replaceAll('_', ' ');

const OPTIONS = timeZones
    .map(({ name, countryName, alternativeName, mainCities }) => ({
        value: name,
        label: getCityName(name),
        description: countryName,
        keywords: [alternativeName, ...mainCities].join(' '),
    }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));

export default function TimeZoneField({ value, ...fieldProps }) {
    // A device may report an alias, such as Asia/Calcutta, that the list has under another name.
    const isListed = !value || OPTIONS.some((option) => option.value === value);
    return (
        <SelectField
            options={isListed ? OPTIONS : [{ value, label: getCityName(value) }, ...OPTIONS]}
            value={value}
            {...fieldProps}
        />
    );
}
