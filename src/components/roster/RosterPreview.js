import { MINUTE_MS } from '@rehal/functions/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/useCall';
import { useClasses } from '../../hooks/useClasses';
import { combineResults } from '../../hooks/useLiveData';
import { useRosterPlan, useStudentSnapshot } from '../../hooks/useRosterPlan';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SelectField from '../common/SelectField';
import SubmitFooter from '../common/SubmitFooter';
import ImportPreviewScreen from '../imports/ImportPreviewScreen';
import RosterList from './RosterList';
import RosterSummary from './RosterSummary';

const IMPORT_TIMEOUT_MS = 5 * MINUTE_MS;

function SaveFooter({ plan, hasQuestions, onSaved }) {
    const { t } = useTranslation();
    const saving = useCall('importRoster', { timeoutMs: IMPORT_TIMEOUT_MS });
    const { students, exceededLimit } = plan;
    const saveLabel =
        students.length > 0 ? t('roster.add', { count: students.length }) : t('roster.nobodyToAdd');

    async function saveStudents() {
        if (await saving.run({ students })) onSaved(students.length);
    }

    return (
        <>
            {exceededLimit && <Notice tone="red" message={t(exceededLimit.reason, exceededLimit.values)} />}
            {saving.error && <Notice message={t('roster.retryHint')} />}
            <SubmitFooter
                action={saving}
                label={hasQuestions ? t('imports.questions.answerFirst') : saveLabel}
                disabled={hasQuestions || students.length === 0 || exceededLimit !== null}
                onPress={saveStudents}
            />
        </>
    );
}

function LoadedPreview({ importer, storedStudents, storedClasses, initialClassId, onSaved }) {
    const { t } = useTranslation();
    const { entries, questions } = importer.reading;
    const [defaultClassId, setDefaultClassId] = useState(initialClassId);
    const activeClasses = storedClasses.filter(({ isArchived }) => !isArchived);
    const defaultClassName = activeClasses.find(({ id }) => id === defaultClassId)?.name;
    const plan = useRosterPlan({ entries, storedStudents, storedClasses, defaultClassName });
    const classOptions = [
        { value: null, label: t('roster.noClass') },
        ...activeClasses.map(({ id, name }) => ({ value: id, label: name })),
    ];

    const header = (
        <>
            <RosterSummary importer={importer} plan={plan} />
            {activeClasses.length > 0 && entries.some(({ className }) => !className) && (
                <Card>
                    <SelectField
                        label={t('roster.defaultClass')}
                        options={classOptions}
                        value={defaultClassId}
                        onChange={setDefaultClassId}
                    />
                </Card>
            )}
        </>
    );
    return (
        <ImportPreviewScreen
            importer={importer}
            isScrollable={false}
            footer={<SaveFooter plan={plan} hasQuestions={questions.length > 0} onSaved={onSaved} />}
        >
            <RosterList plan={plan} header={header} />
        </ImportPreviewScreen>
    );
}

export default function RosterPreview({ importer, ...previewProps }) {
    const result = combineResults({
        storedStudents: useStudentSnapshot(),
        storedClasses: useClasses({ includesArchived: true }),
    });
    if (!result.data) return <ImportPreviewScreen importer={importer} result={result} />;
    return <LoadedPreview importer={importer} {...result.data} {...previewProps} />;
}
