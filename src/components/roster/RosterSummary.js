import { compareByName } from '@rehal/functions/domain/text';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import StatStrip from '../common/StatStrip';
import ColumnFields from '../imports/ColumnFields';
import MessageList from '../imports/MessageList';
import QuestionCard from '../imports/QuestionCard';
import SheetField from '../imports/SheetField';

const FIELD_NAMES = [
    'name',
    'lastName',
    'className',
    'section',
    'guardianPhone',
    'otherPhone',
    'guardianName',
    'guardianLastName',
];

export default function RosterSummary({ importer, plan }) {
    const { t } = useTranslation();
    const { problems, warnings } = importer.reading;
    const countRows = (status) => plan.rows.filter((row) => row.status === status).length;
    const describeClass = ({ name, addedCount }) => t('roster.classSize', { name, size: addedCount });
    return (
        <>
            <QuestionCard importer={importer} />
            <StatStrip
                stats={[
                    { label: t('roster.stats.toAdd'), value: plan.students.length, tone: 'green' },
                    { label: t('roster.stats.existing'), value: countRows('existing') },
                    { label: t('roster.stats.newClasses'), value: plan.newClasses.length, tone: 'blue' },
                ]}
            />
            {countRows('duplicate') > 0 && (
                <Notice tone="amber" message={t('roster.duplicates', { count: countRows('duplicate') })} />
            )}
            <MessageList title={t('imports.problems')} tone="red" messages={problems} />
            <MessageList title={t('imports.warnings')} tone="amber" messages={warnings} />
            <SheetField importer={importer} />
            <ColumnFields
                importer={importer}
                fields={FIELD_NAMES.map((name) => ({ name, label: t(`roster.fields.${name}`) }))}
            />
            {plan.newClasses.length > 0 && !plan.exceededLimit && (
                <>
                    <SectionHeader title={t('roster.newClasses')} count={plan.newClasses.length} />
                    <Card>
                        <AppText>
                            {formatList([...plan.newClasses].sort(compareByName).map(describeClass))}
                        </AppText>
                    </Card>
                </>
            )}
        </>
    );
}
