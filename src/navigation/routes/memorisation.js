import { ROLES, STAFF_ROLES } from '@rehal/functions/domain/people/access';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import PassageScreen from '../../screens/common/PassageScreen';
import MemorisationScreen from '../../screens/student/MemorisationScreen';
import MyDiaryScreen from '../../screens/student/MyDiaryScreen';
import SurahScreen from '../../screens/student/SurahScreen';
import ClaimReviewScreen from '../../screens/teacher/ClaimReviewScreen';
import ClassMemorisationScreen from '../../screens/teacher/ClassMemorisationScreen';
import HearingListScreen from '../../screens/teacher/HearingListScreen';
import HearingScreen from '../../screens/teacher/HearingScreen';
import MemorisationReviewScreen from '../../screens/teacher/MemorisationReviewScreen';
import PupilMemorisationScreen from '../../screens/teacher/PupilMemorisationScreen';
import StartingRecordScreen from '../../screens/teacher/StartingRecordScreen';

export default [
    {
        name: 'Memorisation',
        path: 'memorisation',
        component: MemorisationScreen,
        views: ['student'],
        icon: BookOpen,
        labelKey: 'memorisation.title',
    },
    { name: 'Surah', path: 'surahs/:surah', component: SurahScreen, views: ['student'] },
    { name: 'Passage', path: 'surahs/:surah/text', component: PassageScreen, views: ROLES },
    { name: 'MyDiary', path: 'my-diary', component: MyDiaryScreen, views: ['student'] },
    {
        name: 'MemorisationReview',
        path: 'review',
        component: MemorisationReviewScreen,
        views: STAFF_ROLES,
        icon: BookOpenCheck,
        labelKey: 'memorisation.review.title',
    },
    {
        name: 'ClaimReview',
        path: 'review/pupils/:studentId/claims/:surah',
        component: ClaimReviewScreen,
        views: STAFF_ROLES,
    },
    { name: 'HearingList', path: 'review/pupils', component: HearingListScreen, views: STAFF_ROLES },
    { name: 'Hearing', path: 'review/pupils/:studentId/hear', component: HearingScreen, views: STAFF_ROLES },
    {
        name: 'PupilMemorisation',
        path: 'review/pupils/:studentId',
        component: PupilMemorisationScreen,
        views: STAFF_ROLES,
    },
    {
        name: 'StartingRecord',
        path: 'review/pupils/:studentId/starting-record',
        component: StartingRecordScreen,
        views: STAFF_ROLES,
    },
    {
        name: 'ClassMemorisation',
        path: 'review/class-progress',
        component: ClassMemorisationScreen,
        views: STAFF_ROLES,
    },
];
