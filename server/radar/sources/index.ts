/** Starts the sources that the settings name, and picks the best of them for a point. */

import { statSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import type { Coordinates } from '@/core/geo';
import type { FrameList } from '@/core/radar/api';
import { SECOND } from '@/core/time';

import type { Context } from '../../service';
import { SetupError } from '../../settings';
import { UNKNOWN } from '../frames/codes';
import { cellReader } from '../frames/raster';

import { createDemo } from './demo';
import { startFeed } from './feed';
import { folderListing, type Listing, webListing } from './feed/listing';
import { createModel } from './model';
import { startReplay } from './replay';
import { openRecording, type Recording } from './replay/recording';
import { reasonOf, type FixedSource, type Timeline, type SourceContext } from './source';

/** Just after the start, a request waits this long for the feeds before it turns to the model. */
const FIRST_SCANS_WAIT = 8 * SECOND;
/** One radar missing one scan doesn't hand its area to another source. */
const COVERAGE_SCANS = 2;
/** Where the demo rains when no point is asked for: Utrecht. */
const DEMO_SPOT = { lat: 52.09, lon: 5.12 };

export interface Choice {
  timeline: Timeline | null;
  unavailable?: FrameList['unavailable'];
}

export interface Sources {
  fixedSources: FixedSource[];
  modelCallsToday: () => number;
  /** For the map. It may fetch a model map, on the caller's budget. */
  forMap: (spot: Coordinates | undefined, caller: string) => Promise<Choice>;
  /** Never fetches. */
  forPoint: (spot: Coordinates) => Promise<Timeline | null>;
  stop: () => void;
}

function isFolder(folder: string): boolean {
  return statSync(folder, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function listingOf(feed: string, index: number, stopped: AbortSignal): Listing {
  if (/^https?:\/\//i.test(feed) && URL.canParse(feed)) return webListing(feed, stopped);
  if (isFolder(feed)) return folderListing(feed);
  // An address is not repeated, since it could carry a password.
  const which = feed.includes('://') ? `entry ${index + 1}` : feed;
  throw new SetupError(`RADAR_FEEDS must list folders or http(s) addresses: ${which} is neither.`);
}

async function recordingOf(folder: string, tools: SourceContext): Promise<Recording> {
  if (!isFolder(folder)) throw new SetupError(`RADAR_REPLAY must be a folder: ${folder} is not.`);
  return openRecording(folder, tools).catch((error: unknown) => {
    throw new SetupError(`RADAR_REPLAY can't be played: ${reasonOf(error)}.`);
  });
}

function covers({ grid, past, isStale }: Timeline, spot: Coordinates): boolean {
  const cell = grid.cellAt(spot);
  if (!cell || isStale) return false;
  return past
    .slice(-COVERAGE_SCANS)
    .some(({ image }) => cellReader(image.levels[0])(cell.col, cell.row) !== UNKNOWN);
}

function cellArea({ grid: { cellKm } }: Timeline): number {
  return cellKm.x * cellKm.y;
}

export async function startSources(context: Context, tools: SourceContext): Promise<Sources> {
  const { RADAR_FEEDS, RADAR_REPLAY } = context.settings;
  const stopping = new AbortController();
  const listings = RADAR_FEEDS.map((feed, index) => listingOf(feed, index, stopping.signal));
  const recording = RADAR_REPLAY ? await recordingOf(RADAR_REPLAY, tools) : undefined;
  const model = await createModel(context, tools);
  const demo = context.demo ? createDemo(tools) : undefined;

  const replays = recording ? [startReplay(recording, tools)] : [];
  await Promise.all(replays.map(({ ready }) => ready));
  const feeds = listings.map((listing, index) => startFeed(`feed ${index + 1}`, listing, tools));
  const fixedSources = [...feeds, ...replays];
  const firstScans = Promise.race([
    Promise.all(feeds.map(({ ready }) => ready)),
    delay(FIRST_SCANS_WAIT, undefined, { ref: false }),
  ]);

  async function radars(): Promise<Timeline[]> {
    await firstScans;
    return fixedSources.flatMap((fixedSource) => fixedSource.timeline() ?? []);
  }

  /** The finest radar that sees the spot, then the stand-in for radar, then one that is near. */
  async function choose(
    spot: Coordinates,
    askModel: () => Promise<Timeline | Choice['unavailable'] | null>,
  ): Promise<Choice> {
    const near = (await radars()).filter(({ grid }) => grid.cellAt(spot));
    const [best] = near
      .filter((timeline) => covers(timeline, spot))
      .sort((a, b) => cellArea(a) - cellArea(b));
    const found = best ?? (await (demo ? demo(spot) : askModel()));
    if (found && typeof found !== 'string') return { timeline: found };
    return { timeline: near[0] ?? null, unavailable: found ?? undefined };
  }

  return {
    fixedSources,
    modelCallsToday: model.callsToday,
    async forMap(spot, caller) {
      if (spot) return choose(spot, () => model.fetch(spot, caller));
      return { timeline: (await radars())[0] ?? (await demo?.(DEMO_SPOT)) ?? null };
    },
    forPoint: async (spot) => (await choose(spot, () => model.cached(spot))).timeline,
    stop() {
      fixedSources.forEach((fixedSource) => fixedSource.stop());
      stopping.abort();
    },
  };
}
