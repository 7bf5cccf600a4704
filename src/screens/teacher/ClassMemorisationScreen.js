import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import CardList from '../../components/common/CardList';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SegmentedControl from '../../components/common/SegmentedControl';
import StatStrip from '../../components/common/StatStrip';
import ClassSummaries from '../../components/memorisation/ClassSummaries';
import WeeklyBars from '../../components/memorisation/WeeklyBars';
import { useClasses } from '../../hooks/useClasses';
import { useToday } from '../../hooks/useClock';
import { useSearch } from '../../hooks/useSearch';
import {
    describeLastHeard,
    isUnheardLately,
    listWeeklyVerseCounts,
} from '../../utils/memorisation/pupilActivity';

const FILTERS = ['everyone', 'unheard'];

const compareByLastHeard = (first, second) =>
    (first.lastHeardDay ?? '').localeCompare(second.lastHeardDay ?? '');

function ClassActivity({ pupils }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const [filter, setFilter] = useState('everyone');
    const rows = pupils
        .map((pupil) => ({ ...pupil, verseCounts: listWeeklyVerseCounts(pupil.summary, today) }))
        .sort(compareByLastHeard);
    const unheardRows = rows.filter(({ lastHeardDay }) => isUnheardLately(lastHeardDay, today));
    const search = useSearch(filter === 'unheard' ? unheardRows : rows);
    const maxCount = Math.max(1, ...rows.flatMap(({ verseCounts }) => verseCounts));
    const sumWeek = (weekIndex) => rows.reduce((sum, { verseCounts }) => sum + verseCounts.at(weekIndex), 0);

    const renderRow = (row) => (
        <ListRow
            title={row.name}
            titleTone={unheardRows.includes(row) ? 'red' : undefined}
            subtitle={describeLastHeard(row.lastHeardDay, today)}
            trailing={<WeeklyBars verseCounts={row.verseCounts} maxCount={maxCount} />}
            onPress={() => navigation.navigate('PupilMemorisation', { studentId: row.id })}
        />
    );

    const header = (
        <>
            <StatStrip
                stats={[
                    { label: t('memorisation.analytics.thisWeek'), value: sumWeek(-1), tone: 'green' },
                    { label: t('memorisation.analytics.lastWeek'), value: sumWeek(-2) },
                    {
                        label: t('memorisation.analytics.unheard'),
                        value: unheardRows.length,
                        tone: unheardRows.length > 0 ? 'red' : undefined,
                    },
                ]}
            />
            <SegmentedControl
                label={t('memorisation.list.mode')}
                options={FILTERS.map((value) => ({ value, label: t(`memorisation.analytics.${value}`) }))}
                value={filter}
                onChange={setFilter}
            />
            {search.isSearchable && (
                <SearchField label={t('attendance.searchPupils')} {...search.fieldProps} />
            )}
            <AppText variant="caption">{t('memorisation.analytics.legend')}</AppText>
        </>
    );

    return (
        <CardList
            items={search.matches}
            renderRow={renderRow}
            header={header}
            empty={
                search.isSearching ? (
                    <NoMatches />
                ) : (
                    <Notice tone="green" message={t('memorisation.analytics.allHeard')} />
                )
            }
        />
    );
}

export default function ClassMemorisationScreen() {
    const { t } = useTranslation();
    return (
        <Screen
            title={t('memorisation.analytics.title')}
            subtitle={t('memorisation.title')}
            result={useClasses()}
            isScrollable={false}
            isWide
        >
            {(classes) => (
                <ClassSummaries classes={classes}>
                    {({ pupils }) => <ClassActivity pupils={pupils} />}
                </ClassSummaries>
            )}
        </Screen>
    );
}
