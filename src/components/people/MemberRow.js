import { useTranslation } from 'react-i18next';
import { describeMember } from '../../utils/people/describePeople';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';

const TONES_BY_ROLE = { student: 'blue', teacher: 'green', admin: 'violet' };

export default function MemberRow({ member, ...rowProps }) {
    const { t } = useTranslation();
    const { displayName, role, status } = member;
    const tone = status === 'active' ? TONES_BY_ROLE[role] : 'grey';
    return (
        <ListRow
            title={displayName}
            subtitle={describeMember(member)}
            leading={<Avatar name={displayName} tone={tone} />}
            trailing={role === 'student' ? undefined : <Pill label={t(`common.roles.${role}`)} tone={tone} />}
            {...rowProps}
        />
    );
}
