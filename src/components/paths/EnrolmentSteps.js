import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format';
import { listEnrolmentSteps } from '../../utils/paths/pathProgress';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import RowGroup from '../common/RowGroup';
import EnrolmentCard from './EnrolmentCard';

const STATE_STYLES = {
    done: { tone: 'green', icon: Check },
    current: { tone: 'blue', icon: Play },
    locked: { tone: 'grey', icon: Lock },
};

/** One student's path as done, current and locked steps. `onOpenStep` receives a released step's taskId. */
export default function EnrolmentSteps({ enrolment, onOpenStep }) {
    const { t } = useTranslation();
    return (
        <>
            {enrolment.status === 'stopped' && <Notice tone="grey" message={t('paths.stopped')} />}
            <EnrolmentCard enrolment={enrolment} />
            <RowGroup>
                {listEnrolmentSteps(enrolment).map(({ id, title, points, state, taskId }, index) => (
                    <ListRow
                        key={id}
                        title={title}
                        titleTone={state === 'locked' ? 'secondary' : undefined}
                        subtitle={joinDetails(
                            t('paths.step', { number: index + 1 }),
                            t('tasks.points', { count: points }),
                        )}
                        leading={<IconTile {...STATE_STYLES[state]} />}
                        trailing={<Pill label={t(`paths.states.${state}`)} tone={STATE_STYLES[state].tone} />}
                        onPress={taskId && (() => onOpenStep(taskId))}
                    />
                ))}
            </RowGroup>
        </>
    );
}
