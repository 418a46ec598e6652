import { expect, test } from 'vitest';

import { createOpenMeteo } from '@/core/open-meteo/client';
import { findPlaces } from '@/core/open-meteo/rewording';
import { distinctName, regionOf } from '@/core/places';
import { searchCities } from '@/server/demo/cities';

const client = createOpenMeteo({
  async fetch(address) {
    const { name, count, language } = Object.fromEntries(new URL(String(address)).searchParams);
    return Response.json({ results: searchCities(name, Number(count), language) });
  },
});

const find = (text: string, phoneLanguage = 'en') =>
  findPlaces(text, (name, language) => client.search(name, { language }), phoneLanguage);

test.each([
  ['St. Paul', 'en', 'Saint Paul, Minnesota'],
  ['st paul mn', 'en', 'Saint Paul, Minnesota'],
  ['Saint Louis', 'en', 'St. Louis, Missouri'],
  ['St.Louis', 'en', 'St. Louis, Missouri'],
  ['Port St Lucie', 'en', 'Port Saint Lucie, Florida'],
  ['Bury Saint Edmunds', 'en', 'Bury St Edmunds, England'],
  ['Sault Sainte Marie', 'en', 'Sault Ste. Marie, Ontario'],
  ['St Jean de Luz', 'en', 'Saint-Jean-de-Luz, New Aquitaine'],
  ['Coeur d’Alene', 'en', "Coeur d'Alene, Idaho"],
  ["Xi'an", 'en', 'Xi’an, Shaanxi'],
  ['Washington, D.C.', 'en', 'Washington, District of Columbia'],
  ['Washington DC', 'en', 'Washington, District of Columbia'],
  ['Toronto ON', 'en', 'Toronto, Ontario'],
  ['London, Ont.', 'en', 'London, Ontario'],
  ['Victoria BC', 'en', 'Victoria, British Columbia'],
  ['Porto, Atlantis', 'en', 'Porto, Porto'],
  ['Cologne', 'nl', 'Cologne, North Rhine-Westphalia'],
  ['Geneva', 'de', 'Geneva, Geneva'],
  ['Warszawa', 'pl', 'Warsaw, Mazovia'],
  ['Porto', 'en', 'Porto, Porto'],
  ['Porto', 'pt', 'Porto, Porto'],
])('%j on a phone set to %s finds %s first', async (typed, language, town) => {
  const [first] = await find(typed, language);
  expect(`${first?.name}, ${first?.admin1}`).toBe(town);
});

test('namesakes in one region are told apart by their districts, and no others are', async () => {
  const towns = await find('Gillingham');
  expect(towns.map((town) => regionOf(town, towns))).toEqual([
    'Kent, England, United Kingdom',
    'Dorset, England, United Kingdom',
  ]);
  expect(towns.map((town) => distinctName(town, towns))).toEqual([
    'Gillingham, Kent',
    'Gillingham, Dorset',
  ]);

  const portlands = await find('Portland');
  expect(regionOf(portlands[0], portlands)).toBe('Oregon, United States');
});

test.each([
  ['a name from its middle', 'Paulo', 'en', 'São Paulo'],
  ['another spelling', 'St. Paul', 'en', 'Saint Paul'],
  ['another apostrophe', 'Coeur d’Alene', 'en', "Coeur d'Alene"],
  ['a postal abbreviation', 'Toronto, ON', 'en', 'Toronto'],
  ['a code with dots', 'Washington, D.C.', 'en', 'Washington'],
  ['an English name in another language', 'Cologne', 'nl', 'Köln'],
  ['a foreign name in English', 'Warszawa', 'en', 'Warsaw'],
])("like the provider, the demo's geocoder doesn't know %s", (_, name, language, town) => {
  expect(searchCities(name, 100, language).map((city) => city.name)).not.toContain(town);
});
