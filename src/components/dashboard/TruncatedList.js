import { useIsFocused } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../../hooks/useSearch';
import { formatList } from '../../utils/format';
import Button from '../common/Button';
import CardList from '../common/CardList';
import NoMatches from '../common/NoMatches';
import RowGroup from '../common/RowGroup';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';

function FullListSheet({ title, items, renderRow, getText, onClose }) {
    const { t } = useTranslation();
    const search = useSearch(items, { getText });
    const isFocused = useIsFocused();
    // The sheet would cover the screen that one of its rows leads to.
    if (!isFocused) return null;
    return (
        <Sheet title={title} onClose={onClose} isScrollable={false}>
            <CardList
                items={search.matches}
                renderRow={renderRow}
                header={
                    search.isSearchable && <SearchField label={t('common.search')} {...search.fieldProps} />
                }
                empty={<NoMatches />}
            />
        </Sheet>
    );
}

/** The first `maxRowCount` of `items`, and a button that opens them all in a searchable sheet. */
export default function TruncatedList({ maxRowCount, edgeTone, ...listProps }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const { title, items, renderRow } = listProps;
    if (items.length === 0) return null;
    const showAllLabel = t('dashboard.showAll', { total: items.length });
    return (
        <>
            <RowGroup edgeTone={edgeTone}>
                {items.slice(0, maxRowCount).map((item) => (
                    <Fragment key={item.id}>{renderRow(item)}</Fragment>
                ))}
                {items.length > maxRowCount && (
                    <Button
                        label={showAllLabel}
                        accessibilityLabel={formatList([showAllLabel, title])}
                        variant="plain"
                        isCompact
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </RowGroup>
            {isExpanded && <FullListSheet {...listProps} onClose={() => setIsExpanded(false)} />}
        </>
    );
}
