import { serverTimestamp } from 'firebase/firestore';
import { ANNOUNCEMENT_BODY_MAX_LENGTH } from '../../../functions/src/domain/announcements/schemas.js';
import { TITLE_MAX_LENGTH } from '../../../functions/src/domain/schemas.js';
import { CLASS_STAFF, MEMBERS } from '../../support/actors.js';

const CLASS_READERS = ['holder', 'classmate', 'teacherParent', ...CLASS_STAFF];

const INVALID_TEXTS = {
    'a blank title': { title: ' ' },
    'an oversized title': { title: 'x'.repeat(TITLE_MAX_LENGTH + 1) },
    'a blank body': { body: '' },
    'an oversized body': { body: 'x'.repeat(ANNOUNCEMENT_BODY_MAX_LENGTH + 1) },
    'another authorId': { authorId: 'otherTeacher' },
    'a chosen publishedAt': { publishedAt: new Date(0) },
};

function defineRow({ id, owner, classId, audience, readers, publishers, invalidCreates }) {
    return {
        collection: 'announcements',
        id,
        owner,
        buildData: (userId) => ({
            title: 'x'.repeat(TITLE_MAX_LENGTH),
            body: 'س'.repeat(ANNOUNCEMENT_BODY_MAX_LENGTH),
            classId,
            audience,
            authorId: userId,
            publishedAt: serverTimestamp(),
        }),
        filters: [['audience', 'in', ['all', audience]]],
        changes: { title: 'Moved to Sunday', editedAt: serverTimestamp() },
        allowed: {
            get: readers,
            list: readers,
            listAll: ['admin'],
            create: publishers,
            update: [owner],
            delete: [owner],
        },
        invalidCreates: {
            ...INVALID_TEXTS,
            'no body': { body: undefined },
            'another institutionId': { institutionId: 'other-school' },
            'a student as its audience': { audience: 's:student-a' },
            ...invalidCreates,
        },
        invalidUpdates: {
            ...INVALID_TEXTS,
            'a new audience': { classId: 'class-b', audience: 'c:class-b' },
            'a chosen editedAt': { editedAt: new Date(0) },
        },
    };
}

export default [
    defineRow({
        id: 'to-class',
        owner: 'teacher',
        classId: 'class-a',
        audience: 'c:class-a',
        readers: CLASS_READERS,
        publishers: CLASS_STAFF,
        invalidCreates: {
            'an audience wider than its class': { audience: 'all' },
            'a class that the teacher does not teach': { classId: 'class-b', audience: 'c:class-b' },
            'no class and no audience': { classId: undefined, audience: undefined },
        },
    }),
    defineRow({
        id: 'to-everyone',
        owner: 'admin',
        classId: null,
        audience: 'all',
        readers: MEMBERS,
        publishers: ['admin'],
    }),
];
