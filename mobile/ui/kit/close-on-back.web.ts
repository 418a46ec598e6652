import { useEffect, useEffectEvent } from 'react';

/** Holds a history entry for as long as the caller is mounted, so that Back closes it. */
export function useCloseOnBack(onClose: () => void): void {
  const close = useEffectEvent(onClose);

  useEffect(() => {
    const { history, location } = window;
    history.pushState({ ...history.state, overlay: true }, '', location.href);
    const listener = (): void => close();
    window.addEventListener('popstate', listener);
    return () => {
      window.removeEventListener('popstate', listener);
      if (history.state?.overlay) history.back();
    };
  }, []);
}
