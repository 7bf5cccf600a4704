import { toggleItem } from '@rehal/functions/domain/arrays';
import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../../hooks/useSearch';
import Button from './Button';
import CardList from './CardList';
import CheckMark from './CheckMark';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import NoMatches from './NoMatches';
import SearchField from './SearchField';
import Sheet from './Sheet';
import RowGroup from './RowGroup';

const getOptionText = ({ label, description = '', keywords = '' }) => `${label} ${description} ${keywords}`;

/** Chooses among `options`, as SelectField describes them. A single choice closes the sheet. */
export default function OptionSheet({ title, options, value, onChange, isMultiple = false, onClose }) {
    const { t } = useTranslation();
    const { matches, isSearchable, fieldProps } = useSearch(options, { getText: getOptionText });

    function selectOption(option) {
        onChange(isMultiple ? toggleItem(value, option.value) : option.value);
        if (!isMultiple) onClose();
    }

    function renderOption(option) {
        const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
        return (
            <ListRow
                key={String(option.value)}
                role={isMultiple ? 'checkbox' : 'radio'}
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.description}
                trailing={<CheckMark isChecked={isSelected} />}
                onPress={() => selectOption(option)}
            />
        );
    }

    return (
        <Sheet
            title={title}
            onClose={onClose}
            isScrollable={!isSearchable}
            footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}
        >
            {options.length === 0 && <EmptyState icon={ListX} tone="grey" title={t('common.noOptions')} />}
            {isSearchable ? (
                <CardList
                    items={matches}
                    getKey={(option) => String(option.value)}
                    renderRow={renderOption}
                    header={<SearchField label={t('common.search')} {...fieldProps} />}
                    empty={<NoMatches />}
                />
            ) : (
                <RowGroup>{options.map(renderOption)}</RowGroup>
            )}
        </Sheet>
    );
}
