/** Facts from outside a spot's own two hours: what the forecast has next, and what the map shows. */

import { RAIN_MM_PER_HOUR, type RainSeries, TRACE_MM_PER_HOUR } from '../radar/rain/series';
import { DAY, HOUR } from '../time';
import { type EpisodeKind, episodesBetween, worstFirst } from '../weather/episodes';
import { hoursFrom } from '../weather/forecast';
import type { Snapshot } from '../weather/snapshot';

import type { MaybeFact } from './facts';
import { isFalling, QUARTER, type Spells } from './spells';

const FALLING: EpisodeKind[] = [
  'freezingRain',
  'thunder',
  'heavySnow',
  'heavyRain',
  'snow',
  'rain',
  'drizzle',
];
/** A day with a higher chance in any hour, in percent, isn't called likely to stay dry. */
const SLIGHT_CHANCE_PCT = 30;

/** What the forecast has after dry weather that lasts as far as is known. */
export function afterwards({ spells, now }: Spells, snapshot: Snapshot): MaybeFact {
  const [{ kind, open, end }] = spells;
  if (kind !== 'dry' || !open) return null;
  // What the forecast has only for a few minutes past the dry time, the radar has overruled.
  const ahead = episodesBetween(snapshot, end + QUARTER, now + DAY).filter((episode) =>
    FALLING.includes(episode.kind),
  );
  const startOf = ({ hours }: (typeof ahead)[number]): number => Math.max(end, hours[0]!.time);
  const first = Math.min(...ahead.map(startOf));
  const [next] = worstFirst(ahead.filter((episode) => startOf(episode) === first));
  if (next) {
    const name = next.kind === 'thunder' ? 'thunderstorms' : next.name.toLowerCase();
    return { kind: 'afterwards', at: first, name };
  }
  const hours = hoursFrom(snapshot, end, (now + DAY - end) / HOUR + 1);
  const isDry = hours.every(
    ({ precipMm, precipProbPct }) => precipMm === 0 && (precipProbPct ?? 0) < SLIGHT_CHANCE_PCT,
  );
  const reaches = (hours.at(-1)?.time ?? 0) + HOUR >= now + DAY;
  return isDry && reaches && { kind: 'staysDry', at: end };
}

/** A model map is a coarse lattice, so its colour under the pin can differ from the place's own rain. */
export function againstMap({ spells, now }: Spells, { samples }: RainSeries): MaybeFact {
  const [current] = spells;
  const drawn = samples.filter(({ time }) => time >= current.start && time < spells.at(-1)!.end);
  const drawnNow = drawn[0]?.time === current.start ? drawn[0].mmPerHour : null;
  if (drawnNow === null) return null;
  if (isFalling(current)) return drawnNow < TRACE_MM_PER_HOUR && { kind: 'offMap', at: now };
  const isDrawnLater =
    !spells.some(isFalling) && drawn.some(({ mmPerHour }) => (mmPerHour ?? 0) >= RAIN_MM_PER_HOUR);
  return (drawnNow >= TRACE_MM_PER_HOUR || isDrawnLater) && { kind: 'nearby', at: now };
}
