import timeZones from '@vvo/tzdb/raw-time-zones.json';
import arabicNamesByZone from '../../data/arabicTimeZones.generated.json';

const getCityName = (timezone) => timezone.split('/').at(-1).replaceAll('_', ' ');

function buildOption(value, zone, language) {
    const { name, countryName, alternativeName, mainCities = [] } = zone ?? {};
    const englishNames = { label: getCityName(value), description: countryName };
    return {
        value,
        ...((language === 'ar' && arabicNamesByZone[name]) || englishNames),
        keywords: [englishNames.label, countryName, alternativeName, ...mainCities].join(' '),
    };
}

/** SelectField options. A device may report an alias, such as Asia/Calcutta, so `selectedZone` is always one. */
export function listTimeZoneOptions(selectedZone, language) {
    const options = timeZones
        .map((zone) => buildOption(zone.name, zone, language))
        .sort((first, second) => (first.label < second.label ? -1 : 1));
    if (!selectedZone || options.some(({ value }) => value === selectedZone)) return options;
    const canonicalZone = timeZones.find(({ group }) => group.includes(selectedZone));
    return [buildOption(selectedZone, canonicalZone, language), ...options];
}
