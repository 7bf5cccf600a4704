import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Radio from 'lucide-react-native/icons/radio';
import i18n from '../../i18n/i18n';

const STYLES_BY_STATE = {
    open: { tone: 'blue', icon: Radio },
    closed: { tone: 'green', icon: Check },
    void: { tone: 'grey', icon: Ban },
    pending: { tone: 'amber', icon: CloudUpload },
};

/** A session's { tone, icon, label }, for a Pill or a calendar square. */
export function getSessionMarker(session) {
    const state = session.isPending ? 'pending' : session.state;
    return { ...STYLES_BY_STATE[state], label: i18n.t(`attendance.sessionStates.${state}`) };
}
