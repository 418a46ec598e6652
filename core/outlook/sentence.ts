/** The words for each kind of headline and fact. docs/sentence.md lists them. */

import { MINUTE } from '../time';

import { type Fact, type FactKind, riskIn } from './facts';
import { isStronger, phasesOf, stretchesOf } from './phases';
import { capital, minutesOf, minutesTo, nameOf, type Phrases, showerOf } from './phrases';
import type { Lead, LeadKind, Situation } from './situation';
import { isFalling, type Spell } from './spells';

/** Speech leaves out a risk this short that only leads into the rain. */
const FRINGE = 15 * MINUTE;

const HEADLINES: { [Kind in LeadKind]: (lead: Lead<Kind>, say: Phrases) => string } = {
  dry: ({ spell }, say) => `dry for ${say.until(spell.end)}`,
  dryAtLeast: ({ spell }, say) => `dry for at least ${say.until(spell.end)}`,
  dryForNow: () => 'dry for now',
  aloft: () => 'probably dry',
  unseen: ({ fall }) => `${nameOf(fall)} may fall`,
  window: ({ fall, window }, say) => `${nameOf(fall)} ${say.within(window)}`,
  about: ({ fall, at }, say) => `${nameOf(fall)} in about ${say.until(at)}`,
  ending: ({ fall, at }, say) => `${nameOf(fall)} for ${say.until(at)}`,
  falling: ({ fall }) => `${nameOf(fall)} now`,
};

const FACTS: { [Kind in FactKind]: (fact: Fact<Kind>, say: Phrases) => string } = {
  now: ({ fall }) => `${nameOf(fall)} now`,
  dryFirst: ({ spell }, say) => `dry for ${say.until(spell.end)}`,
  dryLater: ({ spell, at }, say) =>
    spell.open
      ? `dry again from ${say.time(at)}`
      : `dry for ${say.length(minutesOf(spell, say.now))} from ${say.time(at)}`,
  due: ({ fall, window }, say) => `${nameOf(fall)} ${say.due(window)}`,
  begins: ({ fall, at }, say) => `${nameOf(fall)} from about ${say.time(at)}`,
  possible: ({ fall, at }, say) => `${nameOf(fall)} possible around ${say.time(at)}`,
  turns: ({ fall, at }, say) => {
    const verb = fall.falls === 'rain' && fall.strength === 'Fine' ? 'easing' : 'turning';
    return `${verb} to ${fall.falls === 'thunder' ? showerOf(fall) : nameOf(fall)} around ${say.time(at)}`;
  },
  returns: ({ fall, at }, say) =>
    `${fall.falls === 'thunder' ? 'another' : 'more'} ${nameOf(fall)} around ${say.time(at)}`,
  heavier: ({ at, maybeHeavy }, say) =>
    `${maybeHeavy ? 'perhaps heavy' : 'heavier'} around ${say.time(at)}`,
  lighter: ({ at }, say) => `lighter from ${say.time(at)}`,
  atTimes: ({ at }, say) => `more bursts until ${say.time(at)}`,
  peak: ({ mmPerHour }, say) => `up to ${say.rate(mmPerHour)}`,
  ends: ({ at, resumes }, say) => `${resumes ? 'a lull' : 'ending'} around ${say.time(at)}`,
  lasts: ({ at }, say) => `no break before ${say.time(at)}`,
  lingers: ({ fall }) => `${fall.strength ? nameOf(fall) : showerOf(fall)} may follow`,
  nothingHeavier: ({ at }, say) => `nothing heavier for ${say.until(at)}`,
  risk: ({ fall, at, until }, say) => {
    const risk = `${showerOf(fall)} is possible`;
    if (minutesTo(at, say.now) > 5) return `${risk} from ${say.time(at)}`;
    return until === null ? risk : `${risk} until ${say.time(until)}`;
  },
  unseen: ({ fall, at }, say) =>
    `${nameOf(fall)} may fall${at > say.now ? ` from ${say.time(at)}` : ''}`,
  radarMisses: () => 'forecast, but not seen on radar',
  aloft: ({ fall }) => `${nameOf(fall)} on radar may not reach the ground`,
  afterwards: ({ name, at }, say) =>
    `then ${name} from about ${say.time(at)}${say.isTomorrow(at) ? ' tomorrow' : ''}`,
  staysDry: () => 'likely to stay dry for 24 hours',
  nearby: () => 'rain is nearby on the map',
  offMap: () => 'too local to show on the map',
};

const headlineOf = <Kind extends LeadKind>(lead: Lead<Kind>, say: Phrases): string =>
  HEADLINES[lead.kind](lead, say);

const factInWords = <Kind extends FactKind>(fact: Fact<Kind>, say: Phrases): string =>
  FACTS[fact.kind](fact, say);

/** The headline, then the facts. */
export function wordsOf({ lead, facts }: Situation, say: Phrases): [string, ...string[]] {
  return [capital(headlineOf(lead, say)), ...facts.map((fact) => capital(factInWords(fact, say)))];
}

/** What a spell is called, and until when. One in which snow turns to rain has two names. */
function namesOf(spell: Spell): { name: string; end: number; open: boolean }[] {
  const fall = riskIn(spell);
  if (spell.kind === 'dry') return [{ ...spell, name: 'dry' }];
  if (spell.kind === 'aloft') return [{ ...spell, name: 'probably dry' }];
  if (spell.kind === 'unseen') return [{ ...spell, name: `${nameOf(fall)} may fall` }];
  if (!isFalling(spell)) return [{ ...spell, name: `${showerOf(fall)} is possible` }];
  return stretchesOf(spell).map((stretch) => {
    const isHeavyAtTimes = phasesOf(spell).some(
      (phase) =>
        phase.falls === stretch.falls && phase.strength === 'Heavy' && isStronger(phase, stretch),
    );
    return { ...stretch, name: `${nameOf(stretch)}${isHeavyAtTimes ? ', heavy at times,' : ''}` };
  });
}

/** The graph, for a screen reader. Null if the headline has told it all. */
export function spellsInWords(spells: readonly Spell[], say: Phrases): string | null {
  const named = spells
    .filter((spell, index) => {
      const next = spells[index + 1];
      return !(
        spell.kind === 'possible' &&
        spell.end - spell.start <= FRINGE &&
        index > 0 &&
        next &&
        isFalling(next)
      );
    })
    .flatMap(namesOf);
  const told = named.map(({ name, end, open }) =>
    open ? name.replace(/,$/, '') : `${name} until ${say.time(end)}`,
  );
  return told.length > 1 ? capital(told.join(', then ')) : null;
}
