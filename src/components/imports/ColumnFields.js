import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import SelectField from '../common/SelectField';
import { getColumnLabel } from './getColumnLabel';

/** Shows which column fills each of `fields`, a list of { name, label }, and lets the user change it. */
export default function ColumnFields({ importer, fields }) {
    const { t } = useTranslation();
    const { columns, mapping } = importer.reading;
    const options = [
        ...columns
            .filter(({ heading, sample }) => heading || sample)
            .map((column) => ({
                value: column.index,
                label: getColumnLabel(column),
                description: column.sample,
            })),
        { value: null, label: t('imports.columns.none') },
    ];
    return (
        <>
            <SectionHeader title={t('imports.columns.title')} />
            <Card style={styles.grid}>
                {fields.map(({ name, label }) => (
                    <View key={name} style={styles.field}>
                        <SelectField
                            label={label}
                            options={options}
                            value={mapping[name]}
                            onChange={(index) => importer.setChoice(name, index)}
                        />
                    </View>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    field: { flexGrow: 1, flexBasis: '30%', minWidth: 130 },
});
