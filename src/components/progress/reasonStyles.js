import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const REASON_STYLES = {
    attendance: { icon: CalendarCheck, tone: 'green' },
    task: { icon: ListChecks, tone: 'blue' },
    verse: { icon: BookOpen, tone: 'violet' },
    remembrance: { icon: Sparkles, tone: 'gold' },
};
