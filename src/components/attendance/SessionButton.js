import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../context/feedbackStore';
import { useAction } from '../../hooks/useAction';
import { useRefreshSummary } from '../../hooks/useSessions';
import { useStartSession } from '../../hooks/useStartSession';
import { formatList } from '../../utils/format';
import Button from '../common/Button';

/** Resumes the class's open session if it has one, and otherwise starts one. */
export default function SessionButton({ summary, ...buttonProps }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const startSession = useStartSession();
    const refreshSummary = useRefreshSummary();
    const { schoolClass } = summary;
    const isOpen = Boolean(summary.openSession);
    const label = t(isOpen ? 'attendance.classes.resume' : 'attendance.classes.start');

    const opening = useAction(async () => {
        const { openSession, closedSession } = isOpen ? summary : await refreshSummary(summary);
        const question = {
            title: t('attendance.classes.anotherTitle'),
            message: t('attendance.classes.anotherMessage'),
            confirmLabel: t('attendance.classes.anotherConfirm'),
        };
        if (openSession)
            navigation.navigate('Session', { classId: schoolClass.id, sessionId: openSession.id });
        else if (!closedSession || (await confirmAction(question))) await startSession(schoolClass);
    });

    return (
        <Button
            label={label}
            accessibilityLabel={formatList([label, schoolClass.name])}
            icon={isOpen ? Play : ScanLine}
            isBusy={opening.isPending}
            onPress={opening.run}
            {...buttonProps}
        />
    );
}
