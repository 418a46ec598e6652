import { useNetInfo } from '@react-native-community/netinfo';
import { screen } from 'expo-router/testing-library';

import { MINUTE } from '@/core/time';

import { dayList, NO_FRAMES, radarReplies } from '../../support/radar-replies';
import { forecastReply, PORTO, TOKYO } from '../../support/weather';
import { launch, press, step, wait } from '../support/launch';
import { network } from '../support/network';
import { finishRendering, HIDDEN, open, sentence, time, visible } from '../support/radar';

jest.mock('@/ui/radar/map/unpack', () => ({
  unpackMapFiles: async () => ({
    land: 'file:///land',
    details: 'file:///details',
    glyphs: 'file:///{fontstack}/{range}',
  }),
}));

const count = (id) => screen.queryAllByTestId(id, HIDDEN).length;
const lists = (name) =>
  network.requestsTo('/radar/frames').map((url) => url.searchParams.get(name));
const forecast = (values) => network.answer('/v1/forecast', () => forecastReply(values));

function answerDay(day) {
  const { list } = radarReplies();
  network.answer('/radar/frames', (url) => (url.searchParams.has('range') ? day : list));
}

beforeEach(() => useNetInfo.mockReturnValue({ details: { isConnectionExpensive: false } }));

test('with a scan of 11 minutes ago it rests on the forecast for now, and follows the clock', async () => {
  await open({ scan: Date.now() - 11 * MINUTE, rate: (minutes) => (minutes >= 10 ? 9 : 0) });
  expect(sentence()).toHaveTextContent(/^Heavy rain/);
  expect(time()).toHaveTextContent('Now · Heavy 08:59 forecast · 9.0 mm/h · scan 11 min ago');
  expect(visible()).toEqual(['2']);
  await wait(3 * MINUTE);
  expect(time()).toHaveTextContent(/^Now.*09:04 forecast.*scan 14 min ago$/);
});

test('where there is radar, the day is fetched only when chosen, and is called a model', async () => {
  forecast({ precipMm: 4, code: 63 });
  await open({}, [PORTO, TOKYO]);
  expect([lists('range'), screen.queryByText('Model estimate')]).toEqual([[null], null]);

  answerDay(dayList());
  await press('24 h');
  await finishRendering();
  expect(screen.getByRole('button', { name: '24 h' })).toBeSelected();
  expect(screen.getByText('Model estimate')).toBeOnTheScreen();
  await press('Play');
  await wait(500);
  expect(time()).toHaveTextContent(/^10:00 · Moderate forecast · 4.0 mm\/h/);
  expect([visible(), count('rain-bar')]).toEqual([['1'], 25]);

  await press('Porto');
  await press(/^Tokyo/);
  expect(screen.getByRole('button', { name: '2 h' })).toBeSelected();
  expect(lists('range').filter(Boolean)).toEqual(['24h']);
});

test("with the budget spent it says so, and the day's graph still works", async () => {
  forecast({ precipMm: 4, code: 63 });
  await open();
  answerDay({ ...NO_FRAMES, unavailable: 'budget' });
  await press('24 h');
  expect(screen.getByText(/allowance of model maps is used up/)).toBeOnTheScreen();
  await step('Radar time', 'increment');
  expect(time()).toHaveTextContent(/^10:00 · Moderate forecast/);
  expect([visible(), count('rain-bar'), count('map-veil')]).toEqual([[], 25, 1]);
});

test.each([
  ['snow-bar', /snow/i, { code: 73, precipMm: 1, snowCm: 0.7, tempC: -4 }],
  ['ice-bar', /freezing rain/i, { code: 66, precipMm: 1, tempC: -1 }],
])('what is not rain has a %s, and is named', async (id, name, values) => {
  forecast(values);
  await open({ rate: () => 1 });
  expect([count(id), count('rain-bar')]).toEqual([49, 0]);
  expect(time()).toHaveTextContent(name);
});

test('a gap in the scans is hatched, and the slider steps over it', async () => {
  const { list } = radarReplies({ rate: (minutes) => (minutes < 0 && minutes > -20 ? null : 1) });
  const past = list.past.filter(({ path }) => !/-[123]$/.test(path));
  network.answer('/radar/frames', () => ({ ...list, past }));
  await launch({ url: '/radar' });
  expect([count('rain-unknown'), count('rain-bar')]).toEqual([1, 46]);
  await step('Radar time', 'decrement');
  expect(time()).toHaveTextContent(/^08:40/);
});

test("the switcher gives each place's headline, and asks for no model map", async () => {
  forecast({ precipMm: 9, code: 65 });
  await open({}, [PORTO, TOKYO]);
  network.answer('/radar/frames', () => NO_FRAMES);
  await press('Porto');
  await wait();
  expect(screen.getByRole('button', { name: /^Light rain in/ })).toHaveTextContent(/^Porto/);
  expect(screen.getByRole('button', { name: /^Tokyo/ })).toHaveTextContent(/^TokyoHeavy rain/);
  expect(lists('only')).toEqual(['radar', 'radar']);
});
