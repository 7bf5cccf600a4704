import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/deviceStore';
import { usePaths } from '../../hooks/usePaths';
import { describePathLink } from '../../utils/tasks/describeTask';
import FieldButton from '../common/FieldButton';
import OptionSheet from '../common/OptionSheet';

const getOptionValue = (pathLink) => pathLink && `${pathLink.pathId}_${pathLink.stepOrder}`;

function listStepOptions(path) {
    return path.steps.map((step, index) => {
        const pathLink = { pathId: path.id, pathTitle: path.title, stepOrder: index + 1 };
        return {
            value: getOptionValue(pathLink),
            label: step.title,
            description: describePathLink(pathLink),
            pathLink,
            step,
        };
    });
}

// The paths are read only once this sheet opens, because most tasks have no link.
function StepSheet({ title, value, onSelect, onClose }) {
    const { t } = useTranslation();
    const paths = usePaths().data;
    const isOnline = useIsOnline();
    const loadingText = t(isOnline ? 'common.loading' : 'common.offlineNotSaved');
    const statusText = paths ? paths.length === 0 && t('paths.none') : loadingText;
    const options = [
        {
            value: null,
            label: t('tasks.editor.noPath'),
            description: statusText || undefined,
            pathLink: null,
        },
        ...(paths ?? []).flatMap(listStepOptions),
    ];
    return (
        <OptionSheet
            title={title}
            options={options}
            value={getOptionValue(value)}
            onChange={(optionValue) => onSelect(options.find((option) => option.value === optionValue))}
            onClose={onClose}
        />
    );
}

/** `value` is { pathId, pathTitle, stepOrder } or null. `onSelectStep` receives the chosen step. */
export default function PathLinkField({ label, value, onChange, onSelectStep }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    function selectOption({ pathLink, step }) {
        onChange(pathLink);
        if (step) onSelectStep(step);
    }

    return (
        <>
            <FieldButton
                label={label}
                hint={t('tasks.editor.pathLinkHint')}
                text={value ? describePathLink(value) : t('tasks.editor.noPath')}
                icon={ChevronDown}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <StepSheet
                    title={label}
                    value={value}
                    onSelect={selectOption}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
