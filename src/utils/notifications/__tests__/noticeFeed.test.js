import { FEED_MAX_LENGTH, listFeedSources, mergeFeed } from '../noticeFeed';

const MEMBERSHIP = { institutionId: 'school', audiences: ['all', 'c:class-a'] };

const buildNotice = (updatedAt, fields) => ({
    id: `notice-${updatedAt}`,
    audience: 'c:class-a',
    updatedAt,
    ...fields,
});

const FEED = mergeFeed(MEMBERSHIP, [buildNotice(100)]);

test('a feed asks only for what changed after its newest notice', () => {
    expect(listFeedSources(MEMBERSHIP, FEED)).toMatchObject([{ parameters: { after: new Date(100) } }]);
});

test('a new audience makes it ask from the beginning', () => {
    const membership = { ...MEMBERSHIP, audiences: ['all', 'c:class-b'] };
    expect(listFeedSources(membership, FEED)).toMatchObject([{ parameters: { after: new Date(0) } }]);
});

test('more than 30 audiences take several queries', () => {
    const audiences = Array.from({ length: 31 }, (_, index) => `c:${index}`);
    const sources = listFeedSources({ ...MEMBERSHIP, audiences });
    expect(sources.map(({ parameters }) => parameters.audiences.length)).toEqual([30, 1]);
});

test('only what was there on the first load is backlog, even once it is edited', () => {
    const { notices } = mergeFeed(
        MEMBERSHIP,
        [buildNotice(200), buildNotice(300, { id: 'notice-100' })],
        FEED,
    );
    expect(notices).toMatchObject([
        { id: 'notice-100', isBacklog: true },
        { id: 'notice-200', isBacklog: false },
    ]);
});

test('leaving a class drops its notices', () => {
    expect(mergeFeed({ audiences: ['all'] }, [], FEED).notices).toEqual([]);
});

test.each([
    ['a task’s notice', [buildNotice(200)], 0],
    ['an announcement’s notice', [buildNotice(200, { kind: 'announcement' })], 200],
    [
        'a full page, which may hide one',
        Array.from({ length: FEED_MAX_LENGTH }, (_, index) => buildNotice(300 - index)),
        300,
    ],
])('announcementsVersion after %s', (name, changes, expectedVersion) => {
    expect(mergeFeed(MEMBERSHIP, changes, FEED).announcementsVersion).toBe(expectedVersion);
});
