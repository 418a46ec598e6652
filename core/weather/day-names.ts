/** A day is named by what matters most to someone who is out in it. */

import { spanOfDate } from '../time';

import { type Condition, conditionOf } from './codes';
import { type Episode, type EpisodeKind, episodesBetween, worstFirst } from './episodes';
import { type Day, type Hour, hoursOn } from './forecast';
import { isFallingCode, OVERCAST, SNOW_CM_PER_MM } from './precipitation';
import type { Snapshot, Value } from './snapshot';

/** The dangers that have no weather code. */
const UNCODED = ['gale', 'heat', 'cold'] as const;

export type WeatherSymbol = Condition['sky'] | (typeof UNCODED)[number];

export interface DayName {
  label: string;
  symbol: WeatherSymbol;
}

const FALLING: EpisodeKind[] = ['snow', 'rain', 'drizzle'];

/** What falls names a day from this much water, or from less if it goes on for hours. */
const WET_DAY = { mm: 2.5, hours: 3, mmOverHours: 0.5 };

const waterOf = ({ precipMm, snowCm }: Hour): number =>
  Math.max(precipMm ?? 0, (snowCm ?? 0) / SNOW_CM_PER_MM);

const totalWater = (hours: readonly Hour[]): number =>
  hours.reduce((sum, hour) => sum + waterOf(hour), 0);

/** The code of the wettest hour of what falls most, if that is more than a trace or a short shower. */
function fallingCode(episodes: readonly Episode[], hours: readonly Hour[]): Value {
  const kinds = FALLING.map((kind) => {
    const own = episodes.filter((each) => each.kind === kind).flatMap((each) => each.hours);
    return hours.filter((hour) => own.some(({ time }) => time === hour.time));
  });
  const wet = kinds.flat();
  const water = totalWater(wet);
  const isMeasured = wet.some(({ precipMm }) => precipMm !== null);
  const isLong = wet.length >= WET_DAY.hours && (water >= WET_DAY.mmOverHours || !isMeasured);
  if (!isLong && water < WET_DAY.mm) return null;
  const [most = []] = kinds.sort((a, b) => totalWater(b) - totalWater(a) || b.length - a.length);
  return most.sort((a, b) => waterOf(b) - waterOf(a))[0]?.code ?? null;
}

/** The middle one of the daytime's skies, from clear to foggy. A polar night counts whole. */
function prevailingCode(hours: readonly Hour[]): Value {
  const lit = hours.filter(({ isDay }) => isDay !== 0);
  const codes = (lit.length > 0 ? lit : hours)
    .flatMap(({ code }) => (isFallingCode(code) ? OVERCAST : (code ?? [])))
    .sort((a, b) => a - b);
  return codes[Math.floor(codes.length / 2)] ?? null;
}

/** A danger, else what falls for long or heavily, else the sky. Without hours, the provider's code. */
export function nameDay(snapshot: Snapshot, day: Pick<Day, 'date' | 'code'>): DayName {
  const hours = hoursOn(snapshot, day.date);
  const episodes = episodesBetween(snapshot, ...spanOfDate(day.date, snapshot.zone));
  const dangers = worstFirst(episodes.filter(({ level }) => level === 'danger'));
  const [danger] = dangers;
  const uncoded = UNCODED.find((kind) => kind === danger?.kind);
  const coded = dangers.find(({ kind }) => !UNCODED.some((each) => each === kind));
  const { label, sky } = conditionOf(
    coded?.worst.row.code ?? fallingCode(episodes, hours) ?? prevailingCode(hours) ?? day.code,
  );
  if (!danger || !uncoded) return { label, symbol: sky };
  const rest = sky === 'unknown' ? '' : `, ${label.toLowerCase()}`;
  return { label: danger.name + rest, symbol: uncoded };
}
