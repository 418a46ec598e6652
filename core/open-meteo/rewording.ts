/**
 * The geocoder matches only the start of a name, literally and in one language. It reads a country
 * or region only after a comma, and only by its whole name or code.
 */

import type { Locality } from '../places';

import { foldName, type Match, MOST_MATCHES, normalizeSearch } from './search';

/** As in "United Arab Emirates". */
const MOST_REGION_WORDS = 3;

/** Short names that people use, and the codes that the geocoder knows. */
const COUNTRY_CODES = new Map([
  ['uk', 'gb'],
  ['usa', 'us'],
  ['uae', 'ae'],
]);

/** Words that the geocoder's names have in full, or short with or without a dot. */
const ABBREVIATED = [
  { short: 'st', full: 'saint' },
  { short: 'ste', full: 'sainte' },
  { short: 'ft', full: 'fort' },
  { short: 'mt', full: 'mount' },
];

const APOSTROPHE = /['’‘ʼ`´]/g;

/** One way to read the text. */
interface Reading {
  name: string;
  region: string;
}

/** What to ask for at once. */
interface Round {
  wordings: string[];
  /** The region that was typed, where the wordings leave it out. */
  hint?: string;
}

/** The longest name first. */
function readingsOf(text: string): Reading[] {
  const [name = '', ...regions] = text.split(',').map((part) => part.trim());
  if (regions.length > 0) return [{ name, region: regions.find(Boolean) ?? '' }];
  const words = name.split(' ');
  return Array.from({ length: Math.min(words.length, MOST_REGION_WORDS + 1) }, (_, moved) => {
    const cut = words.length - moved;
    return { name: words.slice(0, cut).join(' '), region: words.slice(cut).join(' ') };
  });
}

function abbreviationsOf(name: string): string[] {
  for (const { short, full } of ABBREVIATED) {
    const word = new RegExp(`^(.*[ -])?(?:${short}\\. ?|(?:${short}|${full})[ -])(.+)$`);
    const [, before = '', after] = word.exec(name) ?? [];
    if (!after) continue;
    const spaced = [short, `${short}.`, full].map((form) => `${before}${form} ${after}`);
    return [...spaced, `${before}${full} ${after}`.replaceAll(' ', '-')];
  }
  return [name];
}

/** Every way that the geocoder might spell the name. */
function spellingsOf(name: string): string[] {
  return abbreviationsOf(name).flatMap((spelling) =>
    ["'", '’'].map((apostrophe) => spelling.replace(APOSTROPHE, apostrophe)),
  );
}

/** `U.K.` is `gb`, and `D.C.` is `dc`. */
function qualifierOf(region: string): string {
  const plain = region.replaceAll('.', '');
  return COUNTRY_CODES.get(plain) ?? (plain.length === 2 ? plain : region);
}

/** To try until one finds something: each reading with its region, then its name alone. */
export function searchRounds(text: string): Round[] {
  const readings = readingsOf(normalizeSearch(text)).filter(({ name }) => name);
  const rounds: Round[] = [
    ...readings.map(({ name, region }) => ({
      wordings: spellingsOf(name).map((each) =>
        region ? `${each}, ${qualifierOf(region)}` : each,
      ),
    })),
    ...readings
      .filter(({ region }) => region)
      .map(({ name, region }) => ({ wordings: spellingsOf(name), hint: region })),
  ];
  return rounds.map((round) => ({ ...round, wordings: [...new Set(round.wordings)] }));
}

/** Each list keeps the geocoder's own order. Between lists, the larger town goes first. */
function merged(lists: Match[][]): Match[] {
  const size = ([first]: Match[]): number => first?.population ?? -1;
  const [[next, ...rest] = [], ...others] = [...lists].sort((a, b) => size(b) - size(a));
  return next ? [next, ...merged([rest, ...others])] : [];
}

/** `Ont.` and `ON` are short for Ontario, and `BC` for British Columbia. */
function isShortFor(hint: string, area: string | null): boolean {
  const short = foldName(hint).replaceAll('.', '');
  const words = foldName(area ?? '').split(/[ -]/);
  return words.join(' ').startsWith(short) || words.map(([initial]) => initial).join('') === short;
}

const spotOf = ({ lat, lon }: Match): string => `${lat} ${lon}`;

/** Each town once, as the first list that has it names it. */
function ranked(lists: Match[][], hint: string | undefined): Locality[] {
  const all = lists.flat();
  const towns = merged(lists).map(
    (match) => all.find((each) => spotOf(each) === spotOf(match)) ?? match,
  );
  const hinted = towns.filter(({ admin1 }) => hint && isShortFor(hint, admin1));
  return [...new Set([...hinted, ...towns])]
    .slice(0, MOST_MATCHES)
    .map(({ population, ...town }) => town);
}

/** Searches in the phone's language and in English, which many type whatever their phone's. */
export async function findPlaces(
  text: string,
  search: (wording: string, language: string) => Promise<Match[]>,
  phoneLanguage = 'en',
): Promise<Locality[]> {
  const languages = [...new Set([phoneLanguage, 'en'])];
  for (const { wordings, hint } of searchRounds(text)) {
    const lists = await Promise.all(
      languages.flatMap((language) => wordings.map((wording) => search(wording, language))),
    );
    const towns = ranked(lists, hint);
    if (towns.length > 0) return towns;
  }
  return [];
}
