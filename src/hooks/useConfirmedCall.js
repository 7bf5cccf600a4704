import { useTranslation } from 'react-i18next';
import { confirmAction, showErrorToast, showToast } from '../context/feedbackStore';
import { useCall } from './useCall';

// Merging or erasing a student rewrites years of records.
const CALL_TIMEOUT_MS = 300_000;

/**
 * A useCall action that asks first. `textKey` is an i18n group with `title`, `message`, `confirm` and
 * `done`, and `run(input, values)` fills them from `values`.
 */
export function useConfirmedCall(name, { textKey, isDestructive = true }) {
    const { t } = useTranslation();
    const call = useCall(name, { onError: showErrorToast, timeoutMs: CALL_TIMEOUT_MS });

    async function run(input, values) {
        const getText = (part) => t(`${textKey}.${part}`, values);
        const question = {
            title: getText('title'),
            message: getText('message'),
            confirmLabel: getText('confirm'),
            isDestructive,
        };
        const response = (await confirmAction(question)) ? await call.run(input) : null;
        if (response) showToast(getText('done'));
        return response;
    }

    return { ...call, run };
}
