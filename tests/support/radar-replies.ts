const STEP_SECONDS = 300;

export const SOURCE = {
  kind: 'radar',
  credit: 'Test radar',
  bounds: [-20, 30, 20, 60],
  maxZoom: 7,
  stepMinutes: 5,
};

interface Script {
  scan?: number;
  /** The first and last step, counted from the scan. */
  steps?: [number, number];
  /** The rate at each number of minutes after the scan. */
  rate?: (minutes: number) => number | null;
}

/** The backend's two replies for a radar with a scan every five minutes. */
export function radarReplies({
  scan = Date.now(),
  steps: [from, to] = [-24, 24],
  rate = () => 0,
}: Script = {}) {
  const scanTime = Math.floor(scan / 60_000) * 60;
  const steps = Array.from({ length: to - from + 1 }, (_, index) => from + index);
  const frames = (some: number[]) =>
    some.map((step) => ({ time: scanTime + step * STEP_SECONDS, path: `/frame/${step}` }));
  return {
    list: {
      host: '',
      source: SOURCE,
      past: frames(steps.filter((step) => step <= 0)),
      nowcast: frames(steps.filter((step) => step > 0)),
    },
    point: {
      source: SOURCE,
      scanTime,
      series: steps.map((step) => {
        const mmPerHour = rate(5 * step);
        return {
          time: scanTime + step * STEP_SECONDS,
          mmPerHour,
          chance: mmPerHour && (mmPerHour >= 0.5 ? 0.8 : 0.1),
        };
      }),
    },
  };
}
