// The library's own JavaScript runs. Only its native modules are mocks, so the assertions are on what a phone receives.
import { DeviceEventEmitter, Platform } from 'react-native';
import * as pushGateway from '../pushGateway';

// jest-expo resolves the iOS files, which have no channels.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
    jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
    setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
}));

const channelManager = jest.requireMock('expo-notifications/build/NotificationChannelManager');
const emitter = jest.requireMock('expo-notifications/build/NotificationsEmitterModule');
const permissions = jest.requireMock('expo-notifications/build/NotificationPermissionsModule');
const presenter = jest.requireMock('expo-notifications/build/NotificationPresenterModule');
const scheduler = jest.requireMock('expo-notifications/build/NotificationScheduler');

const TARGET = { viewerKeys: ['school/maryam'], route: { name: 'Today' } };
const REMINDER = {
    id: 'school/dhuhr_2027-01-08',
    title: 'Dhuhr in 10 minutes',
    body: '12:12',
    at: Date.parse('2027-01-08T12:02:00Z'),
    channelId: 'prayer',
    target: TARGET,
};
const EXPECTED_CONTENT = {
    title: 'Dhuhr in 10 minutes',
    body: '12:12',
    sound: true,
    data: { target: TARGET },
};

beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'ios');
});

test('a reminder reaches the scheduler as a date trigger under its own id', async () => {
    await pushGateway.schedule(REMINDER);
    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(REMINDER.id, EXPECTED_CONTENT, {
        type: 'date',
        timestamp: REMINDER.at,
        channelId: 'prayer',
    });
});

test.each([
    ['ios', null],
    ['android', { type: 'channel', channelId: 'prayer' }],
])('an immediate notification has the trigger that %s expects', async (platform, expectedTrigger) => {
    const { Platform: ExpoPlatform } = jest.requireMock('expo-modules-core');
    jest.spyOn(ExpoPlatform, 'select').mockImplementationOnce(
        (options) => options[platform] ?? options.default,
    );
    await pushGateway.schedule({ ...REMINDER, at: null });
    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
        REMINDER.id,
        EXPECTED_CONTENT,
        expectedTrigger,
    );
});

test('cancel removes both the pending and the shown notification', async () => {
    await pushGateway.cancel(REMINDER.id);
    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
    expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
});

test('cancelAll empties both the schedule and the tray', async () => {
    await pushGateway.cancelAll();
    expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'prompt'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'prompt'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('register reads %j as %s without prompting', async (response, expectedStatus) => {
    permissions.getPermissionsAsync.mockResolvedValueOnce(response);
    expect(await pushGateway.register({ mayPrompt: false })).toBe(expectedStatus);
    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('on Android, every channel exists before the prompt', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    let channelsAtPrompt;
    permissions.requestPermissionsAsync.mockImplementationOnce(async () => {
        channelsAtPrompt = Object.fromEntries(channelManager.setNotificationChannelAsync.mock.calls);
        return { granted: true };
    });
    await pushGateway.register({ mayPrompt: true });
    expect(Object.keys(channelsAtPrompt)).toEqual([
        'activity',
        'announcement',
        'due',
        'prayer',
        'remembrance',
    ]);
    expect(channelsAtPrompt.prayer).toEqual({ name: 'Prayer reminders', importance: 6 });
});

test.each([
    ['an object', { data: { target: TARGET } }],
    ['JSON text', { dataString: JSON.stringify({ target: TARGET }) }],
])('the tap that launched the app is reported and cleared, when its data is %s', (name, content) => {
    emitter.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });
    const listener = jest.fn();
    const unsubscribe = pushGateway.onReceive(listener);
    unsubscribe();
    expect(listener.mock.calls).toEqual([[TARGET]]);
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported until the listener unsubscribes', () => {
    const response = { notification: { request: { content: { data: { target: TARGET } } } } };
    const listener = jest.fn();
    const unsubscribe = pushGateway.onReceive(listener);
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
    unsubscribe();
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
    expect(listener.mock.calls).toEqual([[TARGET]]);
});
