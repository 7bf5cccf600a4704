import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import QuranCredits from '../../components/memorisation/QuranCredits';
import VerseList from '../../components/memorisation/VerseList';
import { describePassages, describeVerses } from '../../utils/memorisation/describePassage';
import { parsePassageParams } from '../../utils/memorisation/routeParams';
import { listVerseReferences } from '../../utils/memorisation/verseReferences';

/** Shows a passage's text, or hides it and reveals one verse at a time. `mode: 'test'` opens it hidden. */
export default function PassageScreen({ route: { params } }) {
    const { t } = useTranslation();
    const listRef = useRef(null);
    // Null while reading.
    const [revealedCount, setRevealedCount] = useState(params.mode === 'test' ? 0 : null);
    const passages = parsePassageParams(params);
    if (!passages) return <Screen title={t('memorisation.title')} result={{ data: null }} />;

    const references = listVerseReferences(passages);
    const isTesting = revealedCount !== null;
    const nextReference = isTesting ? references[revealedCount] : undefined;

    const footer = nextReference ? (
        <>
            <Button
                label={t('memorisation.reader.showAll')}
                variant="plain"
                isCompact
                onPress={() => setRevealedCount(null)}
            />
            <Button
                label={t('memorisation.reader.reveal', nextReference)}
                icon={Eye}
                onPress={() => setRevealedCount(revealedCount + 1)}
            />
        </>
    ) : (
        <Button
            label={t(isTesting ? 'memorisation.reader.testAgain' : 'memorisation.reader.hide')}
            icon={EyeOff}
            onPress={() => setRevealedCount(0)}
        />
    );

    function renderListFooter() {
        if (!isTesting) return <QuranCredits />;
        if (!nextReference) return <Notice tone="green" message={t('memorisation.reader.finished')} />;
        const passage = describeVerses(nextReference.surah, [nextReference.verse]);
        return <Notice icon={EyeOff} message={t('memorisation.reader.prompt', { passage })} />;
    }

    return (
        <Screen
            title={describePassages(passages)}
            subtitle={
                isTesting
                    ? t('memorisation.reader.revealed', { revealed: revealedCount, total: references.length })
                    : t('memorisation.verseCount', { count: references.length })
            }
            isScrollable={false}
            showsOfflineNotice={false}
            footer={footer}
        >
            <VerseList
                ref={listRef}
                references={isTesting ? references.slice(0, revealedCount) : references}
                footer={renderListFooter()}
                onContentSizeChange={(width, height) =>
                    isTesting && listRef.current?.scrollToOffset({ offset: height })
                }
            />
        </Screen>
    );
}
