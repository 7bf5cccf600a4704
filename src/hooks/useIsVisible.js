import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from '../context/deviceStore';

/** Whether the screen has focus and the app is in the foreground. */
export function useIsVisible() {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    return isFocused && isForeground;
}
