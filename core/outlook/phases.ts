/** Within a spell of rain, a phase is a stretch that goes by one name, such as "heavy rain". */

import { runsOf } from './runs';
import type { KnownStep, Spell } from './spells';
import type { Fall } from './steps';

export interface Phase extends Fall, Pick<Spell, 'start' | 'end' | 'open'> {
  spell: Spell;
}

const STRENGTHS: Fall['strength'][] = ['Fine', 'Light', 'Moderate', 'Heavy'];

export const isSameFall = (a: Fall, b: Fall): boolean =>
  a.falls === b.falls && a.strength === b.strength;

export const isStronger = (a: Fall, b: Fall): boolean =>
  STRENGTHS.indexOf(a.strength) > STRENGTHS.indexOf(b.strength);

/** Above 0 it can hurt someone. Ice comes first, as among the forecast's episodes. */
export function dangerOf({ falls, strength }: Fall): number {
  if (falls === 'freezingRain') return 3;
  return falls === 'thunder' ? 2 : Number(strength === 'Heavy');
}

/** The first of the most dangerous, if any is more so than `than`. */
export function worstOf(phases: readonly Phase[], than = 0): Phase | undefined {
  const most = Math.max(...phases.map(dangerOf));
  return most > than ? phases.find((phase) => dangerOf(phase) === most) : undefined;
}

/** Ice and thunder are the warning, however hard they come down. */
function fallOf({ falls, strength }: KnownStep, { kind }: Spell): Fall {
  if (kind === 'drizzle') return { falls: 'rain', strength: 'Fine' };
  if (falls === 'freezingRain') return { falls, strength: strength === 'Fine' ? strength : null };
  if (falls === 'thunder') return { falls, strength: null };
  return { falls, strength: strength === null || strength === 'Fine' ? 'Light' : strength };
}

export function phasesOf(spell: Spell): [Phase, ...Phase[]] {
  const steps = spell.steps.map((step, index) => {
    // A frame that the spell bridges goes by the name of the one before it.
    const isBridged = !step.strength || (step.falls === 'rain' && step.strength === 'Fine');
    const named = (isBridged && spell.steps[index - 1]) || step;
    return { time: step.time, ...fallOf(named, spell) };
  });
  const runs = runsOf(steps, ({ falls, strength }) => `${falls} ${strength}`);
  return runs.map((run, index): Phase => {
    const [{ falls, strength, time: start }] = run;
    const next = runs[index + 1]?.[0];
    return {
      falls,
      strength,
      start,
      end: next?.time ?? spell.end,
      open: !next && spell.open,
      spell,
    };
  }) as [Phase, ...Phase[]];
}

/** A spell for as long as one thing falls in it. It has a strength only if that holds throughout. */
export function stretchesOf(spell: Spell): [Phase, ...Phase[]] {
  return runsOf(phasesOf(spell), ({ falls }) => falls).map((run): Phase => {
    const { end, open } = run.at(-1)!;
    return { ...run[0], strength: run.length > 1 ? null : run[0].strength, end, open };
  }) as [Phase, ...Phase[]];
}
