import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { isRightToLeft } from '../../i18n/i18n';
import { getMirrorStyle } from '../../theme/getMirrorStyle';

export function BackIcon(props) {
    return isRightToLeft() ? <ChevronRight {...props} /> : <ChevronLeft {...props} />;
}

export function ForwardIcon(props) {
    return isRightToLeft() ? <ChevronLeft {...props} /> : <ChevronRight {...props} />;
}

export function UndoIcon(props) {
    return isRightToLeft() ? <Redo2 {...props} /> : <Undo2 {...props} />;
}

export function SignOutIcon(props) {
    return (
        <View style={getMirrorStyle()}>
            <LogOut {...props} />
        </View>
    );
}
