import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format';
import { describeStudentClasses } from '../../utils/people/describePeople';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';

/** The guardian's name tells apart two children who share a name. */
export default function StudentRow({ student, ...rowProps }) {
    const { t } = useTranslation();
    const isActive = student.status === 'active';
    return (
        <ListRow
            title={student.name}
            subtitle={joinDetails(describeStudentClasses(student), student.guardianName)}
            leading={<Avatar name={student.name} tone={isActive ? 'blue' : 'grey'} />}
            trailing={isActive && !student.holderId ? <Pill label={t('people.noLogin')} /> : undefined}
            {...rowProps}
        />
    );
}
