import { listDayRanges } from '@rehal/functions/domain/timetable/coverage';
import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { formatDay, formatList } from '../../utils/format';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import StatStrip from '../common/StatStrip';
import ColumnFields from '../imports/ColumnFields';
import MessageList from '../imports/MessageList';
import QuestionCard from '../imports/QuestionCard';
import SheetField from '../imports/SheetField';
import StartField from './StartField';
import { TimetableHeadings } from './TimetableRow';

const TONES_BY_STATUS = { new: 'green', replaced: 'amber', unchanged: 'primary' };
const LISTED_RANGE_MAX_COUNT = 6;

function describeRange({ firstDay, lastDay }, style, t) {
    if (firstDay === lastDay) return formatDay(firstDay, style);
    return t('timetable.import.range', {
        firstDay: formatDay(firstDay, style),
        lastDay: formatDay(lastDay, style),
    });
}

function describeReplacement(replacedDays, t) {
    const ranges = listDayRanges(replacedDays).map((range) => describeRange(range, 'short', t));
    const key =
        ranges.length > LISTED_RANGE_MAX_COUNT
            ? 'timetable.import.replacesMany'
            : 'timetable.import.replaces';
    return t(key, { count: replacedDays.length, ranges: formatList(ranges) });
}

function DayCounts({ days }) {
    const { t } = useTranslation();
    const today = useToday();
    const listDaysWith = (status) => days.filter((entry) => entry.status === status).map(({ day }) => day);
    const replacedDays = listDaysWith('replaced');
    const range = { firstDay: days[0].day, lastDay: days.at(-1).day };
    return (
        <>
            <AppText variant="label" isCentered>
                {describeRange(range, 'withYear', t)}
            </AppText>
            <StatStrip
                stats={Object.entries(TONES_BY_STATUS).map(([status, tone]) => ({
                    label: t(`timetable.import.statuses.${status}`),
                    value: listDaysWith(status).length,
                    tone,
                }))}
            />
            {replacedDays.length > 0 && (
                <Notice tone="amber" message={describeReplacement(replacedDays, t)} />
            )}
            {range.lastDay < today && <Notice tone="amber" message={t('timetable.import.past')} />}
        </>
    );
}

/** Everything above the preview's table. `days` come from compareDays. */
export default function TimetableSummary({ importer, days }) {
    const { t } = useTranslation();
    const { mapping, problems, warnings } = importer.reading;
    const dateFieldNames = [
        'date',
        ...['month', 'year'].filter((name) => mapping[name] !== null || name in importer.choices),
    ];
    const fields = [
        ...dateFieldNames.map((name) => ({ name, label: t(`timetable.import.fields.${name}`) })),
        ...PRAYERS.map((name) => ({ name, label: t(`timetable.prayers.${name}`) })),
    ];
    return (
        <>
            <QuestionCard importer={importer} />
            <StartField importer={importer} />
            {days.length > 0 && <DayCounts days={days} />}
            <MessageList title={t('imports.problems')} tone="red" messages={problems} />
            <MessageList title={t('imports.warnings')} tone="amber" messages={warnings} />
            <SheetField importer={importer} />
            <ColumnFields importer={importer} fields={fields} />
            {days.length > 0 && (
                <>
                    <SectionHeader title={t('timetable.import.days')} count={days.length} />
                    <TimetableHeadings />
                </>
            )}
        </>
    );
}
