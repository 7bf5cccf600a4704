import { SURAHS } from '@rehal/functions/domain/memorisation/quran';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Ear from 'lucide-react-native/icons/ear';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import Diary from '../../components/memorisation/Diary';
import DueRevision from '../../components/memorisation/DueRevision';
import ListModeControl from '../../components/memorisation/ListModeControl';
import QuranTotalCard from '../../components/memorisation/QuranTotalCard';
import SurahRow from '../../components/memorisation/SurahRow';
import { useMemorisationSummary } from '../../hooks/useMemorisation';
import { usePupilName } from '../../hooks/usePupilNames';
import { SPACING } from '../../theme/theme';
import { countSurahStatuses } from '../../utils/memorisation/verseCounts';

const listStartedSurahs = (summary) =>
    SURAHS.filter(({ number, verseCount }) => countSurahStatuses(summary, number).not_started < verseCount);

export default function PupilMemorisationScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { studentId } = route.params;
    const name = usePupilName(studentId);
    const [mode, setMode] = useState('diary');

    const renderHeader = (summary) => (
        <>
            <QuranTotalCard summary={summary} />
            <RowGroup>
                <ListRow
                    title={t('memorisation.starting.title')}
                    subtitle={t('memorisation.starting.hint')}
                    leading={<IconTile icon={BookOpenCheck} />}
                    onPress={() => navigation.navigate('StartingRecord', { studentId })}
                />
            </RowGroup>
            {mode === 'surahs' && <DueRevision summary={summary} />}
        </>
    );

    return (
        <Screen
            title={name ?? t('memorisation.title')}
            subtitle={name && t('memorisation.title')}
            result={useMemorisationSummary(studentId)}
            isScrollable={false}
            footer={
                <Button
                    label={t('memorisation.hearing.hearNow')}
                    icon={Ear}
                    onPress={() => navigation.navigate('Hearing', { studentId }, { pop: true, merge: true })}
                />
            }
        >
            {(summary) => (
                <>
                    <View style={styles.modeSwitch}>
                        <ListModeControl modes={['diary', 'surahs']} value={mode} onChange={setMode} />
                    </View>
                    {mode === 'diary' ? (
                        <Diary studentId={studentId} header={renderHeader(summary)} />
                    ) : (
                        <CardList
                            items={listStartedSurahs(summary)}
                            getKey={({ number }) => String(number)}
                            renderRow={(surah) => <SurahRow summary={summary} surah={surah} />}
                            header={renderHeader(summary)}
                            empty={<Notice tone="grey" message={t('memorisation.list.noneStarted')} />}
                        />
                    )}
                </>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    modeSwitch: { paddingHorizontal: SPACING.gutter },
});
