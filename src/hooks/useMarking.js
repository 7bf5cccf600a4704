import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useEnqueue } from './useOutbox';

/** Marks by hand, through the outbox. Undo takes back this screen's actions, newest first. */
export function useMarking({ classId, sessionId }) {
    const { t } = useTranslation();
    const { createId, haptics } = useServices();
    const enqueue = useEnqueue();
    const [undoStack, setUndoStack] = useState([]);

    const queueMarks = useCallback(
        (entries, label) => {
            const marks = entries.map((entry) => ({ id: createId(), ...entry }));
            haptics.playHaptic('selection');
            enqueue('saveMarks', { sessionId, classId, marks }, label);
            return marks;
        },
        [classId, sessionId, createId, enqueue, haptics],
    );

    const markStudent = useCallback(
        ({ studentId, name, status, reason }) => {
            const marks = queueMarks(
                [{ studentId, status, ...(reason && { reason }) }],
                t('attendance.outbox.mark', { name }),
            );
            setUndoStack((stack) => [...stack, marks]);
        },
        [queueMarks, t],
    );

    function markRestPresent(rows) {
        const entries = rows
            .filter((row) => row.status === 'unmarked')
            .map((row) => ({ studentId: row.id, status: 'present', isBulk: true }));
        if (entries.length === 0) return;
        setUndoStack([...undoStack, queueMarks(entries, t('attendance.outbox.markRest'))]);
    }

    function undoLastAction() {
        const entries = undoStack
            .at(-1)
            .map(({ id, studentId }) => ({ studentId, status: 'unmarked', undoneMarkId: id }));
        queueMarks(entries, t('attendance.outbox.undo'));
        setUndoStack(undoStack.slice(0, -1));
    }

    return { markStudent, markRestPresent, undoLastAction, canUndo: undoStack.length > 0 };
}
