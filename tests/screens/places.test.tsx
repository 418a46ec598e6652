import { fireEvent, screen } from 'expo-router/testing-library';

import { PORTO, TOKYO, UTRECHT } from '../support/weather';

import { launch, press, step, wait } from './support/launch';

const names = () =>
  screen.queryAllByTestId('place').map((row) => row.props.accessibilityLabel.split(',')[0]);
const open = (places = [PORTO, TOKYO, UTRECHT]) => launch({ places, url: '/places' });

test('a tap opens Home on that place', async () => {
  const { app } = await open();
  await press(/^Tokyo/);
  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Tokyo')).toBeOnTheScreen();
});

test('several deletions in a row are each undone to their own position', async () => {
  await open();
  await press('Edit');
  await press('Delete Porto');
  await press('Delete Tokyo');
  expect(names()).toEqual(['Utrecht']);

  await press('Undo deleting Porto');
  await press('Undo deleting Tokyo');
  expect(names()).toEqual(['Porto', 'Tokyo', 'Utrecht']);
});

test('undo lasts five seconds, and the last deletion leads to Search', async () => {
  const { app } = await open([PORTO]);
  fireEvent(screen.getByTestId('place'), 'accessibilityAction');
  await wait(4900);
  expect(screen.getByText('Porto deleted')).toBeOnTheScreen();
  await wait(200);
  expect(screen.queryByText('Porto deleted')).toBeNull();

  await press('Search a city');
  expect(app.getPathname()).toBe('/search');
});

test('a screen reader moves a place', async () => {
  await open();
  await step('Position of Porto', 'increment');
  expect(names()).toEqual(['Tokyo', 'Porto', 'Utrecht']);
});
