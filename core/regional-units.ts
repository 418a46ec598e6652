/** The units of a region's weather reports, after the unit preferences of Unicode CLDR 49. */

import { METRIC, type Units } from './units';

export interface DeviceRegion {
  regionCode: string | null;
  zone: string;
  /** Only iOS has settings for these. Elsewhere the region is merely that of the language. */
  chosen?: {
    temperatureUnit: 'celsius' | 'fahrenheit' | null;
    measurementSystem: 'metric' | 'us' | 'uk' | null;
  };
}

const SYSTEMS: Record<string, 'us' | 'uk'> = { US: 'us', GB: 'uk' };

const BY_SYSTEM: Record<string, Partial<Units>> = {
  us: { windUnit: 'mph', pressureUnit: 'inHg', distanceUnit: 'mi' },
  uk: { windUnit: 'mph', distanceUnit: 'mi-mm' },
};

const FAHRENHEIT = 'BS BZ KY PR PW US'.split(' ');
// CLDR has no entry for the second group of each, whose weather services use these units too.
const METRES_PER_SECOND = ['CN DK FI JP KR NO PL RU SE', 'EE FO IS LT LV UA'].join(' ').split(' ');
const MILLIMETRES_OF_MERCURY = ['MX RU', 'UA'].join(' ').split(' ');

/** The last or the middle part of each zone name of the United States and its territories. */
const US_ZONES = `Adak Anchorage Boise Chicago Denver Detroit Guam Honolulu Indiana Indianapolis
  Juneau Kentucky Los_Angeles Louisville Menominee Metlakatla New_York Nome North_Dakota Pago_Pago
  Phoenix Puerto_Rico Saipan Sitka St_Thomas Yakutat`.split(/\s+/);

function isUsZone(zone: string): boolean {
  const [area, place = ''] = zone.split('/');
  return area === 'US' || US_ZONES.includes(place);
}

/** The clock is left for the user to choose. */
export function regionalUnits({ regionCode, zone, chosen }: DeviceRegion): Units {
  // American English is the default language of phones all over the world.
  const isLanguageOnly = regionCode === 'US' && !chosen && !isUsZone(zone);
  const region = isLanguageOnly ? '' : (regionCode ?? '');
  const scale = chosen?.temperatureUnit ?? (FAHRENHEIT.includes(region) ? 'fahrenheit' : 'celsius');
  return {
    ...METRIC,
    ...(METRES_PER_SECOND.includes(region) && { windUnit: 'ms' }),
    ...(MILLIMETRES_OF_MERCURY.includes(region) && { pressureUnit: 'mmHg' }),
    ...BY_SYSTEM[chosen?.measurementSystem ?? SYSTEMS[region] ?? ''],
    tempUnit: scale === 'fahrenheit' ? 'F' : 'C',
  };
}
