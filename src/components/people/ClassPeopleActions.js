import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import AddPeopleMenu from './AddPeopleMenu';
import ConfirmedCallRow from './ConfirmedCallRow';

/** An administrator's ways to bring people into a class, on the class's page. */
export default function ClassPeopleActions({ schoolClass }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const { id: classId, name, isArchived } = schoolClass;
    if (isArchived) {
        return (
            <RowGroup>
                <ConfirmedCallRow
                    callName="restoreClass"
                    input={{ classId }}
                    values={{ name }}
                    icon={ArchiveRestore}
                />
            </RowGroup>
        );
    }
    return (
        <>
            <RowGroup>
                <ListRow
                    title={t('people.menu.classTitle')}
                    subtitle={t('people.menu.classHint')}
                    leading={<IconTile icon={UserPlus} />}
                    onPress={() => setIsMenuOpen(true)}
                />
                <ListRow
                    title={t('people.invites.toClass')}
                    subtitle={t('people.invites.toClassHint')}
                    leading={<IconTile icon={Ticket} />}
                    onPress={() => navigation.navigate('InviteEditor', { classId })}
                />
            </RowGroup>
            {isMenuOpen && (
                <AddPeopleMenu title={name} classId={classId} onClose={() => setIsMenuOpen(false)} />
            )}
        </>
    );
}
