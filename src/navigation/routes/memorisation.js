import { ROLES, STAFF_ROLES } from '@rehal/functions/domain/people/access';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';

export default [
    {
        name: 'Memorisation',
        path: 'memorisation',
        getComponent: () => require('../../screens/student/MemorisationScreen').default,
        views: ['student'],
        icon: BookOpen,
        labelKey: 'memorisation.title',
    },
    {
        name: 'Surah',
        path: 'surahs/:surah',
        getComponent: () => require('../../screens/student/SurahScreen').default,
        views: ['student'],
    },
    {
        name: 'Passage',
        path: 'surahs/:surah/text',
        getComponent: () => require('../../screens/common/PassageScreen').default,
        views: ROLES,
    },
    {
        name: 'MyDiary',
        path: 'my-diary',
        getComponent: () => require('../../screens/student/MyDiaryScreen').default,
        views: ['student'],
    },
    {
        name: 'MemorisationReview',
        path: 'review',
        getComponent: () => require('../../screens/teacher/MemorisationReviewScreen').default,
        views: STAFF_ROLES,
        icon: BookOpenCheck,
        labelKey: 'memorisation.review.title',
    },
    {
        name: 'ClaimReview',
        path: 'review/pupils/:studentId/claims/:surah',
        getComponent: () => require('../../screens/teacher/ClaimReviewScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'HearingList',
        path: 'review/pupils',
        getComponent: () => require('../../screens/teacher/HearingListScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'Hearing',
        path: 'review/pupils/:studentId/hear',
        getComponent: () => require('../../screens/teacher/HearingScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'PupilMemorisation',
        path: 'review/pupils/:studentId',
        getComponent: () => require('../../screens/teacher/PupilMemorisationScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'StartingRecord',
        path: 'review/pupils/:studentId/starting-record',
        getComponent: () => require('../../screens/teacher/StartingRecordScreen').default,
        views: STAFF_ROLES,
    },
    {
        name: 'ClassMemorisation',
        path: 'review/class-progress',
        getComponent: () => require('../../screens/teacher/ClassMemorisationScreen').default,
        views: STAFF_ROLES,
    },
];
