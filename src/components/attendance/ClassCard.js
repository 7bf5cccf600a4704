import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { describeSchedule } from '../../utils/attendance/describeAttendance';
import { formatList, joinDetails } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import SessionButton from './SessionButton';
import { getSessionMarker } from './sessionMarker';

export default function ClassCard({ summary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id: classId, schoolClass, openSession, closedSession, hasDuplicates, isToday } = summary;
    const session = openSession ?? closedSession;
    const marker = session && getSessionMarker(session);
    return (
        <Card isPadded={false} edgeTone={isToday ? (marker?.tone ?? 'blue') : undefined}>
            <ListRow
                title={schoolClass.name}
                subtitle={joinDetails(
                    t('attendance.pupilCount', { count: schoolClass.studentIds.length }),
                    describeSchedule(schoolClass),
                )}
                leading={<IconTile icon={Users} tone={marker?.tone} />}
                trailing={marker && <Pill {...marker} />}
                onPress={() => navigation.navigate('Class', { classId })}
            />
            <Column gap="sm" style={styles.actions}>
                {hasDuplicates && (
                    <Notice
                        tone="amber"
                        icon={Copy}
                        message={t('attendance.registers.duplicates')}
                        actionLabel={t('attendance.classes.review')}
                        onAction={() => navigation.navigate('Registers', { classId })}
                    />
                )}
                {session?.state === 'closed' ? (
                    <Button
                        label={t('attendance.classes.viewReport')}
                        accessibilityLabel={formatList([
                            t('attendance.classes.viewReport'),
                            schoolClass.name,
                        ])}
                        icon={FileText}
                        variant="secondary"
                        isCompact
                        onPress={() =>
                            navigation.navigate('SessionReport', { classId, sessionId: session.id })
                        }
                    />
                ) : (
                    <SessionButton summary={summary} variant={isToday ? 'primary' : 'secondary'} isCompact />
                )}
            </Column>
        </Card>
    );
}

const styles = StyleSheet.create({
    actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, paddingTop: SPACING.xs },
});
