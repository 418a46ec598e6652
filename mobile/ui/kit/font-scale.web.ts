import { useSyncExternalStore } from 'react';

/** The browser's text size reaches only `rem` lengths, which React Native doesn't use. */
export const SYSTEM_SCALES_TEXT: boolean = false;

const DEFAULT_REM = 16;

function measure(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;
}

function subscribe(onChange: () => void): () => void {
  const ruler = document.body.appendChild(document.createElement('div'));
  ruler.style.cssText = 'position:fixed;width:1rem;visibility:hidden';
  const observer = new ResizeObserver(onChange);
  observer.observe(ruler);
  return () => {
    observer.disconnect();
    ruler.remove();
  };
}

export function useSystemFontScale(): number {
  return useSyncExternalStore(subscribe, measure);
}
