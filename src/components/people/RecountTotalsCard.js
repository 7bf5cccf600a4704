import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/feedbackStore';
import { useAction } from '../../hooks/useAction';
import { useCall } from '../../hooks/useCall';
import { useClasses } from '../../hooks/useClasses';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';

const CALL_TIMEOUT_MS = 540_000;

export default function RecountTotalsCard() {
    const { t } = useTranslation();
    const classes = useClasses({ includesArchived: true }).data ?? [];
    const rebuilding = useCall('rebuildTotals', { timeoutMs: CALL_TIMEOUT_MS });
    // Kept after a failure, so that the next press resumes at the class that failed.
    const [classIndex, setClassIndex] = useState(0);

    /** Resolves to whether it succeeded. */
    async function recountClass(classId, cursor) {
        const response = await rebuilding.run({ classId, cursor });
        return response?.nextCursor ? recountClass(classId, response.nextCursor) : Boolean(response);
    }

    const recount = useAction(async () => {
        for (let index = classIndex; index < classes.length; index += 1) {
            setClassIndex(index);
            if (!(await recountClass(classes[index].id))) return;
        }
        setClassIndex(0);
        showToast(t('people.recount.done'));
    });

    return (
        <Card>
            <AppText variant="caption">{t('people.recount.explanation')}</AppText>
            <ErrorNotice error={rebuilding.error} />
            <Button
                label={
                    recount.isPending
                        ? t('people.recount.progress', { position: classIndex + 1, total: classes.length })
                        : t('people.recount.label')
                }
                icon={Calculator}
                variant="secondary"
                requiresConnection
                disabled={classes.length === 0}
                isBusy={recount.isPending}
                onPress={recount.run}
            />
        </Card>
    );
}
