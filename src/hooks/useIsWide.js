import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../theme/theme';

/** Whether the window is wide enough for the side bar and for two columns. */
export function useIsWide() {
    return useWindowDimensions().width >= LAYOUT.sideBarBreakpoint;
}
