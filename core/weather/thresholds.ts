/** Where weather changes its name. Episodes, alerts and the radar's words all use these. */

/** Less than this is drizzle. */
export const RAIN_FROM_MM_PER_HOUR = 0.5;
export const MODERATE_RAIN_MM_PER_HOUR = 2.5;
export const HEAVY_RAIN_MM_PER_HOUR = 7.6;
export const HEAVY_SNOW_CM_PER_HOUR = 1;

export const FREEZING_C = 0;
export const DANGEROUS_HEAT_C = 35;
export const DANGEROUS_COLD_C = -15;

export const STRONG_GUST_KMH = 62;
export const DANGEROUS_GUST_KMH = 75;

export const VERY_POOR_VISIBILITY_M = 1000;
export const VERY_HIGH_UV = 8;

/** Air is poor above this, not at it. */
export const POOR_AIR_AQI = 150;
