import { useTranslation } from 'react-i18next';
import { listSheetNames } from '../../utils/imports/columns';
import Card from '../common/Card';
import ChipField from '../common/ChipField';

/** Renders nothing unless the source is a workbook with several sheets. One sheet always stays selected. */
export default function SheetField({ importer }) {
    const { t } = useTranslation();
    const { source, reading, choices, selectSheets } = importer;
    const sheetNames = listSheetNames(source.rows);
    if (sheetNames.length === 0) return null;
    return (
        <Card>
            <ChipField
                isMultiple
                label={t('imports.sheets')}
                options={sheetNames.map((name) => ({ value: name, label: name }))}
                value={choices.sheetNames ?? reading?.sheetNames ?? sheetNames}
                onChange={(names) => names.length > 0 && selectSheets(names)}
            />
        </Card>
    );
}
