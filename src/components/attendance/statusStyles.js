import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

export const STATUS_STYLES = {
    present: { tone: 'green', icon: Check },
    late: { tone: 'amber', icon: Clock },
    absent: { tone: 'red', icon: X },
    excused: { tone: 'violet', icon: FileText },
    unmarked: { tone: 'grey', icon: Minus },
};
