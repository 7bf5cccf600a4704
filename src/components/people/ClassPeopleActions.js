import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** An administrator's ways to bring people into a class, on the class's page. */
export default function ClassPeopleActions({ schoolClass }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RowGroup>
            <ListRow
                title={t('people.invites.toClass')}
                subtitle={t('people.invites.toClassHint')}
                leading={<IconTile icon={UserPlus} />}
                onPress={() => navigation.navigate('InviteEditor', { classId: schoolClass.id })}
            />
        </RowGroup>
    );
}
