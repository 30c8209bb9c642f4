import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { fontFamilies } from '../../design';

const FONT_ASSETS = {
  [fontFamilies.medium]: Montserrat_500Medium,
  [fontFamilies.semibold]: Montserrat_600SemiBold,
  [fontFamilies.bold]: Montserrat_700Bold,
};

/** Returns true once loading has finished. After a load error, text uses the system font. */
export function useAppFonts() {
  const [isLoaded, loadError] = useFonts(FONT_ASSETS);
  return isLoaded || loadError !== null;
}
