import { getDay, MINUTE_MS } from '@rehal/functions/domain/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useDeviceStore } from '../context/deviceStore';
import { useViewer } from '../context/ViewerContext';

/** Notifies at the start of each minute, and on return to the foreground, since timers pause in the background. */
function subscribeToMinutes(notify) {
    let timer;
    const scheduleTick = () => {
        timer = setTimeout(
            () => {
                notify();
                scheduleTick();
            },
            MINUTE_MS - (Date.now() % MINUTE_MS),
        );
    };
    scheduleTick();
    const unsubscribeFromDevice = useDeviceStore.subscribe(notify);
    return () => {
        clearTimeout(timer);
        unsubscribeFromDevice();
    };
}

const getMinuteStart = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The timestamp at the start of the current minute. */
export function useCurrentMinute() {
    return useSyncExternalStore(subscribeToMinutes, getMinuteStart);
}

/** The institution's current day. It changes at that time zone's midnight. */
export function useToday() {
    const { timezone } = useViewer();
    const getToday = useCallback(() => getDay(getMinuteStart(), timezone), [timezone]);
    return useSyncExternalStore(subscribeToMinutes, getToday);
}
