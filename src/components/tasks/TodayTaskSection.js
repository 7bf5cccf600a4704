import { listUnique } from '@rehal/functions/domain/arrays';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageLimit } from '../../hooks/usePaging';
import { useTheme } from '../../theme/useTheme';
import { formatList } from '../../utils/format';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import AssignmentCard from './AssignmentCard';
import ShowMoreButton from './ShowMoreButton';

const SECTION_PAGE_SIZE = 6;
const SECTION_TONES = {
    overdue: 'red',
    dueToday: 'blue',
    returned: 'red',
    upcoming: 'blue',
    undated: 'grey',
    submitted: 'green',
};

function AssignmentCards({ assignments, clock }) {
    return assignments.map((assignment) => (
        <AssignmentCard key={assignment.id} assignment={assignment} clock={clock} />
    ));
}

function MissedCopies({ assignments, clock }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const [isExpanded, setIsExpanded] = useState(false);
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    return (
        <>
            <Card isPadded={false} edgeTone="red">
                <ListRow
                    title={t('tasks.today.missedCopies', { count: assignments.length })}
                    subtitle={formatList(listUnique(assignments.map(({ title }) => title)))}
                    leading={<IconTile icon={Repeat} tone="red" />}
                    trailing={<Chevron size={20} color={colors.secondaryText} />}
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            </Card>
            {isExpanded && <AssignmentCards assignments={assignments} clock={clock} />}
        </>
    );
}

export default function TodayTaskSection({ section: { name, assignments, missedCopies }, clock }) {
    const { t } = useTranslation();
    const { limit, showMore } = usePageLimit(SECTION_PAGE_SIZE);
    return (
        <>
            <SectionHeader
                title={t(`tasks.today.sections.${name}`)}
                count={assignments.length + missedCopies.length}
                tone={SECTION_TONES[name]}
            />
            <AssignmentCards assignments={assignments.slice(0, limit)} clock={clock} />
            {assignments.length > limit && <ShowMoreButton onPress={showMore} />}
            {missedCopies.length > 0 && <MissedCopies assignments={missedCopies} clock={clock} />}
        </>
    );
}
