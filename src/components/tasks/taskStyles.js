import BookMarked from 'lucide-react-native/icons/book-marked';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import X from 'lucide-react-native/icons/x';
import { UndoIcon } from '../common/directionalIcons';

const TYPE_ICONS = { reading: BookOpen, memorisation: BookMarked, written: PenLine, practice: Target };

/** By getDisplayStatus. */
export const STATUS_STYLES = {
    assigned: { tone: 'blue', icon: Minus },
    started: { tone: 'blue', icon: Play },
    overdue: { tone: 'red', icon: CircleAlert },
    returned: { tone: 'red', icon: UndoIcon },
    submitted: { tone: 'green', icon: Check },
    approved: { tone: 'green', icon: CheckCheck },
    missed: { tone: 'grey', icon: X },
};

/** Submitted work is finished for its student, but waiting for its teacher. */
export const STAFF_STATUS_STYLES = {
    ...STATUS_STYLES,
    assigned: { ...STATUS_STYLES.assigned, tone: 'grey' },
    submitted: { ...STATUS_STYLES.submitted, tone: 'amber' },
};

export function getTaskIcon({ type, seriesId, isPathStep }) {
    if (seriesId) return Repeat;
    return isPathStep ? Route : TYPE_ICONS[type];
}
