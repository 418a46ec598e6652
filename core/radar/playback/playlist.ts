/** What the radar screen plays: the map's frames, and the graph's steps over them. */

import { nearestIndex } from '../../lists';
import type { Step } from '../../outlook/steps';
import { HOUR, MINUTE } from '../../time';
import type { FrameRange } from '../api';
import { type FrameList, isScanExpired, type MapFrame, scanTimeOf } from '../frames/list';
import type { RainSeries } from '../rain/series';

/** How far a range reaches to either side of now, and how long one of the model's steps lasts. */
const REACH: Record<FrameRange, { back: number; ahead: number; step: number }> = {
  '2h': { back: 2 * HOUR, ahead: 2 * HOUR, step: 15 * MINUTE },
  '24h': { back: 0, ahead: 24 * HOUR, step: HOUR },
};

export interface Playlist {
  /** What the steps are from. */
  basis: RainSeries['basis'];
  frames: MapFrame[];
  /** Matched to frames by time: a gap in the scans has steps, but no frames. */
  steps: Step[];
  /** The frame for the present. */
  nowIndex: number;
}

interface Ingredients {
  range: FrameRange;
  list: FrameList | undefined;
  /** The rain as the list's frames show it, at the place or at the tapped spot. */
  drawn: Step[];
  /** The place's own forecast, in steps of the range's length. */
  own: Step[];
  /** The steps are for a tapped spot, which the place's own forecast says nothing of. */
  isElsewhere: boolean;
}

/** A list's frames that still hold. A forecast of two hours lapses with the scan that it is from. */
function framesInForce({ range, list }: Ingredients, now: number): MapFrame[] {
  const frames = list?.frames ?? [];
  if (range === '24h') return frames.filter(({ time }) => time + REACH[range].step > now);
  return isScanExpired(scanTimeOf(frames), now) ? [] : frames;
}

/** Without a map for the present, the forecast's own steps follow whatever old scans there are. */
function framesWithoutMap({ range, list, own }: Ingredients, now: number): MapFrame[] {
  const { back, ahead, step } = REACH[range];
  const scans = (list?.frames ?? []).filter(
    ({ time, forecast }) => !forecast && time >= now - back,
  );
  const blanks = own
    .filter(({ time }) => time + step > now && time <= now + ahead)
    .map(({ time }) => ({ time, tiles: null, forecast: time > now }));
  return [...scans, ...blanks];
}

export function playlistOf(ingredients: Ingredients, now: number): Playlist {
  const { range, list, drawn, own, isElsewhere } = ingredients;
  const inForce = framesInForce(ingredients, now);
  const frames = inForce.length > 0 ? inForce : framesWithoutMap(ingredients, now);
  const times = frames.map(({ time }) => time);
  const isRadarList = list?.source?.kind !== 'model' && range === '2h';
  if (isRadarList && inForce.length > 0) {
    return { basis: 'radar', frames, steps: drawn, nowIndex: nearestIndex(times, now) };
  }

  // By overlap, since some zones' hours begin halfway through the map's.
  const { step: length } = REACH[range];
  const steps = frames.flatMap(({ time, tiles }) => {
    const isScan = isRadarList && tiles !== null;
    const ownStep = own.find((each) => each.time <= time && time < each.time + length);
    const step = (!isElsewhere && !isScan && ownStep) || drawn.find((each) => each.time === time);
    return step ? { ...step, time } : [];
  });
  const nowIndex = Math.max(0, times.filter((time) => time <= now).length - 1);
  return { basis: 'model', frames, steps, nowIndex };
}
