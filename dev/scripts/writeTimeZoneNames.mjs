// Generates the time zones' Arabic names from the Unicode CLDR data in Node's Intl, which phones lack.
import { writeFileSync } from 'node:fs';
import { rawTimeZones } from '@vvo/tzdb';

const regionNames = new Intl.DisplayNames('ar', { type: 'region' });

function getZoneName(timeZone) {
    const parts = new Intl.DateTimeFormat('ar', { timeZone, timeZoneName: 'shortGeneric' }).formatToParts();
    return parts.find(({ type }) => type === 'timeZoneName').value;
}

const entries = rawTimeZones.map(({ name, countryCode }) => [
    name,
    { label: getZoneName(name), description: regionNames.of(countryCode) },
]);

writeFileSync(
    new URL('../../src/data/arabicTimeZones.generated.json', import.meta.url),
    `${JSON.stringify(Object.fromEntries(entries))}\n`,
);
