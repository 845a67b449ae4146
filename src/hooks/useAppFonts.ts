import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** True once loading has ended. After a font error the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Figtree_500Medium,
    Figtree_700Bold,
    Fraunces_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
