/** Decides what the radar screen shows of one spot, so that its parts tell one story. */

import { answerOf, placeAnswer, type RainAnswer } from './answer';
import type { Motion } from './api';
import { forecastSamples, type RainSeries, type Sample, sampleAt } from './rain';
import { freshRadar, isScanExpired, type FrameList } from './frame-list';
import type { SentenceContext } from './sentence';

export interface Scene {
  answer: RainAnswer | null;
  /** The bars over the map's frames. Empty when they would belie the answer. */
  samples: Sample[];
  /** The answer is not from the map's frames, and needs a graph of its own. */
  isApart: boolean;
  motion: Motion | null;
}

/** The list's series, or a tapped spot's, cut off at the scan once that is too old to forecast from. */
function upToDate(series: RainSeries, now: number): RainSeries {
  if (!isScanExpired(series.scanTime, now)) return series;
  const samples = series.samples.filter(({ time }) => time <= series.scanTime);
  return { ...series, samples, motion: null };
}

/** A saved place, which has Home's answer. Without a `context` there are no words yet. */
export function placeScene(
  frameList: FrameList | undefined,
  context: SentenceContext | null,
  now: number,
): Scene {
  const series =
    frameList?.series && !isScanExpired(frameList.series.scanTime, now) ? frameList.series : null;
  const isModelMap = series?.basis === 'model';
  const answer =
    context &&
    (placeAnswer(freshRadar(frameList, now), context, now) ??
      (isModelMap ? answerOf(series, context, now) : null));

  // The backend draws the same forecast at the pin, but may hold another run of it.
  const own = isModelMap && context?.snapshot ? forecastSamples(context.snapshot) : [];
  const samples = (series?.samples ?? []).map((sample) => ({
    ...sample,
    mmPerHour: sampleAt(own, sample.time)?.mmPerHour ?? sample.mmPerHour,
  }));
  const isApart = answer !== null && answer.sentence.basis !== series?.basis;
  return { answer, samples, isApart, motion: series?.motion ?? null };
}

/** A tapped spot, of which only the frames know anything. */
export function spotScene(
  tapped: RainSeries | null | undefined,
  context: SentenceContext | null,
  now: number,
): Scene {
  const series = tapped && upToDate(tapped, now);
  return {
    answer: context && answerOf(series, { ...context, nearby: true }, now),
    samples: series?.samples ?? [],
    isApart: false,
    motion: series?.motion ?? null,
  };
}
