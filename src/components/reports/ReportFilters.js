import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/theme';
import Column from '../common/Column';
import Row from '../common/Row';
import SelectField from '../common/SelectField';
import PeriodField from './PeriodField';

/** A null `classId` is every class. `periodState` is the result of usePeriod. */
export default function ReportFilters({ classes, classId, onClassChange, periodState }) {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    const fieldStyle = hasLargeText && styles.fullWidth;
    const classOptions = classes.map(({ id, name, isArchived }) => ({
        value: id,
        label: name,
        description: isArchived ? t('attendance.classes.archived') : '',
    }));
    const allClassesOption = { value: null, label: t('reports.allClasses') };
    return (
        <Row gap="sm" isWrapping={hasLargeText} style={styles.filters}>
            <Column isFlexible style={fieldStyle}>
                <SelectField
                    label={t('reports.columns.class')}
                    isLabelHidden
                    options={classes.length > 1 ? [allClassesOption, ...classOptions] : classOptions}
                    value={classId}
                    onChange={onClassChange}
                />
            </Column>
            <Column isFlexible style={fieldStyle}>
                <PeriodField {...periodState} />
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({
    filters: { paddingHorizontal: SPACING.gutter },
    fullWidth: { minWidth: '100%' },
});
