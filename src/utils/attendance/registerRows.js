import { groupBy, listUnique } from '@rehal/functions/domain/arrays';
import { resolveStatus, toHistoryEntry } from '@rehal/functions/domain/attendance/history';
import { listEnrolledStudentIds, listExpectedStudentIds } from '@rehal/functions/domain/attendance/session';
import { compareByName } from '@rehal/functions/domain/text';
import { localizeStudentName } from '../people/localizeStudentName';

const EMPTY_HISTORY = [];

/** A local change is { studentId, entry, isPending, createdAt }: a history entry made on this device. */
export function listLocalMarks(outboxItems, { sessionId, userId }) {
    return outboxItems
        .filter((item) => item.payload.sessionId === sessionId)
        .flatMap(({ payload, isPending, queuedAt }) =>
            payload.marks.map((mark) => ({
                studentId: mark.studentId,
                entry: toHistoryEntry({ ...mark, markedBy: userId, markedAt: queuedAt }),
                isPending,
                createdAt: queuedAt,
            })),
        );
}

/**
 * One row for each student on the register, with the status that the server will settle once it has
 * `localChanges`. Students who joined mid-session come last, so that no existing row moves.
 */
export function buildRegisterRows({ roster, session, records, localChanges }) {
    const recordsByStudent = new Map(records.map((record) => [record.studentId, record]));
    const changesByStudent = groupBy(localChanges, (change) => change.studentId);
    const initialIds = new Set(listEnrolledStudentIds(roster, session.startedAt, session.startedAt));
    const expectedIds = new Set(listExpectedStudentIds(roster, session));
    const markedIds = records
        .filter((record) => record.status !== 'unmarked')
        .map((record) => record.studentId);

    function buildRow(studentId) {
        const storedHistory = recordsByStudent.get(studentId)?.history ?? EMPTY_HISTORY;
        const unsettledChanges = (changesByStudent.get(studentId) ?? [])
            .filter(({ entry }) => !storedHistory.some(({ id }) => id === entry.id))
            .sort((first, second) => first.createdAt - second.createdAt);
        // An unchanged row keeps its array, so that the list can skip it.
        const history =
            unsettledChanges.length === 0
                ? storedHistory
                : [...storedHistory, ...unsettledChanges.map(({ entry }) => entry)];
        return {
            id: studentId,
            name: localizeStudentName(roster[studentId].name),
            history,
            isPending: unsettledChanges.some((change) => change.isPending),
            ...resolveStatus(history, session, expectedIds.has(studentId)),
        };
    }

    const getArrival = ({ id }) => (initialIds.has(id) ? 0 : roster[id].periods.at(-1).joinedAt);
    return listUnique([...expectedIds, ...markedIds])
        .filter((studentId) => roster[studentId])
        .map(buildRow)
        .sort((first, second) => getArrival(first) - getArrival(second) || compareByName(first, second));
}
