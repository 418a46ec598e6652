/** Four days' weather, as the provider would report it by the hours from a Wednesday's 14:00 UTC. */

import { HOUR } from '@/core/time';
import { vapourPressure } from '@/core/weather/vapour';

export const AFTERNOON = Date.parse('2026-10-14T14:00Z');

const bump = (hours: number, at: number, width: number) => Math.exp(-(((hours - at) / width) ** 2));
const step = (hours: number, at: number, width: number) => 1 / (1 + Math.exp((at - hours) / width));
const wave = (hours: number, period: number) => Math.cos((2 * Math.PI * hours) / period);

/** Fills in what follows from the rest, so that a scene's readings agree with each other. */
function scene(describe: (hours: number) => Record<string, number>) {
  return (time: number) => {
    const hours = (time - AFTERNOON) / HOUR;
    const { tempC, dewC, windKmh, noonUv, ...rest } = describe(hours);
    const dewPointC = Math.min(dewC, tempC);
    const sun = Math.max(0, wave(hours + 2, 24));
    return {
      tempC,
      dewPointC,
      humidityPct: Math.round((100 * vapourPressure(dewPointC)) / vapourPressure(tempC)),
      feelsC: tempC + 0.33 * vapourPressure(dewPointC) - 0.15 * windKmh - 4,
      windKmh,
      gustKmh: 1.6 * windKmh,
      windDirDeg: 230 + 50 * wave(hours, 70),
      uv: noonUv * sun ** 2,
      isDay: +(sun > 0.01),
      visibilityM: 24_000 + 3000 * wave(hours, 24),
      pressureHpa: 1016 + 0.6 * wave(hours + 4, 12),
      code: 1,
      precipMm: 0,
      precipProbPct: 0,
      snowCm: 0,
      ...rest,
    };
  };
}

export const SCENES = {
  frost: scene((hours) => ({
    tempC: 1 + 3.8 * wave(hours, 24) + 4.5 * (1 - step(hours, -8, 3)) + 5 * step(hours, 55, 8),
    dewC: -1.5,
    windKmh: 7 + 3 * wave(hours, 24),
    noonUv: 1.4,
    visibilityM: 200 + 14_000 * (1 - step(hours, 7, 0.6) + step(hours, 19, 1)),
    pressureHpa: 1029 + 0.6 * wave(hours + 4, 12),
  })),
  gale: scene((hours) => ({
    tempC: 11 + 1.5 * wave(hours, 24) - 3 * step(hours, 24, 2),
    dewC: 8,
    windKmh: 19 + 2 * wave(hours, 9) + 46 * bump(hours, 21, 6) + 28 * bump(hours, 96, 9),
    windDirDeg: 200 + 100 * step(hours, 22, 3),
    noonUv: 2,
    pressureHpa: 1008 - 19 * bump(hours, 20, 13),
    code: Math.abs(hours - 18) < 6 ? 63 : 3,
  })),
  heatwave: scene((hours) => ({
    tempC: 29 + 6 * wave(hours - 1, 24) + 3 * bump(hours, 30, 24) - 9 * step(hours, 100, 8),
    dewC: 20 + 1.5 * wave(hours, 40),
    windKmh: 8 + 3 * wave(hours, 24),
    noonUv: 10,
  })),
  quiet: scene((hours) => ({
    tempC: 15 + 4 * wave(hours - 1, 24) + wave(hours, 130),
    dewC: 8 + 0.8 * wave(hours, 50),
    windKmh: 11 + 2.5 * wave(hours, 24),
    noonUv: 2.3,
  })),
};

/** A scene as `forecastReply` takes it. */
export function sceneScript(name: string) {
  const fields = Object.keys(SCENES[name](AFTERNOON));
  return Object.fromEntries(fields.map((field) => [field, (time) => SCENES[name](time)[field]]));
}
