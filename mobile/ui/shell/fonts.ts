import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';

import { FONTS } from '@/theme/type';

const FILES = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.semibold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
  [FONTS.heavy]: Figtree_800ExtraBold,
};

/** A font that fails to load is no reason to withhold the weather. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
