import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { launch, press, wait } from '../support/launch';
import { network } from '../support/network';

const found = (name: string) => ({ results: [{ name, latitude: 10, longitude: 10 }] });
const searches = () => network.requestsTo('/v1/search').map((url) => url.searchParams.get('name'));

async function type(text: string, thenWait = 400) {
  fireEvent.changeText(screen.getByLabelText('City name'), text);
  await wait(thenWait);
  await wait();
}

beforeEach(() => launch({ url: '/search' }));

test('searches from two characters, 300 ms after the last one', async () => {
  network.answer('/v1/search', () => ({}));
  await type('p');
  await type('po', 200);
  await type('por', 200);
  expect(searches()).toEqual([]);
  await wait(100);
  await wait();
  expect(searches()).toEqual(['por']);
  expect(screen.getByText('No matching places')).toBeOnTheScreen();
});

test('a slow old reply never replaces a newer one', async () => {
  network.answer('/v1/search', async ({ searchParams }) => {
    if (searchParams.get('name') === 'lon') await new Promise((done) => setTimeout(done, 3000));
    return found(`Result for ${searchParams.get('name')}`);
  });
  await type('lon');
  await type('lond');
  await wait(4000);
  expect(screen.getByText('Result for lond')).toBeOnTheScreen();
  expect(screen.queryByText(/Result for lon$|undefined/)).toBeNull();
});

test('a failure can be retried, and the result opens on Home', async () => {
  await type('jos');
  network.answer('/v1/search', () => found('Jos'));
  await press('Retry');
  await press('Jos');
  expect(screen.getByRole('heading', { name: 'Jos' })).toBeOnTheScreen();
});

test('offline, it says so', () => {
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});

test('while a slow search runs, only results that fit the new text stay', async () => {
  network.answer('/v1/search', () => found('Paris'));
  await type('par');
  network.answer('/v1/search', () => new Promise(() => {}));
  await type('pari');
  expect(screen.getByText('Paris')).toBeOnTheScreen();
  await type('tokyo');
  expect(screen.queryByText('Paris')).toBeNull();
});
