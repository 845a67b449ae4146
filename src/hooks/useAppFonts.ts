import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';

import { ICON_FONT } from '../constants/iconFont';

/** True once loading has ended. After a font error the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Figtree_500Medium,
    Figtree_700Bold,
    Fraunces_600SemiBold,
    [ICON_FONT.family]: ICON_FONT.asset,
  });
  return isLoaded || error !== null;
}
