import {
    countAttendanceStreak,
    getAttendancePoints,
    getAttendanceRate,
} from '@rehal/functions/domain/attendance/statuses';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RotatingQrCode from '../../components/attendance/RotatingQrCode';
import ScanConfirmation from '../../components/attendance/ScanConfirmation';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Card from '../../components/common/Card';
import Column from '../../components/common/Column';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import StatStrip from '../../components/common/StatStrip';
import { useIsOnline } from '../../context/deviceStore';
import { useViewer } from '../../context/ViewerContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useProgress } from '../../hooks/useProgress';
import { useHeldStudent } from '../../hooks/useViewers';
import { getRateTone } from '../../utils/attendance/getRateTone';
import { formatList, formatPercent } from '../../utils/format';
import { listClassNames } from '../../utils/roster';

function StudentIdentity({ student }) {
    return (
        <Column gap="xs" isCentered>
            <Avatar name={student.name} isLarge />
            <AppText variant="stat" isCentered>
                {student.name}
            </AppText>
            <AppText variant="caption" isCentered>
                {formatList(listClassNames(student))}
            </AppText>
        </Column>
    );
}

function AttendanceStats({ progress }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const rate = getAttendanceRate(progress.totals);
    const stats = [
        { label: t('attendance.rate'), value: formatPercent(rate), tone: getRateTone(rate, institution) },
        { label: t('attendance.myQr.streak'), value: countAttendanceStreak(progress.days) },
        { label: t('attendance.myQr.onTime'), value: `+${getAttendancePoints('present')}`, tone: 'gold' },
    ];
    return <StatStrip stats={stats} />;
}

export default function MyQrScreen({ navigation }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const student = useHeldStudent(viewer).data;
    const progress = useProgress(viewer.studentId).data;
    const isOnline = useIsOnline();
    const isVisible = useIsVisible();
    // Matching by nonce and not by time keeps the confirmation right on a phone whose clock is wrong.
    const [shownNonces, setShownNonces] = useState([]);
    const isScanned = shownNonces.includes(progress?.lastScan?.nonce);

    const footer = isScanned && (
        <ButtonRow>
            <Button
                label={t('attendance.myQr.showAgain')}
                variant="secondary"
                onPress={() => setShownNonces([])}
            />
            <Button label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
    );
    return (
        <Screen title={t('attendance.myQr.title')} showsOfflineNotice={false} footer={footer}>
            {isOnline || isScanned ? (
                <Card>
                    {student && <StudentIdentity student={student} />}
                    {isScanned && <ScanConfirmation scan={progress.lastScan} />}
                    {!isScanned && isVisible && (
                        <RotatingQrCode
                            onIssued={(nonce) => setShownNonces((nonces) => [...nonces, nonce])}
                        />
                    )}
                </Card>
            ) : (
                <EmptyState
                    icon={WifiOff}
                    tone="amber"
                    title={t('attendance.myQr.offline')}
                    message={t('attendance.myQr.offlineHint')}
                />
            )}
            {progress && <AttendanceStats progress={progress} />}
        </Screen>
    );
}
