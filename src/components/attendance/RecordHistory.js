import { listStatusChanges } from '@rehal/functions/domain/attendance/history';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { formatDateTime, joinDetails } from '../../utils/format';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import { STATUS_STYLES } from './statusStyles';

/** Who changed a record, when, and from what. The newest change comes first. */
export default function RecordHistory({ history, session }) {
    const { t } = useTranslation();
    const { institution, timezone } = useViewer();
    const changes = listStatusChanges(history, session).reverse();
    if (changes.length === 0) return null;
    return (
        <>
            <SectionHeader title={t('attendance.history.title')} count={changes.length} />
            <RowGroup>
                {changes.map(({ id, fromStatus, toStatus, method, by, at, reason, undoneMarkId }) => (
                    <ListRow
                        key={id}
                        leading={<IconTile {...STATUS_STYLES[toStatus]} />}
                        title={t('attendance.history.change', {
                            from: t(`attendance.statuses.${fromStatus}`),
                            to: t(`attendance.statuses.${toStatus}`),
                        })}
                        subtitle={joinDetails(
                            institution.staffNames?.[by] ?? t('attendance.history.formerStaff'),
                            formatDateTime(at, timezone),
                            undoneMarkId ? t('common.undo') : t(`attendance.methods.${method}`),
                            reason,
                        )}
                    />
                ))}
            </RowGroup>
        </>
    );
}
