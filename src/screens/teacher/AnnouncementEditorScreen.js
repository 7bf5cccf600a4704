import { getAnnouncementAudience } from '@rehal/functions/domain/announcements/audience';
import { announcementFormSchema } from '@rehal/functions/domain/announcements/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AnnouncementDetails from '../../components/announcements/AnnouncementDetails';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import SelectField from '../../components/common/SelectField';
import SubmitFooter from '../../components/common/SubmitFooter';
import DraftNotice from '../../components/tasks/DraftNotice';
import { showToast } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useSaveAnnouncement } from '../../hooks/useAnnouncementActions';
import { useClasses } from '../../hooks/useClasses';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLiveDocument } from '../../hooks/useLiveData';

function useAudienceOptions(classes) {
    const { t } = useTranslation();
    const isAdmin = useViewer().view === 'admin';
    const everyoneOption = {
        classId: null,
        label: t('announcements.everyone'),
        description: t('announcements.editor.everyoneDescription'),
    };
    const classOptions = classes.map(({ id, name, studentIds }) => ({
        classId: id,
        label: name,
        description: t('announcements.editor.classDescription', { count: studentIds.length }),
    }));
    const options = isAdmin ? [everyoneOption, ...classOptions] : classOptions;
    return options.map((option) => ({ ...option, value: getAnnouncementAudience(option) }));
}

function AnnouncementForm({ mode, announcement, classes, onSaved }) {
    const { t } = useTranslation();
    const audienceOptions = useAudienceOptions(classes);
    // A teacher of several classes must choose one, so that nothing goes to the wrong class by default.
    const defaultOption = audienceOptions.find(
        ({ classId }) => classId === null || audienceOptions.length === 1,
    );
    const draft = useDraftForm(`announcement/${announcement?.id ?? 'new'}`, announcementFormSchema, {
        title: announcement?.title ?? '',
        body: announcement?.body ?? '',
        audience: announcement ? getAnnouncementAudience(announcement) : (defaultOption?.value ?? null),
    });
    const { form } = draft;
    const saving = useSaveAnnouncement(announcement?.id, draft.recordKey);

    function closeEditor() {
        draft.clearDraft();
        onSaved();
    }

    async function saveAnnouncement({ title, body, audience }) {
        if (title === announcement?.title && body === announcement.body) return closeEditor();
        // The chosen class is no longer an option if it was archived or reassigned meanwhile.
        const recipient = announcement ?? audienceOptions.find((option) => option.value === audience);
        if (!recipient)
            return form.setError('audience', { message: t('announcements.editor.chooseAudience') });
        if (!(await saving.run({ title, body, classId: recipient.classId }))) return;
        showToast(t(`announcements.editor.${mode}.saved`));
        closeEditor();
    }

    return (
        <Screen
            title={t(`announcements.editor.${mode}.title`)}
            subtitle={t(`announcements.editor.${mode}.subtitle`)}
            footer={
                <SubmitFooter
                    action={saving}
                    label={t(`announcements.editor.${mode}.submit`)}
                    onPress={form.handleSubmit(saveAnnouncement)}
                />
            }
        >
            <DraftNotice draft={draft} />
            <Card>
                {announcement ? (
                    <AnnouncementDetails announcement={announcement} />
                ) : (
                    <FormField
                        form={form}
                        name="audience"
                        as={SelectField}
                        label={t('announcements.editor.audience')}
                        options={audienceOptions}
                    />
                )}
                <FormField form={form} name="title" label={t('announcements.editor.titleField')} />
                <FormField
                    form={form}
                    name="body"
                    label={t('announcements.editor.body')}
                    multiline
                    style={styles.body}
                />
            </Card>
        </Screen>
    );
}

export default function AnnouncementEditorScreen({ route, navigation }) {
    const { t } = useTranslation();
    const announcementId = route.params?.announcementId;
    const mode = announcementId ? 'edit' : 'create';
    const classes = useClasses();
    const announcement = useLiveDocument('announcements', announcementId);
    const requiredResult = announcementId ? announcement : classes;
    if (!requiredResult.data)
        return <Screen title={t(`announcements.editor.${mode}.title`)} result={requiredResult} />;
    return (
        <AnnouncementForm
            mode={mode}
            announcement={announcement.data}
            classes={classes.data ?? []}
            onSaved={() => navigation.isFocused() && navigation.goBack()}
        />
    );
}

const styles = StyleSheet.create({
    body: { minHeight: 180 },
});
