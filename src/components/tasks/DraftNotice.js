import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice';

/** `draft` is the result of useDraftForm. */
export default function DraftNotice({ draft }) {
    const { t } = useTranslation();
    if (!draft.isRestored) return null;
    return (
        <Notice
            message={t('tasks.editor.draftRestored')}
            actionLabel={t('common.discard')}
            onAction={draft.discardDraft}
        />
    );
}
