import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { SPACING } from '../../theme/theme';
import { formatDay, formatList, formatPercent, joinDetails } from '../../utils/format';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import StudentRow, { getStudentSearchText } from './StudentRow';
import ThresholdSheet from './ThresholdSheet';
import TruncatedList from './TruncatedList';

function MissedRegisterRow({ schoolClass, days }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const isDueToday = days.includes(today);
    const pastDays = days.filter((day) => day !== today).map((day) => formatDay(day, 'medium'));
    return (
        <ListRow
            title={t('dashboard.noRegister', { name: schoolClass.name })}
            subtitle={joinDetails(
                isDueToday && t('dashboard.dueAt', { time: schoolClass.meetingTime }),
                pastDays.length > 0 && t('dashboard.missedOn', { days: formatList(pastDays) }),
            )}
            leading={<IconTile icon={ClipboardX} tone="amber" />}
            onPress={() =>
                navigation.navigate(isDueToday ? 'Class' : 'Registers', { classId: schoolClass.id })
            }
        />
    );
}

function FlaggedStudentRow({ student }) {
    const { t } = useTranslation();
    const reason =
        student.absenceStreak > 0
            ? t('dashboard.absenceStreak', { count: student.absenceStreak })
            : t('dashboard.lowRate', { rate: formatPercent(student.rate) });
    return <StudentRow student={student} subtitle={reason} />;
}

export default function NeedsAttention({ missedRegisters, flaggedStudents }) {
    const { t } = useTranslation();
    const [isEditingThreshold, setIsEditingThreshold] = useState(false);
    const itemCount = missedRegisters.length + flaggedStudents.length;
    const thresholdButton = (
        <IconButton
            icon={SlidersHorizontal}
            variant="plain"
            label={t('dashboard.threshold.title')}
            onPress={() => setIsEditingThreshold(true)}
            style={styles.thresholdButton}
        />
    );
    return (
        <>
            <SectionHeader
                title={t('dashboard.needsAttention')}
                count={itemCount}
                tone={itemCount > 0 ? 'red' : 'green'}
                action={thresholdButton}
            />
            {itemCount === 0 && <Notice tone="green" icon={CircleCheck} message={t('dashboard.onTrack')} />}
            <TruncatedList
                title={t('dashboard.missedRegisters')}
                items={missedRegisters}
                renderRow={({ schoolClass, days }) => (
                    <MissedRegisterRow schoolClass={schoolClass} days={days} />
                )}
                getText={({ schoolClass }) => schoolClass.name}
                maxRowCount={3}
                edgeTone="amber"
            />
            <TruncatedList
                title={t('dashboard.flaggedPupils')}
                items={flaggedStudents}
                renderRow={(student) => <FlaggedStudentRow student={student} />}
                getText={getStudentSearchText}
                maxRowCount={4}
            />
            {isEditingThreshold && <ThresholdSheet onClose={() => setIsEditingThreshold(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    thresholdButton: { marginVertical: -SPACING.sm },
});
