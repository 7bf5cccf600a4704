import { useFonts } from 'expo-font';
import { FONT_FILES } from './fontFiles';

/** Returns whether text can be drawn. A phone does not redraw text when its font arrives later. */
export function useAppFonts() {
    const [isLoaded, error] = useFonts(FONT_FILES);
    return isLoaded || Boolean(error);
}
