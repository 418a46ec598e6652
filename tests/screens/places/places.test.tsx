import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { savePlace } from '@/state/places';

import { PORTO, TOKYO, UTRECHT } from '../../support/weather';
import { launch, press, step, wait } from '../support/launch';

const names = () =>
  screen.queryAllByTestId('place').map((row) => row.props.accessibilityLabel.split(',')[0]);
const open = (places = [PORTO, TOKYO, UTRECHT]) => launch({ places, url: '/places' });

test('a tap opens Home on that place', async () => {
  const { app } = await open();
  await press(/^Tokyo/);
  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Tokyo')).toBeOnTheScreen();
});

test('several deletions share one bar, which undoes each to its own position', async () => {
  await open();
  await press('Edit');
  await press('Delete Porto');
  await wait(4000);
  await press('Delete Tokyo');
  await wait(4000);
  expect(names()).toEqual(['Utrecht']);
  expect(screen.getAllByText('Undo')).toHaveLength(1);

  await press('Undo deleting 2 places');
  expect(names()).toEqual(['Porto', 'Tokyo', 'Utrecht']);
});

test('a double tap on a bin deletes one place', async () => {
  await open();
  await press('Edit');
  await press('Delete Porto');
  await press('Delete Tokyo');
  expect(names()).toEqual(['Tokyo', 'Utrecht']);
});

test('undo leaves out a town that has been added again', async () => {
  await open();
  await press('Edit');
  await press('Delete Porto');
  await wait(500);
  await press('Delete Tokyo');
  act(() => void savePlace(PORTO));
  await press('Undo deleting Tokyo');
  expect(names()).toEqual(['Tokyo', 'Utrecht', 'Porto']);
});

test('towns of one name carry their regions', async () => {
  const portland = { ...PORTO, name: 'Portland', country: 'United States' };
  await open([
    { ...portland, admin1: 'Oregon', lon: -122.7 },
    { ...portland, admin1: 'Maine', lon: -70.3 },
  ]);
  expect(screen.getByText('Portland, Oregon')).toBeOnTheScreen();
  await press(/^Portland, Maine/);
  expect(screen.getByRole('heading', { name: 'Portland, Maine' })).toBeOnTheScreen();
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

test('VoiceOver, which has no live regions, is told of a deletion', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await open();
  await press('Edit');
  await press('Delete Porto');
  const spoken = announce.mock.calls.map(([text]) => text);
  expect(spoken).toEqual(Platform.OS === 'ios' ? ['Porto deleted'] : []);
});

test('a screen reader moves a place', async () => {
  await open();
  await step('Position of Porto', 'increment');
  expect(names()).toEqual(['Tokyo', 'Porto', 'Utrecht']);
});
