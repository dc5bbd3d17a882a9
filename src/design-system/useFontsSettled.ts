import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSerif_500Medium } from '@expo-google-fonts/noto-serif/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** True once the bundled fonts have loaded, or failed and left the system font. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    IBMPlexMono_400Regular,
    IBMPlexMono_500Medium,
    NotoSans_400Regular,
    NotoSans_500Medium,
    NotoSerif_500Medium,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
