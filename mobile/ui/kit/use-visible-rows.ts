import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import type { ViewabilityConfigCallbackPairs } from 'react-native';

/** Rows that fly past in a fast scroll never count as seen. */
const SEEN_AFTER_MS = 150;

/** The ids of a list's items on screen, and the list props that keep them up to date. */
export function useVisibleRows(): [
  ids: ReadonlySet<string>,
  listProps: { viewabilityConfigCallbackPairs: ViewabilityConfigCallbackPairs },
] {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  // Not the list's own `minimumViewTime`: that forgets the rows when its data changes meanwhile.
  const [see] = useState(() => debounce(setIds, SEEN_AFTER_MS));
  useEffect(() => see.cancel, [see]);
  // A list refuses a change of these.
  const [pairs] = useState<ViewabilityConfigCallbackPairs>([
    {
      viewabilityConfig: { itemVisiblePercentThreshold: 1 },
      onViewableItemsChanged: ({ viewableItems }) =>
        see(new Set(viewableItems.map(({ item }) => item.id))),
    },
  ]);
  return [ids, { viewabilityConfigCallbackPairs: pairs }];
}
