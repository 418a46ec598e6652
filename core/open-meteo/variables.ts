import type { AirField } from '../weather/air';
import type { DayField, HourField } from '../weather/snapshot';

/** The provider's name for a field, and the unit that its reply must state, where it has others. */
export type Variable = readonly [name: string, unit?: string];

export const HOUR_VARIABLES: Record<HourField, Variable> = {
  tempC: ['temperature_2m', '°C'],
  feelsC: ['apparent_temperature', '°C'],
  humidityPct: ['relative_humidity_2m'],
  windKmh: ['wind_speed_10m', 'km/h'],
  windDirDeg: ['wind_direction_10m'],
  gustKmh: ['wind_gusts_10m', 'km/h'],
  uv: ['uv_index'],
  visibilityM: ['visibility', 'm'],
  dewPointC: ['dew_point_2m', '°C'],
  pressureHpa: ['pressure_msl'],
  code: ['weather_code'],
  isDay: ['is_day'],
  precipMm: ['precipitation', 'mm'],
  precipProbPct: ['precipitation_probability'],
  snowCm: ['snowfall', 'cm'],
};

export const DAY_VARIABLES: Record<DayField, Variable> = {
  minC: ['temperature_2m_min', '°C'],
  maxC: ['temperature_2m_max', '°C'],
  precipSumMm: ['precipitation_sum', 'mm'],
  precipProbMaxPct: ['precipitation_probability_max'],
  windMaxKmh: ['wind_speed_10m_max', 'km/h'],
  uvMax: ['uv_index_max'],
  code: ['weather_code'],
  sunrise: ['sunrise'],
  sunset: ['sunset'],
};

export const AIR_VARIABLES: Record<AirField, Variable> = {
  usAqi: ['us_aqi'],
  pm25: ['pm2_5'],
  no2: ['nitrogen_dioxide'],
};

/** The value of a query's `current`, `hourly`, `minutely_15` or `daily`. */
export function variableList<Field extends string>(
  variables: Record<Field, Variable>,
  fields: readonly Field[],
): string {
  return fields.map((field) => variables[field][0]).join(',');
}
