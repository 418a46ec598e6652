/** What the banner on Home says: every danger of the next 24 hours, the worst first. */

import { type Episode, worstFirst } from '../weather/episodes';

import { READINGS } from './catalog';
import { sayEpisodeAhead, sayTotal, sayWorst } from './episode-words';
import { leadingEpisode } from './leading';
import type { Moment } from './moment';
import type { Reading } from './reading';
import { sayWhen } from './speech';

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
  const worst = leadingEpisode(dangers);
  if (!worst) return null;

  // Two of one kind share their name, in order of time: `thunderstorm 14:00–16:00 and 21:00–22:00`.
  const others = dangers.filter((each) => each !== worst);
  const kinds = [...new Set(worstFirst(others).map(({ name }) => name))].map((name) => {
    const hours = others
      .filter((each) => each.name === name)
      .map((each) => sayEpisodeAhead(at, each));
    return `${name.toLowerCase()} ${hours.join(' and ')}`;
  });
  return {
    headline: `${worst.name} ${sayEpisodeAhead(at, worst)}`,
    detail: kinds.length > 0 ? `Also ${kinds.join(', ')}` : sayHowBad(at, worst),
    reading: READINGS.find(({ episodes }) => episodes.includes(worst.kind)),
  };
}
