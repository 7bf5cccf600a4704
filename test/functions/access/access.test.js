// Every callable × actor. Each file in subjects/ maps a callable's name to { allowed, buildInput }.
// buildInput({ school, classId, teacherId }) prepares whatever the call needs, and returns valid input.
import { getDatabase, queryAllInstitutions } from '../../../functions/src/core/store.js';
import { membershipsByUser } from '../../../functions/src/domain/people/queries.js';
import { requireDirectory } from '../../jest/requireDirectory.js';
import { ACTORS } from '../../support/actors.js';
import { createSchool, FUNCTIONS } from '../../support/school.js';
import { createActorSchool } from './actorSchool.js';

const ROWS_BY_NAME = Object.assign(
    {},
    ...requireDirectory(__dirname, 'subjects').map((subject) => subject.default),
);

async function prepareCall(name) {
    const classroom = await createActorSchool();
    const input = await ROWS_BY_NAME[name].buildInput(classroom);
    return (actor) => classroom.school.call(name, actor === 'signedOut' ? null : actor, input);
}

beforeAll(() => createSchool({ adminId: 'otherAdmin' }));

// Every test builds a school for the same logins. One login may create only a few, and deleteAccount
// would reach all of them.
afterEach(async () => {
    const memberships = await queryAllInstitutions(membershipsByUser, { userId: 'admin' });
    const schoolPaths = memberships.map(({ institutionId }) => `institutions/${institutionId}`);
    for (const path of [...schoolPaths, 'users/admin'])
        await getDatabase().recursiveDelete(getDatabase().doc(path));
});

test('every callable has a row', () => {
    const callableNames = Object.keys(FUNCTIONS).filter((name) => FUNCTIONS[name].kind === 'callable');
    expect(Object.keys(ROWS_BY_NAME).sort()).toEqual(callableNames.sort());
});

test('every function but the hand-over page is made by core/defineFunction.js', () => {
    expect(Object.keys(FUNCTIONS).filter((name) => !FUNCTIONS[name].kind)).toEqual(['openApp']);
});

describe.each(Object.entries(ROWS_BY_NAME))('%s', (name, { allowed }) => {
    test.each(allowed)('succeeds for %s', async (actor) => {
        const callAs = await prepareCall(name);
        await expect(callAs(actor)).resolves.toEqual(expect.any(Object));
    });

    test('is denied to every other actor', async () => {
        const callAs = await prepareCall(name);
        for (const actor of ACTORS.filter((candidate) => !allowed.includes(candidate))) {
            const code = await callAs(actor).then(
                () => 'ok',
                (error) => error.code,
            );
            expect({ actor, code }).toEqual({
                actor,
                code: actor === 'signedOut' ? 'unauthenticated' : 'permission-denied',
            });
        }
    });

    test('rejects input that is not an object', async () => {
        const request = { auth: { uid: allowed[0], token: {} }, data: 'text' };
        await expect(FUNCTIONS[name].execute(request, Date.now())).rejects.toMatchObject({
            code: 'invalid-argument',
        });
    });
});
