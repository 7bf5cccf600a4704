import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listPupils } from '../../utils/roster';
import ChipField from '../common/ChipField';
import SegmentedControl from '../common/SegmentedControl';
import SelectField from '../common/SelectField';

const CLASS_CHIPS_MAX_COUNT = 10;

/** Sets the form's `classId` and `studentIds`, which is null for the whole class. */
export default function TargetFields({ form, classes }) {
    const { t } = useTranslation();
    const classControl = useController({ control: form.control, name: 'classId' });
    const studentsControl = useController({ control: form.control, name: 'studentIds' });
    const { value: classId, onChange: setClassId } = classControl.field;
    const { value: studentIds, onChange: setStudentIds } = studentsControl.field;
    const schoolClass = classes.find(({ id }) => id === classId);
    const ClassField = classes.length > CLASS_CHIPS_MAX_COUNT ? SelectField : ChipField;

    function selectClass(newClassId) {
        if (newClassId === classId) return;
        setClassId(newClassId);
        setStudentIds(null);
    }

    return (
        <>
            <ClassField
                label={t('tasks.editor.class')}
                options={classes.map(({ id, name }) => ({ value: id, label: name }))}
                value={classId}
                onChange={selectClass}
                error={classControl.fieldState.error?.message}
            />
            {schoolClass && (
                <SegmentedControl
                    label={t('tasks.editor.target')}
                    options={[
                        { value: 'class', label: t('tasks.editor.wholeClass') },
                        { value: 'chosen', label: t('tasks.editor.chosenPupils') },
                    ]}
                    value={studentIds ? 'chosen' : 'class'}
                    onChange={(target) => setStudentIds(target === 'class' ? null : (studentIds ?? []))}
                />
            )}
            {schoolClass && studentIds && (
                <SelectField
                    label={t('tasks.pupils')}
                    isMultiple
                    options={listPupils(schoolClass).map(({ id, name }) => ({ value: id, label: name }))}
                    value={studentIds}
                    onChange={setStudentIds}
                    error={studentsControl.fieldState.error?.message}
                />
            )}
        </>
    );
}
