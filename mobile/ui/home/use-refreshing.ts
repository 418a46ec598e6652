import { useState } from 'react';

/** True only during a refresh that the user asked for: background ones show no spinner. */
export function useRefreshing(onRefresh: () => Promise<unknown>): [boolean, () => void] {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return [refreshing, refresh];
}
