import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findPlaces, searchRounds } from '@/core/open-meteo/rewording';

import { PORTO, TOKYO } from '../support/weather';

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
  expect(searchRounds(typed).flat()).toContain(wording);
});

test('a plain name is asked for once', () => {
  expect(searchRounds('Stuttgart')).toEqual([['stuttgart']]);
});

test('any text costs a bounded number of requests, and none twice', () => {
  const word = fc.constantFrom('st', 'st.', 'uk', ',', 'new', 'york', 'constructor', 'é');
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 12 }), (words) => {
      const wordings = searchRounds(words.join(' ')).flat();
      expect(wordings.length).toBeLessThanOrEqual(16);
      expect(new Set(wordings).size).toBe(wordings.length);
    }),
  );
});

test('the first round that finds something ends the search, with each town once', async () => {
  const asked = [];
  const known = { 'st. p': [PORTO], 'saint p': [PORTO, TOKYO] };
  const found = await findPlaces('St P', async (wording) => {
    asked.push(wording);
    return known[wording] ?? [];
  });
  expect(found).toEqual([PORTO, TOKYO]);
  expect(asked).toEqual(['st p', 'st. p', 'saint p', 'saint-p']);
});
