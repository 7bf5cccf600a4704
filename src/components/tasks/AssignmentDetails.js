import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { formatDateTime } from '../../utils/format';
import { describePassage } from '../../utils/memorisation/describePassage';
import { describePathLink, getDisplayStatus } from '../../utils/tasks/describeTask';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import AssignmentPill from './AssignmentPill';
import { getTaskIcon, STATUS_STYLES } from './taskStyles';
import TextCard from './TextCard';

function AssignmentLinks({ assignment }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { passage, isPathStep, pathId } = assignment;
    if (!passage && !isPathStep) return null;
    return (
        <RowGroup>
            {passage && (
                <ListRow
                    title={describePassage(passage)}
                    subtitle={t('tasks.detail.openPassage')}
                    leading={<IconTile icon={BookOpen} tone="green" />}
                    onPress={() => navigation.navigate('Surah', passage)}
                />
            )}
            {isPathStep && (
                <ListRow
                    title={t('tasks.detail.openPath')}
                    leading={<IconTile icon={Route} />}
                    onPress={() => navigation.navigate('MyPath', { pathId }, { pop: true })}
                />
            )}
        </RowGroup>
    );
}

/** What the student reads of a task: its instructions, status and feedback. */
export default function AssignmentDetails({ assignment }) {
    const { t } = useTranslation();
    const { now, timezone } = useInstitutionClock();
    const { title, description, dueAt, points, feedback, pathTitle, isPending } = assignment;
    const status = getDisplayStatus(assignment, now);
    const { tone } = STATUS_STYLES[status];
    return (
        <>
            <Card>
                <Row>
                    <IconTile icon={getTaskIcon(assignment)} tone={tone} />
                    <Column gap="none" isFlexible>
                        <AppText variant="heading">{title}</AppText>
                        <AppText variant="caption">
                            {dueAt === null
                                ? t('tasks.due.none')
                                : t('tasks.due.onDay', { day: formatDateTime(dueAt, timezone) })}
                        </AppText>
                        {pathTitle ? (
                            <AppText variant="caption">{describePathLink(assignment)}</AppText>
                        ) : null}
                    </Column>
                </Row>
                <Row gap="sm" isWrapping>
                    <AssignmentPill status={status} isPending={isPending} />
                    {points > 0 && (
                        <Pill label={t('tasks.points', { count: points })} tone="gold" icon={Star} />
                    )}
                    {isPending && <AppText variant="caption">{t('common.waiting')}</AppText>}
                </Row>
                {description ? <AppText selectable>{description}</AppText> : null}
            </Card>
            <TextCard
                label={t(status === 'submitted' ? 'tasks.earlierFeedback' : 'tasks.detail.feedback')}
                text={feedback}
                edgeTone={status === 'submitted' ? undefined : tone}
            />
            <AssignmentLinks assignment={assignment} />
        </>
    );
}
