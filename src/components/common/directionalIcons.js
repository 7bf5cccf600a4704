import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { isRightToLeft } from '../../i18n/i18n';

export function BackIcon(props) {
    return isRightToLeft() ? <ChevronRight {...props} /> : <ChevronLeft {...props} />;
}

export function ForwardIcon(props) {
    return isRightToLeft() ? <ChevronLeft {...props} /> : <ChevronRight {...props} />;
}
