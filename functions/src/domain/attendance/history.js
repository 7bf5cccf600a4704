// A history entry is one mark or scan: { id, status, method, by, at, reason?, isBulk?, undoneMarkId? }.
import { isAttending } from './statuses.js';

export function toHistoryEntry(mark) {
    return {
        id: mark.id,
        status: mark.status,
        method: 'manual',
        by: mark.markedBy,
        at: mark.markedAt,
        ...(mark.reason && { reason: mark.reason }),
        ...(mark.isBulk && { isBulk: true }),
        ...(mark.undoneMarkId && { undoneMarkId: mark.undoneMarkId }),
    };
}

/** The union of the lists, by arrival. Marks sent together share a time, and their ids sort in tap order. */
export function mergeHistories(...histories) {
    const entriesById = new Map(histories.flat().map((entry) => [entry.id, entry]));
    return [...entriesById.values()].sort(
        (first, second) => first.at - second.at || (first.id < second.id ? -1 : 1),
    );
}

/** The entry that decides the status, or null if the student is unmarked. */
export function findEffectiveEntry(history) {
    const undoneIds = new Set(history.map((entry) => entry.undoneMarkId));
    let effectiveEntry = null;
    for (const entry of history) {
        if (entry.undoneMarkId || undoneIds.has(entry.id)) continue;
        if (entry.isBulk && effectiveEntry) continue;
        effectiveEntry = entry.status === 'unmarked' ? null : entry;
    }
    return effectiveEntry;
}

/**
 * One history for a pupil who had two rows on a register. A teacher marks the spare row absent, so a scan
 * or an individual mark that says that the pupil came is repeated last, where it decides the status.
 */
export function mergeDuplicateHistories(...histories) {
    const history = mergeHistories(...histories);
    const attendedEntry = histories
        .map(findEffectiveEntry)
        .find((entry) => isAttending(entry?.status) && !entry.isBulk);
    if (!attendedEntry || isAttending(findEffectiveEntry(history)?.status)) return history;
    return [...history, { ...attendedEntry, id: `merge-${attendedEntry.id}`, at: history.at(-1).at + 1 }];
}

/**
 * The status fields of a record. `isExpected` says whether the student was enrolled during the session,
 * and so becomes absent when it closes without a mark.
 */
export function resolveStatus(history, session, isExpected) {
    const entry = session.state === 'void' ? null : findEffectiveEntry(history);
    if (entry) {
        return {
            status: entry.status,
            method: entry.method,
            markedBy: entry.by,
            markedAt: entry.at,
            reason: entry.reason ?? null,
        };
    }
    if (session.state === 'closed' && isExpected) {
        return {
            status: 'absent',
            method: 'auto',
            markedBy: session.endedBy ?? null,
            markedAt: session.endedAt,
            reason: null,
        };
    }
    return { status: 'unmarked', method: null, markedBy: null, markedAt: null, reason: null };
}

/** Each entry that changed the record, with `fromStatus` and `toStatus`, oldest first. */
export function listStatusChanges(history, session) {
    return history.flatMap((entry, index) => {
        const wasClosed = session.state === 'closed' && entry.at > session.closedAt;
        const defaultStatus = wasClosed ? 'absent' : 'unmarked';
        const before = findEffectiveEntry(history.slice(0, index));
        const after = findEffectiveEntry(history.slice(0, index + 1));
        if (before === after) return [];
        return [
            {
                ...entry,
                fromStatus: before?.status ?? defaultStatus,
                toStatus: after?.status ?? defaultStatus,
            },
        ];
    });
}
