/** Where weather turns dangerous. Alerts, readings and the radar's words all use these. */

export const HEAVY_RAIN_MM_PER_HOUR = 7.6;
export const DANGEROUS_HEAT_C = 35;
export const DANGEROUS_COLD_C = -15;
export const HEAVY_SNOW_CM_PER_HOUR = 1;
/** Air is poor above this, not at it. */
export const POOR_AIR_AQI = 150;
