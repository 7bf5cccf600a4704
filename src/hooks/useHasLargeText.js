import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Whether the phone's text is so large that side-by-side content should wrap. */
export function useHasLargeText() {
    return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
