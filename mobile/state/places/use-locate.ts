import { useState } from 'react';

import { notify } from '../app/notices';

import { chooseCurrentLocation, LOCATE_PROBLEMS, type LocateOutcome } from './locate';

/** For a control that finds the user: whether it is busy, and its action, which explains failure. */
export function useLocate(): [locating: boolean, locate: () => Promise<LocateOutcome>] {
  const [locating, setLocating] = useState(false);
  const locate = async (): Promise<LocateOutcome> => {
    setLocating(true);
    const outcome = await chooseCurrentLocation();
    setLocating(false);
    if (outcome !== 'found') notify(LOCATE_PROBLEMS[outcome]);
    return outcome;
  };
  return [locating, locate];
}
