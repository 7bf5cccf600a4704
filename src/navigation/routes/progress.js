import Trophy from 'lucide-react-native/icons/trophy';
import PointsHistoryScreen from '../../screens/student/PointsHistoryScreen';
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
    { name: 'PointsHistory', path: 'progress/points', component: PointsHistoryScreen, views: ['student'] },
];
