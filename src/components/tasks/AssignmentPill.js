import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill';
import { STATUS_STYLES } from './taskStyles';

export default function AssignmentPill({ status, isPending }) {
    const { t } = useTranslation();
    const style = isPending ? { tone: 'amber', icon: Clock } : STATUS_STYLES[status];
    return <Pill label={t(`tasks.statuses.${status}`)} {...style} />;
}
