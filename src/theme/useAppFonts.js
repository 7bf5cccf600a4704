import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONT_SOURCES = {
    Inter_400Regular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
    Inter_600SemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
    Inter_700Bold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

/** Returns whether text can be drawn. A phone does not redraw text when its font arrives later. */
export function useAppFonts() {
    const [isLoaded, error] = useFonts(FONT_SOURCES);
    return Platform.OS === 'web' || isLoaded || Boolean(error);
}
