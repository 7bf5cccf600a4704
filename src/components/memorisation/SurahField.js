import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSurahName } from '../../utils/memorisation/getSurahName';
import { searchSurahs } from '../../utils/memorisation/searchSurahs';
import CardList from '../common/CardList';
import FieldButton from '../common/FieldButton';
import NoMatches from '../common/NoMatches';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';
import SurahOption from './SurahOption';

function SurahSheet({ value, onSelect, onClose }) {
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
                renderRow={(surah) => (
                    <SurahOption
                        role="radio"
                        surah={surah}
                        isChecked={surah.number === value}
                        onPress={() => onSelect(surah.number)}
                    />
                )}
            />
        </Sheet>
    );
}

/** `value` is a surah's number, or null. Unlike SelectField's, its search knows the names' spellings. */
export default function SurahField({ value, onChange, ...frameProps }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function selectSurah(surah) {
        if (surah !== value) onChange(surah);
        setIsSheetOpen(false);
    }

    return (
        <>
            <FieldButton
                text={value && getSurahName(value)}
                icon={ChevronDown}
                onPress={() => setIsSheetOpen(true)}
                {...frameProps}
            />
            {isSheetOpen && (
                <SurahSheet value={value} onSelect={selectSurah} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
