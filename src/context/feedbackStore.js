import { create } from 'zustand';
import { describeError } from '../utils/describeError';

export const useFeedbackStore = create(() => ({ toast: null, dialog: null }));

/** `options` is { tone, actionLabel, onAction }. */
export function showToast(message, options = {}) {
    useFeedbackStore.setState({ toast: { message, ...options } });
}

export function showErrorToast(error) {
    showToast(describeError(error), { tone: 'red' });
}

export function hideToast() {
    useFeedbackStore.setState({ toast: null });
}

/** Asks { title, message, confirmLabel, isDestructive }, and resolves to whether the user confirmed. */
export function confirmAction(question) {
    useFeedbackStore.getState().dialog?.answer(false);
    return new Promise((resolve) => {
        const answer = (isConfirmed) => {
            useFeedbackStore.setState({ dialog: null });
            resolve(isConfirmed);
        };
        useFeedbackStore.setState({ dialog: { ...question, answer } });
    });
}
