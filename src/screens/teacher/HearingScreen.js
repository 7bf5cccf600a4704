import { GRADES, HEARING_KINDS } from '@rehal/functions/domain/memorisation/hearings';
import { COMMENT_MAX_LENGTH } from '@rehal/functions/domain/memorisation/schemas';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import SubmitFooter from '../../components/common/SubmitFooter';
import TextField from '../../components/common/TextField';
import HearingPassageSheet from '../../components/memorisation/HearingPassageSheet';
import VerseList from '../../components/memorisation/VerseList';
import { useToday } from '../../hooks/useClock';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHearingDraft } from '../../hooks/useHearingDraft';
import { useHearingCall } from '../../hooks/useHearings';
import { useMemorisationSummary } from '../../hooks/useMemorisation';
import { usePupilName } from '../../hooks/usePupilNames';
import { describePassages } from '../../utils/memorisation/describePassage';
import { describeLastHeard, getLastHeardDay } from '../../utils/memorisation/pupilActivity';
import { countStatuses } from '../../utils/memorisation/verseCounts';

export default function HearingScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { studentId, classId } = route.params;
    const today = useToday();
    const name = usePupilName(studentId);
    const result = useMemorisationSummary(studentId);
    const draft = useHearingDraft(result.data);
    const { kind, grade, comment, passages, stumbles } = draft.fields;
    const [isCommentShown, setIsCommentShown] = useState(false);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const recording = useHearingCall('recordHearing');
    const allowLeaving = useDiscardGuard(comment !== '' || stumbles.length > 0);
    const hasPassage = passages.length > 0;
    const isRevision = kind !== 'sabaq';
    const listOptions = (values, group) =>
        values.map((value) => ({ value, label: t(`memorisation.${group}.${value}`) }));

    async function submitHearing() {
        // The suggestion moves on once the server has the hearing, and a retry must not follow it.
        draft.setPassages(passages);
        if (!(await recording.run({ studentId, classId, ...draft.fields }, t('memorisation.hearing.saved'))))
            return;
        allowLeaving();
        navigation.goBack();
    }

    function changePassages(nextPassages) {
        draft.setPassages(nextPassages);
        setIsSheetOpen(false);
    }

    function getSubmitLabel() {
        if (isRevision) return t('memorisation.hearing.recordRevision');
        return t(
            grade === 'repeat' ? 'memorisation.hearing.recordRepeat' : 'memorisation.hearing.recordLesson',
        );
    }

    function renderHeader(summary) {
        const { verified, total } = countStatuses(summary, passages);
        return (
            <>
                <SegmentedControl
                    label={t('memorisation.hearing.kind')}
                    options={listOptions(HEARING_KINDS, 'kindNames')}
                    value={kind}
                    onChange={draft.setKind}
                />
                <RowGroup>
                    <ListRow
                        title={
                            hasPassage ? describePassages(passages) : t('memorisation.hearing.choosePassage')
                        }
                        titleTone="blue"
                        subtitle={t(`memorisation.kinds.${kind}`)}
                        onPress={() => setIsSheetOpen(true)}
                        action={
                            hasPassage &&
                            !isCommentShown && (
                                <IconButton
                                    icon={MessageSquarePlus}
                                    variant="tinted"
                                    label={t('memorisation.hearing.addComment')}
                                    onPress={() => setIsCommentShown(true)}
                                />
                            )
                        }
                    />
                </RowGroup>
                {Object.keys(summary.surahs).length === 0 && (
                    <Notice
                        message={t('memorisation.starting.prompt')}
                        actionLabel={t('memorisation.starting.title')}
                        onAction={() => navigation.navigate('StartingRecord', { studentId })}
                    />
                )}
                {isRevision && verified < total && (
                    <Notice
                        tone="amber"
                        message={t('memorisation.hearing.unverified', { count: total - verified })}
                    />
                )}
                {hasPassage && <AppText variant="caption">{t('memorisation.hearing.stumbleHint')}</AppText>}
            </>
        );
    }

    const footer = (
        <>
            {isCommentShown && (
                <TextField
                    label={t('memorisation.optionalComment')}
                    value={comment}
                    onChange={draft.setComment}
                    maxLength={COMMENT_MAX_LENGTH}
                    autoFocus
                />
            )}
            <SegmentedControl
                label={t('memorisation.hearing.grade')}
                options={listOptions(GRADES, 'grades')}
                value={grade}
                onChange={draft.setGrade}
            />
            <SubmitFooter action={recording} label={getSubmitLabel()} onPress={submitHearing} />
        </>
    );

    return (
        <Screen
            title={name ?? t('memorisation.hearing.title')}
            subtitle={result.data && describeLastHeard(getLastHeardDay(result.data), today)}
            action={
                <IconButton
                    icon={NotebookText}
                    label={t('memorisation.diary.title')}
                    onPress={() => navigation.navigate('PupilMemorisation', { studentId })}
                />
            }
            result={result}
            isScrollable={false}
            footer={hasPassage && footer}
        >
            {(summary) => (
                <>
                    <VerseList
                        references={draft.references}
                        marking={{
                            tone: 'amber',
                            icon: Flag,
                            keys: draft.stumbleKeys,
                            onToggle: draft.toggleStumble,
                        }}
                        header={renderHeader(summary)}
                    />
                    {isSheetOpen && (
                        <HearingPassageSheet
                            passages={passages}
                            portions={draft.portions}
                            isRevision={isRevision}
                            onChange={changePassages}
                            onClose={() => setIsSheetOpen(false)}
                        />
                    )}
                </>
            )}
        </Screen>
    );
}
