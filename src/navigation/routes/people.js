import { ROLES } from '@rehal/functions/domain/people/access';
import Users from 'lucide-react-native/icons/users';

const defineAdminRoute = (name, path, getComponent) => ({ name, path, getComponent, views: ['admin'] });

export default [
    {
        ...defineAdminRoute('People', 'people', () => require('../../screens/admin/PeopleScreen').default),
        icon: Users,
        labelKey: 'people.title',
    },
    defineAdminRoute(
        'StudentDetails',
        'people/students/:studentId',
        () => require('../../screens/admin/StudentDetailsScreen').default,
    ),
    defineAdminRoute(
        'StudentEditor',
        'edit-student/:studentId?',
        () => require('../../screens/admin/StudentEditorScreen').default,
    ),
    defineAdminRoute(
        'MemberDetails',
        'people/members/:userId',
        () => require('../../screens/admin/MemberDetailsScreen').default,
    ),
    defineAdminRoute(
        'ClassEditor',
        'edit-class/:classId?',
        () => require('../../screens/admin/ClassEditorScreen').default,
    ),
    defineAdminRoute(
        'MoveStudents',
        'classes/:classId/move',
        () => require('../../screens/admin/MoveStudentsScreen').default,
    ),
    defineAdminRoute('Invites', 'invites', () => require('../../screens/admin/InvitesScreen').default),
    defineAdminRoute(
        'InviteEditor',
        'new-invite',
        () => require('../../screens/admin/InviteEditorScreen').default,
    ),
    defineAdminRoute(
        'CodeSlips',
        'code-slips/:classId?',
        () => require('../../screens/admin/CodeSlipsScreen').default,
    ),
    defineAdminRoute(
        'InstitutionSettings',
        'institution-settings',
        () => require('../../screens/admin/InstitutionSettingsScreen').default,
    ),
    {
        name: 'Join',
        path: 'join',
        getComponent: () => require('../../screens/common/JoinScreen').default,
        views: ROLES,
    },
];
