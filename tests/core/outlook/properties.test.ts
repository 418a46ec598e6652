/** Reads the words back as a person would, and holds each claim against the series. */

import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE } from '@/core/time';
import { conditionOf } from '@/core/weather/codes';

import { DRIZZLE, DRY, forecast, ICE, radar, RAIN, SCAN, SNOW, STORM, weather } from './support';

const marks = fc
  .array(fc.tuple(fc.constantFrom(...'______~~ddllpMMHH?'), fc.integer({ min: 1, max: 8 })), {
    minLength: 1,
    maxLength: 8,
  })
  .map((runs) => runs.map(([mark, count]) => mark.repeat(count)).join(''));
const hour = fc.constantFrom(
  DRY,
  DRY,
  RAIN,
  RAIN,
  DRIZZLE,
  SNOW,
  { ...SNOW, precipProbPct: 40 },
  ICE,
  STORM,
  { ...DRY, humidityPct: 15 },
);
const cases = fc.record({
  marks,
  hours: fc.oneof(fc.constant([DRY]), fc.array(hour, { minLength: 3, maxLength: 3 })),
  later: fc.integer({ min: 0, max: 30 }),
  scanAge: fc.integer({ min: 0, max: 4 }),
  isModel: fc.nat(3).map((roll) => roll === 0),
});

const LENGTH = '(\\d+ min|two hours)';
const TIME = '(\\d\\d:\\d\\d)';
const NAME = '((?:light |moderate |heavy |freezing )?(?:rain|snow|drizzle)|thunderstorm)';
/** Times are told to five minutes. */
const SLACK = 5;

const minutesIn = (length) => (length === 'two hours' ? 120 : parseInt(length));

function isCalled(name, { falls, strength, mmPerHour }) {
  if (mmPerHour < 0.1) return false;
  if (name === 'thunderstorm') return falls === 'thunder';
  if (name.startsWith('freezing'))
    return falls === 'freezingRain' && name.endsWith('drizzle') === mmPerHour < 0.5;
  const grade = name.split(' ').at(-2);
  if (name.endsWith('snow'))
    return falls === 'snow' && (!grade || grade === strength.toLowerCase());
  const [least, below] = {
    drizzle: [0.1, 0.5],
    light: [0.5, 2.5],
    moderate: [2.5, 7.6],
    heavy: [7.6, Infinity],
  }[grade ?? name] ?? [0.5, Infinity];
  return falls === 'rain' && mmPerHour >= least && mmPerHour < below;
}

function check({ marks, hours, later, scanAge, isModel }, forms) {
  const series = isModel ? null : radar(marks, SCAN - scanAge * MINUTE);
  const snapshot = forecast(hours, { quarters: isModel ? marks : '' });
  const { outlook, conditions, steps: all } = weather(series, snapshot, { later });
  if (!outlook) return;
  const { headline, detail, brackets, spoken, ahead, basis } = outlook;
  const now = SCAN + later * MINUTE;
  const facts = detail?.split(' · ') ?? [];
  const span = basis === 'model' ? 15 : 0;
  const steps = all
    .map((step) => ({ ...step, at: (step.time - now) / MINUTE }))
    .filter(({ time }) => time >= ahead[0].time);
  const clock = (time) => (Date.parse(`2026-06-10T${time}Z`) - now) / MINUTE;
  const within = (from, to) =>
    steps.filter(({ at }) => to > 0 && at + span > from + SLACK / 2 && at < to - SLACK / 2);
  const around = (from, to = from) =>
    steps.filter(({ at }) => at + span >= from - SLACK && at < to + 2 * SLACK);

  const isDry = (from, to) => {
    for (const step of within(from, to)) {
      expect(step.mmPerHour).not.toBeNull();
      expect(step.mmPerHour).toBeLessThan(0.5);
      expect(step.chance ?? 0).toBeLessThan(0.07);
      expect(step.strength ? null : step.expected).toBeNull();
    }
  };
  // On radar a lone frame is no change, so a claim may miss one frame at a time if it is light.
  const holds = (name, from, to) =>
    within(from, to).forEach((step, index, run) => {
      const isBlip =
        basis === 'radar' && step.mmPerHour < 2.5 && (step.mmPerHour < 0.5 || name === 'drizzle');
      const isLone = isBlip && !(run[index + 1] && run[index + 1].mmPerHour === step.mmPerHour);
      expect(isCalled(name, step) || isLone, `${name} at ${step.at}`).toBe(true);
    });
  const comes = (name, from, to?) =>
    expect(
      around(from, to).some((step) => isCalled(name, step)),
      name,
    ).toBe(true);

  const claims: [string, (...found: string[]) => unknown][] = [
    [`^dry for (?:at least )?${LENGTH}$`, (length) => isDry(0, minutesIn(length))],
    [
      `^dry for ${LENGTH} from ${TIME}$`,
      (length, from) => isDry(clock(from), clock(from) + minutesIn(length) - SLACK / 2),
    ],
    [`^dry again from ${TIME}$`, (from) => isDry(clock(from), clock(from) + 20)],
    ['^dry for now$', () => expect(steps[0].mmPerHour).toBeLessThan(0.1)],
    [`^nothing heavier for ${LENGTH}$`, (length) => isDry(0, minutesIn(length))],
    [`^${NAME} now$`, (name) => expect(isCalled(name, steps[0])).toBe(true)],
    [`^${NAME} for ${LENGTH}$`, (name, length) => holds(name, -15, minutesIn(length) - SLACK / 2)],
    [`^${NAME} in (\\d+)–(\\d+) min$`, (name, from, to) => comes(name, +from, +to)],
    [`^${NAME} within (\\d+) min$`, (name, to) => comes(name, 0, +to)],
    [`^${NAME} in about ${LENGTH}$`, (name, length) => comes(name, minutesIn(length))],
    [`^${NAME} due ${TIME}–${TIME}$`, (name, from, to) => comes(name, clock(from), clock(to))],
    [
      `^(?:more |another |turning to (?:a )?|easing to )?${NAME} (?:from about|(?:possible )?around) ${TIME}$`,
      (name, at) => comes(name, clock(at)),
    ],
    [
      `^no break before ${TIME}$`,
      (at) =>
        expect(clock(at)).toBeLessThanOrEqual(
          ahead.at(-1).time / MINUTE - now / MINUTE + span + SLACK,
        ),
    ],
    [
      '^up to ([\\d.]+) mm/h$',
      (rate) => expect(ahead.map(({ mmPerHour }) => mmPerHour)).toContain(+rate),
    ],
    [
      `^perhaps heavy around ${TIME}$`,
      (at) => expect(around(clock(at)).map(({ strength }) => strength)).toContain('Heavy'),
    ],
  ];
  for (const said of [headline, ...facts]) {
    for (const [pattern, holdsTrue] of claims) {
      const found = said.toLowerCase().match(pattern);
      if (found) holdsTrue(...found.slice(1));
    }
  }

  // The promise, the brackets and the header are those of the words.
  isDry(0, outlook.dryMinutes);
  for (const { label, start, end } of brackets) {
    const figure = label
      .replaceAll('\u00A0', ' ')
      .slice(4)
      .replace('2 h', 'two hours')
      .replace('+', '');
    expect(
      [headline, ...facts].some((said) => said.startsWith('Dry') && said.includes(figure)),
    ).toBe(true);
    isDry((start - now) / MINUTE, (end - now) / MINUTE);
    if (!figure.startsWith('from'))
      expect(Math.abs(minutesIn(figure) - (end - start) / MINUTE)).toBeLessThan(SLACK);
  }
  const { sky } = conditionOf(conditions.code);
  if (headline.match(/^(Dry for (two|at|\d)|Probably dry)/))
    expect(['rain', 'snow', 'ice', 'thunder']).not.toContain(sky);
  if (headline.toLowerCase().match(`^${NAME} (now|for)`))
    expect(['rain', 'snow', 'ice', 'thunder']).toContain(sky);

  // A danger within the hour is never left out of the headline.
  if (
    ahead.some(
      ({ strength, time, mmPerHour }) =>
        strength === 'Heavy' && mmPerHour >= 2.5 && time - now <= 60 * MINUTE,
    )
  ) {
    expect(headline).toMatch(/^(Heavy|Freezing|Thunderstorm)/);
  }

  // Speech begins with the same words, and its spells follow one another and the series.
  const aloud = [headline, ...facts]
    .join('. ')
    .replaceAll(/\bmin\b/g, 'minutes')
    .replaceAll('–', ' to ')
    .replace('mm/h', 'millimetres per hour');
  expect(spoken.startsWith(aloud)).toBe(true);
  let from = 0;
  for (const spell of spoken
    .slice(aloud.length + 2)
    .toLowerCase()
    .split(', then ')) {
    const [, name, until] = spell.match(`^(.*?)(?:, heavy at times,)? until ${TIME}$`) ?? [];
    if (!until) break;
    expect(clock(until)).toBeGreaterThanOrEqual(from - SLACK);
    if (name === 'dry') isDry(from, clock(until));
    else if (name.match(`^${NAME}$`)) comes(name, from, clock(until));
    from = clock(until);
  }

  expect(facts.length).toBeLessThanOrEqual(2);
  expect(new Set(facts).size).toBe(facts.length);
  expect(outlook.situation.facts.map(({ at }) => at)).toEqual(
    outlook.situation.facts.map(({ at }) => at).sort((a, b) => a - b),
  );
  expect(spoken).not.toMatch(/NaN|undefined|null|false|Infinity|\b0 min/);
  expect(headline.length).toBeLessThanOrEqual('Freezing drizzle in about 45 min'.length);
  forms.add(formOf(headline));
}

const formOf = (headline) =>
  headline
    .toLowerCase()
    .replace(new RegExp(`^${NAME}`), 'X')
    .replaceAll(/\d+/g, 'N');

test('no time, length, strength or type contradicts the series, and every form is documented', () => {
  const forms = new Set();
  fc.assert(
    fc.property(cases, (each) => check(each, forms)),
    { seed: 22, numRuns: 1000 },
  );

  const documented = [...readFileSync('docs/sentence.md', 'utf8').matchAll(/^\| \*\*(.+?)\*\*/gm)];
  expect(documented.length).toBeLessThanOrEqual(14);
  expect(new Set(documented.map(([, headline]) => formOf(headline)))).toEqual(forms);
});
