import { useViewer } from '../context/ViewerContext';
import { formatHijriDate } from '../utils/timetable/formatHijriDate';
import { useToday } from './useClock';

export function useHijriDate() {
    return formatHijriDate(useToday(), useViewer().institution.hijriShiftDays);
}
