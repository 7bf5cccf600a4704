import { getAttendancePoints } from '@rehal/functions/domain/attendance/statuses';
import { useTranslation } from 'react-i18next';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import { REASON_STYLES } from './reasonStyles';

const ATTENDANCE_POINTS = { present: getAttendancePoints('present'), late: getAttendancePoints('late') };

export default function PointsGuide() {
    const { t } = useTranslation();
    return (
        <RowGroup>
            {Object.entries(REASON_STYLES).map(([reason, tileProps]) => (
                <ListRow
                    key={reason}
                    title={t(`progress.history.sources.${reason}`)}
                    subtitle={t(`progress.history.rates.${reason}`, ATTENDANCE_POINTS)}
                    leading={<IconTile {...tileProps} />}
                />
            ))}
        </RowGroup>
    );
}
