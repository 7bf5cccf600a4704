import Users from 'lucide-react-native/icons/users';
import ClassEditorScreen from '../../screens/admin/ClassEditorScreen';
import InviteEditorScreen from '../../screens/admin/InviteEditorScreen';
import PeopleScreen from '../../screens/admin/PeopleScreen';

export default [
    {
        name: 'People',
        path: 'people',
        component: PeopleScreen,
        views: ['admin'],
        icon: Users,
        labelKey: 'people.title',
    },
    { name: 'ClassEditor', path: 'edit-class/:classId?', component: ClassEditorScreen, views: ['admin'] },
    { name: 'InviteEditor', path: 'new-invite', component: InviteEditorScreen, views: ['admin'] },
];
