import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../theme/theme';

/** Whether a row with a status pill must drop its avatar to leave room for a surname. */
export function useIsNarrow() {
    return useWindowDimensions().width < LAYOUT.narrowBreakpoint;
}
