import Sparkles from 'lucide-react-native/icons/sparkles';
import RemembranceCategoryScreen from '../../screens/student/RemembranceCategoryScreen';
import RemembranceCounterScreen from '../../screens/student/RemembranceCounterScreen';
import RemembranceScreen from '../../screens/student/RemembranceScreen';

export default [
    {
        name: 'Remembrance',
        path: 'remembrance',
        component: RemembranceScreen,
        views: ['student'],
        icon: Sparkles,
        labelKey: 'remembrance.title',
    },
    {
        name: 'RemembranceCategory',
        path: 'remembrance/:category',
        component: RemembranceCategoryScreen,
        views: ['student'],
    },
    {
        name: 'RemembranceCounter',
        path: 'remembrance/count/:itemId',
        component: RemembranceCounterScreen,
        views: ['student'],
    },
];
