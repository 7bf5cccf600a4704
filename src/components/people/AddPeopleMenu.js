import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import MenuSheet from '../common/MenuSheet';

/** The ways to bring people into the institution, or into the class that `classId` names. */
export default function AddPeopleMenu({ title, classId, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const buildAction = (routeName, icon) => ({
        label: t(`people.menu.${routeName}.label`),
        description: t(`people.menu.${routeName}.hint`),
        icon,
        onPress: () => navigation.navigate(routeName, classId && { classId }),
    });
    const actions = [
        buildAction('StudentEditor', UserPlus),
        buildAction('RosterImport', FileUp),
        classId ? buildAction('MoveStudents', ArrowLeftRight) : buildAction('InviteEditor', Ticket),
        buildAction('CodeSlips', Printer),
    ];
    return <MenuSheet title={title} actions={actions} onClose={onClose} />;
}
