import { act, renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/state/network/query-client';
import { useCachedForecasts } from '@/state/weather';
import { FORECAST } from '@/state/weather/queries';

import { wait } from '../support/launch';

const hold = (id, zone) =>
  queryClient.setQueryData([...FORECAST.queryKey, id], { fetchedAt: Date.now(), data: { zone } });

test('cached forecasts are there at once, follow new ones, and outlast their queries', async () => {
  const places = [{ id: 'held' }, { id: 'late' }];
  hold('held', 'Europe/Lisbon');
  const { result } = await renderHook(() => useCachedForecasts(places));
  const zones = () => result.current.map((snapshot) => snapshot?.zone);
  expect(zones()).toEqual(['Europe/Lisbon', undefined]);

  await act(() => hold('late', 'Asia/Tokyo'));
  await waitFor(() => expect(zones()).toEqual(['Europe/Lisbon', 'Asia/Tokyo']));

  await act(() => queryClient.removeQueries({ queryKey: FORECAST.queryKey }));
  await wait();
  expect(zones()).toEqual(['Europe/Lisbon', 'Asia/Tokyo']);
});
