/** The geocoder matches names literally, and reads a country or region only after a comma. */

import type { Locality } from '../places';

import { normalizeSearch } from './search';

/** As in "United Arab Emirates". */
const MOST_REGION_WORDS = 3;

/** Short names that people use, and the codes that the geocoder knows. */
const COUNTRY_CODES = new Map([
  ['uk', 'gb'],
  ['usa', 'us'],
  ['uae', 'ae'],
]);

/** Each row spells one first word in every way that the geocoder's names do. */
const SPELLINGS = [
  ['st ', 'st. ', 'saint ', 'saint-'],
  ['ft ', 'ft. ', 'fort '],
  ['mt ', 'mt. ', 'mount '],
];

type Parts = [name: string, region: string];

/** The ways to read the text as a name and a region, the longest name first. */
function partsOf(text: string): Parts[] {
  const [name = '', ...regions] = text.split(',').map((part) => part.trim());
  if (regions.length > 0) return [[name, regions.find(Boolean) ?? '']];
  const words = name.split(' ');
  return Array.from({ length: Math.min(words.length, MOST_REGION_WORDS + 1) }, (_, moved) => {
    const cut = words.length - moved;
    return [words.slice(0, cut).join(' '), words.slice(cut).join(' ')];
  });
}

function spellingsOf(name: string): string[] {
  for (const row of SPELLINGS) {
    const typed = row.find((word) => name.startsWith(word));
    if (typed) return row.map((word) => word + name.slice(typed.length));
  }
  return [name];
}

/** Rounds of searches to try until one finds something. The first is the text as typed. */
export function searchRounds(text: string): string[][] {
  const typed = normalizeSearch(text);
  const reworded = partsOf(typed).map(([name, region]) => {
    const qualifier = COUNTRY_CODES.get(region.replaceAll('.', '')) ?? region;
    return spellingsOf(name)
      .map((spelling) => (qualifier ? `${spelling}, ${qualifier}` : spelling))
      .filter((wording) => wording !== typed);
  });
  return [[typed], ...reworded.filter((round) => round.length > 0)];
}

export async function findPlaces(
  text: string,
  search: (wording: string) => Promise<Locality[]>,
): Promise<Locality[]> {
  for (const round of searchRounds(text)) {
    const found = (await Promise.all(round.map(search))).flat();
    const bySpot = new Map(found.map((place) => [`${place.lat} ${place.lon}`, place]));
    if (bySpot.size > 0) return [...bySpot.values()];
  }
  return [];
}
