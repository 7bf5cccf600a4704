import { useTranslation } from 'react-i18next';
import { useClasses } from '../../hooks/useClasses';
import { toOptions } from '../../utils/people/describePeople';
import { listFilterNames } from '../../utils/people/directoryQueries';
import OptionSheet from '../common/OptionSheet';

/** `onChange` receives { value, label }. The classes load here, so that People's first page does not read them. */
export default function DirectoryFilterSheet({ group, value, onChange, onClose }) {
    const { t } = useTranslation();
    const classes = useClasses().data ?? [];
    const options = [
        ...listFilterNames(group).map((name) => ({
            value: name,
            label: t(`people.${group}.filters.${name}`),
        })),
        ...(group === 'students' ? toOptions(classes) : []),
    ];
    return (
        <OptionSheet
            title={t('people.filter')}
            options={options}
            value={value}
            onChange={(selectedValue) => onChange(options.find((option) => option.value === selectedValue))}
            onClose={onClose}
        />
    );
}
