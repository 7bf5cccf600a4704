// The one query that spans institutions, which the table in access.test.js cannot express.
import { collectionGroup, getDocsFromServer, query, where } from 'firebase/firestore';
import { getDatabase, isAllowed } from './environment.js';

test.each([
    ['holder', 'holder', true],
    ['removed', 'removed', true],
    ['classmate', 'holder', false],
    ['admin', 'holder', false],
    ['signedOut', 'holder', false],
])(
    '%s listing the memberships of %s in every institution is allowed: %s',
    async (actor, userId, expected) => {
        const memberships = query(
            collectionGroup(getDatabase(actor), 'memberships'),
            where('userId', '==', userId),
        );
        expect(await isAllowed(getDocsFromServer(memberships))).toBe(expected);
    },
);
