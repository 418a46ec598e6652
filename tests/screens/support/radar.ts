import { fireEvent, screen } from 'expo-router/testing-library';

import { radarReplies } from '../../support/radar-replies';
import { PORTO } from '../../support/weather';

import { launch, wait } from './launch';
import { network } from './network';

export const HIDDEN = { includeHiddenElements: true };

export const sentence = () => screen.getByTestId('rain-sentence');
export const map = () => screen.getByTestId('rain-map');
export const time = () => screen.getByTestId('radar-time');
export const sources = () => screen.UNSAFE_queryAllByType('MLRasterSource');
export const visible = () =>
  sources()
    .filter((source) => source.findByType('MLLayer').props.paint['raster-opacity'] !== 0)
    .map((source) => source.props.tiles[0].split('/')[2]);

export async function finishRendering(rounds = 5) {
  for (let round = 0; round < rounds; round++) {
    fireEvent(map(), 'didFinishRenderingFrameFully');
    await wait(130);
  }
}

export async function open(script = {}, places = [PORTO]) {
  const { list } = radarReplies({
    rate: (minutes) => (minutes >= 20 && minutes < 60 ? 1.5 : 0),
    ...script,
  });
  network.answer('/radar/frames', () => list);
  await launch({ url: '/radar', places });
  await finishRendering();
}

export async function tap(lon, lat) {
  fireEvent(map(), 'press', { nativeEvent: { lngLat: [lon, lat] } });
  await wait();
  await wait();
}
