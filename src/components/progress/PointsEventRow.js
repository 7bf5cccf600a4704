import { useTranslation } from 'react-i18next';
import { formatDay, formatRelativeDay, joinDetails } from '../../utils/format';
import { describePointsEvent } from '../../utils/progress/describePointsEvent';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import { REASON_STYLES } from './reasonStyles';

const getYear = (day) => day.slice(0, 4);

export default function PointsEventRow({ event, enrolments, today }) {
    const { t } = useTranslation();
    const { amount, day, reason } = event;
    const { title, explanation } = describePointsEvent(event, enrolments);
    const date = getYear(day) === getYear(today) ? formatRelativeDay(day, today) : formatDay(day, 'withYear');
    return (
        <ListRow
            title={title}
            subtitle={joinDetails(explanation, date)}
            leading={<IconTile {...REASON_STYLES[reason]} />}
            trailing={
                <Pill label={t('progress.history.amount', { amount })} tone={amount > 0 ? 'gold' : 'grey'} />
            }
        />
    );
}
