/** What the banner on Home says: every danger of the next 24 hours, the worst first. */

import { type Episode, worstFirst } from '../weather/episodes';

import { READINGS } from './catalog';
import { sayHoursAhead, sayTotal, sayWorst } from './episode-words';
import type { Moment } from './moment';
import type { Reading } from './reading';
import { listed, sayWhen } from './speech';

export interface Dangers {
  /** `Freezing rain 14:00–20:00` */
  headline: string;
  /** The other dangers, or else how bad the one gets. */
  detail: string | null;
  /** The one whose sheet shows the worst. */
  reading: Reading | undefined;
}

/** `9 mm expected`, `Up to 86 km/h at 01:00` or `Feels like 41° at 15:00`. */
function sayHowBad(at: Moment, episode: Episode): string | null {
  const [total, worst] = [sayTotal(at, episode), sayWorst(at, episode)];
  if (!worst) return total && `${total} expected`;
  const lead = episode.kind === 'gale' ? 'Up to' : 'Feels like';
  return `${lead} ${worst} ${sayWhen(at, episode.worst.time)}`;
}

/** Null on a calm day. */
export function dangersAhead(at: Moment): Dangers | null {
  const dangers = at.episodes.filter(({ level }) => level === 'danger');
  const [worst, ...others] = worstFirst(dangers);
  if (!worst) return null;

  // Two of one kind share their name, in order of time: `thunderstorm 14:00–16:00, 21:00–22:00`.
  const kinds = [...new Set(others.map(({ name }) => name))].map((name) => {
    const same = dangers.filter((each) => each !== worst && each.name === name);
    return `${name.toLowerCase()} ${same.map((each) => sayHoursAhead(at, each)).join(', ')}`;
  });
  return {
    headline: `${worst.name} ${sayHoursAhead(at, worst)}`,
    detail: kinds.length > 0 ? `Also ${listed(kinds)}` : sayHowBad(at, worst),
    reading: READINGS.find(({ episodes }) => episodes.includes(worst.kind)),
  };
}
