import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill';
import { STATUS_STYLES } from './statusStyles';

export default function StatusPill({ status }) {
    const { t } = useTranslation();
    return <Pill label={t(`attendance.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
