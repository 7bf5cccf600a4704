import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { SENDERS } from '../../src/services/senders';
import { deviceStorage } from '../../src/services/deviceStorage';
import { STORED_SAMPLE } from '../support/storedSampleFiles';
import { pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

const { teacherDevice, studentDevice, capturedAt } = STORED_SAMPLE;
const DEVICES = [teacherDevice, studentDevice];

const PERSISTED_STORES = readdirSync('src/context')
    .filter((fileName) => fileName.endsWith('Store.js'))
    .flatMap((fileName) => Object.values(require(`../../src/context/${fileName}`)))
    .filter((store) => store.persist)
    .map((store) => [store.persist.getOptions().name, store]);

/** Opens the app on the device's storage, with a server that never answers. */
async function renderFromStorage(device, path) {
    const stallRequest = () => new Promise(() => {});
    const backend = {
        watch: () => () => {},
        fetch: stallRequest,
        count: stallRequest,
        commit: stallRequest,
        call: stallRequest,
    };
    jest.setSystemTime(capturedAt + 10 * 60_000);
    await deviceStorage.multiSet(Object.entries(device).map(([key, entry]) => [key, JSON.stringify(entry)]));
    await renderApp({ userId: device['rehal/auth'].state.user.userId, path, services: { backend } });
}

test('every outbox type has a sample', () => {
    const entries = DEVICES.flatMap(Object.entries).filter(([key]) => key.startsWith('rehal/outbox/'));
    expect(new Set(entries.map(([, item]) => item.type))).toEqual(new Set(Object.keys(SENDERS)));
});

test('every entry carries its version', () => {
    expect(DEVICES.flatMap(Object.entries).filter(([, entry]) => entry.version !== 1)).toEqual([]);
});

test.each(PERSISTED_STORES)('the store %s opens its sample', async (key, store) => {
    const entry = teacherDevice[key] ?? studentDevice[key];
    await deviceStorage.setItem(key, JSON.stringify(entry));
    await store.persist.rehydrate();
    const state = store.getState();
    store.setState(store.getInitialState());
    expect(Object.keys(store.getInitialState())).toEqual(expect.arrayContaining(Object.keys(entry.state)));
    expect(state).toMatchObject(entry.state);
});

test('the cached roster and the queued marks make up the teacher’s report', async () => {
    await renderFromStorage(teacherDevice, 'classes');
    await pressButton('View report, Hifz 2');
    expect(screen.getByText('1 of 2 attended')).toBeOnTheScreen();
    expect(screen.getByText('Bilal Osman')).toBeOnTheScreen();
});

test('the task editor restores the draft', async () => {
    await renderFromStorage(teacherDevice, 'edit-task');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kinds of madd');
});

test('Today shows the cached task', async () => {
    await renderFromStorage(studentDevice, 'today');
    expect(screen.getByText('Pillars of salah')).toBeOnTheScreen();
});

test('the morning list shows the counts kept on the device', async () => {
    await renderFromStorage(studentDevice, 'remembrance/morning');
    expect(screen.getByRole('button', { name: /^Surah Al-Ikhlas, 3 of 3/ })).toBeOnTheScreen();
});
