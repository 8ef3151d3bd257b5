import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** Returns true once loading has settled. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, loadError] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
  });
  return isLoaded || loadError !== null;
}
