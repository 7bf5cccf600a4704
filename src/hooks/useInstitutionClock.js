import { useViewer } from '../context/ViewerContext';
import { useCurrentMinute, useToday } from './useClock';

/** { now, today, timezone }, updated each minute. */
export function useInstitutionClock() {
    return { now: useCurrentMinute(), today: useToday(), timezone: useViewer().timezone };
}
