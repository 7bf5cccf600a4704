import { useNavigation } from '@react-navigation/native';
import { isEditableStudent } from '@rehal/functions/domain/people/removal';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eraser from 'lucide-react-native/icons/eraser';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import School from 'lucide-react-native/icons/school';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CallGuardianButton from '../../components/common/CallGuardianButton';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import ActionRow from '../../components/people/ActionRow';
import ConfirmedCallRow from '../../components/people/ConfirmedCallRow';
import DuplicateCard from '../../components/people/DuplicateCard';
import MergeSheet from '../../components/people/MergeSheet';
import StudentLogin from '../../components/people/StudentLogin';
import { useLiveDocument } from '../../hooks/useLiveData';
import { joinDetails } from '../../utils/format';
import { describeStudentClasses } from '../../utils/people/describePeople';

function ClosedRecord({ student }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (student.erasedAt) {
        return (
            <EmptyState
                icon={Eraser}
                tone="grey"
                title={t('people.student.erasedTitle')}
                message={t('people.student.erasedMessage')}
            />
        );
    }
    return (
        <EmptyState
            icon={Merge}
            title={t('people.student.mergedTitle')}
            actionLabel={t('people.student.openKeptRecord')}
            onAction={() => navigation.setParams({ studentId: student.mergedIntoId })}
        />
    );
}

function StudentRecord({ student, onEdit }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isMerging, setIsMerging] = useState(false);
    const isActive = student.status === 'active';
    const callProps = { input: { studentId: student.id }, values: { name: student.name } };
    return (
        <>
            {student.duplicateOfId && <DuplicateCard student={student} />}
            <RowGroup>
                {isActive && (
                    <ListRow
                        title={t('people.student.classes')}
                        subtitle={describeStudentClasses(student)}
                        leading={<IconTile icon={School} />}
                        onPress={onEdit}
                    />
                )}
                <ListRow
                    title={t('people.student.guardian')}
                    subtitle={
                        joinDetails(student.guardianName, student.guardianPhone) ||
                        t('people.student.noGuardian')
                    }
                    leading={<IconTile icon={User} />}
                    trailing={student.guardianPhone ? null : undefined}
                    action={student.guardianPhone ? <CallGuardianButton student={student} /> : null}
                    onPress={isActive ? onEdit : undefined}
                />
                <ListRow
                    title={t('people.student.report')}
                    subtitle={t('people.student.reportHint')}
                    leading={<IconTile icon={ChartColumn} />}
                    onPress={() => navigation.push('Student', { studentId: student.id })}
                />
            </RowGroup>
            {isActive && <StudentLogin student={student} />}
            <SectionHeader title={t('people.student.record')} tone="grey" />
            <RowGroup>
                {isActive && (
                    <ActionRow
                        textKey="people.actions.mergeStudents"
                        icon={Merge}
                        onPress={() => setIsMerging(true)}
                    />
                )}
                {isActive && (
                    <ConfirmedCallRow callName="removeStudent" icon={UserMinus} tone="red" {...callProps} />
                )}
                {!isActive && <ConfirmedCallRow callName="restoreStudent" icon={RotateCcw} {...callProps} />}
                <ConfirmedCallRow callName="eraseStudent" icon={Eraser} tone="red" {...callProps} />
            </RowGroup>
            {isMerging && <MergeSheet student={student} onClose={() => setIsMerging(false)} />}
        </>
    );
}

export default function StudentDetailsScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { studentId } = route.params;
    const result = useLiveDocument('students', studentId);
    const student = result.data;
    const isActive = student?.status === 'active';
    const openEditor = () => navigation.navigate('StudentEditor', { studentId });
    return (
        <Screen
            title={student?.name ?? t('common.roles.student')}
            subtitle={student && t(isActive ? 'common.roles.student' : 'people.removed')}
            action={
                isActive && <IconButton icon={Pencil} label={t('people.student.edit')} onPress={openEditor} />
            }
            result={result}
        >
            {() =>
                isEditableStudent(student) ? (
                    <StudentRecord key={studentId} student={student} onEdit={openEditor} />
                ) : (
                    <ClosedRecord student={student} />
                )
            }
        </Screen>
    );
}
