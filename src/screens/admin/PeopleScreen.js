import { ROLES } from '@rehal/functions/domain/people/access';
import { membershipsByRoles } from '@rehal/functions/domain/people/queries';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import ListRow from '../../components/common/ListRow';
import Pill from '../../components/common/Pill';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import { useViewer } from '../../context/ViewerContext';
import { useLiveQuery } from '../../hooks/useLiveData';

export default function PeopleScreen({ navigation }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const result = useLiveQuery(membershipsByRoles, { status: 'active', roles: ROLES });
    const renderMember = ({ displayName, email, role }) => (
        <ListRow
            title={displayName}
            subtitle={email}
            leading={<Avatar name={displayName} />}
            trailing={<Pill label={t(`common.roles.${role}`)} />}
        />
    );
    return (
        <Screen
            title={t('people.title')}
            subtitle={institution.name}
            action={
                <Button
                    label={t('people.invites.new')}
                    icon={Plus}
                    isCompact
                    onPress={() => navigation.navigate('InviteEditor')}
                />
            }
            result={result}
            isScrollable={false}
        >
            {(members) => (
                <CardList
                    items={members}
                    renderRow={renderMember}
                    header={<SectionHeader title={t('people.members')} count={members.length} />}
                />
            )}
        </Screen>
    );
}
