import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findPlaces, searchRounds } from '@/core/open-meteo/rewording';

import { PORTO, TOKYO } from '../../support/weather';

const wordingsOf = (text: string) => searchRounds(text).flatMap(({ wordings }) => wordings);

test.each([
  ['Paris France', 'paris, france'],
  ['  LONDON   u.k. ', 'london, gb'],
  ['London, UK', 'london, gb'],
  ['Albany New York', 'albany, new york'],
  ['Austin, TX, USA', 'austin, tx'],
  ['St Louis MO', 'st. louis, mo'],
  ['St. Étienne', 'saint-étienne'],
  ['Ft Worth', 'fort worth'],
  ['Porto,', 'porto'],
])('%j is also tried as %j', (typed, wording) => {
  expect(wordingsOf(typed)).toContain(wording);
});

test('a plain name is asked for once', () => {
  expect(wordingsOf('Stuttgart')).toEqual(['stuttgart']);
});

test('any text costs a bounded number of requests, and none twice', () => {
  const word = fc.constantFrom('st', 'st.', 'uk', ',', 'new', 'york', 'constructor', 'é');
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 12 }), (words) => {
      const wordings = wordingsOf(words.join(' '));
      expect(wordings.length).toBeLessThanOrEqual(28);
      expect(new Set(wordings).size).toBe(wordings.length);
    }),
  );
});

test('the first round that finds something ends the search, with each town once', async () => {
  const asked = [];
  const [porto, tokyo] = [
    { ...PORTO, population: 2e5 },
    { ...TOKYO, population: 9e6 },
  ];
  const known = { 'st. p': [porto], 'saint p': [tokyo, porto] };
  const found = await findPlaces('St P', async (wording) => {
    asked.push(wording);
    return known[wording] ?? [];
  });
  expect(found).toEqual([TOKYO, PORTO]);
  expect(asked).toEqual(['st p', 'st. p', 'saint p', 'saint-p']);
});

test("a town that both languages find has the name of the phone's", async () => {
  const names = { pt: 'Porto', en: 'Oporto' };
  const search = async (_, language) => [{ ...PORTO, name: names[language], population: 2e5 }];
  expect(await findPlaces('porto', search, 'pt')).toEqual([PORTO]);
});
