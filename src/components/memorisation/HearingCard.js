import { groupBy } from '@rehal/functions/domain/arrays';
import { POINTS_PER_VERSE } from '@rehal/functions/domain/memorisation/hearings';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { formatRelativeDay, joinDetails } from '../../utils/format';
import { describePassages, describeVerses, getVerseValues } from '../../utils/memorisation/describePassage';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Pill from '../common/Pill';
import Row from '../common/Row';
import { GRADE_TONES } from './statusStyles';

function describeStumbles({ stumbles, surahs }, t) {
    const listVerses = (references) => references.map(({ verse }) => verse);
    if (surahs.length === 1) return t('memorisation.diary.stumbled', getVerseValues(listVerses(stumbles)));
    const passages = Array.from(
        groupBy(stumbles, ({ surah }) => surah),
        ([surah, references]) => describeVerses(surah, listVerses(references)),
    );
    return t('memorisation.diary.stumbledInSurahs', { passages: joinDetails(...passages) });
}

/** One diary entry. `onDelete` is omitted for a viewer who may not delete it. */
export default function HearingCard({ hearing, onDelete }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const today = useToday();
    const { kind, grade, stumbles, comment, award } = hearing;
    const returnedVerses = hearing.verdict?.returnedVerses ?? [];
    const passage = describePassages(hearing.passages);
    return (
        <Card edgeTone={GRADE_TONES[grade] ?? (returnedVerses.length > 0 ? 'red' : 'green')}>
            <Row>
                <Column gap="none" isFlexible>
                    <AppText variant="label">{passage}</AppText>
                    <AppText variant="caption">
                        {joinDetails(
                            formatRelativeDay(hearing.day, today),
                            institution.staffNames?.[hearing.heardBy],
                        )}
                    </AppText>
                </Column>
                {onDelete && (
                    <IconButton
                        icon={Trash}
                        variant="plain"
                        tone="grey"
                        label={t('memorisation.diary.deleteEntry', { passage })}
                        onPress={onDelete}
                    />
                )}
            </Row>
            <Row gap="xs" isWrapping>
                {kind === 'review' && returnedVerses.length === 0 ? (
                    <Pill label={t('memorisation.statuses.verified')} tone="green" />
                ) : (
                    <Pill label={t(`memorisation.kinds.${kind}`)} />
                )}
                {grade && <Pill label={t(`memorisation.grades.${grade}`)} tone={GRADE_TONES[grade]} />}
                {award.verseCount > 0 && (
                    <Pill
                        label={t('memorisation.diary.points', {
                            points: award.verseCount * POINTS_PER_VERSE,
                        })}
                        tone="gold"
                    />
                )}
            </Row>
            {stumbles.length > 0 && (
                <AppText variant="captionStrong" tone="amber">
                    {describeStumbles(hearing, t)}
                </AppText>
            )}
            {returnedVerses.length > 0 && (
                <AppText variant="captionStrong" tone="red">
                    {t('memorisation.surah.returned', getVerseValues(returnedVerses))}
                </AppText>
            )}
            {comment ? <AppText>{comment}</AppText> : null}
        </Card>
    );
}
