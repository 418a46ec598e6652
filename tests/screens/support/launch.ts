import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Locality } from '@/core/places';
import { savePlace, selectPlace } from '@/state/places';
import { changeSettings, type Settings } from '@/state/settings';

import { PORTO } from '../../support/weather';

interface Launch {
  places?: Locality[];
  settings?: Partial<Settings>;
  /** A route, or one made from the saved places' ids. */
  url?: string | ((ids: string[]) => string);
}

/** Lets promises, queries and timers run. The clock is Jest's, so no real time passes. */
export async function wait(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

async function settle() {
  for (let round = 0; round < 4; round++) await wait(25);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** As a screen reader adjusts a slider. */
export async function step(label: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}

export async function returnToApp() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await settle();
}

/** Opens the whole app with the first place selected, and lets it settle. */
export async function launch({ places = [PORTO], settings = {}, url = '/' }: Launch = {}) {
  const saved = places.map(savePlace);
  if (saved[0]) selectPlace(saved[0].id);
  changeSettings(settings);
  const ids = saved.map((place) => place.id);
  const app = renderRouter('./mobile/app', {
    initialUrl: typeof url === 'string' ? url : url(ids),
  });
  await settle();
  return { app, saved };
}
