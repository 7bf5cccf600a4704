import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { listNamedRecords } from '../../utils/people/describePeople';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';
import SubmitFooter from '../common/SubmitFooter';
import CheckRow from './CheckRow';

export default function RemoveMemberSheet({ member, onClose }) {
    const { t } = useTranslation();
    const students = listNamedRecords(member.studentNames);
    const [studentIds, setStudentIds] = useState(member.role === 'student' ? member.studentIds : []);
    const removal = useCall('removeMember');
    const getText = (part) => t(`people.actions.removeMember.${part}`, { name: member.displayName });

    async function removeMember() {
        if (!(await removal.run({ userId: member.id, studentIds }))) return;
        onClose();
        showToast(getText('done'));
    }

    return (
        <Sheet
            title={getText('title')}
            onClose={onClose}
            footer={
                <SubmitFooter
                    action={removal}
                    label={getText('confirm')}
                    variant="danger"
                    onPress={removeMember}
                />
            }
        >
            <AppText tone="secondary">{getText('message')}</AppText>
            {member.role === 'admin' && <Notice tone="amber" message={getText('adminWarning')} />}
            {students.length > 0 && (
                <>
                    <AppText variant="label">{getText('students')}</AppText>
                    <RowGroup>
                        {students.map((student) => (
                            <CheckRow
                                key={student.id}
                                record={student}
                                selectedIds={studentIds}
                                onChange={setStudentIds}
                            />
                        ))}
                    </RowGroup>
                    <AppText variant="caption">{getText('studentsHint')}</AppText>
                </>
            )}
        </Sheet>
    );
}
