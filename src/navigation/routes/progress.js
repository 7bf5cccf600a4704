import Trophy from 'lucide-react-native/icons/trophy';

export default [
    {
        name: 'Progress',
        path: 'progress',
        getComponent: () => require('../../screens/student/ProgressScreen').default,
        views: ['student'],
        icon: Trophy,
        labelKey: 'progress.title',
    },
    {
        name: 'PointsHistory',
        path: 'progress/points',
        getComponent: () => require('../../screens/student/PointsHistoryScreen').default,
        views: ['student'],
    },
];
