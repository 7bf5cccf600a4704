import { indexById, splitIntoChunks } from '@rehal/functions/domain/arrays';
import { summariesByStudents } from '@rehal/functions/domain/memorisation/queries';
import { buildSummary } from '@rehal/functions/domain/memorisation/summary';
import { canManageStudent } from '@rehal/functions/domain/people/access';
import { IN_FILTER_MAX_VALUES } from '@rehal/functions/domain/queryDefinition';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useViewer } from '../../context/ViewerContext';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { useLiveQueries } from '../../hooks/useLiveData';
import { SPACING } from '../../theme/theme';
import { getLastHeardDay } from '../../utils/memorisation/pupilActivity';
import { listPupils } from '../../utils/roster';
import NoClasses from '../attendance/NoClasses';
import Column from '../common/Column';
import DataBoundary from '../common/DataBoundary';
import EmptyState from '../common/EmptyState';
import SelectField from '../common/SelectField';

function joinSummaries(pupils, summaries) {
    const summariesById = indexById(summaries);
    return pupils.map((pupil) => {
        const summary = buildSummary(pupil.id, summariesById.get(pupil.id));
        return { ...pupil, summary, lastHeardDay: getLastHeardDay(summary) };
    });
}

/**
 * Chooses one of `classes`, and remembers the choice. Calls `children` with { classId, pupils }, where a
 * pupil is { id, name, summary, lastHeardDay }.
 */
export default function ClassSummaries({ classes, children }) {
    const { t } = useTranslation();
    const { membership, view } = useViewer();
    const [savedClassId, setClassId] = useDeviceRecord('memorisationClassId');
    const schoolClass = classes.find(({ id }) => id === savedClassId) ?? classes[0];
    // The roster and the membership update separately, and one unauthorised id denies the whole query.
    const pupils = (schoolClass ? listPupils(schoolClass) : []).filter(({ id }) =>
        canManageStudent(membership, id),
    );
    const idChunks = splitIntoChunks(
        pupils.map(({ id }) => id),
        IN_FILTER_MAX_VALUES,
    );
    const result = useLiveQueries(
        summariesByStudents,
        idChunks.map((studentIds) => ({ studentIds })),
    );

    return (
        <>
            {(classes.length !== 1 || pupils.length === 0) && (
                <Column style={styles.gutter}>
                    {!schoolClass && <NoClasses />}
                    {classes.length > 1 && (
                        <SelectField
                            label={t('attendance.columns.class')}
                            isLabelHidden
                            options={classes.map(({ id, name }) => ({ value: id, label: name }))}
                            value={schoolClass.id}
                            onChange={setClassId}
                        />
                    )}
                    {schoolClass && pupils.length === 0 && (
                        <EmptyState
                            icon={Users}
                            title={t('attendance.class.noPupils')}
                            message={t(
                                view === 'admin'
                                    ? 'attendance.class.noPupilsAdminHint'
                                    : 'attendance.class.noPupilsHint',
                            )}
                        />
                    )}
                </Column>
            )}
            {pupils.length > 0 && (
                <DataBoundary key={schoolClass.id} result={result} hasGutter>
                    {(summaries) =>
                        children({ classId: schoolClass.id, pupils: joinSummaries(pupils, summaries) })
                    }
                </DataBoundary>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    gutter: { paddingHorizontal: SPACING.gutter },
});
