/** A browser doesn't tell of a screen reader, so the pointer decides. */
export function useCanPinch(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}
