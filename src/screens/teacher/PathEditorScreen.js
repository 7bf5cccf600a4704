import { PATH_MAX_STEP_COUNT, pathSchema } from '@rehal/functions/domain/paths/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SubmitFooter from '../../components/common/SubmitFooter';
import StepEditorCard from '../../components/paths/StepEditorCard';
import DraftNotice from '../../components/tasks/DraftNotice';
import { showToast } from '../../context/feedbackStore';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAuthoredDocument } from '../../hooks/useAuthoredDocument';
import { useDraftForm } from '../../hooks/useDraftForm';
import { usePath } from '../../hooks/usePaths';
import { DEFAULT_CONTENT, dropHiddenPassage } from '../../utils/tasks/taskForm';

const pathFormSchema = z.preprocess(
    (values) => ({ ...values, steps: values.steps.map(dropHiddenPassage) }),
    pathSchema,
);

/** `pathId` is set when editing. `sourcePath` gives the first values when editing or duplicating. */
function PathForm({ title, draftName, pathId, sourcePath, onSaved }) {
    const { t } = useTranslation();
    const { createId } = useServices();
    const buildStep = () => ({ ...DEFAULT_CONTENT, id: createId(), daysAllowed: 0 });
    const [firstStep] = useState(buildStep);
    const draft = useDraftForm(draftName, pathFormSchema, {
        title: sourcePath?.title ?? '',
        steps: sourcePath?.steps ?? [firstStep],
    });
    const { form } = draft;
    const steps = useFieldArray({ control: form.control, name: 'steps', keyName: 'fieldKey' });
    const saving = useAction(useAuthoredDocument('paths', pathId, draft.recordKey).saveDocument);

    function removeStep(index) {
        const step = form.getValues(`steps.${index}`);
        steps.remove(index);
        showToast(t('paths.editor.stepRemoved'), {
            actionLabel: t('common.undo'),
            onAction: () => steps.insert(index, step),
        });
    }

    async function savePath(values) {
        const savedId = await saving.run(values);
        if (!savedId) return;
        draft.clearDraft();
        showToast(t('paths.editor.saved'));
        onSaved(savedId);
    }

    return (
        <Screen
            title={title}
            footer={
                <SubmitFooter
                    action={saving}
                    label={t('paths.editor.save')}
                    onPress={form.handleSubmit(savePath, () => showToast(t('errors.invalid')))}
                />
            }
        >
            <DraftNotice draft={draft} />
            {pathId && <Notice message={t('paths.editor.editHint')} />}
            <Card>
                <FormField form={form} name="title" label={t('paths.editor.title')} />
            </Card>
            <SectionHeader title={t('paths.steps')} count={steps.fields.length} />
            {steps.fields.map(({ fieldKey }, index) => (
                <StepEditorCard
                    key={fieldKey}
                    form={form}
                    index={index}
                    stepCount={steps.fields.length}
                    onMove={(newIndex) => steps.move(index, newIndex)}
                    onRemove={() => removeStep(index)}
                />
            ))}
            {steps.fields.length < PATH_MAX_STEP_COUNT && (
                <Button
                    label={t('paths.editor.addStep')}
                    icon={Plus}
                    variant="secondary"
                    onPress={() => steps.append(buildStep())}
                />
            )}
        </Screen>
    );
}

/** Edits `pathId`, duplicates `sourceId`, or creates a path. */
export default function PathEditorScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { pathId, sourceId } = route.params ?? {};
    const result = usePath(pathId ?? sourceId);
    const title = t(pathId ? 'paths.editor.editTitle' : 'paths.new');
    if ((pathId || sourceId) && !result.data) return <Screen title={title} result={result} />;

    const draftName = pathId ? `pathEdit/${pathId}` : `newPath/${sourceId ?? 'blank'}`;
    return (
        <PathForm
            key={draftName}
            title={title}
            draftName={draftName}
            pathId={pathId}
            sourcePath={result.data}
            onSaved={(savedId) => navigation.popTo('Path', { pathId: savedId })}
        />
    );
}
