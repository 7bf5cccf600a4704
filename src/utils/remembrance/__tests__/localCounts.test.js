import { findItem } from '../catalogue';
import { buildStoredCounts, markDaySynced, setItemCount } from '../localCounts';

const DAY = '2027-01-09';
const ITEM = findItem('morning-al-ikhlas');

const setCount = (localDays, count, day = DAY) => setItemCount(localDays, { day, item: ITEM, count });

test('a tap made while a sync is being queued stays unsynced', () => {
    const sentDays = setCount({}, 1);
    expect(markDaySynced(setCount(sentDays, 2), DAY, sentDays[DAY])[DAY].isSynced).toBe(false);
});

test('a partial count sends no `counts` map, which would erase the stored one', () => {
    expect(buildStoredCounts(setCount({}, 2)[DAY])).toEqual({ partialCounts: { [ITEM.id]: 2 } });
});

test('a completed item is sent at its target after a reset', () => {
    expect(buildStoredCounts(setCount(setCount({}, 3), 0)[DAY])).toEqual({ counts: { [ITEM.id]: 3 } });
});

test('the device keeps only the days that can still be credited', () => {
    const localDays = setCount(setCount(setCount({}, 1, '2027-01-01'), 1, '2027-01-02'), 1);
    expect(Object.keys(localDays)).toEqual(['2027-01-02', DAY]);
});
