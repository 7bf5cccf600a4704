import { groupBy } from '@rehal/functions/domain/arrays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../../hooks/useSearch';
import AppText from '../common/AppText';
import CardList from '../common/CardList';
import NoMatches from '../common/NoMatches';
import SearchField from '../common/SearchField';
import SectionHeader from '../common/SectionHeader';
import SegmentedControl from '../common/SegmentedControl';
import RosterRow from './RosterRow';

const STATUS_ORDER = ['duplicate', 'new', 'existing'];

/** The file's pupils under `header`, one status at a time, with likely duplicates first. */
export default function RosterList({ plan, header }) {
    const { t } = useTranslation();
    const [chosenStatus, setChosenStatus] = useState(null);
    const rowsByStatus = groupBy(plan.rows, (row) => row.status);
    const statuses = STATUS_ORDER.filter((candidate) => rowsByStatus.has(candidate));
    const status = statuses.includes(chosenStatus) ? chosenStatus : statuses[0];
    const { matches, isSearchable, isSearching, fieldProps } = useSearch(rowsByStatus.get(status) ?? []);
    const options = statuses.map((value) => ({
        value,
        label: t(`roster.statuses.${value}`, { size: rowsByStatus.get(value).length }),
    }));
    return (
        <CardList
            items={matches}
            getKey={(row) => row.key}
            renderRow={(row) => <RosterRow row={row} onToggle={plan.toggleRow} />}
            empty={isSearching ? <NoMatches /> : null}
            header={
                <>
                    {header}
                    {status && <SectionHeader title={t('roster.pupils')} count={plan.rows.length} />}
                    {statuses.length > 1 && (
                        <SegmentedControl
                            label={t('roster.filter')}
                            options={options}
                            value={status}
                            onChange={setChosenStatus}
                        />
                    )}
                    {status && <AppText variant="caption">{t(`roster.statusHints.${status}`)}</AppText>}
                    {isSearchable && <SearchField label={t('common.search')} {...fieldProps} />}
                </>
            }
        />
    );
}
