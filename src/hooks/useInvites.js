import { unexpiredInvites } from '@rehal/functions/domain/people/queries';
import { getDayStart } from '@rehal/functions/domain/time';
import { useViewer } from '../context/ViewerContext';
import { useCurrentMinute, useToday } from './useClock';
import { useLiveQuery } from './useLiveData';

/** A student's usable personal codes, or the usable class and staff codes if `studentId` is null. */
export function useOpenInvites(studentId) {
    const { institutionId, timezone } = useViewer();
    const currentMinute = useCurrentMinute();
    // The bound changes once a day, because each change opens a new listener.
    const after = new Date(getDayStart(useToday(), timezone));
    const result = useLiveQuery(unexpiredInvites, { institutionId, status: 'open', studentId, after });
    return { ...result, data: result.data?.filter((invite) => invite.expiresAt > currentMinute) };
}
