import { getSurahPassage } from '@rehal/functions/domain/memorisation/quran';
import { passageSchema } from '@rehal/functions/domain/memorisation/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describePassages } from '../../utils/memorisation/describePassage';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import Sheet from '../common/Sheet';
import PassageField from './PassageField';
import SurahField from './SurahField';

const SUGGESTION_MAX_COUNT = 5;

/** `passage`, then each whole surah up to `lastSurah`, in either direction. */
function extendPassage(passage, lastSurah) {
    const distance = (lastSurah ?? passage.surah) - passage.surah;
    const getAddedPassage = (_, index) => getSurahPassage(passage.surah + (index + 1) * Math.sign(distance));
    return [passage, ...Array.from({ length: Math.abs(distance) }, getAddedPassage)];
}

/** Chooses what a hearing covers. A revision may run on through further surahs, or take one of `portions`. */
export default function HearingPassageSheet({ passages, isRevision, portions, onChange, onClose }) {
    const { t } = useTranslation();
    const [passage, setPassage] = useState(passages[0] ?? null);
    const initialLastSurah = passages.length > 1 ? passages.at(-1).surah : null;
    const [lastSurah, setLastSurah] = useState(initialLastSurah);
    const isUnchanged = passage === passages[0] && lastSurah === initialLastSurah;

    function changePassage(nextPassage) {
        if (nextPassage.surah !== passage?.surah) setLastSurah(null);
        setPassage(nextPassage);
    }

    return (
        <Sheet
            title={t('memorisation.hearing.choosePassage')}
            onClose={onClose}
            footer={
                <Button
                    label={t('common.done')}
                    disabled={!passageSchema.safeParse(passage).success}
                    onPress={() => onChange(isUnchanged ? passages : extendPassage(passage, lastSurah))}
                />
            }
        >
            <PassageField value={passage} onChange={changePassage} isRequired />
            {isRevision && passage && (
                <SurahField
                    label={t('memorisation.hearing.lastSurah')}
                    value={lastSurah}
                    onChange={setLastSurah}
                />
            )}
            {portions.length > 1 && (
                <>
                    <SectionHeader title={t('memorisation.hearing.suggested')} tone="amber" />
                    <RowGroup>
                        {portions.slice(0, SUGGESTION_MAX_COUNT).map((portion) => {
                            const title = describePassages(portion.passages);
                            return (
                                <ListRow
                                    key={title}
                                    title={title}
                                    onPress={() => onChange(portion.passages)}
                                />
                            );
                        })}
                    </RowGroup>
                </>
            )}
        </Sheet>
    );
}
