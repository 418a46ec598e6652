import { METRIC, type Units } from './units';

/** As the device reports it. Browsers know no measurement system, and some know no region. */
export interface Region {
  regionCode: string | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
}

const SYSTEMS: Record<string, Region['measurementSystem']> = { US: 'us', GB: 'uk' };

/** Britain measures wind in miles, but rain and visibility in metric. */
const BY_SYSTEM: Record<string, Partial<Units>> = {
  us: { windUnit: 'mph', pressureUnit: 'inHg', distanceUnit: 'mi' },
  uk: { windUnit: 'mph' },
};

const METRES_PER_SECOND = 'DK EE FI FO IS JP KR LT LV NO RU SE UA'.split(' ');
const MILLIMETRES_OF_MERCURY = ['RU', 'UA'];

/** The units of a region's own weather reports. The clock is left for the user to choose. */
export function regionalUnits({ regionCode, temperatureUnit, measurementSystem }: Region): Units {
  const region = regionCode ?? '';
  // expo-localization wrongly lists Cyprus among the regions that use Fahrenheit.
  const isFahrenheit = temperatureUnit === 'fahrenheit' && region !== 'CY';
  return {
    ...METRIC,
    ...(METRES_PER_SECOND.includes(region) && { windUnit: 'ms' }),
    ...(MILLIMETRES_OF_MERCURY.includes(region) && { pressureUnit: 'mmHg' }),
    ...BY_SYSTEM[measurementSystem ?? SYSTEMS[region] ?? ''],
    tempUnit: isFahrenheit ? 'F' : 'C',
  };
}
