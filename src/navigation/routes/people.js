import { ROLES } from '@rehal/functions/domain/people/access';
import Users from 'lucide-react-native/icons/users';
import ClassEditorScreen from '../../screens/admin/ClassEditorScreen';
import CodeSlipsScreen from '../../screens/admin/CodeSlipsScreen';
import InstitutionSettingsScreen from '../../screens/admin/InstitutionSettingsScreen';
import InviteEditorScreen from '../../screens/admin/InviteEditorScreen';
import InvitesScreen from '../../screens/admin/InvitesScreen';
import MemberDetailsScreen from '../../screens/admin/MemberDetailsScreen';
import MoveStudentsScreen from '../../screens/admin/MoveStudentsScreen';
import PeopleScreen from '../../screens/admin/PeopleScreen';
import StudentDetailsScreen from '../../screens/admin/StudentDetailsScreen';
import StudentEditorScreen from '../../screens/admin/StudentEditorScreen';
import JoinScreen from '../../screens/common/JoinScreen';

const defineAdminRoute = (name, path, component) => ({ name, path, component, views: ['admin'] });

export default [
    { ...defineAdminRoute('People', 'people', PeopleScreen), icon: Users, labelKey: 'people.title' },
    defineAdminRoute('StudentDetails', 'people/students/:studentId', StudentDetailsScreen),
    defineAdminRoute('StudentEditor', 'edit-student/:studentId?', StudentEditorScreen),
    defineAdminRoute('MemberDetails', 'people/members/:userId', MemberDetailsScreen),
    defineAdminRoute('ClassEditor', 'edit-class/:classId?', ClassEditorScreen),
    defineAdminRoute('MoveStudents', 'classes/:classId/move', MoveStudentsScreen),
    defineAdminRoute('Invites', 'invites', InvitesScreen),
    defineAdminRoute('InviteEditor', 'new-invite', InviteEditorScreen),
    defineAdminRoute('CodeSlips', 'code-slips/:classId?', CodeSlipsScreen),
    defineAdminRoute('InstitutionSettings', 'institution-settings', InstitutionSettingsScreen),
    { name: 'Join', path: 'join', component: JoinScreen, views: ROLES },
];
