import Ban from 'lucide-react-native/icons/ban';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReportList from '../../components/attendance/ReportList';
import VoidedSession from '../../components/attendance/VoidedSession';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import MenuSheet from '../../components/common/MenuSheet';
import Screen from '../../components/common/Screen';
import { confirmAction, showErrorToast } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useRegister } from '../../hooks/useRegister';
import { useShare } from '../../hooks/useShare';
import { buildSessionCsv, buildSessionText } from '../../utils/attendance/sessionExport';
import { formatDateTime, joinDetails } from '../../utils/format';

function ShareMenu({ register, onClose }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const { shareText, shareFile } = useShare();
    const actions = [
        {
            label: t('attendance.report.shareText'),
            description: t('attendance.report.shareTextHint'),
            icon: MessageSquareText,
            onPress: () => shareText(buildSessionText(register, timezone)),
        },
        {
            label: t('attendance.report.shareCsv'),
            description: t('attendance.report.shareCsvHint'),
            icon: FileSpreadsheet,
            onPress: () => shareFile(buildSessionCsv(register, timezone)),
        },
    ];
    return <MenuSheet title={t('common.share')} actions={actions} onClose={onClose} />;
}

function VoidButton({ register }) {
    const { t } = useTranslation();
    const voiding = useCall('voidSession', { onError: showErrorToast });

    async function voidSession() {
        const question = {
            title: t('attendance.void.title'),
            message: t('attendance.void.message'),
            confirmLabel: t('attendance.void.confirm'),
            isDestructive: true,
        };
        if (await confirmAction(question)) await voiding.run({ sessionId: register.session.id });
    }

    return (
        <Button
            label={t('attendance.void.action')}
            icon={Ban}
            variant="danger"
            requiresConnection
            disabled={register.isPending}
            isBusy={voiding.isPending}
            onPress={voidSession}
        />
    );
}

export default function SessionReportScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const { classId, sessionId } = route.params;
    const result = useRegister({ classId, sessionId });
    const [isSharing, setIsSharing] = useState(false);
    const { schoolClass, session } = result.data ?? {};
    const isVoid = session?.state === 'void';

    const footer = session && !isVoid && (
        <ButtonRow>
            <Button
                label={t('attendance.report.correct')}
                icon={Pencil}
                variant="secondary"
                onPress={() => navigation.navigate('Session', { classId, sessionId })}
            />
            <Button label={t('common.share')} icon={Share2} onPress={() => setIsSharing(true)} />
        </ButtonRow>
    );
    return (
        <Screen
            title={t('attendance.report.title')}
            subtitle={session && joinDetails(schoolClass.name, formatDateTime(session.startedAt, timezone))}
            result={result}
            isScrollable={false}
            showsOfflineNotice={!result.data?.isPending}
            footer={footer}
        >
            {(register) => (
                <>
                    {isVoid ? (
                        <VoidedSession session={session} />
                    ) : (
                        <ReportList register={register} footer={<VoidButton register={register} />} />
                    )}
                    {isSharing && <ShareMenu register={register} onClose={() => setIsSharing(false)} />}
                </>
            )}
        </Screen>
    );
}
