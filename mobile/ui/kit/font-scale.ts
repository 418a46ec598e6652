import { useWindowDimensions } from 'react-native';

/** Phones enlarge text by themselves. */
export const SYSTEM_SCALES_TEXT: boolean = true;

export function useSystemFontScale(): number {
  return useWindowDimensions().fontScale;
}
