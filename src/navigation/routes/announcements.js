import { ROLES, STAFF_ROLES } from '@rehal/functions/domain/people/access';
import Megaphone from 'lucide-react-native/icons/megaphone';

export default [
    {
        name: 'Announcements',
        path: 'announcements',
        getComponent: () => require('../../screens/common/AnnouncementsScreen').default,
        views: ROLES,
        icon: Megaphone,
        labelKey: 'announcements.title',
    },
    {
        name: 'Announcement',
        path: 'announcements/:announcementId',
        getComponent: () => require('../../screens/common/AnnouncementScreen').default,
        views: ROLES,
    },
    {
        name: 'AnnouncementEditor',
        path: 'edit-announcement/:announcementId?',
        getComponent: () => require('../../screens/teacher/AnnouncementEditorScreen').default,
        views: STAFF_ROLES,
    },
];
