// Every collection × operation × actor. Each file in subjects/ exports rows:
//
//   collection, id    the document under test; a leading slash marks a root collection
//   buildData(userId) its data when `userId` writes it
//   owner             the actor whose document is stored for get, list, update and delete
//   filters           the filters of `list`; `listAll` has none
//   changes           the fields of `update`, or a function of the userId
//   allowed           the actors allowed for each operation; every other actor must be denied
//   invalidCreates, invalidUpdates
//                     named field overrides that must be denied to `owner`; undefined omits a field
import { readdirSync, readFileSync } from 'node:fs';
import {
    collection,
    deleteDoc,
    doc,
    getDocFromServer,
    getDocsFromServer,
    query,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import { requireDirectory } from '../jest/requireDirectory.js';
import { ACTORS } from '../support/actors.js';
import {
    getDatabase,
    getPath,
    isAllowed,
    RULES_TEXT,
    storeDocument,
    storeMemberships,
} from './environment.js';

const ROWS = requireDirectory(__dirname, 'subjects').flatMap((subject) => subject.default);

const EXTRA_FIELD_CASE = { 'an extra field': { unexpectedField: true } };

const getRef = (row, actor) => doc(getDatabase(actor), getPath(row.collection), row.id);
const omitUndefined = (data) =>
    Object.fromEntries(Object.entries(data).filter(([, value]) => value !== undefined));
const getChanges = ({ buildData, changes = buildData }, actor) =>
    typeof changes === 'function' ? changes(actor) : changes;

function listDocuments(row, actor, filters = []) {
    return getDocsFromServer(
        query(
            collection(getDatabase(actor), getPath(row.collection)),
            ...filters.map((filter) => where(...filter)),
        ),
    );
}

const OPERATIONS = {
    get: (row, actor) => getDocFromServer(getRef(row, actor)),
    list: (row, actor) => listDocuments(row, actor, row.filters),
    listAll: (row, actor) => listDocuments(row, actor),
    create: (row, actor, overrides) =>
        setDoc(getRef(row, actor), omitUndefined({ ...row.buildData(actor), ...overrides })),
    update: (row, actor, overrides) =>
        updateDoc(getRef(row, actor), omitUndefined({ ...getChanges(row, actor), ...overrides })),
    delete: (row, actor) => deleteDoc(getRef(row, actor)),
};

function resetDocument(row, operation) {
    return storeDocument(
        `${getPath(row.collection)}/${row.id}`,
        operation === 'create' ? null : row.buildData(row.owner),
    );
}

function listCollectionNames() {
    const serverText = readdirSync('functions/src', { recursive: true })
        .filter((path) => path.endsWith('.js'))
        .map((path) => readFileSync(`functions/src/${path}`, 'utf8'))
        .join('\n');
    const ruleMatches = RULES_TEXT.matchAll(/\/(?!databases)(\w+)\/\{/g);
    const serverMatches = serverText.matchAll(/transaction\.(?:set|merge|update)\(\s*'\/?(\w+)'/g);
    return [...new Set([...ruleMatches, ...serverMatches].map((match) => match[1]))];
}

test('every collection that the rules name or the server writes has a row', () => {
    const testedNames = ROWS.map((row) => row.collection.split('/').at(-1));
    expect(listCollectionNames().filter((name) => !testedNames.includes(name))).toEqual([]);
});

describe.each(ROWS)('$collection/$id', (row) => {
    afterAll(async () => {
        await storeDocument(`${getPath(row.collection)}/${row.id}`, null);
        if (row.collection === 'memberships') await storeMemberships();
    });

    test.each(Object.keys(OPERATIONS))('%s is allowed to exactly the listed actors', async (operation) => {
        await resetDocument(row, operation);
        const allowedActors = [];
        for (const actor of ACTORS) {
            if (!(await isAllowed(OPERATIONS[operation](row, actor)))) continue;
            allowedActors.push(actor);
            await resetDocument(row, operation);
        }
        expect(allowedActors.sort()).toEqual([...(row.allowed[operation] ?? [])].sort());
    });

    for (const [operation, invalidCases] of Object.entries({
        create: row.invalidCreates,
        update: row.invalidUpdates,
    })) {
        if (!row.allowed[operation]) continue;
        test.each(Object.entries({ ...EXTRA_FIELD_CASE, ...invalidCases }))(
            `${operation} with %s is denied`,
            async (name, overrides) => {
                await resetDocument(row, operation);
                expect(row.allowed[operation]).toContain(row.owner);
                expect(await isAllowed(OPERATIONS[operation](row, row.owner, overrides))).toBe(false);
            },
        );
    }
});
