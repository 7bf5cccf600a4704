import Compass from 'lucide-react-native/icons/compass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

export const CATEGORY_STYLES = {
    morning: { icon: Sunrise, tone: 'amber' },
    evening: { icon: Sunset, tone: 'violet' },
    'after-prayer': { icon: Repeat, tone: 'green' },
    sleep: { icon: MoonStar, tone: 'blue' },
    travel: { icon: Compass, tone: 'blue' },
    occasions: { icon: Sparkles, tone: 'gold' },
};
