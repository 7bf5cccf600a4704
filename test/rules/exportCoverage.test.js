// access.test.js proves that its rows name every collection.
import { EXPORTED_COLLECTIONS } from '../../functions/src/domain/reports/exportedCollections.js';
import { requireDirectory } from '../jest/requireDirectory.js';

const ROWS = requireDirectory(__dirname, 'subjects').flatMap((subject) => subject.default);

const EXCLUSION_REASONS = {
    remembranceCounts: 'private to the student',
    qrTokens: 'a secret',
    cards: 'a secret',
    classMonths: 'derived from exported records',
    notices: 'derived from exported records, and readable only by its audience',
    users: 'belongs to a login',
    devices: 'belongs to a login',
    notificationPrefs: 'belongs to a login',
    quotas: 'belongs to a login',
    inviteGuesses: 'belongs to a login',
};

const EXPORTED_NAMES = ['institutions', ...Object.keys(EXPORTED_COLLECTIONS)];

test('every collection is either exported or deliberately excluded', () => {
    const decidedNames = [...EXPORTED_NAMES, ...Object.keys(EXCLUSION_REASONS)];
    const allNames = ROWS.map(({ collection }) => collection.split('/').at(-1));
    expect(allNames.filter((name) => !decidedNames.includes(name))).toEqual([]);
});

test('no excluded collection is exported', () => {
    expect(EXPORTED_NAMES.filter((name) => name in EXCLUSION_REASONS)).toEqual([]);
});
