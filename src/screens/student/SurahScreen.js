import { getSurah } from '@rehal/functions/domain/memorisation/quran';
import { getSurahEntry, listSurahStatuses } from '@rehal/functions/domain/memorisation/summary';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FigureCard from '../../components/common/FigureCard';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SacredText from '../../components/common/SacredText';
import Screen from '../../components/common/Screen';
import SurahActions from '../../components/memorisation/SurahActions';
import VerseGrid from '../../components/memorisation/VerseGrid';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useMemorisationSummary, useVerseClaims } from '../../hooks/useMemorisation';
import { describeSurahExtent, getVerseValues } from '../../utils/memorisation/describePassage';
import { getSurahName } from '../../utils/memorisation/getSurahName';
import { describeLastHeard } from '../../utils/memorisation/pupilActivity';
import { parsePassageParams } from '../../utils/memorisation/routeParams';
import { selectVerse } from '../../utils/memorisation/selection';
import {
    countSurahStatuses,
    formatVerifiedPercent,
    listBarSegments,
} from '../../utils/memorisation/verseCounts';

function SurahProgressCard({ summary, surah, hasPendingClaim }) {
    const { t } = useTranslation();
    const today = useToday();
    const counts = countSurahStatuses(summary, surah);

    function getSubtitle() {
        const { lastHeardDay } = getSurahEntry(summary, surah);
        if (hasPendingClaim) return t('common.waiting');
        if (!lastHeardDay && counts.self_marked > 0) return t('memorisation.surah.awaitingTeacher');
        return describeLastHeard(lastHeardDay, today);
    }

    return (
        <FigureCard
            figure={formatVerifiedPercent(counts)}
            title={t('memorisation.verifiedOfTotal', counts)}
            subtitle={getSubtitle()}
            segments={listBarSegments(counts)}
        />
    );
}

function ReturnNotes({ returns }) {
    const { t } = useTranslation();
    return returns.map(({ verses, comment }) => (
        <RowGroup key={verses[0]} edgeTone="red">
            <ListRow
                title={t('memorisation.surah.returned', getVerseValues(verses))}
                subtitle={comment}
                leading={<IconTile icon={MessageSquare} tone="red" />}
            />
        </RowGroup>
    ));
}

function SurahVerses({ surah, initialSelection }) {
    const { number, arabicName } = surah;
    const name = getSurahName(number);
    const result = useMemorisationSummary(useViewer().studentId);
    const summary = result.data;
    const { claimVerses, hasPendingClaim } = useVerseClaims(summary, number);
    const [selection, setSelection] = useState(initialSelection);
    const statuses = useMemo(() => summary && listSurahStatuses(summary, number), [summary, number]);
    const toggleVerse = useCallback((verse) => setSelection((current) => selectVerse(current, verse)), []);

    function claimSelection(verses, status) {
        claimVerses(verses, status);
        setSelection(null);
    }

    return (
        <Screen
            title={name}
            subtitle={describeSurahExtent(surah)}
            action={name !== arabicName && <SacredText maxFontSizeMultiplier={1.2}>{arabicName}</SacredText>}
            result={result}
            isScrollable={false}
            footer={
                summary && (
                    <SurahActions
                        surah={number}
                        statuses={statuses}
                        selection={selection}
                        onSelect={setSelection}
                        onClaim={claimSelection}
                    />
                )
            }
        >
            {() => (
                <VerseGrid
                    statuses={statuses}
                    selection={selection}
                    onSelectVerse={toggleVerse}
                    header={
                        <SurahProgressCard
                            summary={summary}
                            surah={number}
                            hasPendingClaim={hasPendingClaim}
                        />
                    }
                    notes={<ReturnNotes returns={getSurahEntry(summary, number).returns} />}
                />
            )}
        </Screen>
    );
}

export default function SurahScreen({ route: { params } }) {
    const { t } = useTranslation();
    const surah = getSurah(params.surah);
    if (!surah) return <Screen title={t('memorisation.title')} result={{ data: null }} />;
    // A notice or a link may change the parameters of a screen that is already open.
    return (
        <SurahVerses
            key={JSON.stringify(params)}
            surah={surah}
            initialSelection={parsePassageParams(params)?.[0] ?? null}
        />
    );
}
