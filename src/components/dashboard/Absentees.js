import { useTranslation } from 'react-i18next';
import { formatList } from '../../utils/format';
import SectionHeader from '../common/SectionHeader';
import StudentRow, { getStudentSearchText } from './StudentRow';
import TruncatedList from './TruncatedList';

export default function Absentees({ students }) {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('dashboard.absentToday')} count={students.length} tone="red" />
            <TruncatedList
                title={t('dashboard.absentToday')}
                items={students}
                renderRow={(student) => (
                    <StudentRow student={student} subtitle={formatList(student.classNames)} />
                )}
                getText={getStudentSearchText}
                maxRowCount={5}
            />
        </>
    );
}
