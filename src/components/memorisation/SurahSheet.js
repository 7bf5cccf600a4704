import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchSurahs } from '../../utils/memorisation/searchSurahs';
import CardList from '../common/CardList';
import CheckMark from '../common/CheckMark';
import ListRow from '../common/ListRow';
import NoMatches from '../common/NoMatches';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';

export default function SurahSheet({ value, onSelect, onClose }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    return (
        <Sheet title={t('memorisation.passage.chooseSurah')} isScrollable={false} onClose={onClose}>
            <CardList
                items={searchSurahs(searchText)}
                getKey={({ number }) => String(number)}
                header={
                    <SearchField
                        label={t('memorisation.searchSurahs')}
                        value={searchText}
                        onChange={setSearchText}
                    />
                }
                empty={<NoMatches />}
                renderRow={({ number, name, verseCount }) => (
                    <ListRow
                        role="radio"
                        aria-checked={number === value}
                        title={t('memorisation.numberedSurah', { number, name })}
                        subtitle={t('memorisation.verseCount', { count: verseCount })}
                        trailing={<CheckMark isChecked={number === value} />}
                        onPress={() => onSelect(number)}
                    />
                )}
            />
        </Sheet>
    );
}
