import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { HOUR } from '@/core/time';
import { resetTileOrder, setReadingShown } from '@/state/settings/tile-order';
import { COLORS } from '@/theme/colors';

import { forecastReply, PORTO, TOKYO, UTRECHT } from '../../support/weather';
import { launch, press, step } from '../support/launch';
import { network } from '../support/network';

const HIDDEN = { includeHiddenElements: true };
const TINT = { backgroundColor: COLORS.light.warningWash };

/** Hours count from the test's 09:00. What falls, and gusts, are stamped with their hour's end. */
function iceStorm() {
  const start = Date.now();
  const during = (from, to, value, otherwise) => (time) =>
    time > start + from * HOUR && time <= start + to * HOUR ? value : otherwise;
  return {
    code: during(5, 11, 66, 3),
    precipMm: during(5, 11, 1.5, 0),
    gustKmh: during(12, 19, 86, 50),
    visibilityM: during(20, 23, 200, 9000),
    humidityPct: 95,
  };
}

function forecasts(byLatitude) {
  network.answer('/v1/forecast', ({ searchParams }) =>
    forecastReply(byLatitude[searchParams.get('latitude')]),
  );
}

beforeEach(resetTileOrder);

test('dangers stand in the banner and tint their tiles, a caution colours its line, and a calm day has neither', async () => {
  forecasts({ 41.15: iceStorm() });
  await launch({ places: [PORTO, TOKYO] });
  expect(screen.getByTestId('hazards')).toHaveTextContent(
    /^Freezing rain 14:00–20:00Also gale gusts 21:00–04:00$/,
  );
  for (const id of ['wind', 'precipitation']) {
    expect(screen.getByTestId(`reading-${id}`)).toHaveStyle(TINT);
  }
  const visibility = screen.getByTestId('reading-visibility');
  expect(visibility).not.toHaveStyle(TINT);
  expect(within(visibility).getByText(/^Fog/)).toHaveStyle({ color: COLORS.light.warning });
  expect(screen.getByTestId('bars-ice', HIDDEN)).toBeOnTheScreen();

  await press(/^Show Tokyo/);
  expect(screen.queryByTestId(/^(hazards|line-)/, HIDDEN)).toBeNull();
  expect(screen.getByTestId('reading-wind')).not.toHaveStyle(TINT);
});

test('the banner is read before the header, and a neighbouring place keeps quiet', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  announce.mockClear();
  forecasts({ 41.15: iceStorm(), 35.69: { feelsC: 40 } });
  await launch({ places: [PORTO, TOKYO] });
  const order = screen.getAllByTestId(/^(hazards|current-temperature)$/);
  expect(order.map(({ props }) => props.testID)).toEqual(['hazards', 'current-temperature']);
  expect(announce.mock.calls.map(([text]) => text).filter((text) => /^Warning/.test(text))).toEqual(
    Platform.OS === 'ios' ? ['Warning: Freezing rain from 14:00 to 20:00'] : [],
  );
});

test('the banner opens the sheet of a hidden tile, on the next 24 hours with the episode shaded', async () => {
  forecasts({ 41.15: iceStorm(), 52.09: { code: 61, precipMm: 1 } });
  setReadingShown('precipitation', false);
  await launch({ places: [PORTO, TOKYO, UTRECHT] });
  expect(screen.queryByTestId('reading-precipitation')).toBeNull();

  await press(/^Warning: Freezing rain from 14:00 to 20:00\. Also gale gusts/);
  expect(screen.getByRole('radio', { name: 'Next 24 h', checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Today, with a warning: freezing rain' })).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeTruthy();
  // From 14:00 to 20:00, on an axis of 30 hours that starts at 03:00.
  const [left, right] = screen
    .getByTestId('shade-danger', HIDDEN)
    .props.d.match(/(?<=[MH])[\d.]+/g);
  expect([left, right].map((edge) => Math.round(0.3 * edge))).toEqual([11, 17]);
  expect(screen.getByTestId('day-sentence')).toHaveTextContent(
    /^Freezing rain 14:00–20:00, 9.0 mm/,
  );
  expect(screen.getAllByTestId('rank').map((row) => row.props['aria-label'])).toEqual([
    'Utrecht, 24 millimetres',
    'Porto, 9.0 millimetres',
    'Tokyo, 0 millimetres',
  ]);

  for (let hour = 0; hour < 5; hour++) await step(/^Precipitation by hour/, 'increment');
  expect(screen.getByTestId('readout')).toHaveTextContent(/^1.5 mmToday 14:00–15:00Freezing rain/);
  await press('Next reading');
  await press('Previous reading');
  expect(screen.getByRole('heading', { name: 'Precipitation' })).toBeOnTheScreen();
});

test('the Precipitation tile is moved like any other', async () => {
  await launch();
  await press('Edit readings');
  for (let place = 0; place < 8; place++) await step('Position of Precipitation', 'decrement');
  await press('Done');
  expect(screen.getAllByTestId(/^reading-/)[0].props.testID).toBe('reading-precipitation');
  expect(await AsyncStorage.getItem('readings')).toContain(
    '"order":["precipitation","temperature"',
  );
});
