import { toggleItem } from '@rehal/functions/domain/arrays';
import { excludeVerses } from '@rehal/functions/domain/memorisation/quran';
import { COMMENT_MAX_LENGTH, verifyVerseSchema } from '@rehal/functions/domain/memorisation/schemas';
import { getVerseProgressId, listClaimedVerses } from '@rehal/functions/domain/memorisation/verseProgress';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import SubmitFooter from '../../components/common/SubmitFooter';
import TextField from '../../components/common/TextField';
import { VERSE_STATUS_STYLES } from '../../components/memorisation/statusStyles';
import VerseList from '../../components/memorisation/VerseList';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHearingCall } from '../../hooks/useHearings';
import { useLiveDocument } from '../../hooks/useLiveData';
import { usePupilName } from '../../hooks/usePupilNames';
import { describeIssue } from '../../utils/describeIssue';
import { describeVerses } from '../../utils/memorisation/describePassage';
import { getVerseKey } from '../../utils/memorisation/verseReferences';

/** The claims as the server first reports them. One made during the review is not verified unheard. */
function useClaimsAtOpening(result) {
    const [openingVerses, setOpeningVerses] = useState(null);
    const currentVerses = result.data ? listClaimedVerses(result.data) : [];
    if (!openingVerses && !result.isStale && currentVerses.length > 0) setOpeningVerses(currentVerses);
    return openingVerses ?? currentVerses;
}

function getSubmitLabel({ verses, returnedVerses }, t) {
    if (returnedVerses.length === 0) return t('memorisation.review.verifyAll', { count: verses.length });
    if (verses.length === 0) return t('memorisation.review.returnAll', { count: returnedVerses.length });
    return t('memorisation.review.returnAndVerify', {
        returned: returnedVerses.length,
        verified: verses.length,
    });
}

export default function ClaimReviewScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { studentId } = route.params;
    const surah = Number(route.params.surah);
    const name = usePupilName(studentId);
    const result = useLiveDocument('verseProgress', getVerseProgressId(studentId, surah));
    const claimedVerses = useClaimsAtOpening(result);
    const [returnedKeys, setReturnedKeys] = useState([]);
    const [comment, setComment] = useState('');
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const review = useHearingCall('verifyVerse');
    const allowLeaving = useDiscardGuard(comment !== '' || returnedKeys.length > 0);

    const hasClaims = claimedVerses.length > 0;
    const returnedVerses = claimedVerses.filter((verse) =>
        returnedKeys.includes(getVerseKey({ surah, verse })),
    );
    const input = {
        studentId,
        surah,
        verses: excludeVerses(claimedVerses, returnedVerses),
        returnedVerses,
        comment,
    };
    const commentIssue = verifyVerseSchema
        .safeParse(input)
        .error?.issues.find(({ path }) => path[0] === 'comment');

    async function submitReview() {
        setHasSubmitted(true);
        if (commentIssue || !(await review.run(input, t('memorisation.review.saved')))) return;
        allowLeaving();
        navigation.goBack();
    }

    const footer = (
        <>
            <TextField
                label={t(
                    returnedVerses.length > 0
                        ? 'memorisation.review.returnComment'
                        : 'memorisation.optionalComment',
                )}
                value={comment}
                onChange={setComment}
                maxLength={COMMENT_MAX_LENGTH}
                error={hasSubmitted && commentIssue && describeIssue(commentIssue)}
            />
            <SubmitFooter action={review} label={getSubmitLabel(input, t)} onPress={submitReview} />
        </>
    );

    return (
        <Screen
            title={name ?? t('memorisation.review.title')}
            subtitle={hasClaims && describeVerses(surah, claimedVerses)}
            result={{ ...result, data: result.data === undefined ? undefined : claimedVerses }}
            isScrollable={!hasClaims}
            footer={hasClaims && footer}
        >
            {() =>
                hasClaims ? (
                    <VerseList
                        references={claimedVerses.map((verse) => ({ surah, verse }))}
                        marking={{
                            ...VERSE_STATUS_STYLES.returned,
                            keys: returnedKeys,
                            onToggle: (key) => setReturnedKeys(toggleItem(returnedKeys, key)),
                        }}
                        header={<AppText variant="caption">{t('memorisation.review.returnHint')}</AppText>}
                    />
                ) : (
                    <EmptyState icon={BookOpenCheck} tone="green" title={t('memorisation.review.empty')} />
                )
            }
        </Screen>
    );
}
