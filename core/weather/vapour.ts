/** The pressure of saturated water vapour, in hPa, by the Magnus formula. */
export function vapourPressure(celsius: number): number {
  return 6.105 * Math.exp((17.27 * celsius) / (237.7 + celsius));
}
