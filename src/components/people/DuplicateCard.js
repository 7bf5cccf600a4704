import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useMergeStudent } from '../../hooks/useMergeStudent';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import RowGroup from '../common/RowGroup';
import StudentRow from './StudentRow';

export default function DuplicateCard({ student }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const original = useLiveDocument('students', student.duplicateOfId).data;
    const holder = useLiveDocument('memberships', student.holderId).data;
    const merging = useMergeStudent(student);
    const dismissal = useCall('dismissDuplicate', { onError: showErrorToast });
    if (!original) return null;
    return (
        <Card edgeTone="amber">
            <AppText variant="label">{t('people.duplicates.title')}</AppText>
            <AppText variant="caption">{t('people.duplicates.message')}</AppText>
            <RowGroup>
                <StudentRow
                    student={original}
                    onPress={() => navigation.push('StudentDetails', { studentId: original.id })}
                />
            </RowGroup>
            {holder && (
                <AppText variant="caption">
                    {t('people.duplicates.holderWarning', { name: holder.displayName, email: holder.email })}
                </AppText>
            )}
            <ButtonRow>
                <Button
                    label={t('people.duplicates.dismiss')}
                    variant="secondary"
                    isCompact
                    requiresConnection
                    isBusy={dismissal.isPending}
                    onPress={() => dismissal.run({ studentId: student.id })}
                />
                <Button
                    label={t('people.duplicates.merge')}
                    isCompact
                    requiresConnection
                    disabled={original.status !== 'active'}
                    isBusy={merging.isPending}
                    onPress={() => merging.run(original)}
                />
            </ButtonRow>
        </Card>
    );
}
