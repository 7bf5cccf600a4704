import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import { BRAND } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import Star from '../common/Star';

const ICONS_BY_KIND = { surah: BookOpen, streak: Flame, month: CalendarCheck, points: Trophy, verses: Award };
const ICON_SIZE_RATIO = 0.38;

export default function BadgeStar({ badge, size }) {
    const { colors, tones } = useTheme();
    const Icon = badge.earnedAt ? ICONS_BY_KIND[badge.kind] : Lock;
    return (
        <Star size={size} color={badge.earnedAt ? tones.gold.fill : colors.line}>
            <Icon size={size * ICON_SIZE_RATIO} color={badge.earnedAt ? BRAND.navy : colors.secondaryText} />
        </Star>
    );
}
