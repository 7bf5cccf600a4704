import Trophy from 'lucide-react-native/icons/trophy';
import ProgressScreen from '../../screens/student/ProgressScreen';

export default [
    {
        name: 'Progress',
        path: 'progress',
        component: ProgressScreen,
        views: ['student'],
        icon: Trophy,
        labelKey: 'progress.title',
    },
];
