import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { formatList } from '../../utils/format';
import FieldButton from './FieldButton';
import OptionSheet from './OptionSheet';

/** `options` is a list of { value, label, description, keywords }. With `isMultiple`, `value` is an array. */
export default function SelectField({ options, value, onChange, isMultiple = false, ...frameProps }) {
    const [isOpen, setIsOpen] = useState(false);
    const selectedValues = isMultiple ? value : [value];
    const labels = options
        .filter((option) => selectedValues.includes(option.value))
        .map((option) => option.label);
    return (
        <>
            <FieldButton
                text={formatList(labels)}
                icon={ChevronDown}
                onPress={() => setIsOpen(true)}
                {...frameProps}
            />
            {isOpen && (
                <OptionSheet
                    title={frameProps.label}
                    options={options}
                    value={value}
                    onChange={onChange}
                    isMultiple={isMultiple}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
