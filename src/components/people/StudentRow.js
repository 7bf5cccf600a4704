import { useTranslation } from 'react-i18next';
import { describeStudentClasses } from '../../utils/people/describePeople';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';

export default function StudentRow({ student, ...rowProps }) {
    const { t } = useTranslation();
    const isActive = student.status === 'active';
    return (
        <ListRow
            title={student.name}
            subtitle={describeStudentClasses(student)}
            leading={<Avatar name={student.name} tone={isActive ? 'blue' : 'grey'} />}
            trailing={isActive && !student.holderId ? <Pill label={t('people.noLogin')} /> : undefined}
            {...rowProps}
        />
    );
}
