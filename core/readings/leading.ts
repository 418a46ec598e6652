import { type Episode, type EpisodeKind, worstFirst } from '../weather/episodes';

/** By how much a later episode must outdo an earlier one of its kind, in its stored unit. */
const CLEARLY_WORSE: Partial<Record<EpisodeKind, number>> = {
  freezingRain: 1,
  gale: 10,
  heavySnow: 1,
  heavyRain: 5,
  heat: 3,
  cold: 3,
  frost: 2,
  fog: 300,
  poorVisibility: 300,
};

/**
 * The episode to speak of first: the worst, unless one of its kind comes sooner and is nearly as
 * bad. A gale that blows now matters more than tomorrow's that is 4 km/h stronger.
 */
export function leadingEpisode(episodes: readonly Episode[]): Episode | undefined {
  const [worst] = worstFirst(episodes);
  if (!worst) return undefined;
  const { kind, level } = worst;
  const margin = CLEARLY_WORSE[kind] ?? Infinity;
  return episodes.find(
    (each) =>
      each === worst ||
      (each.kind === kind &&
        each.level === level &&
        Math.abs((each.worst.value ?? Infinity) - (worst.worst.value ?? 0)) < margin),
  );
}

/** The leading episode, if it is a danger or a caution. */
export function leadingWarning(episodes: readonly Episode[]): Episode | undefined {
  return leadingEpisode(episodes.filter(({ level }) => level !== 'plain'));
}
