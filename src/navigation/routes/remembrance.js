import Sparkles from 'lucide-react-native/icons/sparkles';

export default [
    {
        name: 'Remembrance',
        path: 'remembrance',
        getComponent: () => require('../../screens/student/RemembranceScreen').default,
        views: ['student'],
        icon: Sparkles,
        labelKey: 'remembrance.title',
    },
    {
        name: 'RemembranceCategory',
        path: 'remembrance/:category',
        getComponent: () => require('../../screens/student/RemembranceCategoryScreen').default,
        views: ['student'],
    },
    {
        name: 'RemembranceCounter',
        path: 'remembrance/count/:itemId',
        getComponent: () => require('../../screens/student/RemembranceCounterScreen').default,
        views: ['student'],
    },
];
