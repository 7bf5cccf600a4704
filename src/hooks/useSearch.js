import { matchesSearch } from '@rehal/functions/domain/text';
import { useState } from 'react';

const SEARCH_MIN_ITEM_COUNT = 9;

const getName = (item) => item.name;

/** Filters a list in memory. Spread `fieldProps` on a SearchField when `isSearchable`. */
export function useSearch(items, { getText = getName, minItemCount = SEARCH_MIN_ITEM_COUNT } = {}) {
    const [searchText, setSearchText] = useState('');
    return {
        matches: searchText ? items.filter((item) => matchesSearch(getText(item), searchText)) : items,
        isSearchable: items.length >= minItemCount || searchText !== '',
        isSearching: searchText !== '',
        fieldProps: { value: searchText, onChange: setSearchText },
    };
}
