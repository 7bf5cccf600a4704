import { getDay } from '@rehal/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { formatDay } from '../../utils/format';
import { describeBadgeDistance, describeBadgeRule, getBadgeTitle } from '../../utils/progress/describeBadge';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import Pill from '../common/Pill';
import ProgressBar from '../common/ProgressBar';
import Sheet from '../common/Sheet';
import BadgeStar from './BadgeStar';

export default function BadgeSheet({ badge, onClose }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const title = getBadgeTitle(badge);
    const status = badge.earnedAt
        ? t('progress.badges.earnedOn', { date: formatDay(getDay(badge.earnedAt, timezone), 'withYear') })
        : describeBadgeDistance(badge);
    return (
        <Sheet title={title} onClose={onClose}>
            <Card>
                <Column isCentered>
                    <BadgeStar badge={badge} size={104} />
                    <AppText isCentered>{describeBadgeRule(badge)}</AppText>
                    <Pill label={status} tone={badge.earnedAt ? 'gold' : 'grey'} />
                </Column>
                {!badge.earnedAt && (
                    <ProgressBar label={title} segments={[{ fraction: badge.fraction, tone: 'gold' }]} />
                )}
            </Card>
        </Sheet>
    );
}
