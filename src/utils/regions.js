import timeZones from '@vvo/tzdb/raw-time-zones.json';

/** Territories without a calling code, which the server needs to read local phone numbers. */
const UNSUPPORTED_COUNTRY_CODES = ['AQ', 'GS', 'PN', 'TF', 'UM'];

const supportedTimeZones = timeZones.filter(
  (zone) => zone.countryCode && !UNSUPPORTED_COUNTRY_CODES.includes(zone.countryCode),
);

const compareLabels = (first, second) => (first.label < second.label ? -1 : 1);

function getCityName(timeZoneName) {
  return timeZoneName.split('/').at(-1).replaceAll('_', ' ');
}

export const timeZoneOptions = supportedTimeZones
  .map((zone) => ({
    value: zone.name,
    label: getCityName(zone.name),
    description: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: [...zone.group.map(getCityName), ...zone.mainCities, zone.name, zone.abbreviation].join(' '),
  }))
  .sort(compareLabels);

export const countryOptions = [...new Map(supportedTimeZones.map((zone) => [zone.countryCode, zone.countryName]))]
  .map(([value, label]) => ({ value, label }))
  .sort(compareLabels);

/** Finds the listed zone for an IANA name or alias, as `{ name, countryCode }`. */
export function findTimeZone(timeZoneName) {
  return (
    supportedTimeZones.find((zone) => zone.name === timeZoneName) ??
    supportedTimeZones.find((zone) => zone.group.includes(timeZoneName))
  );
}
