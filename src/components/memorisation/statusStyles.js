import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { UndoIcon } from '../common/directionalIcons';

/** In the legend's order. */
export const VERSE_STATUS_STYLES = {
    verified: { tone: 'green', icon: CheckCheck },
    self_marked: { tone: 'blue', icon: Check },
    learning: { tone: 'amber', icon: Ellipsis },
    returned: { tone: 'red', icon: UndoIcon },
    not_started: { tone: 'grey', icon: null },
};

export const GRADE_TONES = { excellent: 'green', good: 'blue', weak: 'amber', repeat: 'red' };
