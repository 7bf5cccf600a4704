import { isEditableStudent } from '@rehal/functions/domain/people/removal';
import { useTranslation } from 'react-i18next';
import { formatList, joinDetails } from '../../utils/format';
import { listClassNames } from '../../utils/roster';
import Avatar from '../common/Avatar';
import CheckMark from '../common/CheckMark';
import ListRow from '../common/ListRow';

const NO_BREAK_SPACE = '\u00A0';
const TONES_BY_STATUS = { duplicate: 'amber', new: 'green', existing: 'grey' };

function describeMatch({ student, otherLine, sameChildKey }, t) {
    if (otherLine)
        return t(sameChildKey ? 'roster.matches.sameChild' : 'roster.matches.sameName', { line: otherLine });
    if (!student) return null;
    if (!isEditableStudent(student)) return t('roster.matches.gone');
    if (student.status !== 'active') return t('roster.matches.removed', { name: student.name });
    return t('roster.matches.student', {
        name: student.name,
        classes: formatList(listClassNames(student)) || t('roster.noClass'),
    });
}

export default function RosterRow({ row, onToggle }) {
    const { t } = useTranslation();
    const details = joinDetails(
        row.className || t('roster.noClass'),
        row.guardianName,
        row.guardianPhone.replaceAll(' ', NO_BREAK_SPACE),
    );
    return (
        <ListRow
            role="checkbox"
            aria-checked={row.isSelected}
            title={row.name}
            subtitle={[details, describeMatch(row, t)].filter(Boolean).join('\n')}
            leading={<Avatar name={row.name} tone={TONES_BY_STATUS[row.status]} />}
            trailing={<CheckMark isChecked={row.isSelected} />}
            onPress={() => onToggle(row)}
        />
    );
}
