import storage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@rehal/functions/domain/time';
import { createQueryCache, ENTRY_MAX_LENGTH, RECENT_MAX_TOTAL_LENGTH } from '../queryCache';

async function openCache() {
    const queryCache = createQueryCache(storage, 'teacher');
    await queryCache.restore();
    queryCache.startSaving();
    return queryCache;
}

async function saveQuery({ queryClient }, name, { retention = 'recent', length = 1 } = {}) {
    const queryFn = () => 'x'.repeat(length);
    await queryClient.fetchQuery({ queryKey: ['school', name], queryFn, meta: { retention } });
    await jest.advanceTimersByTimeAsync(1000);
}

async function listStoredNames() {
    const entries = await storage.multiGet(await storage.getAllKeys());
    return entries.map(([, text]) => JSON.parse(text).queryKey[1]).sort();
}

beforeEach(() => {
    jest.useFakeTimers();
    return storage.clear();
});

test('only permanent queries survive a year', async () => {
    const queryCache = await openCache();
    await saveQuery(queryCache, 'roster', { retention: 'permanent' });
    await saveQuery(queryCache, 'page');
    jest.setSystemTime(Date.now() + 365 * DAY_MS);

    const { queryClient } = await openCache();

    expect(queryClient.getQueriesData({})).toEqual([[['school', 'roster'], 'x']]);
});

test('the oldest recent query is evicted as soon as the total length is exceeded', async () => {
    const length = RECENT_MAX_TOTAL_LENGTH * 0.4;
    const previousCache = await openCache();
    await saveQuery(previousCache, 'roster', { retention: 'permanent', length });
    await saveQuery(previousCache, 'page-1', { length });

    const queryCache = await openCache();
    await saveQuery(queryCache, 'page-2', { length });
    await saveQuery(queryCache, 'page-3', { length });

    expect(await listStoredNames()).toEqual(['page-2', 'page-3', 'roster']);
});

test('a query that grows too long for Android to read back is removed', async () => {
    const queryCache = await openCache();
    await saveQuery(queryCache, 'page');
    await saveQuery(queryCache, 'page', { length: ENTRY_MAX_LENGTH + 1 });
    expect(await listStoredNames()).toEqual([]);
});
