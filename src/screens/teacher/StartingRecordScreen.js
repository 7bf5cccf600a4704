import { toggleItem } from '@rehal/functions/domain/arrays';
import { JUZ_NUMBERS, SURAHS } from '@rehal/functions/domain/memorisation/quran';
import { mapStartingVerses } from '@rehal/functions/domain/memorisation/startingRecord';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import CardList from '../../components/common/CardList';
import NoMatches from '../../components/common/NoMatches';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SubmitFooter from '../../components/common/SubmitFooter';
import GridCell from '../../components/memorisation/GridCell';
import ListModeControl from '../../components/memorisation/ListModeControl';
import { VERSE_STATUS_STYLES } from '../../components/memorisation/statusStyles';
import SurahOption from '../../components/memorisation/SurahOption';
import { showToast } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMemorisationSummary } from '../../hooks/useMemorisation';
import { usePupilName } from '../../hooks/usePupilNames';
import { SPACING } from '../../theme/theme';
import { searchSurahs } from '../../utils/memorisation/searchSurahs';

const MODES = ['juz', 'surahs'];

function JuzChoices({ juzNumbers, onChange }) {
    const { t } = useTranslation();
    const hasAll = juzNumbers.length === JUZ_NUMBERS.length;
    return (
        <>
            <Card>
                <AppText variant="captionStrong">{t('memorisation.starting.wholeJuz')}</AppText>
                <Row gap="none" isWrapping role="group" aria-label={t('memorisation.starting.wholeJuz')}>
                    {[...JUZ_NUMBERS].reverse().map((juz) => (
                        <GridCell
                            key={juz}
                            number={juz}
                            label={String(juz)}
                            isSelected={juzNumbers.includes(juz)}
                            onPress={() => onChange(toggleItem(juzNumbers, juz))}
                            {...VERSE_STATUS_STYLES[juzNumbers.includes(juz) ? 'verified' : 'not_started']}
                        />
                    ))}
                </Row>
            </Card>
            <Button
                label={t(hasAll ? 'common.selectNone' : 'common.selectAll')}
                variant="plain"
                isCompact
                onPress={() => onChange(hasAll ? [] : JUZ_NUMBERS)}
            />
        </>
    );
}

function SurahChoices({ record: { surahs, juzNumbers }, header, onChange }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const juzVersesBySurah = mapStartingVerses({ surahs: [], juzNumbers });

    function renderSurah(surah) {
        const isInChosenJuz = juzVersesBySurah.get(surah.number).length === surah.verseCount;
        return (
            <SurahOption
                role="checkbox"
                surah={surah}
                isChecked={isInChosenJuz || surahs.includes(surah.number)}
                disabled={isInChosenJuz}
                onPress={() => onChange(toggleItem(surahs, surah.number))}
            />
        );
    }

    return (
        <CardList
            items={searchText ? searchSurahs(searchText) : [...SURAHS].reverse()}
            getKey={({ number }) => String(number)}
            renderRow={renderSurah}
            header={
                <>
                    {header}
                    <SearchField
                        label={t('memorisation.searchSurahs')}
                        value={searchText}
                        onChange={setSearchText}
                    />
                </>
            }
            empty={<NoMatches />}
        />
    );
}

export default function StartingRecordScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { studentId } = route.params;
    const name = usePupilName(studentId);
    const result = useMemorisationSummary(studentId);
    const [mode, setMode] = useState('juz');
    const [editedRecord, setEditedRecord] = useState(null);
    const saving = useCall('saveStartingRecord');
    const allowLeaving = useDiscardGuard(editedRecord !== null);
    const record = editedRecord ?? result.data?.startingRecord;

    async function saveRecord() {
        if (!(await saving.run({ studentId, ...record }))) return;
        showToast(t('memorisation.starting.saved'));
        allowLeaving();
        navigation.goBack();
    }

    const header = <Notice message={t('memorisation.starting.explanation')} />;

    return (
        <Screen
            title={t('memorisation.starting.title')}
            subtitle={name}
            result={result}
            isScrollable={false}
            footer={
                record && (
                    <SubmitFooter
                        action={saving}
                        label={t(editedRecord ? 'memorisation.starting.save' : 'common.save', {
                            count: [...mapStartingVerses(record).values()].flat().length,
                        })}
                        disabled={!editedRecord}
                        onPress={saveRecord}
                    />
                )
            }
        >
            {() => (
                <>
                    <View style={styles.modeSwitch}>
                        <ListModeControl modes={MODES} value={mode} onChange={setMode} />
                    </View>
                    {mode === 'juz' ? (
                        <CardList
                            items={[]}
                            header={header}
                            empty={
                                <JuzChoices
                                    juzNumbers={record.juzNumbers}
                                    onChange={(juzNumbers) => setEditedRecord({ ...record, juzNumbers })}
                                />
                            }
                        />
                    ) : (
                        <SurahChoices
                            record={record}
                            header={header}
                            onChange={(surahs) => setEditedRecord({ ...record, surahs })}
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
