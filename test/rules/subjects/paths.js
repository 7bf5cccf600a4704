import { serverTimestamp } from 'firebase/firestore';
import { PATH_MAX_STEP_COUNT } from '../../../functions/src/domain/paths/schemas.js';
import { TITLE_MAX_LENGTH } from '../../../functions/src/domain/schemas.js';
import { CLASS_STAFF, STAFF, STUDENT_READERS } from '../../support/actors.js';

const STEP = { id: 'step-a', title: 'Wudu', description: '', type: 'practice', points: 10 };

const INVALID_PATHS = {
    'an empty title': { title: '' },
    'an oversized title': { title: 'x'.repeat(TITLE_MAX_LENGTH + 1) },
    'no steps': { steps: [] },
    'too many steps': { steps: Array(PATH_MAX_STEP_COUNT + 1).fill(STEP) },
    'another createdBy': { createdBy: 'admin' },
};

const enrolmentRow = {
    collection: 'pathEnrolments',
    id: 'path-a_student-a',
    buildData: () => ({ pathId: 'path-a', classId: 'class-a', studentId: 'student-a', currentStep: 1 }),
    changes: { currentStep: 2 },
};

export default [
    {
        collection: 'paths',
        id: 'path-a',
        owner: 'teacher',
        buildData: (userId) => ({
            title: 'x'.repeat(TITLE_MAX_LENGTH),
            steps: Array(PATH_MAX_STEP_COUNT).fill(STEP),
            createdBy: userId,
            createdAt: serverTimestamp(),
        }),
        changes: { steps: [STEP] },
        allowed: {
            get: STAFF,
            list: STAFF,
            listAll: STAFF,
            create: STAFF,
            update: ['teacher'],
            delete: ['teacher'],
        },
        invalidCreates: INVALID_PATHS,
        invalidUpdates: INVALID_PATHS,
    },
    {
        ...enrolmentRow,
        filters: [['classId', '==', 'class-a']],
        allowed: { get: STUDENT_READERS, list: CLASS_STAFF, listAll: ['admin'] },
    },
    {
        ...enrolmentRow,
        filters: [['studentId', '==', 'student-a']],
        allowed: { get: STUDENT_READERS, list: STUDENT_READERS, listAll: ['admin'] },
    },
];
