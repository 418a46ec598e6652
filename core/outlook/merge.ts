/** Where radar and forecast meet. A place has one "now", and every screen reads it here. */

import { clamp, lerp, round } from '../numbers';
import { forecastSamples, type RainSeries, TRACE_MM_PER_HOUR } from '../radar/rain/series';
import { HOUR, MINUTE } from '../time';
import { reviseHours } from '../weather/days';
import { type Conditions, conditionsAt, type Hour, hoursFrom } from '../weather/forecast';
import { agreedCode, isFallingCode } from '../weather/precipitation';
import type { Snapshot, Value } from '../weather/snapshot';

import { HORIZON, isFalling, type Spells, spellsOf } from './spells';
import { atRate, isStormy, type Step, stepsOf } from './steps';

/** The hour under way, and the two that the nowcast reaches into. */
const HOURS_IN_REACH = 3;
/** An hour's chance is the radar's up to the first lead, and would be the forecast's at the second. */
const RADAR_ALONE = 15 * MINUTE;
const FORECAST_ALONE = 150 * MINUTE;
/** A nowcast ends two hours after its scan. The forecast may vouch for this much beyond it. */
const LONGEST_TAIL = 30 * MINUTE;

/** An hour counts as seen to its end from a frame this near to that. */
const NEAR_THE_END = 7.5 * MINUTE;
const OVERCAST = 3;

export interface MergedWeather {
  /** With radar's view of the next hours. */
  snapshot: Snapshot | null;
  conditions: Conditions | null;
  steps: Step[];
  spells: Spells | null;
}

/** The forecast's code with nothing falling. */
const skyOnly = (code: Value): Value => (isFallingCode(code) ? OVERCAST : code);

function codeNow({ spells: [spell], basis }: Spells, forecast: Conditions, hour?: Hour): Value {
  const [step] = spell.steps;
  if (basis === 'model' && isStormy(forecast)) return forecast.code;
  if (isFalling(spell)) return step.code;
  if (spell.kind === 'unseen' && hour) return agreedCode(hour);
  return skyOnly(forecast.code);
}

/** An hour as radar sees it. The one under way is told by what is left of it, as a whole hour's amount. */
function hourByRadar(hour: Hour, { spells, now }: Spells): Hour {
  const [start, end] = [Math.max(hour.time, now), hour.time + HOUR];
  const isCurrent = hour.time <= now;
  const isWetNow = isCurrent && isFalling(spells[0]);
  const steps = spells
    .flatMap((spell) => spell.steps.map((step) => ({ ...step, spell })))
    .filter(({ time }, index) => (index === 0 ? isCurrent : time >= hour.time && time < end));
  const isSeenToEnd = spells.at(-1)!.end >= end - NEAR_THE_END;
  if (steps.length === 0 || !(isSeenToEnd || isWetNow)) return hour;

  const rates = steps.map(({ spell, mmPerHour }) => (isFalling(spell) ? mmPerHour : 0));
  const mean = rates.reduce((sum, rate) => sum + rate) / rates.length;
  // A few passing drops don't make a wet hour.
  const isWet =
    isWetNow || mean >= TRACE_MM_PER_HOUR || steps.some(({ spell }) => spell.kind === 'wet');
  if (!isWet && steps.some(({ spell }) => spell.kind === 'unseen')) return hour;

  const byRadar =
    100 *
    Math.max(...steps.map(({ spell, chance }) => (spell.kind === 'aloft' ? 0 : (chance ?? 0))));
  const lead = (start + end) / 2 - now;
  const lean = clamp((lead - RADAR_ALONE) / (FORECAST_ALONE - RADAR_ALONE), 0, 1);
  const precipProbPct = isWetNow ? 100 : round(lerp(byRadar, hour.precipProbPct ?? byRadar, lean));
  const mayStorm = steps.some((step) => step.isStormy && step.spell.kind === 'possible');
  if (!isWet && mayStorm) return { ...hour, precipProbPct };
  if (!isWet) return { ...hour, code: skyOnly(hour.code), precipMm: 0, snowCm: 0, precipProbPct };
  const { code } = steps[rates.indexOf(Math.max(...rates))]!;
  return {
    ...hour,
    code,
    precipMm: mean,
    snowCm: atRate(hour, mean).snowCm ?? null,
    precipProbPct,
  };
}

/** A dry spell that runs to the nowcast's end reaches the full two hours, if the forecast agrees. */
function withDryTail(all: Spells, { samples }: RainSeries, snapshot: Snapshot): Spells {
  const { spells, now } = all;
  const last = spells.at(-1)!;
  const end = now + HORIZON;
  const isShort =
    last.end === samples.at(-1)?.time && last.end < end && end - last.end <= LONGEST_TAIL;
  if (spells.length > 1 || last.kind !== 'dry' || !isShort) return all;
  const own = forecastSpells(snapshot, now).spells?.spells.at(-1);
  if (own?.kind !== 'dry' || own.start > last.end || own.end < end) return all;
  return { ...all, spells: [{ ...last, end }], safeUntil: end };
}

function forecastSpells(
  snapshot: Snapshot | null,
  now: number,
): Pick<MergedWeather, 'steps' | 'spells'> {
  // Only radar can miss what the forecast expects.
  const steps = stepsOf(snapshot ? forecastSamples(snapshot) : [], snapshot).map((step) => ({
    ...step,
    expected: null,
  }));
  return { steps, spells: spellsOf({ basis: 'model', scanTime: now, steps }, now) };
}

/** A series as the nearest forecast types it. */
export function seriesSpells(
  series: RainSeries,
  snapshot: Snapshot | null,
  now: number,
): Pick<MergedWeather, 'steps' | 'spells'> {
  const steps = stepsOf(series.samples, snapshot);
  const spells = spellsOf({ ...series, steps }, now);
  return { steps, spells: spells && snapshot ? withDryTail(spells, series, snapshot) : spells };
}

/** Fresh radar says whether it falls and how hard, and without it the forecast's quarter hours do. */
export function mergeWeather(
  forecast: Snapshot | null,
  radar: RainSeries | null,
  now: number,
): MergedWeather {
  const seen = radar && seriesSpells(radar, forecast, now);
  const { steps, spells } = seen?.spells ? seen : forecastSpells(forecast, now);
  if (!forecast) return { snapshot: null, conditions: null, steps, spells };
  const conditions = conditionsAt(forecast, now);
  if (!spells) return { snapshot: forecast, conditions, steps, spells };

  const hours = hoursFrom(forecast, now, HOURS_IN_REACH);
  const revised =
    spells.basis === 'radar'
      ? reviseHours(
          forecast,
          hours.map((hour) => hourByRadar(hour, spells)),
        )
      : forecast;
  const code = codeNow(spells, conditions, hours[0]);
  const { current } = forecast;
  const isOverruled = current && !conditions.estimated && current.code !== code;
  const snapshot = isOverruled ? { ...revised, current: { ...current, code } } : revised;
  return { snapshot, conditions: { ...conditions, code }, steps, spells };
}
