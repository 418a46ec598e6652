import { useState } from 'react';
import type { ViewabilityConfigCallbackPairs } from 'react-native';

/** Rows that fly past in a fast scroll never count as seen. */
const SEEN = { itemVisiblePercentThreshold: 1, minimumViewTime: 150 };

/** The keys of a list's rows on screen, and the list props that keep them up to date. */
export function useVisibleRows(): [
  keys: ReadonlySet<string>,
  listProps: { viewabilityConfigCallbackPairs: ViewabilityConfigCallbackPairs },
] {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  // A list refuses a change of these.
  const [pairs] = useState<ViewabilityConfigCallbackPairs>([
    {
      viewabilityConfig: SEEN,
      onViewableItemsChanged: ({ viewableItems }) =>
        setKeys(new Set(viewableItems.map(({ key }) => key))),
    },
  ]);
  return [keys, { viewabilityConfigCallbackPairs: pairs }];
}
