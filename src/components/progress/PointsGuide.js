import { getAttendancePoints } from '@rehal/functions/domain/attendance/statuses';
import { POINTS_PER_VERSE } from '@rehal/functions/domain/memorisation/hearings';
import { useTranslation } from 'react-i18next';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import { REASON_STYLES } from './reasonStyles';

const POINT_VALUES = {
    present: getAttendancePoints('present'),
    late: getAttendancePoints('late'),
    verse: POINTS_PER_VERSE,
};

export default function PointsGuide() {
    const { t } = useTranslation();
    return (
        <RowGroup>
            {Object.entries(REASON_STYLES).map(([reason, tileProps]) => (
                <ListRow
                    key={reason}
                    title={t(`progress.history.sources.${reason}`)}
                    subtitle={t(`progress.history.rates.${reason}`, POINT_VALUES)}
                    leading={<IconTile {...tileProps} />}
                />
            ))}
        </RowGroup>
    );
}
