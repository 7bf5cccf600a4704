import { getSurah, getSurahPassage } from '@rehal/functions/domain/memorisation/quran';
import { passageSchema } from '@rehal/functions/domain/memorisation/schemas';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '../../utils/describeIssue';
import Button from '../common/Button';
import Column from '../common/Column';
import Row from '../common/Row';
import StepperField from '../common/StepperField';
import SurahField from './SurahField';

function VerseField({ name, passage, onChange }) {
    const { t } = useTranslation();
    const issue = passageSchema.safeParse(passage).error?.issues.find(({ path }) => path[0] === name);
    return (
        <StepperField
            label={t(`memorisation.passage.${name}`)}
            min={1}
            max={getSurah(passage.surah).verseCount}
            value={passage[name]}
            error={issue && describeIssue(issue)}
            onChange={(verse) => onChange({ ...passage, [name]: verse })}
        />
    );
}

/** `value` is a passage, or null. Choosing a surah selects all its verses. */
export default function PassageField({ value, onChange, label, hint, error, isRequired = false }) {
    const { t } = useTranslation();
    return (
        <Column>
            <SurahField
                label={label ?? t('memorisation.passage.surah')}
                hint={hint}
                error={error}
                value={value?.surah}
                onChange={(surah) => onChange(getSurahPassage(surah))}
            />
            {value && (
                <Row isWrapping>
                    <VerseField name="fromVerse" passage={value} onChange={onChange} />
                    <VerseField name="toVerse" passage={value} onChange={onChange} />
                </Row>
            )}
            {value && !isRequired && (
                <Button
                    label={t('memorisation.passage.remove')}
                    variant="plain"
                    isCompact
                    onPress={() => onChange(null)}
                />
            )}
        </Column>
    );
}
