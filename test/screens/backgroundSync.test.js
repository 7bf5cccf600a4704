import { DAY_MS, HOUR_MS } from '@rehal/functions/domain/time';
import { syncInBackground } from '../../src/context/syncInBackground';
import { buildDueAssignment, buildNotice } from './support/notificationRecords';
import { BASE_RECORDS, NOW } from './support/records';
import { listTitles, renderNotifyingApp } from './support/renderNotifyingApp';

const MORNING_REMINDER = { preferences: { remMorning: '07:00' } };

async function openAndCloseApp(options) {
    const app = await renderNotifyingApp(options);
    app.closeApp();
    jest.spyOn(app.backend, 'fetch');
    return app;
}

function runTask(app, { now = NOW + 3 * HOUR_MS, user = { userId: 'student' } } = {}) {
    jest.setSystemTime(now);
    app.auth.watchUser.mockImplementation((listener) => {
        listener(user);
        return jest.fn();
    });
    return syncInBackground(app);
}

test('opening the app with permission registers the task', async () => {
    const { backgroundTask } = await openAndCloseApp();
    expect(backgroundTask.register).toHaveBeenCalled();
});

test('a run with nothing new makes one query', async () => {
    const app = await openAndCloseApp();
    await runTask(app);
    expect(app.backend.fetch).toHaveBeenCalledTimes(1);
});

test('a notice shown by the task is not shown again on opening', async () => {
    const app = await openAndCloseApp();
    app.backend.setRecords('notices', [buildNotice()]);
    await runTask(app);
    expect(listTitles(app.pushGateway.shownNotifications)).toEqual(['New task']);
    await renderNotifyingApp({ pushGateway: app.pushGateway, records: { notices: [buildNotice()] } });
    expect(listTitles(app.pushGateway.shownNotifications)).toEqual(['New task']);
});

test('a new task gets its due reminders', async () => {
    const app = await openAndCloseApp();
    app.backend.setRecords('notices', [buildNotice()]);
    app.backend.setRecords('assignments', [buildDueAssignment()]);
    await runTask(app);
    expect(listTitles(app.pushGateway.listPending())).toEqual(['Due within a day', 'Due within the hour']);
});

test('a notice found at night is silent', async () => {
    const app = await openAndCloseApp();
    app.backend.setRecords('notices', [buildNotice()]);
    await runTask(app, { now: Date.parse('2027-01-08T03:00:00Z') });
    expect(app.pushGateway.shownNotifications).toMatchObject([{ isSilent: true }]);
});

test('without a connection, the reminders are still refilled', async () => {
    const app = await openAndCloseApp(MORNING_REMINDER);
    const getLastTime = () => Math.max(...app.pushGateway.listPending().map(({ at }) => at));
    const expectedLastTime = getLastTime() + 5 * DAY_MS;
    app.backend.fetch.mockRejectedValue({ code: 'unavailable' });
    await expect(runTask(app, { now: NOW + 5 * DAY_MS })).rejects.toEqual({ code: 'unavailable' });
    expect(getLastTime()).toBe(expectedLastTime);
});

test('a preference changed on another device applies within a day', async () => {
    const app = await openAndCloseApp();
    app.backend.setRecords('/users/student/notificationPrefs', [{ id: 'default', remMorning: '07:00' }]);
    await runTask(app, { now: NOW + 25 * HOUR_MS });
    expect(app.pushGateway.listPending()).toHaveLength(60);
});

test('a removed member’s reminders are cancelled', async () => {
    const app = await openAndCloseApp(MORNING_REMINDER);
    app.backend.setRecords(
        'memberships',
        BASE_RECORDS.memberships.map((membership) => ({ ...membership, status: 'removed' })),
    );
    app.backend.fetch.mockRejectedValueOnce({ code: 'permission-denied' });
    await runTask(app);
    expect(app.pushGateway.listPending()).toEqual([]);
});

test('a login that was deleted elsewhere loses its reminders and its task', async () => {
    const app = await openAndCloseApp(MORNING_REMINDER);
    app.backgroundTask.unregister.mockClear();
    await runTask(app, { user: null });
    expect(app.pushGateway.listPending()).toEqual([]);
    expect(app.backgroundTask.unregister).toHaveBeenCalled();
});
