import { serverTimestamp } from 'firebase/firestore';
import { PATH_MAX_STEP_COUNT } from '../../../functions/src/domain/paths/schemas.js';
import { TITLE_MAX_LENGTH } from '../../../functions/src/domain/schemas.js';
import {
    CHOSEN_STUDENTS_MAX_COUNT,
    DESCRIPTION_MAX_LENGTH,
    NOTE_MAX_LENGTH,
    TASK_MAX_POINTS,
} from '../../../functions/src/domain/tasks/schemas.js';
import { DAY_MS } from '../../../functions/src/domain/time.js';
import { CLASS_STAFF, STUDENT_READERS } from '../../support/actors.js';

const CLASS_FILTERS = [['classId', '==', 'class-a']];
const REPEAT = { weekdays: [1, 2, 3, 4, 5, 6, 7], untilDay: '2027-03-31', dueTime: '20:00' };
const PASSAGE = { surah: 2, fromVerse: 1, toVerse: 286 };
const LAST_REVIEW_TIME = Date.parse('2024-01-07T17:00:00Z');

const buildRequiredFields = (userId) => ({
    classId: 'class-a',
    title: 'x',
    description: '',
    type: 'reading',
    dueAt: null,
    points: 0,
    createdBy: userId,
    createdAt: serverTimestamp(),
});

const INVALID_CONTENT = {
    'an empty title': { title: '' },
    'a title of spaces': { title: '  ' },
    'an oversized title': { title: 'x'.repeat(TITLE_MAX_LENGTH + 1) },
    'an oversized description': { description: 'x'.repeat(DESCRIPTION_MAX_LENGTH + 1) },
    'an unknown type': { type: 'exam' },
    'negative points': { points: -1 },
    'too many points': { points: TASK_MAX_POINTS + 1 },
    'fractional points': { points: 2.5 },
    'a dueAt that is text': { dueAt: 'tomorrow' },
    'an empty studentIds': { studentIds: [] },
    'too many studentIds': { studentIds: Array(CHOSEN_STUDENTS_MAX_COUNT + 1).fill('student-a') },
    'surah 115': { passage: { ...PASSAGE, surah: 115 } },
    'a reversed passage': { passage: { ...PASSAGE, fromVerse: 5, toVerse: 4 } },
    'a stepOrder of 0': { pathId: 'path-a', stepOrder: 0 },
    'another createdBy': { createdBy: 'admin' },
    'another teacher’s classId': { classId: 'class-b' },
    'the server’s assignedCount': { assignedCount: 3 },
    'the server’s isPathStep': { isPathStep: true },
};

const taskRow = {
    collection: 'tasks',
    owner: 'teacher',
    filters: CLASS_FILTERS,
    changes: { title: 'New title' },
    allowed: {
        get: CLASS_STAFF,
        list: CLASS_STAFF,
        listAll: ['admin'],
        create: CLASS_STAFF,
        update: ['teacher'],
        delete: ['teacher'],
    },
};

const assignmentRow = {
    collection: 'assignments',
    owner: 'holder',
    changes: () => ({ status: 'submitted', note: 'x'.repeat(NOTE_MAX_LENGTH), updatedAt: serverTimestamp() }),
    filters: [['studentId', '==', 'student-a']],
    allowed: { get: STUDENT_READERS, list: ['holder', 'admin'], listAll: ['admin'] },
};

function defineAssignmentRow(status, { allowed, ...fields } = {}) {
    const buildData = () => ({
        taskId: status,
        classId: 'class-a',
        studentId: 'student-a',
        status,
        points: 20,
        note: null,
        updatedAt: new Date(LAST_REVIEW_TIME),
    });
    return {
        ...assignmentRow,
        id: `${status}_student-a`,
        buildData,
        allowed: { ...assignmentRow.allowed, ...allowed },
        ...fields,
    };
}

export default [
    {
        ...taskRow,
        id: 'required-fields',
        buildData: buildRequiredFields,
        invalidCreates: { ...INVALID_CONTENT, 'no points': { points: undefined } },
        invalidUpdates: { ...INVALID_CONTENT, 'a repeat added': { repeat: REPEAT } },
    },
    {
        ...taskRow,
        id: 'every-field-at-its-limit',
        buildData: (userId) => ({
            ...buildRequiredFields(userId),
            title: 'ع'.repeat(TITLE_MAX_LENGTH),
            description: 'x'.repeat(DESCRIPTION_MAX_LENGTH),
            dueAt: new Date(),
            closesAt: new Date(),
            points: TASK_MAX_POINTS,
            studentIds: Array(CHOSEN_STUDENTS_MAX_COUNT).fill('student-a'),
            passage: PASSAGE,
            repeat: REPEAT,
            pathId: 'path-a',
            pathTitle: 'Learning to pray',
            stepOrder: PATH_MAX_STEP_COUNT,
        }),
        invalidCreates: {
            'no weekdays': { repeat: { ...REPEAT, weekdays: [] } },
            'weekday 8': { repeat: { ...REPEAT, weekdays: [8] } },
            'month 13': { repeat: { ...REPEAT, untilDay: '2027-13-01' } },
            'hour 24': { repeat: { ...REPEAT, dueTime: '24:00' } },
        },
        invalidUpdates: { 'the repeat removed': { repeat: null } },
    },
    {
        ...taskRow,
        id: 'auto-generated',
        owner: null,
        buildData: buildRequiredFields,
        allowed: { get: CLASS_STAFF, list: CLASS_STAFF, listAll: ['admin'] },
    },
    defineAssignmentRow('assigned', {
        allowed: { update: ['holder'] },
        changes: () => ({ status: 'started', updatedAt: serverTimestamp() }),
    }),
    defineAssignmentRow('started', {
        filters: CLASS_FILTERS,
        allowed: { list: CLASS_STAFF, update: ['holder'] },
        invalidUpdates: {
            'the status approved': { status: 'approved' },
            'the status returned': { status: 'returned' },
            'other points': { points: 100 },
            'its own feedback': { feedback: 'Excellent' },
            'another studentId': { studentId: 'student-b' },
            'an oversized note': { note: 'x'.repeat(NOTE_MAX_LENGTH + 1) },
            'a future updatedAt': { updatedAt: new Date(Date.now() + DAY_MS) },
        },
    }),
    defineAssignmentRow('returned', {
        allowed: { update: ['holder'] },
        changes: { status: 'submitted', updatedAt: new Date(LAST_REVIEW_TIME + 1) },
        invalidUpdates: {
            'a time before the return': { updatedAt: new Date(LAST_REVIEW_TIME - 1) },
            'the status started': { status: 'started' },
        },
    }),
    defineAssignmentRow('submitted'),
    defineAssignmentRow('approved'),
    defineAssignmentRow('missed'),
];
