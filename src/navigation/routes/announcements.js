import { ROLES, STAFF_ROLES } from '@rehal/functions/domain/people/access';
import Megaphone from 'lucide-react-native/icons/megaphone';
import AnnouncementScreen from '../../screens/common/AnnouncementScreen';
import AnnouncementsScreen from '../../screens/common/AnnouncementsScreen';
import AnnouncementEditorScreen from '../../screens/teacher/AnnouncementEditorScreen';

export default [
    {
        name: 'Announcements',
        path: 'announcements',
        component: AnnouncementsScreen,
        views: ROLES,
        icon: Megaphone,
        labelKey: 'announcements.title',
    },
    {
        name: 'Announcement',
        path: 'announcements/:announcementId',
        component: AnnouncementScreen,
        views: ROLES,
    },
    {
        name: 'AnnouncementEditor',
        path: 'edit-announcement/:announcementId?',
        component: AnnouncementEditorScreen,
        views: STAFF_ROLES,
    },
];
