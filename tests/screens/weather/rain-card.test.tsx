import { screen } from 'expo-router/testing-library';

import { NO_FRAMES, radarReplies } from '../../support/radar-replies';
import { forecastReply, PORTO } from '../../support/weather';
import { launch } from '../support/launch';
import { network } from '../support/network';

const card = () => screen.getByTestId('rain-card');
const graph = () => screen.queryByTestId('small-rain-graph', { includeHiddenElements: true });

async function openHome(list, weather = {}) {
  network.answer('/radar/frames', () => list);
  network.answer('/v1/forecast', () => forecastReply(weather));
  await launch({ places: [PORTO] });
}

test('a dry day has words alone, and says that they are from the model', async () => {
  await openHome(NO_FRAMES);
  expect(card()).toHaveAccessibleName(
    'Dry for two hours. Likely to stay dry for 24 hours. Model estimate',
  );
  expect(graph()).toBeNull();
});

test('with rain ahead there is a graph, and a screen reader hears its spells', async () => {
  const rate = (minutes) => (minutes >= 20 && minutes < 60 ? 1.5 : 0);
  await openHome(radarReplies({ rate }).list);
  expect(card()).toHaveTextContent(/^Light rain in 15–25 min/);
  expect(card()).toHaveAccessibleName(
    /^Light rain in 15 to 25 minutes\. .*, then light rain until/,
  );
  expect(graph()).toBeOnTheScreen();
});

test("dry radar leaves the forecast's snow in the header and the hours", async () => {
  const snow = { code: 73, precipMm: 1, snowCm: 0.7, precipProbPct: 90, tempC: -3 };
  await openHome(radarReplies().list, snow);
  expect(card()).toHaveTextContent(/^Snow may fall/);
  expect(screen.getByText(/^Snow · H/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('hour')[1]).toHaveTextContent(/90%$/);
});
