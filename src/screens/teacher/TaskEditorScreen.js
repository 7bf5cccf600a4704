import { useTranslation } from 'react-i18next';
import NoClasses from '../../components/attendance/NoClasses';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import SubmitFooter from '../../components/common/SubmitFooter';
import ContentFields from '../../components/tasks/ContentFields';
import DraftNotice from '../../components/tasks/DraftNotice';
import DueFields from '../../components/tasks/DueFields';
import PathLinkField from '../../components/tasks/PathLinkField';
import TargetFields from '../../components/tasks/TargetFields';
import { showToast } from '../../context/feedbackStore';
import { useAction } from '../../hooks/useAction';
import { useAuthoredDocument } from '../../hooks/useAuthoredDocument';
import { useClasses } from '../../hooks/useClasses';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useInstitutionClock } from '../../hooks/useInstitutionClock';
import { combineResults, useLiveDocument } from '../../hooks/useLiveData';
import {
    buildInitialValues,
    createTaskFormSchema,
    pickContent,
    toTaskFields,
} from '../../utils/tasks/taskForm';

function TaskForm({ title, draftName, initialValues, context, onSaved }) {
    const { t } = useTranslation();
    const { storedTask, classes } = context;
    const draft = useDraftForm(draftName, createTaskFormSchema(context), initialValues);
    const { form } = draft;
    const saving = useAction(useAuthoredDocument('tasks', storedTask?.id, draft.recordKey).saveDocument);

    async function saveTask(values) {
        if (!(await saving.run(toTaskFields(values, context), values))) return;
        draft.clearDraft();
        showToast(t(storedTask ? 'tasks.editor.saved' : 'tasks.editor.assigned'));
        onSaved();
    }

    function fillFromStep(step) {
        if (form.getValues('title') || form.getValues('description')) return;
        Object.entries(pickContent(step)).forEach(([name, value]) => form.setValue(name, value));
    }

    const footer = (
        <SubmitFooter
            action={saving}
            label={t(storedTask ? 'tasks.editor.save' : 'tasks.editor.assign')}
            onPress={form.handleSubmit(saveTask, () => showToast(t('errors.invalid')))}
        />
    );
    return (
        <Screen title={title} footer={footer}>
            <DraftNotice draft={draft} />
            <Card>
                <FormField
                    form={form}
                    name="title"
                    label={t('tasks.editor.title')}
                    autoFocus={!initialValues.title && !draft.isRestored}
                />
                <TargetFields form={form} classes={classes} />
                <DueFields form={form} context={context} />
            </Card>
            <Card>
                <ContentFields form={form} />
                <FormField
                    form={form}
                    name="pathLink"
                    as={PathLinkField}
                    label={t('tasks.editor.pathLink')}
                    onSelectStep={fillFromStep}
                />
            </Card>
        </Screen>
    );
}

/** Edits `taskId`, duplicates `sourceId`, or creates a task, optionally for `classId`. */
export default function TaskEditorScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { taskId, sourceId, classId } = route.params ?? {};
    const clock = useInstitutionClock();
    const taskResult = useLiveDocument('tasks', taskId ?? sourceId);
    const result = combineResults({ task: taskResult, allClasses: useClasses({ includesArchived: true }) });
    const title = t(taskId ? 'tasks.editor.editTitle' : 'tasks.list.new');
    if (!result.data) return <Screen title={title} result={result} />;

    const { task, allClasses } = result.data;
    if (taskId && !task) return <Screen title={title} result={taskResult} />;
    const classes = allClasses.filter(({ id, isArchived }) => (taskId ? id === task.classId : !isArchived));
    if (classes.length === 0) {
        return (
            <Screen title={title}>
                <NoClasses />
            </Screen>
        );
    }

    const context = { classes, clock, storedTask: taskId ? task : null };
    const draftName = taskId ? `taskEdit/${taskId}` : `newTask/${sourceId ?? classId ?? 'blank'}`;
    return (
        <TaskForm
            key={draftName}
            title={title}
            draftName={draftName}
            initialValues={buildInitialValues({ sourceTask: task, classId }, context)}
            context={context}
            onSaved={navigation.goBack}
        />
    );
}
