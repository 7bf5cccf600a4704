import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../utils/format';
import { countEnrolmentSteps } from '../../utils/paths/pathProgress';
import FigureCard from '../common/FigureCard';

export default function EnrolmentCard({ enrolment, onPress }) {
    const { t } = useTranslation();
    const { doneCount, stepCount } = countEnrolmentSteps(enrolment);
    const fraction = stepCount > 0 ? doneCount / stepCount : null;
    return (
        <FigureCard
            figure={formatPercent(fraction)}
            tone={fraction ? 'green' : 'grey'}
            title={enrolment.pathTitle}
            subtitle={t('paths.stepsDone', { doneCount, count: stepCount })}
            segments={[{ fraction, tone: 'green' }]}
            onPress={onPress}
        />
    );
}
