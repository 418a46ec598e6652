/** Starts the sources that the settings name, and picks the best of them for a spot. */

import { statSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import type { Coordinates } from '@/core/geo';
import { SECOND } from '@/core/time';

import type { Context } from '../../service';
import { SetupError } from '../../settings';
import type { Catalog } from '../frames/catalog';
import { idOf, type Timeline } from '../frames/frame';
import { rateAt } from '../frames/rate';
import type { Grid } from '../grid/geometry';

import { createDemo } from './demo';
import { openFeeds, startFeed } from './feed';
import { withHandover } from './handover';
import { createModel } from './model';
import type { Unavailable } from './model/supply';
import { startReplay } from './replay';
import { openRecording, type Recording } from './replay/recording';
import { type FixedSource, isStale, reasonOf, type SourceContext } from './source';

/** Just after the start, a request waits this long for the feeds before it turns to the model. */
const FIRST_SCANS_WAIT = 7 * SECOND;
/** One radar missing one scan doesn't hand its area to another source. */
const COVERAGE_SCANS = 2;
/** Where the demo rains when no spot is asked for: Utrecht. */
const DEMO_SPOT = { lat: 52.09, lon: 5.12 };

export interface Choice {
  timeline: Timeline | null;
  unavailable?: Unavailable;
}

export interface Sources {
  fixedSources: FixedSource[];
  modelCallsToday: () => Promise<number>;
  /** Without a spot, the first radar. */
  radarOnly: (spot: Coordinates | undefined) => Promise<Choice>;
  /** Where no radar sees the spot, a model map that is at hand. */
  withCachedModel: (spot: Coordinates) => Promise<Choice>;
  /** Where no radar sees the spot, a model map, fetched on the caller's budget if need be. */
  withNewModel: (spot: Coordinates, caller: string) => Promise<Choice>;
  /** The model's next 24 hours, also where a radar sees the spot. */
  nextDay: (spot: Coordinates, caller: string) => Promise<Choice>;
  stop: () => void;
}

function isFolder(folder: string): boolean {
  return statSync(folder, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

async function recordingOf(folder: string, sourceContext: SourceContext): Promise<Recording> {
  if (!isFolder(folder)) throw new SetupError(`RADAR_REPLAY must be a folder: ${folder} is not.`);
  return openRecording(folder, sourceContext).catch((error: unknown) => {
    throw new SetupError(`RADAR_REPLAY can't be played: ${reasonOf(error)}.`);
  });
}

function gridOf({ past }: Timeline): Grid {
  return past[0]!.grid;
}

function sees({ past }: Timeline, spot: Coordinates): boolean {
  return past.slice(-COVERAGE_SCANS).some((frame) => rateAt(frame, spot) !== null);
}

function cellArea(timeline: Timeline): number {
  const { x, y } = gridOf(timeline).cellKm;
  return x * y;
}

export async function startSources(
  context: Context,
  sourceContext: SourceContext,
  catalog: Catalog,
): Promise<Sources> {
  const { RADAR_FEEDS, RADAR_REPLAY } = context.settings;
  const openedFeeds = openFeeds(RADAR_FEEDS);
  const recording = RADAR_REPLAY ? await recordingOf(RADAR_REPLAY, sourceContext) : undefined;
  const model = createModel(context, sourceContext);
  const demo = context.demo ? createDemo(sourceContext) : undefined;

  const replays = recording ? [startReplay(recording, sourceContext)] : [];
  await Promise.all(replays.map(({ ready }) => ready));
  const feeds = openedFeeds.map((feed, index) =>
    withHandover(startFeed(feed, sourceContext), idOf(RADAR_FEEDS[index]), catalog, context.now),
  );
  const fixedSources = [...feeds, ...replays];
  const firstScans = Promise.race([
    Promise.all(feeds.map(({ ready }) => ready)),
    delay(FIRST_SCANS_WAIT, undefined, { ref: false }),
  ]);

  async function radars(): Promise<Timeline[]> {
    await firstScans;
    return fixedSources.flatMap(({ timeline }) => timeline() ?? []);
  }

  /** The finest radar that sees the spot, else the demo or the model, else any radar around it. */
  async function choose(
    spot: Coordinates,
    askModel: () => Promise<Timeline | Unavailable | null>,
  ): Promise<Choice> {
    const near = (await radars()).filter((timeline) => gridOf(timeline).cellAt(spot));
    const [best] = near
      .filter((timeline) => !isStale(timeline.past, context.now()) && sees(timeline, spot))
      .sort((a, b) => cellArea(a) - cellArea(b));
    // The demo's invented scans must not pass for those that a real radar has lost.
    const lost =
      demo && near.find(({ past }) => past.some((frame) => rateAt(frame, spot) !== null));
    const found = best ?? lost ?? (await (demo ? demo(spot) : askModel()));
    if (found && typeof found !== 'string') return { timeline: found };
    return { timeline: near[0] ?? null, unavailable: found ?? undefined };
  }

  return {
    fixedSources,
    modelCallsToday: model.callsToday,
    async radarOnly(spot) {
      if (spot) return choose(spot, async () => null);
      return { timeline: (await radars())[0] ?? (await demo?.(DEMO_SPOT)) ?? null };
    },
    withCachedModel: (spot) => choose(spot, () => model.cached(spot, '2h')),
    withNewModel: (spot, caller) => choose(spot, () => model.fetch(spot, '2h', caller)),
    async nextDay(spot, caller) {
      const found = await model.fetch(spot, '24h', caller);
      return typeof found === 'string'
        ? { timeline: null, unavailable: found }
        : { timeline: found };
    },
    stop: () => fixedSources.forEach(({ stop }) => stop()),
  };
}
