import {
    getSurah,
    JUZ_NUMBERS,
    listJuzPassages,
    SURAH_COUNT,
    SURAHS,
} from '@rehal/functions/domain/memorisation/quran';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import Column from '../../components/common/Column';
import IconButton from '../../components/common/IconButton';
import NoMatches from '../../components/common/NoMatches';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import CurrentSurahs from '../../components/memorisation/CurrentSurahs';
import JuzGrid from '../../components/memorisation/JuzGrid';
import ListModeControl from '../../components/memorisation/ListModeControl';
import QuranCredits from '../../components/memorisation/QuranCredits';
import QuranTotalCard from '../../components/memorisation/QuranTotalCard';
import SurahRow from '../../components/memorisation/SurahRow';
import { useViewer } from '../../context/ViewerContext';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { useMemorisationSummary } from '../../hooks/useMemorisation';
import { searchSurahs } from '../../utils/memorisation/searchSurahs';
import { countSurahStatuses } from '../../utils/memorisation/verseCounts';

const MODES = ['surahs', 'juz'];

const countCompleteSurahs = (summary) =>
    SURAHS.filter(({ number, verseCount }) => countSurahStatuses(summary, number).verified === verseCount)
        .length;

export default function MemorisationScreen({ navigation }) {
    const { t } = useTranslation();
    const { studentId } = useViewer();
    const result = useMemorisationSummary(studentId);
    const [isAscending = false, setIsAscending] = useDeviceRecord(`isSurahListAscending/${studentId}`);
    const [mode, setMode] = useState('surahs');
    const [juz, setJuz] = useState(JUZ_NUMBERS.at(-1));
    const [searchText, setSearchText] = useState('');
    const isSearching = mode === 'surahs' && searchText !== '';

    function listSurahs() {
        if (isSearching) return searchSurahs(searchText);
        const surahs = mode === 'juz' ? listJuzPassages(juz).map(({ surah }) => getSurah(surah)) : SURAHS;
        return isAscending ? surahs : [...surahs].reverse();
    }

    const renderJuzHeader = (summary) => (
        <>
            <JuzGrid summary={summary} selectedJuz={juz} onSelectJuz={setJuz} />
            <SectionHeader title={t('memorisation.juz', { juz })} />
        </>
    );

    // The search field comes first, so that its matches show above the keyboard.
    const renderSurahsHeader = (summary) => (
        <>
            <Row gap="sm">
                <Column isFlexible>
                    <SearchField
                        label={t('memorisation.searchSurahs')}
                        value={searchText}
                        onChange={setSearchText}
                    />
                </Column>
                <IconButton
                    icon={ArrowDownUp}
                    label={t(
                        isAscending ? 'memorisation.list.sortDescending' : 'memorisation.list.sortAscending',
                    )}
                    onPress={() => setIsAscending(!isAscending)}
                />
            </Row>
            {!isSearching && <QuranTotalCard summary={summary} />}
            {!isSearching && <CurrentSurahs summary={summary} />}
        </>
    );

    return (
        <Screen
            title={t('memorisation.title')}
            subtitle={
                result.data &&
                t('memorisation.list.completeSurahs', {
                    complete: countCompleteSurahs(result.data),
                    total: SURAH_COUNT,
                })
            }
            action={
                <Button
                    label={t('memorisation.diary.title')}
                    icon={NotebookText}
                    variant="secondary"
                    isCompact
                    onPress={() => navigation.navigate('MyDiary')}
                />
            }
            result={result}
            isScrollable={false}
        >
            {(summary) => (
                <CardList
                    items={listSurahs()}
                    getKey={({ number }) => String(number)}
                    renderRow={(surah) => (
                        <SurahRow
                            summary={summary}
                            surah={surah}
                            onPress={() => navigation.navigate('Surah', { surah: surah.number })}
                        />
                    )}
                    header={
                        <>
                            <ListModeControl modes={MODES} value={mode} onChange={setMode} />
                            {mode === 'juz' ? renderJuzHeader(summary) : renderSurahsHeader(summary)}
                        </>
                    }
                    empty={<NoMatches />}
                    footer={<QuranCredits />}
                />
            )}
        </Screen>
    );
}
