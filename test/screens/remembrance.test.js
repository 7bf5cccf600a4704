import { addDays, MINUTE_MS, SECOND_MS } from '@rehal/functions/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReadingPreferencesStore } from '../../src/context/readingPreferencesStore';
import { ADVANCE_DELAY_MS } from '../../src/hooks/useItemCounter';
import { findItem, listItems } from '../../src/utils/remembrance/catalogue';
import { LONG_SYNC_DELAY_MS, SHORT_SYNC_DELAY_MS } from '../../src/utils/remembrance/localCounts';
import { MIDNIGHTS } from '../support/midnights';
import { BASE_RECORDS, STUDENT_ID, TODAY } from './support/records';
import { advanceTime, flushUpdates, renderApp, setDeviceState } from './support/renderApp';

// Its target is 3.
const ITEM_ID = 'morning-al-ikhlas';

const getButton = (name) => screen.getByRole('button', { name });
const getCounter = () => screen.getByTestId('counter-value');
const listSyncedData = ({ backend }) =>
    backend.commit.mock.calls
        .flatMap(([, writes]) => writes)
        .filter(({ collection }) => collection === 'remembranceCounts')
        .map(({ data }) => data);

function renderCounter(itemId = ITEM_ID, records = {}) {
    return renderApp({ userId: 'student', path: `remembrance/count/${itemId}`, records });
}

function buildStoredCounts(fields) {
    return { remembranceCounts: [{ id: `${STUDENT_ID}_${TODAY}`, ...fields }] };
}

async function tapCounter(tapCount) {
    const counter = getCounter();
    // One act() holds back rendering, as a busy phone does between very fast taps.
    await act(async () => {
        for (let index = 0; index < tapCount; index += 1) fireEvent.press(counter);
    });
}

async function pressButton(name) {
    fireEvent.press(getButton(name));
    await flushUpdates();
}

beforeEach(() => useReadingPreferencesStore.setState(useReadingPreferencesStore.getInitialState()));

describe('categories', () => {
    test('the one for this time of day is first, and Start opens it', async () => {
        await renderApp({ userId: 'student', path: 'remembrance' });
        expect(screen.getAllByText(/^(Morning|Evening)$/)[0]).toHaveTextContent('Evening');
        await pressButton('Start');
        expect(screen.getByText(`1 of ${listItems('evening').length}`)).toBeOnTheScreen();
    });

    test('progress includes what another device completed', async () => {
        await renderApp({
            userId: 'student',
            path: 'remembrance',
            records: buildStoredCounts({ counts: { [ITEM_ID]: 3 } }),
        });
        expect(screen.getByText(`1 of ${listItems('morning').length} done today`)).toBeOnTheScreen();
    });

    test.each(['remembrance/unknown', 'remembrance/count/unknown'])('%s offers a way back', async (path) => {
        await renderApp({ userId: 'student', path });
        expect(getButton('Back')).toBeOnTheScreen();
    });
});

describe('the counter', () => {
    test('counts every tap made before the next render', async () => {
        await renderCounter('after-prayer-tasbih');
        await tapCounter(21);
        expect(getCounter()).toHaveTextContent('21');
    });

    test('plays the haptic once, at the target', async () => {
        const { haptics } = await renderCounter();
        await tapCounter(2);
        expect(haptics.playHaptic).not.toHaveBeenCalled();
        await tapCounter(1);
        await tapCounter(1);
        expect(getCounter()).toHaveTextContent('3/3');
        expect(haptics.playHaptic.mock.calls).toEqual([['success']]);
    });

    test('moves on to the next unfinished item', async () => {
        await renderCounter(ITEM_ID, buildStoredCounts({ counts: { 'morning-al-falaq': 3 } }));
        await tapCounter(5);
        await advanceTime(ADVANCE_DELAY_MS);
        expect(screen.getByText('Surah An-Nas')).toBeOnTheScreen();
        expect(getCounter()).toHaveTextContent('0');
    });

    test('continues from another device’s partial count', async () => {
        await renderCounter(ITEM_ID, buildStoredCounts({ partialCounts: { [ITEM_ID]: 1 } }));
        await tapCounter(1);
        expect(getCounter()).toHaveTextContent('2');
    });

    test('a long press resets, and Undo restores the count', async () => {
        await renderCounter();
        await tapCounter(2);
        fireEvent(getCounter(), 'longPress');
        expect(getCounter()).toHaveTextContent('0');
        await pressButton('Undo');
        expect(getCounter()).toHaveTextContent('2');
    });

    test('a reset before the first sync keeps the point', async () => {
        const services = await renderCounter();
        await tapCounter(3);
        fireEvent(getCounter(), 'longPress');
        await advanceTime(SHORT_SYNC_DELAY_MS);
        expect(listSyncedData(services)).toEqual([
            { studentId: STUDENT_ID, date: TODAY, counts: { [ITEM_ID]: 3 } },
        ]);
    });

    test('the after-prayer set can go round again, and stays done for today', async () => {
        const items = listItems('after-prayer');
        const counts = Object.fromEntries(items.map(({ id, target }) => [id, target]));
        await renderApp({
            userId: 'student',
            path: 'remembrance/after-prayer',
            records: buildStoredCounts({ counts }),
        });
        await pressButton('Go round again');
        expect(getButton('Count, 0 of 3')).toBeOnTheScreen();
        await pressButton('Back');
        expect(screen.getByText(`${items.length} of ${items.length} done today`)).toBeOnTheScreen();
    });

    test('the last after-prayer item offers another round in place', async () => {
        const items = listItems('after-prayer');
        const counts = Object.fromEntries(items.slice(0, -1).map(({ id, target }) => [id, target]));
        await renderCounter(items.at(-1).id, buildStoredCounts({ counts }));
        await tapCounter(1);
        await pressButton('Go round again');
        expect(screen.getByText(`1 of ${items.length}`)).toBeOnTheScreen();
    });

    test('the transliteration can be hidden', async () => {
        await renderCounter('after-prayer-tasbih');
        expect(screen.getByText('Subhanallah')).toBeOnTheScreen();
        await pressButton('Reading options');
        fireEvent.press(screen.getByText('Transliteration'));
        await pressButton('Close');
        expect(screen.queryByText('Subhanallah')).toBeNull();
    });

    test('the text can be enlarged', async () => {
        await renderCounter('morning-raditu');
        await pressButton('Reading options');
        fireEvent.press(screen.getByRole('radio', { name: 'Largest' }));
        await pressButton('Close');
        expect(screen.getByText(findItem('morning-raditu').arabic)).toHaveStyle({ fontSize: 39 });
    });
});

describe('syncing', () => {
    test('a morning set read at a minute an item syncs twice', async () => {
        const items = listItems('morning');
        const services = await renderCounter(items[0].id);
        for (const { target } of items) {
            await tapCounter(target);
            await advanceTime(MINUTE_MS);
        }
        expect(listSyncedData(services).map(({ counts }) => Object.keys(counts).length)).toEqual([
            1,
            items.length,
        ]);
    });

    test.each([
        ['a long pause', () => advanceTime(LONG_SYNC_DELAY_MS)],
        ['going back to the tabs', () => pressButton('Back')],
        ['leaving the app', () => setDeviceState({ isForeground: false })],
    ])('a partial count is sent after %s', async (name, stopCounting) => {
        const services = await renderCounter();
        await tapCounter(2);
        await stopCounting();
        expect(listSyncedData(services)).toEqual([
            { studentId: STUDENT_ID, date: TODAY, partialCounts: { [ITEM_ID]: 2 } },
        ]);
    });

    test('counts left by a killed app are sent for their own day at the next start', async () => {
        await renderCounter();
        await tapCounter(3);
        screen.unmount();
        jest.setSystemTime(Date.parse(addDays(TODAY, 3)));
        const services = await renderApp({ userId: 'student' });
        expect(listSyncedData(services)).toEqual([
            { studentId: STUDENT_ID, date: TODAY, counts: { [ITEM_ID]: 3 } },
        ]);
    });
});

test.each(MIDNIGHTS)(
    'the open counter resets at the start of $day in $timezone',
    async ({ timezone, day, startsAt }) => {
        jest.setSystemTime(startsAt - 90 * SECOND_MS);
        const institution = { ...BASE_RECORDS['/institutions'][0], timezone };
        const services = await renderCounter(ITEM_ID, { '/institutions': [institution] });
        await tapCounter(2);
        await advanceTime(89 * SECOND_MS);
        expect(getCounter()).toHaveTextContent('2');

        await advanceTime(SECOND_MS);
        await flushUpdates();

        expect(getCounter()).toHaveTextContent('0');
        expect(listSyncedData(services).map(({ date }) => date)).toEqual([addDays(day, -1)]);
    },
);
