const STEP_SECONDS = 300;

export const SOURCE = {
  kind: 'radar',
  credit: 'Test radar',
  bounds: [-20, 30, 20, 60],
  maxZoom: 7,
  stepMinutes: 5,
};

export interface RadarScript {
  scan?: number;
  /** The first and last step, counted from the scan. */
  steps?: [number, number];
  /** The rate at each number of minutes after the scan. */
  rate?: (minutes: number) => number | null;
  motion?: { toward: number; kmh: number };
}

/** As the backend has it: a scan is certain, and a forecast has a chance and a range. */
function sampleOf(mmPerHour: number | null, isForecast: boolean) {
  if (mmPerHour === null) return { mmPerHour, chance: null };
  if (!isForecast) return { mmPerHour, chance: Number(mmPerHour >= 0.5) };
  const chance = mmPerHour >= 0.5 ? 0.8 : mmPerHour > 0 ? 0.1 : 0;
  return { mmPerHour, chance, low: mmPerHour / 2, high: 2 * mmPerHour };
}

/** The backend's two replies for a radar with a scan every five minutes. */
export function radarReplies({
  scan = Date.now(),
  steps: [from, to] = [-24, 24],
  rate = () => 0,
  motion = null,
}: RadarScript = {}) {
  const scanTime = Math.floor(scan / 60_000) * 60;
  const steps = Array.from({ length: to - from + 1 }, (_, index) => from + index);
  const timeOf = (step: number) => scanTime + step * STEP_SECONDS;
  const frames = (some: number[]) =>
    some.map((step) => ({ time: timeOf(step), path: `/frame/${step}` }));
  const point = {
    source: SOURCE,
    scanTime,
    motion,
    series: steps.map((step) => ({ time: timeOf(step), ...sampleOf(rate(5 * step), step > 0) })),
  };
  const list = {
    ...point,
    id: `list-${scanTime}`,
    host: '',
    past: frames(steps.filter((step) => step <= 0)),
    nowcast: frames(steps.filter((step) => step > 0)),
  };
  return { list, point };
}

/** The model's list for the next day. `rate` is by hours from the present one. */
export function dayList(rate: (hours: number) => number = () => 0) {
  const scanTime = Math.floor(Date.now() / 3_600_000) * 3600;
  const times = Array.from({ length: 25 }, (_, hours) => scanTime + hours * 3600);
  const [present, ...nowcast] = times.map((time, hours) => ({ time, path: `/frame/${hours}` }));
  return {
    id: `day-${scanTime}`,
    host: '',
    source: { ...SOURCE, kind: 'model', credit: 'Test model', stepMinutes: 60 },
    scanTime,
    past: [present],
    nowcast,
    series: times.map((time, hours) => ({ time, mmPerHour: rate(hours), chance: null })),
  };
}

/** A tapped spot is answered from the list that it names, however old that has become. */
export const scanOfList = (url: string) => 1000 * Number(/list=list-(\d+)/.exec(url)[1]);

/** The list for a place without radar. */
export const NO_FRAMES = {
  id: null,
  host: '',
  past: [],
  nowcast: [],
  source: null,
  series: [],
  motion: null,
};
