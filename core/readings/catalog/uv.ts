import { round, type Scale } from '../../numbers';
import { HOUR, localDate } from '../../time';
import { INDEX } from '../../units';
import { POLAR_WORDS } from '../../weather/forecast';
import type { Line } from '../lines';
import { AHEAD_HOURS, type Moment, type Stretch, stretchAhead } from '../moment';
import type { Band, Reading } from '../reading';
import { bandOf, scaleDrawing, unrounded } from '../scales';
import { isComplete, knownOf } from '../series';
import { say, sayHour, sayTime } from '../speech';
import { type Limit, saySpells, type Spell, spellsOf } from '../spells';

const PROTECT_FROM = 3;
const VERY_HIGH_FROM = 8;

const WHO_CLASSES: Scale<Band> = [
  { from: 0, word: 'Low', tone: 'green' },
  { from: PROTECT_FROM, word: 'Moderate', tone: 'yellow' },
  { from: 6, word: 'High', tone: 'orange' },
  { from: VERY_HIGH_FROM, word: 'Very high', tone: 'red' },
  { from: 11, word: 'Extreme', tone: 'violet' },
];

/** Cloudy hours in between are no reason to stop. */
const BURNING: Limit = { isPast: (uv) => round(uv) >= PROTECT_FROM, worse: 'up', lullHours: 8 };

const isVeryHigh = (uv: number): boolean => round(uv) >= VERY_HIGH_FROM;

function sayWindow(at: Moment, { start, end }: Spell): string {
  if (start === at.time) return end === null ? 'your skin' : `until ${sayTime(at, end)}`;
  if (end === null) return `from ${sayTime(at, start)}`;
  return `${sayTime(at, start)}${at.voice === 'text' ? '–' : ' to '}${sayHour(at, end)}`;
}

function protection(at: Moment, ahead: Stretch): Line | null {
  // A window that opens in time is given whole.
  const spells = spellsOf(knownOf(stretchAhead(at, 2 * AHEAD_HOURS), 'uv'), BURNING).filter(
    ({ start }) => start <= at.time + AHEAD_HOURS * HOUR,
  );
  const [spell] = spells;
  if (!spell) return null;
  const text = `Protect ${sayWindow(at, spell)}`;
  if (!knownOf(ahead, 'uv').some(({ value }) => isVeryHigh(value))) {
    return { weight: 'usual', text, focus: spell.worst };
  }

  const focus = (spells.find(({ worst }) => isVeryHigh(worst.value)) ?? spell).worst;
  const { zone } = at.snapshot;
  const isLater = localDate(focus.time, zone) !== localDate(spell.start, zone);
  const peak = `peak of ${say(at, focus.value, INDEX)}${isLater ? ' tomorrow' : ''}`;
  return { weight: 'hazard', name: 'very high UV', text: `${text}, ${peak}`, focus };
}

function safety(ahead: Stretch): Line | null {
  if (!isComplete(ahead, 'uv')) return null;
  const isDark = ahead.every(({ values }) => values.isDay === 0);
  return { weight: 'quiet', text: isDark ? POLAR_WORDS.alwaysDown : 'No protection needed' };
}

export const uv: Reading = {
  id: 'uv',
  title: 'UV index',
  field: 'uv',
  measure: () => INDEX,
  explanation:
    'How fast the sun can burn your skin. From 3, use shade, a hat and sunscreen: thin cloud lets most of it through.',
  chart: { paint: 'bands', floor: 0, leastSpan: 4, bands: unrounded(WHO_CLASSES) },

  word: (value) => bandOf(WHO_CLASSES, value).word,
  candidates: (at, ahead) => [protection(at, ahead), safety(ahead)],
  drawing: (value, _at, line) =>
    scaleDrawing({ bands: WHO_CLASSES, top: 14, ends: ['Low', 'Extreme'] }, value, line),

  day(at, day, { high }) {
    const spells = spellsOf(knownOf(day, 'uv'), BURNING);
    const peak = `Peaks at ${say(at, high.value, INDEX)}`;
    const text =
      spells.length > 0
        ? `${peak} around ${sayHour(at, high.time)}, so protect your skin ${saySpells(at, day, spells)}`
        : `${round(high.value) > 0 ? peak : 'Stays at 0'}, so you need no protection`;
    return { text, hazard: isVeryHigh(high.value), focus: high };
  },
};
