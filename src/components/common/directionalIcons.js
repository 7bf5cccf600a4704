import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import i18n from '../../i18n/i18n';

export function BackIcon(props) {
    return i18n.dir() === 'rtl' ? <ChevronRight {...props} /> : <ChevronLeft {...props} />;
}

export function ForwardIcon(props) {
    return i18n.dir() === 'rtl' ? <ChevronLeft {...props} /> : <ChevronRight {...props} />;
}
