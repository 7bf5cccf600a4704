// A student has one remembrance points event a day. Staff can read it, so it holds only the number of items.
import { getPointsEventId, setPointsEvent } from '../progress/ledger.js';

export const POINTS_REASON = 'remembrance';

export function getDailyEventId(studentId, day) {
    return getPointsEventId({ studentId, reason: POINTS_REASON, refId: day });
}

export function setDailyEvent(transaction, { studentId, day, amount, now }) {
    setPointsEvent(transaction, { studentId, reason: POINTS_REASON, refId: day, amount, day, now });
}
